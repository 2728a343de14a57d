import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failRoute } from '../support/apiServer';
import { buildListing } from '../support/buildListing';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { renderSignedInApp } from '../support/session';

const COMPARE_PATH = '/compare?ids=property-0,property-1';
const BEST_HEIGHT_LABEL = 'Ceiling height, Logistikhalle Lünen: 9 m, best value';

describe('Compare', () => {
  it('names the best value of a row for screen readers', async () => {
    await renderApp({ path: COMPARE_PATH });

    expect(await screen.findByLabelText(BEST_HEIGHT_LABEL)).toBeOnTheScreen();
    expect(screen.getByLabelText('Ceiling height, Logistikhalle Dortmund: 8 m')).toBeOnTheScreen();
  });

  it("opens an exposé from its column's header", async () => {
    await renderApp({ path: COMPARE_PATH });

    await pressControl(/Logistikhalle Lünen/, 'link');

    expect(await screen.findByRole('heading', { name: 'Logistikhalle Lünen' })).toBeOnTheScreen();
  });

  it('shows favourites whose details cannot be loaded', async () => {
    failRoute('get', '/listings/:id');

    await renderSignedInApp({
      path: COMPARE_PATH,
      favourites: [buildListing('property-0'), buildListing('property-1')],
    });

    expect(await screen.findByLabelText(BEST_HEIGHT_LABEL)).toBeOnTheScreen();
  });

  it('loads after a retry', async () => {
    const endFailure = failRoute('get', '/listings/:id');
    await renderApp({ path: COMPARE_PATH });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    endFailure();
    fireEvent.press(retryButton);

    expect(await screen.findByLabelText(BEST_HEIGHT_LABEL)).toBeOnTheScreen();
  });

  it.each([
    ['one listing', 'park-0'],
    ['two categories', 'park-0,property-0'],
    ['an unknown listing', 'park-0,park-999'],
  ])('explains that it cannot compare %s', async (_, ids) => {
    await renderApp({ path: `/compare?ids=${ids}` });

    expect(await screen.findByText('Nothing to compare')).toBeOnTheScreen();
  });

  it('shares the table as a PDF', async () => {
    const device = await renderApp({ path: COMPARE_PATH });

    await pressControl('Share comparison');

    await waitFor(() =>
      expect(device.externalCalls).toMatchObject([
        { target: 'sharePdf', payload: { html: expect.stringContaining('Logistikhalle Lünen') } },
      ]),
    );
  });

  it('reports a PDF that could not be created', async () => {
    const device = await renderApp({ path: COMPARE_PATH });
    jest.spyOn(device.services.share, 'sharePdf').mockRejectedValue(new Error('disk is full'));

    await pressControl('Share comparison');

    expect(await screen.findByText('The PDF could not be created')).toBeOnTheScreen();
  });
});

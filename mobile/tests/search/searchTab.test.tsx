import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { updateSearch, useSearchStore } from '@/entities/search';
import { CATEGORIES } from '@/shared/api';
import { API_URL } from '@fakes/api/responses';
import { createFakeDevice } from '@fakes/device';

import { apiServer, failRoute, getRequests } from '../support/apiServer';
import { disconnectDevice } from '../support/device';
import { layOutMap, renderApp, restartApp } from '../support/renderApp';

const FIELD_LABEL = 'Place, property or company';

async function openSearchTab() {
  const device = await renderApp({ path: '/search' });
  await screen.findByLabelText(FIELD_LABEL);
  return device;
}

function typeText(text) {
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
}

async function searchPlace(name) {
  typeText(name);
  fireEvent.press(await screen.findByText('Nordrhein-Westfalen'));
}

function listQueries(pathname) {
  return getRequests(pathname).map(({ url }) => url.search);
}

describe('suggestions', () => {
  it('take one request per resource for a burst of keystrokes', async () => {
    await openSearchTab();

    for (const text of ['H', 'Ha', 'Ham']) typeText(text);
    await screen.findByText('Spedition Hamm');

    expect([listQueries('/geocode'), listQueries('/listings')]).toEqual([['?q=Ham'], ['?q=Ham']]);
  });

  it('ignore a response that arrives after a newer one', async () => {
    let releaseResponse;
    const release = new Promise((resolve) => (releaseResponse = resolve));
    apiServer.use(http.get(`${API_URL}/geocode`, () => release, { once: true }));
    await openSearchTab();
    typeText('Leip');
    await waitFor(() => expect(listQueries('/geocode')).toHaveLength(1));
    typeText('Dort');
    await screen.findByText('Nordrhein-Westfalen');

    releaseResponse();
    // A further round trip gives the late response time to arrive.
    fireEvent.press(screen.getByLabelText('Parks'));
    await waitFor(() => expect(screen.queryByText('Spedition Dortmund')).not.toBeOnTheScreen());

    expect(screen.getByText('Nordrhein-Westfalen')).toBeOnTheScreen();
    expect(screen.queryByText('Sachsen')).not.toBeOnTheScreen();
  });

  it('show further places on request', async () => {
    await openSearchTab();
    typeText('Ham');

    fireEvent.press(await screen.findByText('1 more place'));

    expect(screen.getByText('Hamminkeln')).toBeOnTheScreen();
  });

  it('still list entries when the geocoder is down', async () => {
    failRoute('get', '/geocode');
    await openSearchTab();

    typeText('Ham');

    expect(await screen.findByText('Place search is unavailable right now')).toBeOnTheScreen();
    expect(await screen.findByText('Spedition Hamm')).toBeOnTheScreen();
  });

  it('load on retry after both requests failed', async () => {
    const endFailures = [failRoute('get', '/geocode'), failRoute('get', '/listings')];
    await openSearchTab();
    typeText('Ham');
    await screen.findByText('Loading failed');
    for (const endFailure of endFailures) endFailure();

    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('Spedition Hamm')).toBeOnTheScreen();
  });

  it('offer all categories when the selected one has no match', async () => {
    updateSearch({ categories: ['park'] });
    await openSearchTab();
    typeText('Spedition');

    fireEvent.press(await screen.findByText('Search all categories'));

    expect(await screen.findByText('Spedition Dortmund')).toBeOnTheScreen();
  });
});

describe('the Search tab', () => {
  it('searches 25 km around a chosen place', async () => {
    await openSearchTab();

    await searchPlace('Dortmund');
    await layOutMap();

    expect(await screen.findByText(/^within 25\skm$/)).toBeOnTheScreen();
    expect(useSearchStore.getState().scope.centre).toEqual([7.46, 51.52]);
  });

  it('opens the exposé of a chosen entry', async () => {
    await openSearchTab();
    typeText('Unna');

    fireEvent.press(await screen.findByText('Spedition Unna'));

    expect(await screen.findByText('Direkt an der Autobahn gelegen.')).toBeOnTheScreen();
  });

  it('lists all matches of submitted text', async () => {
    await openSearchTab();
    typeText(' Spedition ');

    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
    await layOutMap();

    expect(await screen.findByText('7 results')).toBeOnTheScreen();
  });

  it('searches around the best place when submitted text matches no entry', async () => {
    await openSearchTab();
    typeText('Leip');

    fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');

    await waitFor(() =>
      expect(useSearchStore.getState()).toMatchObject({ q: '', scope: { label: 'Leipzig' } }),
    );
  });

  it('returns to all categories when the selected one is pressed', async () => {
    updateSearch({ categories: ['park'] });
    await openSearchTab();

    fireEvent.press(screen.getByLabelText('Parks'));

    expect(useSearchStore.getState().categories).toEqual(CATEGORIES);
  });

  it('lists as many results for a logistics region as its card counts', async () => {
    updateSearch({ categories: ['property'] });
    await openSearchTab();

    fireEvent.press(await screen.findByText('5 properties'));
    await layOutMap();

    expect(await screen.findByText('5 results')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    const device = createFakeDevice();
    disconnectDevice(device);

    await renderApp({ path: '/search', device });

    expect(await screen.findByText('Search and filters need a connection.')).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD_LABEL)).toBeDisabled();
    expect(screen.getByLabelText('Filters')).toBeDisabled();
  });
});

describe('recent searches', () => {
  async function restartAfterSearch() {
    const device = await openSearchTab();
    await searchPlace('Dortmund');
    updateSearch({ scope: { type: 'map' }, filters: {} });
    await restartApp({ path: '/search', device });
  }

  it('restore place and filters after a restart', async () => {
    const filters = { maxPoiKm: { airport: 40 } };
    updateSearch({ filters });
    await restartAfterSearch();

    fireEvent.press(await screen.findByText(/^Dortmund \+ 25\skm$/));

    expect(useSearchStore.getState()).toMatchObject({ filters, scope: { label: 'Dortmund' } });
  });

  it('can be cleared', async () => {
    await restartAfterSearch();

    fireEvent.press(await screen.findByText('Clear'));

    expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { State } from 'react-native-gesture-handler';

import { updateSearch } from '@/entities/search';
import { buildListingPage } from '@fakes/api/listings';
import { API_URL } from '@fakes/api/responses';
import { DEVICE_POSITION } from '@fakes/device';

import { apiServer, getRequests } from '../support/apiServer';
import { pressControl } from '../support/controls';
import {
  drawStroke,
  getLastSearchRequest,
  mockClusterResponse,
  renderNationwideMap,
} from '../support/map';
import { DORTMUND_AREA } from '../support/orders';

function mockEmptyResults(relaxations) {
  apiServer.use(
    http.post(`${API_URL}/listings/within`, () =>
      HttpResponse.json({ ...buildListingPage({ categories: [] }), relaxations }),
    ),
  );
}

describe('the result list', () => {
  it('loads the next page at its end', async () => {
    await renderNationwideMap();
    await screen.findByText('28 results');

    fireEvent(screen.getByTestId('result-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('result-list').props.data).toHaveLength(28));
  });

  it('searches again in the chosen order', async () => {
    await renderNationwideMap();
    fireEvent.press(screen.getByLabelText('List'));
    fireEvent.press(screen.getByLabelText('Sort: Distance'));

    fireEvent(await screen.findByTestId('picker'), 'valueChange', 'name');
    fireEvent.press(screen.getByLabelText('Apply'));

    await waitFor(() => expect(getLastSearchRequest().sort).toBe('name'));
  });

  it('says that distances are measured from the chosen place', async () => {
    await renderNationwideMap();

    act(() => updateSearch({ scope: DORTMUND_AREA }));

    expect(await screen.findByText('Straight line from Dortmund')).toBeOnTheScreen();
  });

  it('offers to save the search in the half-open sheet', async () => {
    await renderNationwideMap();
    act(() => updateSearch({ scope: DORTMUND_AREA, requestedView: 'split' }));

    await pressControl('Save search');

    expect(await screen.findByText('Save this search')).toBeOnTheScreen();
  });

  it("does not put an order's new matches first in name order", async () => {
    await renderNationwideMap();

    act(() => updateSearch({ newListingIds: ['park-1'], sort: 'name' }));

    await waitFor(() =>
      expect(getLastSearchRequest()).toMatchObject({ sort: 'name', priorityIds: [] }),
    );
  });

  it("drops an order's new matches when the search changes", async () => {
    await renderNationwideMap();
    act(() => updateSearch({ newListingIds: ['park-1'] }));

    act(() => updateSearch({ q: 'Unna' }));

    await waitFor(() =>
      expect(getLastSearchRequest()).toMatchObject({ q: 'Unna', priorityIds: [] }),
    );
  });

  it('offers the wider radius that has results', async () => {
    await renderNationwideMap();
    mockEmptyResults([{ type: 'radius', radiusKm: 100, totalCount: 6 }]);
    act(() => updateSearch({ scope: DORTMUND_AREA }));

    fireEvent.press(await screen.findByText('Widen radius to 100 km'));

    await waitFor(() => expect(getLastSearchRequest().area.radiusKm).toBe(100));
  });

  it('offers to drop the one filter that leaves no results', async () => {
    await renderNationwideMap();
    mockEmptyResults([{ type: 'filter', path: 'maxPoiKm.port', totalCount: 3 }]);
    act(() => updateSearch({ filters: { maxPoiKm: { port: 1, fuel: 5 } } }));

    fireEvent.press(await screen.findByText('Remove this filter'));

    await waitFor(() => expect(getLastSearchRequest().filters).toEqual({ maxPoiKm: { fuel: 5 } }));
  });
});

describe('the search header', () => {
  it('hides a category that is switched off', async () => {
    await renderNationwideMap();

    fireEvent.press(await screen.findByLabelText('7 business parks'));

    expect(await screen.findByText('21 results')).toBeOnTheScreen();
  });

  it('keeps the last category on', async () => {
    await renderNationwideMap();
    act(() => updateSearch({ categories: ['park'] }));

    fireEvent.press(await screen.findByLabelText('7 business parks'));

    expect(screen.getByLabelText('7 business parks')).toBeChecked();
  });

  it('removes a filter with its chip', async () => {
    await renderNationwideMap();
    act(() => updateSearch({ filters: { maxPoiKm: { port: 10, fuel: 5 } } }));

    fireEvent.press(screen.getByLabelText(/^Remove Port/));

    await waitFor(() => expect(getLastSearchRequest().filters).toEqual({ maxPoiKm: { fuel: 5 } }));
  });

  it('clears the text and the area', async () => {
    await renderNationwideMap();
    act(() => updateSearch({ scope: DORTMUND_AREA, q: 'Unna' }));

    await pressControl('Clear search');

    expect(await screen.findByText('28 results')).toBeOnTheScreen();
  });

  it('changes the radius around a place', async () => {
    await renderNationwideMap();
    act(() => updateSearch({ scope: DORTMUND_AREA }));

    fireEvent.press(screen.getByLabelText(/^Change radius/));
    fireEvent.press(await screen.findByText('50 km'));

    await waitFor(() =>
      expect(getLastSearchRequest().area).toEqual({ ...DORTMUND_AREA, radiusKm: 50 }),
    );
  });
});

describe('the map', () => {
  it('sends one request per resource for a pan with several stops', async () => {
    await renderNationwideMap();
    const countRequests = () =>
      ['/listings/within', '/listings/clusters'].map((path) => getRequests(path).length);
    const countsBefore = countRequests();

    for (const west of [6.6, 6.7, 6.8])
      fireEvent(screen.getByTestId('map-view'), 'boundsChange', [west, 50.8, west + 0.3, 51.15]);

    await screen.findByText('4 results');
    expect(countRequests()).toEqual(countsBefore.map((count) => count + 1));
  });

  it('keeps a fixed area while the user pans', async () => {
    await renderNationwideMap();
    act(() => updateSearch({ scope: DORTMUND_AREA }));

    fireEvent(screen.getByTestId('map-view'), 'boundsChange', [12, 50, 13, 51]);

    await waitFor(() =>
      expect(getRequests('/listings/clusters').at(-1).body).toMatchObject({
        area: DORTMUND_AREA,
        bbox: [12, 50, 13, 51],
      }),
    );
  });

  it('moves to the device on Near me', async () => {
    const device = await renderNationwideMap();
    device.locationResult = { status: 'located', position: DEVICE_POSITION };

    await pressControl('Near me');

    expect(await screen.findByText('12 results')).toBeOnTheScreen();
  });

  it('opens the exposé of a pin', async () => {
    await renderNationwideMap();

    fireEvent.press(screen.getAllByTestId('map-pin')[0]);

    expect(await screen.findByText('Autohof Hellwegtor')).toBeOnTheScreen();
  });

  it('zooms into a cluster', async () => {
    mockClusterResponse([]);
    await renderNationwideMap();

    fireEvent.press(screen.getByTestId('map-cluster'));

    expect(await screen.findByText('4 results')).toBeOnTheScreen();
  });

  it('lists the entries of a cluster that cannot split', async () => {
    mockClusterResponse(['park-0', 'property-0']);
    await renderNationwideMap();

    fireEvent.press(screen.getByTestId('map-cluster'));

    expect(await screen.findByText('2 listings at this location')).toBeOnTheScreen();
    expect(await screen.findByText('Logistikhalle Dortmund')).toBeOnTheScreen();
  });
});

describe('drawing', () => {
  it('searches inside the closed stroke', async () => {
    await renderNationwideMap();

    await drawStroke([
      [40, 340],
      [120, 340],
      [120, 440],
      [40, 440],
    ]);

    await waitFor(() => expect(getLastSearchRequest().area.polygon).toHaveLength(4));
  });

  it('refuses a region above the area limit', async () => {
    await renderNationwideMap();

    await drawStroke([
      [20, 200],
      [370, 200],
      [370, 600],
      [20, 600],
    ]);

    expect(await screen.findByText('Region too large')).toBeOnTheScreen();
  });

  it('discards a stroke that the system cancels', async () => {
    await renderNationwideMap();

    await drawStroke(
      [
        [40, 340],
        [120, 340],
        [120, 440],
      ],
      State.CANCELLED,
    );

    expect(screen.getByText('Circle your region')).toBeOnTheScreen();
  });
});

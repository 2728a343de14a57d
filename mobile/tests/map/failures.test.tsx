import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { updateSearch, useSearchStore } from '@/entities/search';
import { OFFLINE_CACHE_KEY } from '@/shared/api';
import { DEVICE_POSITION } from '@fakes/device';

import { apiServer, failRoute } from '../support/apiServer';
import { pressControl } from '../support/controls';
import { drawStroke, mockClusterResponse, renderNationwideMap } from '../support/map';
import { DORTMUND_AREA } from '../support/orders';
import { restartApp } from '../support/renderApp';

function failAllRequests() {
  apiServer.use(http.all('*', () => HttpResponse.error()));
}

async function failNextSearch() {
  await renderNationwideMap();
  await screen.findByText('28 results');
  failAllRequests();
  act(() => updateSearch({ q: 'Unna' }));
  await screen.findByText('Loading failed');
}

async function restartOffline() {
  const device = await renderNationwideMap();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toContain('"clusters":[{'),
  );
  failAllRequests();
  device.isOnline = false;
  await restartApp({ device });
  await screen.findByText(/^Offline — data from/);
  return device;
}

describe('when a search fails', () => {
  it('runs it again on Retry', async () => {
    await failNextSearch();
    apiServer.resetHandlers();

    fireEvent.press(screen.getByLabelText('Retry'));

    expect(await screen.findByText('4 results')).toBeOnTheScreen();
  });

  it('shows the last results on request', async () => {
    await failNextSearch();

    fireEvent.press(screen.getByText('Show last results'));

    expect(screen.getByTestId('result-list').props.data).toHaveLength(20);
  });

  it("does not show a cluster's listings as the last results", async () => {
    mockClusterResponse(['park-0', 'property-0']);
    await renderNationwideMap();
    fireEvent.press(screen.getByTestId('map-cluster'));
    await screen.findByText('Logistikhalle Dortmund');
    await pressControl('Close');
    failAllRequests();
    act(() => updateSearch({ q: 'Unna' }));

    await pressControl('Show last results');

    expect(screen.getByTestId('result-list').props.data).toHaveLength(20);
  });

  it('tests the cached listings against a drawn region', async () => {
    await renderNationwideMap();
    fireEvent(screen.getByTestId('map-view'), 'boundsChange', [7.35, 51.4, 7.75, 51.835]);
    await screen.findByText('12 results');
    failAllRequests();

    await drawStroke([
      [280, 400],
      [380, 400],
      [380, 520],
      [280, 520],
    ]);

    await screen.findByText('From saved results, and may be incomplete.');
    const cities = screen.getByTestId('result-list').props.data.map((listing) => listing.city);
    expect(cities).toEqual(['Unna', 'Unna', 'Unna', 'Unna']);
  });
});

describe('when only the clusters fail', () => {
  async function panWithoutClusters() {
    await renderNationwideMap();
    const endFailure = failRoute('post', '/listings/clusters');
    fireEvent(screen.getByTestId('map-view'), 'boundsChange', [6.8, 50.8, 7.1, 51.15]);
    await screen.findByText('The map could not be updated.');
    return endFailure;
  }

  it('keeps the previous pins', async () => {
    await panWithoutClusters();

    expect(screen.getAllByTestId('map-pin')).toHaveLength(28);
  });

  it('loads them on Retry', async () => {
    const endFailure = await panWithoutClusters();
    endFailure();

    await pressControl('Retry');

    await waitFor(() => expect(screen.queryByText('The map could not be updated.')).toBeNull());
  });
});

describe('after a restart without a connection', () => {
  it('shows the last results and their pins', async () => {
    await restartOffline();

    expect(screen.getByTestId('result-list').props.data).toHaveLength(20);
    expect(await screen.findAllByTestId('map-pin')).toHaveLength(28);
  });

  it('disables what needs the network', async () => {
    await restartOffline();

    expect(screen.getByText('Search is unavailable offline')).toBeDisabled();
    expect(screen.getByLabelText('Filters')).toBeDisabled();
    expect(screen.getByLabelText('Draw')).toBeDisabled();
  });

  it('keeps a fixed area on Near me', async () => {
    const device = await restartOffline();
    act(() => updateSearch({ scope: DORTMUND_AREA }));
    device.locationResult = { status: 'located', position: DEVICE_POSITION };
    const { viewport } = useSearchStore.getState();

    await pressControl('Near me');

    await waitFor(() =>
      expect(useSearchStore.getState().viewport[0]).toBeGreaterThan(viewport[0] + 1),
    );
    expect(useSearchStore.getState().scope).toEqual(DORTMUND_AREA);
  });

  it('recovers by itself', async () => {
    const device = await restartOffline();
    apiServer.resetHandlers();

    act(() => device.setIsOnline(true));

    expect(await screen.findByText('28 results')).toBeOnTheScreen();
  });
});

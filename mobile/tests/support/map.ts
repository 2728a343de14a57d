import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { API_URL } from '@fakes/api/responses';
import { createFakeDevice } from '@fakes/device';

import { apiServer, getRequests } from './apiServer';
import { renderApp } from './renderApp';

export function getLastSearchRequest() {
  return getRequests('/listings/within').at(-1).body;
}

/** Starts the app without a position, so that the map shows Germany with all 28 fixtures. */
export async function renderNationwideMap() {
  const device = await renderApp({
    device: createFakeDevice({ locationResult: { status: 'unavailable' } }),
  });
  await screen.findAllByTestId(/map-(pin|cluster)/);
  await waitFor(() => expect(getLastSearchRequest().area).toBeDefined());
  return device;
}

export async function drawStroke(pairs: number[][], endState: State = State.END) {
  fireEvent.press(screen.getByLabelText('Draw'));
  await screen.findByText('Circle your region');
  const points = pairs.map(([x, y]) => ({ x, y }));
  const events = [
    { ...points[0], state: State.BEGAN },
    ...points.map((point) => ({ ...point, state: State.ACTIVE })),
    { state: endState },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('draw-stroke'), events));
}

export function mockClusterResponse(listingIds) {
  const countsByCategory = { park: 1, property: 1, provider: 0, warehouse: 0 };
  const cluster = {
    lon: 7.45,
    lat: 51.53,
    bbox: [7.44, 51.52, 7.46, 51.55],
    listingCount: 2,
    listingIds,
    countsByCategory,
  };
  apiServer.use(
    http.post(`${API_URL}/listings/clusters`, () => HttpResponse.json({ clusters: [cluster] })),
  );
}

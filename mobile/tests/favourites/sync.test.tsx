import { screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { openListing } from '@/entities/listing';
import { insertUser } from '@fakes/api/accounts';
import { insertFavourite } from '@fakes/api/favourites';
import { API_URL, respondWithError } from '@fakes/api/responses';

import { apiServer, getRequests } from '../support/apiServer';
import { pressControl } from '../support/controls';
import { disconnectDevice } from '../support/device';
import { getServerFavouriteIds, pressHeart } from '../support/favourites';
import { PARK, PARK_PATH, PROPERTIES } from '../support/listings';
import { restartApp } from '../support/renderApp';
import {
  emitServerEvent,
  expireSessions,
  OTHER_ACCOUNT,
  renderSignedInApp,
  submitSignIn,
} from '../support/session';

const WRITE_PATH = `/favourites/${PARK.id}`;
const SAVED_HEART_LABEL = `Remove ${PARK.name} from favourites`;

async function addParkOffline() {
  const app = await renderSignedInApp({ path: PARK_PATH });
  await screen.findByRole('heading', { name: PARK.name });
  disconnectDevice(app.device);
  await pressHeart(PARK);
  return app;
}

/** Adds the park, and blocks that request until `releaseRequest` is called. */
async function addParkWithBlockedRequest() {
  let releaseRequest;
  const blockRequest = () => new Promise((resolve) => (releaseRequest = resolve));
  apiServer.use(http.put(API_URL + WRITE_PATH, blockRequest, { once: true }));
  const app = await renderSignedInApp({ path: PARK_PATH });
  await pressHeart(PARK);
  await waitFor(() => expect(releaseRequest).toBeDefined());
  return { ...app, releaseRequest };
}

describe('a change in flight', () => {
  it('fills the heart before the server answers', async () => {
    await addParkWithBlockedRequest();

    expect(screen.getByLabelText(SAVED_HEART_LABEL)).toBeOnTheScreen();
  });

  it('is sent again with the same timestamp after a restart', async () => {
    const { device } = await addParkWithBlockedRequest();

    await restartApp({ path: '/favourites', device });

    await screen.findByLabelText('Synced');
    const [firstRequest, secondRequest] = getRequests(WRITE_PATH);
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('is followed by a later change of the same favourite', async () => {
    const { releaseRequest } = await addParkWithBlockedRequest();

    await pressControl(SAVED_HEART_LABEL);
    releaseRequest();

    await waitFor(() =>
      expect(getRequests(WRITE_PATH).map(({ method }) => method)).toEqual(['PUT', 'DELETE']),
    );
  });

  it('does not block the rest of the queue when it is refused', async () => {
    const { releaseRequest, user } = await addParkWithBlockedRequest();
    openListing(PROPERTIES[0].id);
    await pressHeart(PROPERTIES[0]);

    releaseRequest(respondWithError(409, 'favourite_limit_reached'));

    await waitFor(() => expect(getServerFavouriteIds(user)).toEqual([PROPERTIES[0].id]));
  });

  it('is named in a message when it is refused', async () => {
    const { releaseRequest } = await addParkWithBlockedRequest();

    releaseRequest(respondWithError(409, 'favourite_limit_reached'));

    expect(await screen.findByText(`“${PARK.name}” was not saved.`)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the list after a restart', async () => {
    const { device } = await renderSignedInApp({ path: '/favourites', favourites: [PARK] });
    await screen.findByText(PARK.name);
    disconnectDevice(device);

    await restartApp({ path: '/favourites', device });

    expect(await screen.findByText(PARK.name)).toBeOnTheScreen();
    expect(screen.getByText(/^Offline — data from/)).toBeOnTheScreen();
  });

  it('syncs a change that is still pending after a restart', async () => {
    const { device, user } = await addParkOffline();
    await restartApp({ path: '/favourites', device });
    await screen.findByLabelText('Sync pending');

    device.setIsOnline(true);

    await screen.findByLabelText('Synced');
    expect(getServerFavouriteIds(user)).toEqual([PARK.id]);
  });
});

describe('a queue whose session has expired', () => {
  async function restartInExpiredSession() {
    const app = await addParkOffline();
    expireSessions();
    await restartApp({ path: '/favourites', device: app.device });
    await screen.findByLabelText('Sync pending');
    app.device.setIsOnline(true);
    await screen.findByText('Please sign in again');
    return app;
  }

  it('is sent when its user signs in after some time as a guest', async () => {
    const { device, user } = await restartInExpiredSession();
    await pressControl('Continue as guest');
    await screen.findByText('Keep a shortlist');
    await restartApp({ path: '/favourites', device });

    await pressControl('Sign in');
    await submitSignIn();

    await waitFor(() => expect(getServerFavouriteIds(user)).toEqual([PARK.id]));
  });

  it('is not sent under another account', async () => {
    const otherUser = insertUser(OTHER_ACCOUNT);
    await restartInExpiredSession();

    await submitSignIn(OTHER_ACCOUNT);

    await screen.findByText(/^No favourites yet/);
    expect(getServerFavouriteIds(otherUser)).toEqual([]);
  });
});

describe('a change from another device', () => {
  it.each(['favourites_changed', 'ready'])('appears after the event %s', async (eventType) => {
    const { user } = await renderSignedInApp({ path: '/favourites' });
    await screen.findByText(/^No favourites yet/);
    insertFavourite(user.id, PARK);

    emitServerEvent(eventType);

    expect(await screen.findByText(PARK.name)).toBeOnTheScreen();
  });
});

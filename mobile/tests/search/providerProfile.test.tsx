import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { updateSearch, useSearchStore } from '@/entities/search';
import { insertUser } from '@fakes/api/accounts';
import { API_URL, respondWithError } from '@fakes/api/responses';

import { apiServer, getRequests } from '../support/apiServer';
import { renderApp, restartApp } from '../support/renderApp';
import { renderSignedInApp, submitSignIn, TEST_ACCOUNT } from '../support/session';

const PAGE_PATH = '/provider-profile';
const API_PATH = '/account/provider-profile';
const FOOD_PROFILE = { industries: ['food'], services: [], processes: [] };
const PHARMA_PROFILE = { ...FOOD_PROFILE, industries: ['pharma'] };

async function saveFoodProfile() {
  fireEvent.press(await screen.findByLabelText('Food'));
  fireEvent.press(screen.getByLabelText(/^Save and show/));
}

async function saveAsOrderAndSignIn() {
  insertUser(TEST_ACCOUNT);
  await renderApp({ path: PAGE_PATH });
  fireEvent.press(await screen.findByLabelText('Also save as search order'));
  await saveFoodProfile();
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await submitSignIn();
}

function serveAccountProfile(profile) {
  apiServer.use(http.get(`${API_URL}${API_PATH}`, () => HttpResponse.json(profile)));
}

function listUploadedProfiles() {
  return getRequests(API_PATH)
    .filter(({ method }) => method === 'PUT')
    .map(({ body }) => body);
}

function waitForStoredIndustries(expected) {
  return waitFor(async () => {
    const { state } = JSON.parse(await AsyncStorage.getItem('provider-profile'));
    expect(state.profile.industries).toEqual(expected);
  });
}

describe("a guest's provider profile", () => {
  it('runs a nationwide search of providers alone', async () => {
    updateSearch({ q: 'Unna', filters: { maxPoiKm: { port: 5 } } });
    await renderApp({ path: PAGE_PATH });

    await saveFoodProfile();
    await screen.findByTestId('map-page');

    const { categories, scope, q, filters } = useSearchStore.getState();
    expect({ categories, scope, q, filters }).toEqual({
      categories: ['provider'],
      scope: { type: 'nationwide' },
      q: '',
      filters: { provider: { industries: ['food'] } },
    });
  });

  it('survives a restart', async () => {
    const device = await renderApp({ path: PAGE_PATH });
    await saveFoodProfile();
    await screen.findByTestId('map-page');

    await restartApp({ path: PAGE_PATH, device });

    expect(await screen.findByLabelText('Food')).toBeChecked();
  });

  it('opens as a search order after sign-in', async () => {
    await saveAsOrderAndSignIn();

    expect(await screen.findByDisplayValue(/Providers/)).toBeOnTheScreen();
  });

  it('moves to an account that has none', async () => {
    await saveAsOrderAndSignIn();

    await waitFor(() => expect(listUploadedProfiles()).toEqual([FOOD_PROFILE]));
  });

  it('does not overwrite the profile of an account', async () => {
    serveAccountProfile(PHARMA_PROFILE);

    await saveAsOrderAndSignIn();

    await waitForStoredIndustries(['pharma']);
    expect(listUploadedProfiles()).toEqual([]);
  });
});

describe("a signed-in user's provider profile", () => {
  it('loads from the account', async () => {
    serveAccountProfile(PHARMA_PROFILE);

    await renderSignedInApp({ path: PAGE_PATH });

    await waitFor(() => expect(screen.getByLabelText('Pharma')).toBeChecked());
  });

  it('is saved to the account', async () => {
    await renderSignedInApp({ path: PAGE_PATH });

    await saveFoodProfile();

    await waitFor(() => expect(listUploadedProfiles()).toEqual([FOOD_PROFILE]));
  });

  it('can still be searched after saving failed', async () => {
    apiServer.use(
      http.put(`${API_URL}${API_PATH}`, () => respondWithError(503, 'service_unavailable')),
    );
    await renderSignedInApp({ path: PAGE_PATH });
    await saveFoodProfile();

    fireEvent.press(await screen.findByText('Search without saving'));

    expect(useSearchStore.getState().filters).toEqual({ provider: { industries: ['food'] } });
  });

  it('is removed from the phone at sign-out', async () => {
    serveAccountProfile(PHARMA_PROFILE);
    await renderSignedInApp({ path: '/account' });
    await waitForStoredIndustries(['pharma']);

    fireEvent.press(await screen.findByText('Sign out'));

    await waitForStoredIndustries([]);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { insertUser } from '@fakes/api/accounts';

import { getRequests } from '../support/apiServer';
import { fillField, pressControl } from '../support/controls';
import { disconnectDevice } from '../support/device';
import { getServerFavouriteIds, pressHeart } from '../support/favourites';
import { PARK, PARK_PATH } from '../support/listings';
import { renderApp, restartApp } from '../support/renderApp';
import {
  expireSessions,
  OTHER_ACCOUNT,
  renderSignedInApp,
  submitSignIn,
  TEST_ACCOUNT,
} from '../support/session';

async function openSignIn() {
  insertUser(TEST_ACCOUNT);
  const device = await renderApp({ path: '/account' });
  await pressControl('Sign in');
  return device;
}

async function submitRegistration({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Create account');
}

describe('sign-in', () => {
  it('shows a wrong password at the field', async () => {
    await openSignIn();

    await submitSignIn({ ...TEST_ACCOUNT, password: 'wrong' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/password is not correct/);
  });

  it('shows a network failure', async () => {
    disconnectDevice(await openSignIn());

    await submitSignIn();

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('restores the session after a restart without a network', async () => {
    const device = await openSignIn();
    await submitSignIn();
    await screen.findByText(TEST_ACCOUNT.email);
    disconnectDevice(device);

    await restartApp({ path: '/account', device });

    expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
  });

  it('clears a token that has survived a reinstall', async () => {
    const { device } = await renderSignedInApp({ path: '/account' });
    await AsyncStorage.clear();

    await restartApp({ path: '/account', device });

    expect(await screen.findByText('More with your account')).toBeOnTheScreen();
    expect(device.secureItems.size).toBe(0);
  });

  it('requests a reset link for the typed address', async () => {
    await openSignIn();
    await fillField('E-mail', TEST_ACCOUNT.email);

    await pressControl('Forgot password?');
    await pressControl('Send link');

    await screen.findByText('Please check your inbox');
    expect(getRequests('/auth/reset')[0].body).toEqual({ email: TEST_ACCOUNT.email });
  });
});

describe('registration', () => {
  it('shows the error of each invalid field', async () => {
    await renderApp({ path: '/register' });

    await submitRegistration({ email: 'anna@example', password: '1234567' });

    expect(await screen.findByText('Please enter a valid e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('The password needs at least 8 characters.')).toBeOnTheScreen();
  });

  it('shows a taken address at the field', async () => {
    insertUser(TEST_ACCOUNT);
    await renderApp({ path: '/register' });

    await submitRegistration(TEST_ACCOUNT);

    expect(await screen.findByRole('alert')).toHaveTextContent(/already an account/);
  });
});

describe('the heart of a guest', () => {
  it('saves the favourite after a registration that starts on the sign-in screen', async () => {
    await renderApp({ path: PARK_PATH });
    await pressHeart(PARK);
    await pressControl('Sign in');
    await screen.findByText('Continue as guest');
    await pressControl('Register for free');
    await screen.findByText('Your free account');

    await submitRegistration(TEST_ACCOUNT);

    expect(await screen.findByLabelText(`Remove ${PARK.name} from favourites`)).toBeOnTheScreen();
  });

  it('is forgotten once the guest has declined to sign in', async () => {
    const user = insertUser(TEST_ACCOUNT);
    await renderApp({ path: PARK_PATH });
    await pressHeart(PARK);
    await pressControl('Sign in');
    await pressControl('Continue as guest');

    await pressControl('Back');
    await pressControl('Favourites', 'tab');
    await pressControl('Sign in');
    await submitSignIn();

    await screen.findByText(/^No favourites yet/);
    expect(getServerFavouriteIds(user)).toEqual([]);
  });
});

describe('a request that gets a 401', () => {
  async function saveProfileInExpiredSession() {
    const { user } = await renderSignedInApp({ path: '/account' });
    await screen.findByText(/^Synced at/);
    await pressControl(/Company/);
    await fillField('Company', 'Hellweg Foods');
    expireSessions();
    await pressControl('Save');
    await screen.findByText('Please sign in again');
    return user;
  }

  it('is repeated after the same user has signed in', async () => {
    const user = await saveProfileInExpiredSession();

    await submitSignIn();

    expect(await screen.findByText('Hellweg Foods')).toBeOnTheScreen();
    expect(user.company).toBe('Hellweg Foods');
  });

  it('is not repeated for another user', async () => {
    const otherUser = insertUser(OTHER_ACCOUNT);
    await saveProfileInExpiredSession();

    await submitSignIn(OTHER_ACCOUNT);
    await pressControl('Back');

    await screen.findByText(/^Synced at/);
    expect(otherUser.company).toBe(OTHER_ACCOUNT.company);
  });

  it('signs out a user who continues as a guest', async () => {
    await saveProfileInExpiredSession();

    await pressControl('Continue as guest');

    expect(await screen.findByText('More with your account')).toBeOnTheScreen();
  });
});

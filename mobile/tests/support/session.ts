import AsyncStorage from '@react-native-async-storage/async-storage';

import { INSTALL_MARKER_KEY, SESSION_KEY } from '@/entities/session/model/storageKeys';
import { insertUser } from '@fakes/api/accounts';
import { FakeEventSocket } from '@fakes/api/FakeEventSocket';
import { insertFavourite } from '@fakes/api/favourites';
import { createSession, usersByToken } from '@fakes/api/sessions';
import { createFakeDevice } from '@fakes/device';

import { fillField, pressControl } from './controls';
import { renderApp } from './renderApp';
import testAccounts from '../../../dev/test-accounts.json';

export const [OTHER_ACCOUNT, TEST_ACCOUNT] = testAccounts;

beforeEach(() => FakeEventSocket.installGlobally());

/** Creates `TEST_ACCOUNT` with the listings in `favourites`, and starts the app in its session. */
export async function renderSignedInApp({
  path = '/',
  device = createFakeDevice(),
  favourites = [],
} = {}) {
  const session = createSession(insertUser(TEST_ACCOUNT));
  for (const listing of favourites) insertFavourite(session.user.id, listing);
  device.secureItems.set(SESSION_KEY, JSON.stringify({ session }));
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  await renderApp({ path, device });
  return { device, ...session };
}

/** Fills in and submits the sign-in screen. */
export async function submitSignIn({ email, password } = TEST_ACCOUNT) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** Makes the server answer every token with 401, as after a password reset. */
export function expireSessions() {
  usersByToken.clear();
}

export function emitServerEvent(type) {
  FakeEventSocket.instances.at(-1).emitEvent(type);
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSearch } from '@/entities/search';
import { addRecentSearch } from '@/features/run-search';
import { OPERATOR_EMAIL } from '@fakes/api/accounts';
import { API_URL } from '@fakes/api/responses';
import { usersByToken } from '@fakes/api/sessions';
import { createFakeDevice } from '@fakes/device';

import { getRequests } from '../support/apiServer';
import { fillField, pressControl } from '../support/controls';
import { disconnectDevice, readDeviceStorage } from '../support/device';
import { PARK } from '../support/listings';
import { renderApp, restartApp } from '../support/renderApp';
import { renderSignedInApp } from '../support/session';

describe('settings', () => {
  it('stores a chosen language on the account', async () => {
    const { user } = await renderSignedInApp({ path: '/account' });
    await pressControl(/Language/);

    fireEvent((await screen.findAllByLabelText('Language')).at(-1), 'valueChange', 'de');
    await pressControl('Apply');

    await screen.findByText('Einstellungen und Hilfe');
    await waitFor(() => expect(user.locale).toBe('de'));
  });

  it('opens Settings from a denied notification permission', async () => {
    const device = createFakeDevice();
    device.push.permission = 'denied';
    await renderApp({ path: '/account', device });

    fireEvent.press(await screen.findByText('Off'));

    expect(device.externalCalls).toEqual([{ target: 'settings' }]);
  });

  it("opens the imprint for a guest, in the app's language", async () => {
    const device = await renderApp({ path: '/account' });

    await pressControl('Privacy and imprint');
    await pressControl('Imprint');

    expect(device.externalCalls).toEqual([
      { target: 'url', payload: `${API_URL}/legal/imprint?lang=en` },
    ]);
  });
});

describe('sign-out', () => {
  it("clears the user's data from the phone", async () => {
    const { device, user, token } = await renderSignedInApp({
      path: '/account',
      favourites: [PARK],
    });
    await waitFor(async () => expect(await readDeviceStorage(device)).toContain('user-orders'));

    await pressControl('Sign out');

    const userData = new RegExp([user.email, token, PARK.name].join('|'));
    await waitFor(async () => expect(await readDeviceStorage(device)).not.toMatch(userData));
  });

  it('clears the current and the recent searches from the phone', async () => {
    const { device } = await renderSignedInApp({ path: '/account' });
    const search = {
      categories: ['park'],
      scope: { type: 'nationwide' },
      q: 'Nordkorn',
      filters: {},
    };
    addRecentSearch(search);
    act(() => updateSearch(search));
    await waitFor(async () => expect(await readDeviceStorage(device)).toContain('Nordkorn'));

    await pressControl('Sign out');

    await waitFor(async () => expect(await readDeviceStorage(device)).not.toContain('Nordkorn'));
  });

  it('reaches the server after an offline restart', async () => {
    const { device, token } = await renderSignedInApp({ path: '/account' });
    disconnectDevice(device);
    await pressControl('Sign out');
    await restartApp({ path: '/account', device });
    await screen.findByText('More with your account');

    device.setIsOnline(true);

    await waitFor(() => expect(usersByToken.has(token)).toBe(false));
  });

  it('asks first while a change is pending', async () => {
    const { device } = await renderSignedInApp({ path: '/favourites', favourites: [PARK] });
    await screen.findByText(PARK.name);
    disconnectDevice(device);
    await pressControl(`Remove ${PARK.name}`);
    await pressControl('Account', 'tab');

    await pressControl('Sign out');

    expect(await screen.findByText(/^1 change to your favourites has not/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete account');
    await screen.findByText('Delete your account for good?');
    await pressControl('Delete account');
  }

  it('leads to an empty sign-in screen', async () => {
    await renderSignedInApp({ path: '/account' });

    await confirmDeletion();

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  });

  it('keeps the session when it fails', async () => {
    const { device, user } = await renderSignedInApp({ path: '/account' });
    disconnectDevice(device);

    await confirmDeletion();

    await screen.findByText('Deletion failed');
    expect(screen.getByText(user.email)).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  const subject = 'Rail siding';
  const text = 'Can I filter by it?';

  async function writeFeedback(deviceSettings = {}) {
    const device = await renderApp({ path: '/account', device: createFakeDevice(deviceSettings) });
    await pressControl('Feedback and questions');
    await fillField('Subject', subject);
    await fillField('Message', text);
    return device;
  }

  it('opens the mail composer with a message to the operator', async () => {
    const device = await writeFeedback();

    await pressControl('Open in e-mail app');

    const payload = { recipient: OPERATOR_EMAIL, subject, body: text };
    await waitFor(() => expect(device.externalCalls).toEqual([{ target: 'mail', payload }]));
  });

  it('copies the text without a mail account', async () => {
    const device = await writeFeedback({ missingApps: ['mail'] });

    await pressControl('Open in e-mail app');

    await screen.findByText('Text copied');
    expect(device.externalCalls).toEqual([
      { target: 'clipboard', payload: `${subject}\n\n${text}` },
    ]);
  });

  it('goes through the server without a mail account', async () => {
    await writeFeedback({ missingApps: ['mail'] });
    await pressControl('Open in e-mail app');

    await pressControl('Send directly');

    await screen.findByText('Settings and help');
    expect(getRequests('/feedback').map(({ body }) => body)).toEqual([{ subject, text }]);
  });

  it('shows an invalid reply address at its field', async () => {
    await writeFeedback({ missingApps: ['mail'] });
    await pressControl('Open in e-mail app');
    await fillField('E-mail for our reply', 'anna@');

    await pressControl('Send directly');

    expect(await screen.findByText('Please enter a valid e-mail address.')).toBeOnTheScreen();
  });

  it('asks before discarding text that the composer may not have sent', async () => {
    const device = await writeFeedback();
    await pressControl('Open in e-mail app');
    await waitFor(() => expect(device.externalCalls).toHaveLength(1));

    await pressControl('Back');

    expect(await screen.findByText('Discard your input?')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await writeFeedback();

    await pressControl('Back');

    expect(await screen.findByText('Discard your input?')).toBeOnTheScreen();
  });
});

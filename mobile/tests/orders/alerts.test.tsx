import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { updateSearch } from '@/entities/search';
import { OFFLINE_CACHE_KEY } from '@/shared/api';
import { ordersById } from '@fakes/api/orders';
import { createFakeDevice } from '@fakes/device';
import { FAKE_PUSH_TOKEN } from '@fakes/push';

import { failRoute, getRequests } from '../support/apiServer';
import { pressControl } from '../support/controls';
import { disconnectDevice } from '../support/device';
import { DORTMUND_AREA, insertOrder, insertOrders, renderAlerts } from '../support/orders';
import { layOutMap, renderApp, restartApp } from '../support/renderApp';
import {
  emitServerEvent,
  expireSessions,
  renderSignedInApp,
  submitSignIn,
} from '../support/session';

const NEW_LISTING_IDS = ['property-0', 'property-1'];

async function confirmDeletion() {
  await pressControl('Options for Halls');
  await pressControl('Delete');
  await pressControl('Delete search order');
}

describe('Alerts', () => {
  it('invites a guest to sign in', async () => {
    await renderApp({ path: '/alerts' });

    await pressControl('Sign in');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('says that a new user has no orders', async () => {
    await renderAlerts();

    expect(await screen.findByText('No search orders yet')).toBeOnTheScreen();
  });

  it('counts the orders against both limits', async () => {
    insertOrders(2, { radar: true });
    insertOrder();

    await renderAlerts();

    expect(await screen.findByText('2 of 10')).toBeOnTheScreen();
    expect(screen.getByText('3 of 20 in total')).toBeOnTheScreen();
  });

  it('adds up the new matches in the hero', async () => {
    insertOrders(2, { newListingIds: NEW_LISTING_IDS });

    await renderAlerts();

    expect(await screen.findByText('4 new matches')).toBeOnTheScreen();
  });

  it('adds up the new matches on the tab', async () => {
    insertOrders(2, { newListingIds: NEW_LISTING_IDS });

    await renderAlerts();

    expect(await screen.findByRole('tab', { name: 'Alerts, 4 new' })).toBeOnTheScreen();
  });

  it('updates a badge when the server reports a change', async () => {
    const order = insertOrder();
    await renderAlerts();
    await screen.findByText('Nothing new');

    order.newListingIds = NEW_LISTING_IDS;
    emitServerEvent('orders_changed');

    expect(await screen.findByText('2 new')).toBeOnTheScreen();
  });

  it('loads the orders on retry after a failure', async () => {
    insertOrder();
    const restoreRoute = failRoute('get', '/orders');
    await renderAlerts();
    await screen.findByText('Loading failed');
    restoreRoute();

    await pressControl('Retry');

    expect(await screen.findByText('Halls')).toBeOnTheScreen();
  });

  it('shows the stored orders after an offline restart', async () => {
    insertOrder();
    const device = await renderAlerts();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toContain('Halls'),
    );
    disconnectDevice(device);

    await restartApp({ path: '/alerts', device });

    expect(await screen.findByText(/^Offline — data from/)).toBeOnTheScreen();
    expect(screen.getByText('Halls')).toBeOnTheScreen();
  });

  it('refuses a 21st order before the form opens', async () => {
    insertOrders(20);
    await renderAlerts();

    await pressControl('Create search order');

    expect(await screen.findByText('Limit of 20 orders reached')).toBeOnTheScreen();
  });
});

describe('deleting an order', () => {
  it('removes it after confirmation', async () => {
    insertOrder();
    await renderAlerts();

    await confirmDeletion();

    expect(await screen.findByText('No search orders yet')).toBeOnTheScreen();
    expect(ordersById.size).toBe(0);
  });

  it('succeeds when another device has deleted it already', async () => {
    insertOrder();
    await renderAlerts();
    await screen.findByText('Halls');
    ordersById.clear();

    await confirmDeletion();

    expect(await screen.findByText('Search order deleted')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    insertOrder();
    failRoute('delete', '/orders/:id');
    await renderAlerts();

    await confirmDeletion();

    expect(await screen.findByText('Search order not deleted')).toBeOnTheScreen();
  });
});

describe('opening an order', () => {
  it("replaces the current search with the order's criteria", async () => {
    const { filters } = insertOrder({ filters: { property: { minDocks: 4 } } });
    await renderAlerts();
    updateSearch({ q: 'Hafen', filters: { maxPoiKm: { fuel: 2 } } });

    await pressControl(/^Halls/);
    await layOutMap();
    await screen.findByText('Logistikhalle Dortmund');

    const { body } = getRequests('/listings/within').find((request) => request.body.page === 1);
    expect([body.categories, body.area, body.q, body.filters]).toEqual([
      ['property'],
      DORTMUND_AREA,
      undefined,
      filters,
    ]);
  });

  it('marks the new listings', async () => {
    insertOrder({ newListingIds: NEW_LISTING_IDS });
    await renderAlerts();

    await pressControl(/^Halls/);
    await layOutMap();

    expect(await screen.findAllByText('New')).toHaveLength(2);
  });

  it('clears the badge of the tab', async () => {
    insertOrder({ newListingIds: NEW_LISTING_IDS });
    await renderAlerts();
    await screen.findByLabelText('Alerts, 2 new');

    await pressControl(/^Halls/);

    expect(await screen.findByLabelText('Alerts')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    insertOrder();
    failRoute('post', '/orders/:id/open');
    await renderAlerts();

    await pressControl(/^Halls/);

    expect(await screen.findByText('Search order not opened')).toBeOnTheScreen();
  });
});

describe('push permission', () => {
  beforeEach(() => {
    insertOrder({ radar: true, newListingIds: NEW_LISTING_IDS });
  });

  it('is not requested at launch', async () => {
    const device = await renderAlerts();
    await screen.findByText('Push off');

    expect(device.push.permission).toBe('undetermined');
  });

  it('is not needed for the badge', async () => {
    await renderAlerts({ permission: 'denied' });

    expect(
      await screen.findByRole('button', { name: /^Halls · 2 new.*Push off$/ }),
    ).toBeOnTheScreen();
  });

  it('can be granted from Alerts', async () => {
    await renderAlerts();

    await pressControl('Allow');

    expect(await screen.findByText('Push on')).toBeOnTheScreen();
  });

  it('leads to Settings once it is denied', async () => {
    const device = await renderAlerts({ permission: 'denied' });

    await pressControl('Settings');

    expect(device.externalCalls).toEqual([{ target: 'settings' }]);
  });

  it('is read again on foreground', async () => {
    const device = await renderAlerts({ permission: 'denied' });
    await screen.findByText('Push off');

    focusManager.setFocused(false);
    device.push.permission = 'granted';
    focusManager.setFocused(true);

    expect(await screen.findByText('Push on')).toBeOnTheScreen();
  });
});

describe('the push token', () => {
  function getRegisteredSessions() {
    return new Set(
      getRequests('/account/push-token').map(({ headers }) => headers.get('Authorization')),
    );
  }

  it('is registered when there is permission', async () => {
    await renderAlerts({ permission: 'granted' });

    await waitFor(() =>
      expect(getRequests('/account/push-token')[0].body.token).toBe(FAKE_PUSH_TOKEN),
    );
  });

  it('is registered again for a renewed session', async () => {
    await renderAlerts({ permission: 'granted' });
    await waitFor(() => expect(getRegisteredSessions().size).toBe(1));
    expireSessions();
    emitServerEvent('orders_changed');

    await submitSignIn();

    await waitFor(() => expect(getRegisteredSessions().size).toBe(2));
  });
});

describe('a notification', () => {
  it('raises the badge when it arrives', async () => {
    const order = insertOrder({ radar: true });
    const device = await renderAlerts();
    await screen.findByText('Nothing new');

    order.newListingIds = NEW_LISTING_IDS;
    device.push.deliverPush({ orderId: order.id, wasTapped: false });

    expect(await screen.findByText('2 new')).toBeOnTheScreen();
  });

  it('opens its order from a cold start', async () => {
    const order = insertOrder({ radar: true, newListingIds: NEW_LISTING_IDS });
    const device = createFakeDevice();
    device.push.deliverPush({ orderId: order.id, wasTapped: true });

    await renderSignedInApp({ device });

    expect(await screen.findAllByText('New')).toHaveLength(2);
  });

  it('says so when its order has been deleted', async () => {
    const device = await renderAlerts();

    device.push.deliverPush({ orderId: 'deleted-order', wasTapped: true });

    expect(await screen.findByText('This entry no longer exists.')).toBeOnTheScreen();
  });
});

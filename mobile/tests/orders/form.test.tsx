import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSearch } from '@/entities/search';
import { openOrderForm } from '@/features/save-search-order';
import { insertUser } from '@fakes/api/accounts';
import { ordersById } from '@fakes/api/orders';
import { SCREEN_SIZE } from '@fakes/FakeMapView';

import { failRoute, getRequests } from '../support/apiServer';
import { fillField, pressControl } from '../support/controls';
import { DORTMUND_AREA, insertOrder, insertOrders, renderAlerts } from '../support/orders';
import { renderApp } from '../support/renderApp';
import { submitSignIn, TEST_ACCOUNT } from '../support/session';

// The library's own mock returns undefined.
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

const CRITERIA = { categories: ['property'], area: DORTMUND_AREA };
const BBOX = [7.2, 51.3, 7.7, 51.7];
const POLYGON_AREA = {
  type: 'polygon',
  polygon: [
    [7, 51],
    [8, 51],
    [7.5, 52],
  ],
};

async function renderForm(criteria = {}, pushSettings = {}) {
  const device = await renderAlerts(pushSettings);
  await screen.findByRole('button', { name: 'Create search order' });
  act(() => openOrderForm({ ...CRITERIA, ...criteria }));
  await screen.findByText('New search order');
  return device;
}

async function waitForSavedOrder() {
  await screen.findByText('Search order saved');
  return [...ordersById.values()].at(-1);
}

async function saveOrder() {
  await pressControl('Save search order');
  return waitForSavedOrder();
}

async function choosePlace(name) {
  await pressControl('Change place');
  await fillField('Place or postcode', name);
  await pressControl(name);
}

describe('a new order', () => {
  it('stores the criteria of the search', async () => {
    const filters = { property: { minDocks: 4 }, maxPoiKm: { fuel: 3 } };
    await renderForm({ q: 'halle', filters });

    expect(await saveOrder()).toMatchObject({
      category: 'property',
      area: DORTMUND_AREA,
      q: 'halle',
      filters,
    });
  });

  it('appears in Alerts under the suggested name', async () => {
    await renderForm();

    await saveOrder();

    expect(await screen.findByLabelText(/^Properties around Dortmund/)).toBeOnTheScreen();
  });

  it('drops the filters of other categories', async () => {
    await renderForm({ filters: { park: { minPlotM2: 5000 } } });

    expect((await saveOrder()).filters).toEqual({});
  });

  it('requires a category when the search has several', async () => {
    await renderForm({ categories: ['park', 'property'] });

    await pressControl('Save search order');

    expect(await screen.findByText('Please choose a category.')).toBeOnTheScreen();
  });

  it('shows how many listings match now', async () => {
    await renderForm({ q: 'Unna' });

    expect(await screen.findByText('1 match right now')).toBeOnTheScreen();
  });

  it('resumes for a guest after sign-in', async () => {
    insertUser(TEST_ACCOUNT);
    await renderApp();

    act(() => openOrderForm(CRITERIA));
    await pressControl('Sign in');
    await submitSignIn();

    expect(await screen.findByDisplayValue('Properties around Dortmund')).toBeOnTheScreen();
  });

  it('sends the same id when a failed save is repeated', async () => {
    await renderForm();
    const restoreRoute = failRoute('post', '/orders');
    await pressControl('Save search order');
    await screen.findByText('Search order not saved');
    restoreRoute();

    const { id } = await saveOrder();

    const attempts = getRequests('/orders').filter(({ method }) => method === 'POST');
    expect(attempts.map(({ body }) => body.id)).toEqual([id, id]);
  });

  it('takes its filters from the filter screen', async () => {
    await renderForm();

    await pressControl('Filters');
    await pressControl(/^Sprinkler/, 'switch');
    await pressControl(/^(Apply|Show)/);

    expect((await saveOrder()).filters).toEqual({ property: { sprinkler: true } });
  });
});

describe('the name', () => {
  it('follows the category until the user types', async () => {
    await renderForm();

    await pressControl('Parks', 'radio');

    expect(await screen.findByDisplayValue('Business parks around Dortmund')).toBeOnTheScreen();
  });

  it('mentions a city inside a map area', async () => {
    await renderForm({ area: { type: 'viewport', bbox: BBOX } });

    expect(await screen.findByDisplayValue('Properties around Dortmund')).toBeOnTheScreen();
  });

  it('stays as typed when the place changes', async () => {
    await renderForm();
    await fillField('Name', 'Expansion 2028');

    await choosePlace('Leipzig');

    expect((await saveOrder()).name).toBe('Expansion 2028');
  });

  it('must not be blank', async () => {
    await renderForm();
    await fillField('Name', '  ');

    await pressControl('Save search order');

    expect(await screen.findByText('Please enter a name of 1 to 60 characters.')).toBeOnTheScreen();
  });

  it('is not discarded without confirmation', async () => {
    await renderForm();
    await fillField('Name', 'Expansion 2028');

    await pressControl('Close');

    expect(await screen.findByText('Discard your input?')).toBeOnTheScreen();
  });
});

describe('the area', () => {
  it('can be a place with a radius', async () => {
    await renderForm();

    await choosePlace('Leipzig');
    await pressControl('50 km', 'radio');

    expect((await saveOrder()).area).toMatchObject({ label: 'Leipzig', radiusKm: 50 });
  });

  it('can be the current map', async () => {
    await renderAlerts();
    updateSearch({ categories: ['park'], scope: DORTMUND_AREA, viewport: BBOX });
    await pressControl('Create search order');

    await pressControl('Map area', 'radio');

    expect((await saveOrder()).area).toEqual({ type: 'viewport', bbox: BBOX });
  });

  it('can be the frame on the full-screen map', async () => {
    await renderForm({ area: POLYGON_AREA });
    await pressControl('Map area', 'radio');
    fireEvent(await screen.findByTestId('order-map'), 'layout', {
      nativeEvent: { layout: SCREEN_SIZE },
    });

    await pressControl('Use this map area');

    expect((await saveOrder()).area).toEqual({
      type: 'viewport',
      bbox: [expect.closeTo(7), expect.any(Number), expect.closeTo(8), expect.any(Number)],
    });
  });

  it('can be all of Germany', async () => {
    await renderForm();

    await pressControl('Anywhere', 'radio');

    expect(await saveOrder()).not.toHaveProperty('area');
  });

  it('returns to the drawn region after another type was selected', async () => {
    await renderForm({ area: POLYGON_AREA });

    await pressControl('Anywhere', 'radio');
    await pressControl('Drawn', 'radio');

    expect((await saveOrder()).area).toEqual(POLYGON_AREA);
  });
});

describe('switching radar on', () => {
  it('requests push permission', async () => {
    const device = await renderForm();

    await pressControl('Radar with push notification', 'switch');
    await saveOrder();

    expect(device.push.permission).toBe('granted');
  });

  it('works when permission is denied', async () => {
    await renderForm({}, { promptAnswer: 'denied' });

    await pressControl('Radar with push notification', 'switch');
    await screen.findByText('Notifications are off');

    expect((await saveOrder()).radar).toBe(true);
  });
});

describe('a reached limit', () => {
  it('of 10 radar orders offers to save without radar', async () => {
    insertOrders(10, { radar: true });
    await renderForm();
    await pressControl('Radar with push notification', 'switch');
    await pressControl('Save search order');

    await pressControl('Save without radar');

    expect((await waitForSavedOrder()).radar).toBe(false);
  });

  it('of 20 orders saves the form once another order is deleted', async () => {
    insertOrders(20);
    await renderForm();
    await pressControl('Save search order');

    await pressControl('Manage search orders');
    await pressControl('Order 7');
    await pressControl('Delete search order');

    expect((await waitForSavedOrder()).name).toBe('Properties around Dortmund');
  });
});

describe('editing an order', () => {
  it('changes only what the user changed', async () => {
    const order = insertOrder({ q: 'halle', radar: true, filters: { property: { heated: true } } });
    await renderAlerts();
    await pressControl('Options for Halls');
    await pressControl('Edit');
    await screen.findByText('Edit search order');

    await fillField('Name', 'Heated halls');

    expect(await saveOrder()).toEqual({ ...order, name: 'Heated halls' });
  });
});

describe('a notification that is tapped above the form', () => {
  it('closes every screen of the form', async () => {
    const order = insertOrder();
    const device = await renderForm();
    await pressControl('Change place');
    await screen.findByText('Place and radius');

    device.push.deliverPush({ orderId: order.id, wasTapped: true });
    await screen.findByTestId('map-page');

    expect(router.canDismiss()).toBe(false);
  });

  it('lets the user keep editing', async () => {
    const order = insertOrder();
    const device = await renderForm();
    await fillField('Name', 'Expansion 2028');

    device.push.deliverPush({ orderId: order.id, wasTapped: true });
    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Expansion 2028')).toBeOnTheScreen();
  });
});

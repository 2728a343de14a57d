import { insertUser } from '@fakes/api/accounts';
import { ordersById } from '@fakes/api/orders';
import { createFakeDevice } from '@fakes/device';

import { renderSignedInApp, TEST_ACCOUNT } from './session';

export const DORTMUND_AREA = {
  type: 'radius',
  centre: [7.46, 51.51],
  radiusKm: 25,
  label: 'Dortmund',
};

/** Gives `TEST_ACCOUNT` an order. The first one has the id `order-1`. */
export function insertOrder(overrides = {}) {
  const order = {
    id: `order-${ordersById.size + 1}`,
    userId: insertUser(TEST_ACCOUNT).id,
    name: 'Halls',
    category: 'property',
    area: DORTMUND_AREA,
    filters: {},
    radar: false,
    newListingIds: [],
    ...overrides,
  };
  ordersById.set(order.id, order);
  return order;
}

export function insertOrders(count, overrides = {}) {
  for (let number = 1; number <= count; number += 1) {
    insertOrder({ name: `Order ${number}`, ...overrides });
  }
}

/** Starts the app signed in on Alerts, with `pushSettings` applied to the fake push service. */
export async function renderAlerts(pushSettings = {}) {
  const device = createFakeDevice();
  Object.assign(device.push, pushSettings);
  await renderSignedInApp({ path: '/alerts', device });
  return device;
}

import type { Page } from '@playwright/test';

import { openSignedIn, registerUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { traceLoop } from '../support/map';
import { buildRadiusArea, createOrder, runWithListings } from '../support/orders';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

const ORDERS = [
  {
    name: 'Cross-Dock Rhein-Main',
    area: { type: 'viewport', bbox: [8.2, 49.8, 9, 50.3] },
    filters: { property: { minDocks: 30 } },
  },
  {
    name: 'Partner Kühlkette',
    category: 'provider',
    area: buildRadiusArea('Köln', [6.96, 50.94], 100),
    filters: { provider: { industries: ['food'] } },
  },
  {
    name: 'Kühllager Nord',
    category: 'warehouse',
    radar: true,
    area: buildRadiusArea('Hamburg', [10, 53.55], 25),
    filters: { warehouse: { minFreePallets: 2000 } },
  },
  {
    name: 'Bauland Leipzig',
    category: 'park',
    radar: true,
    area: buildRadiusArea('Leipzig', [12.37, 51.34], 50),
    filters: { park: { landUse: ['gi'] } },
  },
  {
    name: 'Hallen Ruhrgebiet',
    radar: true,
    area: buildRadiusArea('Dortmund', [7.46, 51.51], 25),
    filters: { property: { hallAreaM2: { min: 10_000 }, offer: 'rent' } },
  },
];

const HALL = { category: 'property', hall_area_m2: 18_400, offer: 'rent', ceiling_height_m: 12 };
const NEW_LISTINGS = [
  { ...HALL, name: 'Logistikhalle Lippeaue', city: 'Lünen', lon: 7.5, lat: 51.6 },
  { ...HALL, name: 'Hallenpark Hellweg', city: 'Unna', lon: 7.72, lat: 51.53 },
  { category: 'park', name: 'Nordfeld', city: 'Leipzig', lon: 12.4, lat: 51.4, land_use: ['gi'] },
  { category: 'warehouse', name: 'Elbe', city: 'Hamburg', lon: 10, lat: 53.5, free_pallets: 2400 },
];

async function registerUserWithOrders(page: Page, orders: object[] = ORDERS) {
  const user = await registerUser(page.request);
  for (const order of orders) await createOrder(page.request, user, order);
  return user;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

defineScreenshots('alerts', async ({ page, t, captureScreen }) => {
  const user = await registerUserWithOrders(page);
  await runWithListings(page.request, NEW_LISTINGS, async () => {
    await openSignedIn(page, user, '/alerts');
    await expect(page.getByText(t('orders.push.offTitle'))).toBeVisible();
    await captureScreen('16-alerts-push-off');

    await pressButton(page, t('orders.push.allow'));
    await captureScreen('16-alerts');

    await pressButton(page, t('orders.menu.open', { name: 'Bauland Leipzig' }));
    await captureScreen('16-alerts-menu');

    await pressButton(page, t('orders.menu.delete'));
    await captureScreen('27-delete-order');

    await pressButton(page, t('common.cancel'));
    await pressButton(page, /^Hallen Ruhrgebiet ·/);
    await expect(page.getByText('Logistikhalle Lippeaue')).toBeVisible();
    await captureScreen('16-opened-order');
  });
});

defineScreenshots('states of alerts', async ({ page, t, captureScreen }) => {
  await page.goto('/alerts');
  await expect(page.getByText(t('orders.guest.title'))).toBeVisible();
  await captureScreen('29-alerts-guest');

  const user = await registerUser(page.request);
  await page.evaluate(() => localStorage.clear());
  await page.route(`${API_URL}/orders`, () => undefined);
  await openSignedIn(page, user, '/alerts');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('29-alerts-loading');

  await expect(page.getByText(t('common.loadFailure.slow.title'))).toBeVisible();
  await captureScreen('29-alerts-error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('orders.empty.title'))).toBeVisible();
  await captureScreen('29-no-orders');

  const name = 'Kontraktlogistikflächen Mönchengladbach und Niederrhein 2028';
  await createOrder(page.request, user, { ...ORDERS[0], name, q: 'Distributionszentrum' });
  await expect(page.getByText(name)).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    dispatchEvent(new Event('offline'));
  });
  await captureScreen('29-alerts-offline');
});

defineScreenshots('search order form', async ({ page, t, captureScreen }) => {
  const selectOption = (name: string) => page.getByRole('radio', { name }).click();
  await openSignedIn(page, await registerUserWithOrders(page), '/alerts');
  await pressButton(page, t('orders.create'));
  await pressButton(page, t('orders.form.save'));
  await captureScreen('17-category-required');

  await selectOption(t('orders.area.type.radius'));
  await page.getByRole('textbox', { name: t('orders.place.field') }).fill('Frankfurt');
  await expect(page.getByText('Hessen').first()).toBeVisible();
  await captureScreen('17-place');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.close'));
  await pressButton(page, t('orders.menu.open', { name: 'Hallen Ruhrgebiet' }));
  await pressButton(page, t('orders.menu.edit'));
  await captureScreen('17-radius');

  await selectOption(t('orders.area.type.viewport'));
  await captureScreen('17-map-area');

  await pressButton(page, t('orders.area.applyViewport'));
  await selectOption(t('orders.area.type.polygon'));
  await pressButton(page, t('orders.area.startDrawing'));
  await traceLoop(page, { y: 360, turns: 0.9 });
  await captureScreen('17-drawing', { isDragging: true });

  await page.mouse.up();
  await expect(page.getByText(t('orders.area.change.polygon'))).toBeVisible();
  await captureScreen('17-search-order-form');
});

defineScreenshots('order limits', async ({ page, t, captureScreen }) => {
  const orders = [...ORDERS, ...ORDERS, ...ORDERS, ...ORDERS].map((order, index) => ({
    ...order,
    radar: index >= 10,
  }));
  await openSignedIn(page, await registerUserWithOrders(page, orders), '/alerts');
  await pressButton(page, t('orders.push.allow'));
  await pressButton(page, t('orders.create'));
  await captureScreen('27-order-limit');

  await pressButton(page, t('orders.limit.manage'));
  await captureScreen('27-manage-orders');

  await pressButton(page, t('common.close'));
  const menuLabel = t('orders.menu.open', { name: 'Cross-Dock Rhein-Main' });
  await page.getByRole('button', { name: menuLabel }).last().click();
  await pressButton(page, t('orders.menu.edit'));
  await page.getByRole('switch').click();
  await pressButton(page, t('orders.form.save'));
  await expect(page.getByText(t('common.failure.radar_limit_reached'))).toBeVisible();
  await captureScreen('27-radar-limit');
});

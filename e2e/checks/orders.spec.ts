import type { Page } from '@playwright/test';

import { openSignedIn, registerUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { traceLoop } from '../support/map';
import { createOrder, listOrders, runWithListings } from '../support/orders';
import { expect, test } from '../support/test';

const ORDER_NAME = 'Properties nationwide';
const ORDER_ROW = new RegExp(`^${ORDER_NAME} ·`);
/** Hundreds of properties are closer to the test device than this one. */
const NEW_LISTING = {
  category: 'property',
  name: 'Logistikhalle Neißeaue',
  city: 'Görlitz',
  lon: 14.95,
  lat: 51.17,
};

async function openForm(page: Page) {
  await page.getByRole('button', { name: 'Create search order' }).click();
  await page.getByRole('radio', { name: 'Properties' }).click();
}

async function saveRadarOrder(page: Page) {
  await openSignedIn(page, await registerUser(page.request), '/alerts');
  await openForm(page);
  await page.getByRole('radio', { name: 'Anywhere' }).click();
  const tokenRegistration = page.waitForResponse(`${API_URL}/account/push-token`);
  await page.getByRole('switch', { name: 'Radar with push notification' }).click();
  const { token } = (await tokenRegistration).request().postDataJSON();
  await page.getByRole('button', { name: 'Save search order' }).click();
  await expect(page.getByText('Push on')).toBeVisible();
  return token;
}

test('check 9: a matching listing sends one push and a badge that opening resets', async ({
  page,
  request,
}) => {
  const token = await saveRadarOrder(page);

  await runWithListings(request, [NEW_LISTING], async () => {
    await expect(page.locator('.push-banner')).toContainText(ORDER_NAME);
    await expect(page.getByRole('button', { name: ORDER_ROW })).toContainText('1 new');
    await expect(page.getByRole('tab', { name: 'Alerts, 1 new' })).toBeVisible();

    await page.getByRole('button', { name: ORDER_ROW }).click();
    await expect(page.getByText(NEW_LISTING.name)).toBeVisible();
    await page.getByRole('tab', { name: 'Alerts', exact: true }).click();

    await expect(page.getByText('Nothing new')).toBeVisible();
    const pushes = await request.get(`${API_URL}/dev/pushes`, { params: { token } });
    expect((await pushes.json()).items).toHaveLength(1);
  });
});

test('check 10: a 21st search order is refused', async ({ page, request }) => {
  const user = await registerUser(request);
  await openSignedIn(page, user, '/alerts');
  await openForm(page);
  for (let count = 0; count < 20; count += 1) await createOrder(request, user);

  await page.getByRole('button', { name: 'Save search order' }).click();

  await expect(page.getByText('Limit of 20 orders reached')).toBeVisible();
  expect(await listOrders(request, user)).toHaveLength(20);
});

test('a tapped notification lists the new match first', async ({ page, request }) => {
  await saveRadarOrder(page);

  await runWithListings(request, [NEW_LISTING], async () => {
    await page.locator('.push-banner').click();

    const resultList = page.getByTestId('result-list');
    await expect(resultList.getByText(NEW_LISTING.name)).toBeInViewport();
    await expect(resultList.getByText('New', { exact: true })).toBeInViewport();
  });
});

test('an order with a drawn region finds what its form counted', async ({ page, request }) => {
  const user = await registerUser(request);
  await openSignedIn(page, user, '/alerts');
  await openForm(page);
  await page.getByRole('radio', { name: 'Drawn' }).click();
  await page.getByRole('button', { name: 'Draw region' }).click();
  await traceLoop(page, { radius: 40 });
  await page.mouse.up();
  const countText = await page.getByText(/^\d+ matches right now$/).innerText();
  await page.getByRole('button', { name: 'Save search order' }).click();

  await page.getByRole('button', { name: /Drawn region$/ }).click();

  await expect(page.getByText('in the drawn region')).toBeVisible();
  await expect(
    page.getByText(new RegExp(`^${parseInt(countText)} (results|properties)$`)),
  ).toBeVisible();
});

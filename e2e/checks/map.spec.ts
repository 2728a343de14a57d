import type { Page } from '@playwright/test';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { API_URL } from '../support/addresses';
import { openNearbyMap, traceLoop } from '../support/map';
import { expect, test } from '../support/test';

const LISTING_MARKERS = '[data-marker="pin"], [data-marker="cluster"]';

async function readMarkerLabels(page: Page) {
  const labels = await page
    .locator(LISTING_MARKERS)
    .evaluateAll((markers) => markers.map((marker) => marker.ariaLabel));
  return labels.join(', ');
}

async function countListingsOnMap(page: Page) {
  const counts = (await readMarkerLabels(page)).replaceAll(',', '').match(/\d+/g) ?? [];
  return counts.reduce((sum, count) => sum + Number(count), 0);
}

function openList(page: Page) {
  return page.getByRole('button', { name: 'List', exact: true }).click();
}

test('check 1: a guest sees all four categories nearby, listed by distance', async ({ page }) => {
  await openNearbyMap(page);

  for (const categoryName of ['business park', 'propert', 'provider', 'warehouse']) {
    await expect.poll(() => readMarkerLabels(page)).toContain(categoryName);
  }
  await openList(page);
  await expect(page.getByRole('link').nth(9)).toBeAttached();
  const distanceTexts = await page
    .getByRole('link')
    .getByText(/^[\d.]+\skm$/)
    .allTextContents();
  const distances = distanceTexts.map(parseFloat);
  expect(distances.length).toBeGreaterThanOrEqual(10);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('check 3: a drawn loop lists only what is inside, and as many as the pins show', async ({
  page,
}) => {
  await openNearbyMap(page);
  const regionResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/within') &&
      response.request().postDataJSON()?.area?.type === 'polygon',
  );

  await page.getByRole('button', { name: 'Draw' }).click();
  await traceLoop(page, { radius: 70 });
  await page.mouse.up();

  const response = await regionResponse;
  const { polygon } = response.request().postDataJSON().area;
  const { items, totalCount } = await response.json();
  const region = { type: 'Polygon', coordinates: [[...polygon, polygon[0]]] };
  expect(items.filter(({ lon, lat }) => !booleanPointInPolygon([lon, lat], region))).toEqual([]);
  await expect(page.getByRole('link').first()).toContainText(items[0].name);
  await expect(page.getByRole('heading', { name: `${totalCount} results` })).toBeVisible();
  await expect.poll(() => countListingsOnMap(page)).toBe(totalCount);
});

test('check 4: a two-point stroke asks for a larger area and runs no search', async ({ page }) => {
  await openNearbyMap(page);
  await page.getByRole('button', { name: 'Draw' }).click();
  await expect(page.getByText('Circle your region')).toBeVisible();
  const searchUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/listings/') && searchUrls.push(request.url()),
  );

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(260, 480);
  await page.mouse.up();

  await expect(page.getByText('Draw a larger area')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('in this map area')).toBeVisible();
  expect(searchUrls).toEqual([]);
});

test('a restart without a connection shows the last results, pins and viewed exposé', async ({
  page,
}) => {
  await openNearbyMap(page);
  await openList(page);
  await page.getByRole('link').first().click();
  await page.waitForFunction(() => localStorage.getItem('offline-cache')?.includes('"contacts"'));

  // The preview itself must still load, so only the API is cut off.
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/');

  await expect(page.getByText(/^Offline — data from/)).toBeVisible();
  await expect(page.locator(LISTING_MARKERS).first()).toBeAttached();
  await openList(page);
  await page.getByRole('link').first().click();
  await expect(page.getByRole('button', { name: 'Navigate' })).toBeVisible();
});

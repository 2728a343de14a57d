import type { Page } from '@playwright/test';

import { containsBbox, getAreaBbox } from '../../mobile/src/shared/geo/bbox';
import { projectBbox, projectCoordinate } from '../../mobile/src/shared/geo/mercator';
import { selectChips, selectSliderStop, showResults } from '../support/filters';
import { openNearbyMap, traceLoop } from '../support/map';
import { expect, test } from '../support/test';

const KASSEL = [9.49, 51.31];
const BAD_HERSFELD = [9.71, 50.87];
const DAY_MS = 86_400_000;
const MAX_DAYS_IN_SIX_MONTHS = 184;

/** Returns the bounds of the map once it shows the whole radius. */
async function searchWithin50Km(page: Page, city: string, state: string) {
  await page.getByRole('searchbox').fill(city);
  await page.getByRole('button', { name: `${city} ${state}`, exact: true }).click();
  await page.getByRole('button', { name: 'Change radius' }).click();
  const fittedClusters = page.waitForRequest((request) => {
    const { area, bbox } = request.postDataJSON() ?? {};
    return bbox !== undefined && area?.radiusKm === 50 && containsBbox(bbox, getAreaBbox(area));
  });
  await page.getByRole('radio', { name: '50 km' }).click();
  return (await fittedClusters).postDataJSON().bbox;
}

/** Draws a loop through `from` and `to` on a map that shows `bbox`. */
async function drawRegionBetween(page: Page, bbox, from, to) {
  const view = projectBbox(bbox);
  const scale = page.viewportSize().width / view.width;
  const [start, end] = [from, to].map(projectCoordinate);
  await page.getByRole('button', { name: 'Draw', exact: true }).click();
  await traceLoop(page, {
    x: ((start.x + end.x) / 2 - view.x) * scale,
    y: ((start.y + end.y) / 2 - view.y) * scale,
    radius: (Math.hypot(end.x - start.x, end.y - start.y) / 2) * scale,
  });
  await page.mouse.up();
  await expect(page.getByText('in the drawn region')).toBeVisible();
}

function openFilters(page: Page) {
  return page.getByRole('button', { name: /^Filters/ }).click();
}

test.beforeEach(async ({ page }) => {
  await openNearbyMap(page);
  await page.getByRole('button', { name: 'Place, property or company' }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('finds a 40,000 m² GI plot for 24/7 use by a motorway between Kassel and Bad Hersfeld', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Parks' }).click();
  const bbox = await searchWithin50Km(page, 'Kassel', 'Hessen');
  await page.getByRole('button', { name: 'Clear area' }).click();
  await drawRegionBetween(page, bbox, KASSEL, BAD_HERSFELD);

  await openFilters(page);
  await selectChips(page, 'Industrial (GI)');
  await selectSliderStop(page.getByRole('slider', { name: 'Distance to motorway' }), 3);
  await expect(page.getByText('up to 5 km')).toBeVisible();
  await page.getByRole('textbox', { name: 'Area in one plot' }).fill('40.000');
  await page.getByRole('switch', { name: '24/7 operation' }).click();

  for (const { facts, site, lat } of await showResults(page)) {
    expect(facts).toMatchObject({ landUse: expect.arrayContaining(['gi']), operation247: true });
    expect(facts.largestPlotM2).toBeGreaterThanOrEqual(40_000);
    expect(site.motorwayKm).toBeLessThanOrEqual(5);
    expect(lat).toBeGreaterThan(50.8);
    expect(lat).toBeLessThan(51.4);
  }
});

test('finds a hall of 10,000 m² and 10 m to rent near Leipzig within six months', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Properties' }).click();
  await searchWithin50Km(page, 'Leipzig', 'Sachsen');

  await openFilters(page);
  await page.getByRole('radio', { name: 'Rent' }).click();
  await page.getByRole('textbox', { name: 'Hall area min' }).fill('10 000');
  await page.getByRole('textbox', { name: 'Ceiling height min' }).fill('10');
  await selectChips(page, 'In 6 months');

  for (const { facts } of await showResults(page)) {
    expect(facts.offer).toBe('rent');
    expect(facts.hallAreaM2).toBeGreaterThanOrEqual(10_000);
    expect(facts.ceilingHeightM).toBeGreaterThanOrEqual(10);
    expect(Date.parse(facts.availableFrom)).toBeLessThan(
      Date.now() + (MAX_DAYS_IN_SIX_MONTHS + 1) * DAY_MS,
    );
  }
});

test('finds a food provider with cold chain and IFS Logistics', async ({ page }) => {
  await page.getByRole('button', { name: 'Provider search profile' }).click();
  await selectChips(page, 'Food', 'Cold chain');
  await showResults(page);

  await openFilters(page);
  await selectChips(page, 'IFS Logistics');

  for (const { facts } of await showResults(page)) {
    expect(facts.industries).toContain('food');
    expect(facts.processes).toContain('cold_chain');
    expect(facts.certificates).toContain('ifs_logistics');
  }
});

test('finds 800 chilled pallet spaces for 3 months', async ({ page }) => {
  await openFilters(page);
  await page.getByRole('button', { name: 'Warehouse space' }).click();
  await page.getByRole('textbox', { name: 'Free pallet spaces' }).fill('800');
  await selectChips(page, 'Chilled', '3 months');

  for (const { facts } of await showResults(page)) {
    expect(facts.tempZone).toBe('chilled');
    expect(facts.freePallets).toBeGreaterThanOrEqual(800);
    expect(facts.minTermMonths).toBeLessThanOrEqual(3);
  }
});

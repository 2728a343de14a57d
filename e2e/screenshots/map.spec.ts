import { openNearbyMap, traceLoop } from '../support/map';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

defineScreenshots('map, drawing and list', async ({ page, t, captureScreen }) => {
  await openNearbyMap(page);
  await captureScreen('01-map');

  await page.getByRole('button', { name: t('map.controls.draw') }).click();
  await traceLoop(page, { turns: 0.03 });
  await page.mouse.up();
  await expect(page.getByText(t('common.failure.region_too_small'))).toBeVisible();
  await captureScreen('27-region-too-small');

  await traceLoop(page, { turns: 0.85 });
  await captureScreen('02-map-draw', { isDragging: true });

  await page.mouse.up();
  await expect(page.getByText(t('map.scope.polygon'))).toBeVisible();
  await captureScreen('03-map-region-results');

  await page.getByRole('button', { name: t('map.sheet.list'), exact: true }).click();
  await captureScreen('04-result-list');

  await page.getByRole('button', { name: t('map.sort.name.distance') }).click();
  await captureScreen('27-sort');
});

defineScreenshots('map without location', async ({ page, t, captureScreen }) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.goto('/');
  await expect(page.getByText(t('map.location.denied'))).toBeVisible();
  await captureScreen('21-location-denied');

  await page.getByRole('button', { name: t('map.controls.draw') }).click();
  await traceLoop(page, { radius: 130 });
  await page.mouse.up();
  await expect(page.getByText(t('common.failure.region_too_large'))).toBeVisible();
  await captureScreen('27-region-too-large');
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from '../support/addresses';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

const DORTMUND_SEARCH = {
  scope: { type: 'radius', centre: [7.466, 51.515], radiusKm: 25, label: 'Dortmund' },
  viewport: [7.05, 51.1, 7.88, 51.9],
  filters: { maxPoiKm: { fuel: 3, airport: 40 } },
};

async function openStoredSearch(page: Page, t: TFunction, state: object) {
  await page.addInitScript(
    (value) => localStorage.setItem('search', value),
    JSON.stringify({ state, version: 1 }),
  );
  await page.goto('/');
  await page.getByRole('button', { name: t('map.sheet.list'), exact: true }).click();
}

defineScreenshots('list while the server is slow', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/listings/*`, () => {});
  await openStoredSearch(page, t, DORTMUND_SEARCH);
  await captureScreen('21-loading');

  await expect(page.getByText(t('common.loadFailure.slow.title'))).toBeVisible();
  await captureScreen('21-slow-server');
});

defineScreenshots('list without results', async ({ page, t, captureScreen }) => {
  const filters = {
    property: { hallAreaM2: { min: 50_000 }, ceilingHeightM: { min: 12 }, offer: 'sale' },
  };
  await openStoredSearch(page, t, { ...DORTMUND_SEARCH, categories: ['property'], filters });
  await expect(page.getByText(t('map.empty.titleInRadius'))).toBeVisible();
  await captureScreen('21-no-results');
});

defineScreenshots('list without pictures, then offline', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/media/*`, (route) => route.abort());
  await openStoredSearch(page, t, DORTMUND_SEARCH);
  await expect(page.getByRole('link').first()).toBeVisible();
  await captureScreen('21-image-placeholders');

  await page.context().setOffline(true);
  await expect(page.getByText(t('map.sheet.offlineHint'))).toBeVisible();
  await captureScreen('21-offline');
});

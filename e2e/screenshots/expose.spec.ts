import type { Page } from '@playwright/test';

import { SPARSE_PARK } from '../../dev/fakes/api/sparsePark';
import { API_URL } from '../support/addresses';
import { setMissingApps } from '../support/externalCalls';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

const PROVIDER_PROFILE = {
  industries: ['food'],
  services: ['warehousing'],
  processes: ['cold_chain'],
};

async function openExpose(page: Page, listingId: string) {
  await page.goto(`/listing/${listingId}`);
  await expect(page.getByTestId('expose-scroll-view')).toBeVisible();
}

/** Makes the window as tall as the exposé, because a full-page capture stops at its scroll view. */
async function fitViewportToExpose(page: Page) {
  const { width, height } = page.viewportSize();
  const hiddenHeight = await page
    .getByTestId('expose-scroll-view')
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  await page.setViewportSize({ width, height: height + hiddenHeight });
}

for (const [name, listingId] of [
  ['09-detail-park', 'park-0017'],
  ['09-detail-sparse-park', SPARSE_PARK.id],
  ['10-detail-property', 'property-0001'],
  ['11-detail-provider', 'provider-0005'],
  ['24-detail-warehouse', 'warehouse-0001'],
]) {
  defineScreenshots(`whole exposé of ${listingId}`, async ({ page, captureScreen }) => {
    await page.route(`${API_URL}/listings/${SPARSE_PARK.id}`, (route) =>
      route.fulfill({ json: SPARSE_PARK }),
    );
    await page.addInitScript((profile) => {
      localStorage.setItem('provider-profile', JSON.stringify({ state: { profile }, version: 1 }));
    }, PROVIDER_PROFILE);
    await openExpose(page, listingId);
    await fitViewportToExpose(page);
    await captureScreen(name);
  });
}

defineScreenshots('exposé actions', async ({ page, t, captureScreen }) => {
  await openExpose(page, 'park-0017');
  await page.getByRole('button', { name: t('detail.contact.title'), exact: true }).click();
  await captureScreen('12-contact-sheet');

  await page.context().setOffline(true);
  await captureScreen('21-contact-offline');

  await page.getByRole('button', { name: t('common.close') }).click();
  await captureScreen('21-detail-offline');

  await page.context().setOffline(false);
  await page.getByTestId('expose-scroll-view').evaluate((element) => (element.scrollTop = 900));
  await captureScreen('09-detail-scrolled');

  await page.getByRole('button', { name: t('detail.location.expand') }).click();
  await captureScreen('09-detail-map');

  await setMissingApps(page, ['maps']);
  await page.getByRole('button', { name: t('detail.navigate') }).click();
  await captureScreen('29-no-maps-app');
});

defineScreenshots('exposé that does not load', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/listings/park-0017`, () => undefined);
  await page.goto('/listing/park-0017');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('21-detail-loading');

  await expect(page.getByText(t('common.loadFailure.slow.title'))).toBeVisible();
  await captureScreen('21-detail-slow');
});

defineScreenshots('withdrawn and unknown exposé', async ({ page, t, captureScreen }) => {
  await openExpose(page, 'property-1401');
  await captureScreen('21-detail-withdrawn');

  await page.goto('/listing/unknown');
  await expect(page.getByText(t('detail.unknown.title'))).toBeVisible();
  await captureScreen('21-detail-unknown');
});

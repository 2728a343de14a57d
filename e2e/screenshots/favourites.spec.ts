import { addFavourites, openSignedIn, registerUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { swipeLeft } from '../support/favourites';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

const PARK_IDS = ['park-1346', 'park-2828'];
const PROPERTY_IDS = ['0551', '0818', '1152', '0929', '0034'].map((number) => `property-${number}`);
const WITHDRAWN_ID = 'property-1401';

defineScreenshots('favourites and selection', async ({ page, t, captureScreen }) => {
  const user = await registerUser(page.request);
  await addFavourites(page.request, user, [...PARK_IDS, ...PROPERTY_IDS, WITHDRAWN_ID]);
  await openSignedIn(page, user);
  await page.getByRole('tab', { name: t('common.tabs.favourites') }).click();
  const rows = page.getByRole('link', { name: t('favourites.syncState.synced') });
  await expect(rows).toHaveCount(8);
  await captureScreen('13-favourites');

  await page.getByRole('button', { name: t('favourites.selection.start') }).click();
  const options = page.getByRole('checkbox', {
    name: new RegExp(`m² ${t('listing.figure.hall')}`),
  });
  for (const index of [0, 1, 2]) await options.nth(index).click();
  await captureScreen('14-favourites-select');

  for (const index of [3, 4]) await options.nth(index).click();
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await captureScreen('27-replace-entry');

  await page.getByRole('button', { name: t('favourites.replace.confirm') }).click();
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await swipeLeft(rows.nth(4));
  await captureScreen('13-favourites-swipe');

  await rows.nth(3).click({ delay: 900 });
  await captureScreen('13-favourites-menu');

  await page.context().setOffline(true);
  await page.getByRole('dialog').getByText(t('favourites.menu.remove')).click();
  await page.getByText(t('favourites.pendingCount', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen('13-favourites-offline');
});

defineScreenshots('favourites without a list', async ({ page, t, captureScreen }) => {
  await page.route(`${API_URL}/favourites`, () => undefined);
  await openSignedIn(page, await registerUser(page.request), '/favourites');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('21-favourites-loading');

  await expect(page.getByText(t('common.loadFailure.slow.title'))).toBeVisible();
  await captureScreen('21-favourites-slow');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('favourites.empty.title'))).toBeVisible();
  await captureScreen('21-no-favourites');
});

defineScreenshots('favourites as a guest', async ({ page, t, captureScreen }) => {
  await page.goto('/favourites');
  await expect(page.getByText(t('favourites.guest.title'))).toBeVisible();
  await captureScreen('21-favourites-guest');

  await page.goto('/listing/property-0034');
  const heartName = new RegExp(t('favourites.addNamed', { name: '.+' }));
  await page.getByRole('button', { name: heartName }).click();
  await captureScreen('21-sign-in-prompt');
});

import { openSignedIn, registerUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

defineScreenshots('search tab', async ({ page, t, captureScreen }) => {
  const searchField = page.getByRole('searchbox');
  const regionWithCount = page.getByRole('button', { name: /^Hamburg \d/ });
  await page.goto('/search');
  await expect(regionWithCount).toBeVisible();
  await captureScreen('05-search-first-visit');

  await page.getByRole('radio', { name: t('listing.categoryShort.property') }).click();
  for (const city of ['Leipzig', 'Dortmund']) {
    await searchField.fill(city);
    await page.getByRole('button', { name: new RegExp(`^${city} [\\w-]+$`) }).click();
    await page.getByRole('tab', { name: t('common.tabs.search') }).click();
  }
  await expect(regionWithCount).toBeVisible();
  await captureScreen('05-search');

  await searchField.fill('Ham');
  await expect(page.getByText(t('search.suggestions.placeCredit'))).toBeVisible();
  await captureScreen('06-search-suggestions');

  await searchField.fill('Xqzzy');
  await expect(page.getByText(t('search.suggestions.emptyTitle'))).toBeVisible();
  await captureScreen('21-no-suggestions');

  await page.route(`${API_URL}/geocode*`, (route) => route.abort());
  await searchField.fill('Hafen');
  await expect(page.getByText(t('search.suggestions.placesFailed'))).toBeVisible();
  await captureScreen('29-geocoder-unavailable');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('search.offline'))).toBeVisible();
  await captureScreen('21-search-offline');
});

defineScreenshots('provider profile', async ({ page, t, captureScreen }) => {
  await openSignedIn(page, await registerUser(page.request), '/provider-profile');
  for (const key of ['process.cold_chain', 'service.warehousing', 'industry.food']) {
    await page.getByRole('checkbox', { name: t(`listing.${key}`) }).click();
  }
  const saveButton = page.getByRole('button').last();
  await expect(saveButton).toHaveText(/\d/);
  await captureScreen('18-provider-profile');

  await page.route(`${API_URL}/account/provider-profile`, (route) => route.abort());
  await page.getByRole('switch').click();
  await saveButton.click();
  await expect(page.getByText(t('search.profile.saveFailed'))).toBeVisible();
  await captureScreen('21-provider-profile-not-saved');
});

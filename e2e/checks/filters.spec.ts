import { openSignedIn, registerUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { selectChips, showResults } from '../support/filters';
import { openNearbyMap } from '../support/map';
import { expect, test } from '../support/test';

test('check 5: a minimum above the maximum disables Apply and shows a range error', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Properties' }).click();

  await page.getByRole('textbox', { name: 'Hall area min' }).fill('10,000');
  await page.getByRole('textbox', { name: 'Hall area max' }).fill('5,000');

  await expect(page.getByRole('alert')).toContainText('The maximum must be at least 10,000 m².');
  await expect(page.getByRole('button', { name: 'Show results' })).toBeDisabled();
});

test('check 6: every result of a provider profile has its industry and process', async ({
  page,
}) => {
  await page.goto('/search');
  await page.getByRole('button', { name: 'Provider search profile' }).click();
  await selectChips(page, 'Food', 'Cold chain');

  for (const { facts } of await showResults(page)) {
    expect(facts.industries).toContain('food');
    expect(facts.processes).toContain('cold_chain');
  }
});

test('Apply returns to the list that Filters was opened from', async ({ page }) => {
  await openNearbyMap(page);
  await page.getByRole('button', { name: 'List', exact: true }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Fuel station' }).click();

  await showResults(page);

  await expect(page.getByRole('button', { name: 'Sort: Distance' })).toBeInViewport();
});

test('the provider profile of a signed-in user is saved to the account', async ({
  page,
  request,
}) => {
  const user = await registerUser(request);
  await openSignedIn(page, user, '/provider-profile');
  await selectChips(page, 'Pharma');

  await showResults(page);

  const response = await request.get(`${API_URL}/account/provider-profile`, {
    headers: user.headers,
  });
  expect(await response.json()).toEqual({ industries: ['pharma'], services: [], processes: [] });
});

import { addFavourites, openSignedIn, registerUser, submitSignIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { swipeLeft } from '../support/favourites';
import { expect, test } from '../support/test';

const LISTING_ID = 'property-0034';
const EMPTY_MESSAGE = 'No favourites yet — tap the heart on any exposé.';

const getHeart = (page) => page.getByRole('button', { name: /^Save .+ as a favourite$/ });
const getRows = (page, syncState) => page.getByRole('link', { name: syncState });

async function openFavouritesFromDetail(page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();
}

async function removeBySwipe(page) {
  await swipeLeft(getRows(page, 'Synced'));
  await page.getByRole('button', { name: /^Remove / }).click();
}

async function countFavourites(request, { headers }) {
  const response = await request.get(`${API_URL}/favourites`, { headers });
  return (await response.json()).items.length;
}

test('check 2: the heart of a guest saves the favourite after sign-in', async ({
  page,
  request,
}) => {
  const user = await registerUser(request);
  await page.goto(`/listing/${LISTING_ID}`);

  await getHeart(page).click();
  const prompt = page.getByRole('dialog', { name: 'Save as a favourite' });
  await prompt.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, user);

  await expect(page.getByRole('button', { name: /^Remove .+ from favourites$/ })).toBeVisible();
  await openFavouritesFromDetail(page);
  await expect(page.getByText('1 item', { exact: true })).toBeVisible();
  await expect(getRows(page, 'Synced')).toHaveCount(1);
});

test('check 8: an offline favourite syncs to a second device', async ({
  browser,
  page,
  request,
}) => {
  const user = await registerUser(request);
  const secondDevice = await browser.newPage();
  await secondDevice.goto('/favourites');
  await secondDevice.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(secondDevice, user);
  await expect(secondDevice.getByText(EMPTY_MESSAGE)).toBeVisible();
  await openSignedIn(page, user, `/listing/${LISTING_ID}`);
  await expect(getHeart(page)).toBeVisible();

  await page.context().setOffline(true);
  await getHeart(page).click();
  await openFavouritesFromDetail(page);
  await expect(getRows(page, 'Sync pending')).toHaveCount(1);
  await page.context().setOffline(false);

  await expect(getRows(page, 'Synced')).toHaveCount(1);
  await expect(getRows(secondDevice, 'Synced')).toHaveCount(1);
  await secondDevice.close();
});

test('Undo restores a favourite whose removal has reached the server', async ({
  page,
  request,
}) => {
  const user = await registerUser(request);
  await addFavourites(request, user, [LISTING_ID]);
  await openSignedIn(page, user, '/favourites');
  await removeBySwipe(page);
  await expect.poll(() => countFavourites(request, user)).toBe(0);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => countFavourites(request, user)).toBe(1);
});

test('a phone that runs an hour slow wins over an earlier deletion', async ({ page, request }) => {
  const user = await registerUser(request);
  await request.delete(`${API_URL}/favourites/${LISTING_ID}`, {
    headers: user.headers,
    params: { changedAt: new Date().toISOString() },
    failOnStatusCode: true,
  });
  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await openSignedIn(page, user, `/listing/${LISTING_ID}`);

  await getHeart(page).click();

  await expect.poll(() => countFavourites(request, user)).toBe(1);
});

import { API_URL } from '../support/addresses';
import { getExternalCalls } from '../support/externalCalls';
import { expect, test } from '../support/test';

const LISTING_ID = 'park-0017';

async function fetchListing(request) {
  return (await request.get(`${API_URL}/listings/${LISTING_ID}`)).json();
}

test('check 11: Navigate opens the maps app at the listing', async ({ page, request }) => {
  const { lon, lat, name } = await fetchListing(request);
  await page.goto(`/listing/${LISTING_ID}`);

  await page.getByRole('button', { name: 'Navigate' }).click();

  await expect
    .poll(() => getExternalCalls(page))
    .toEqual([{ target: 'maps', payload: { coordinate: [lon, lat], label: name } }]);
});

test('a shared link opens the public exposé', async ({ page, request }) => {
  const { name } = await fetchListing(request);
  await page.goto(`/listing/${LISTING_ID}`);
  await page.getByRole('button', { name: 'Share' }).click();
  const [{ payload }] = await getExternalCalls(page);

  await page.goto(payload.url);

  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
});

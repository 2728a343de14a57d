import { addFavourites, openSignedIn, registerUser } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/test';

async function findProperty(request, ceilingHeightM: number) {
  const filters = { property: { ceilingHeightM: { min: ceilingHeightM, max: ceilingHeightM } } };
  const response = await request.post(`${API_URL}/listings/within`, {
    data: { categories: ['property'], filters },
  });
  return (await response.json()).items[0];
}

test('check 7: Compare highlights the highest ceiling of two properties', async ({
  page,
  request,
}) => {
  const properties = await Promise.all(
    [10, 12, 12.2].map((heightM) => findProperty(request, heightM)),
  );
  const [lower, higher] = properties;
  const user = await registerUser(request);
  await addFavourites(
    request,
    user,
    properties.map(({ id }) => id),
  );
  await openSignedIn(page, user, '/favourites');

  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await page.getByRole('checkbox', { name: lower.name }).click();
  await page.getByRole('checkbox', { name: higher.name }).click();
  await page.getByRole('button', { name: 'Compare 2' }).click();

  const heightCells = page.getByRole('group', { name: /^Ceiling height/ });
  await expect(heightCells).toHaveCount(2);
  await expect(heightCells.nth(0)).toHaveAccessibleName(/: 10\sm$/);
  await expect(heightCells.nth(1)).toHaveAccessibleName(/: 12\sm, best value$/);
});

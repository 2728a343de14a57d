import {
  addFavourites,
  assignClientAddress,
  createCredentials,
  openSignedIn,
  registerUser,
  submitSignIn,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/test';

async function submitWebsiteForm(page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`input[name="${name}"]`).fill(value);
  }
  await page.locator('form').getByRole('button').click();
  await expect(page.locator('form')).toHaveCount(0);
}

async function waitForResetLink(request, email: string) {
  const listMails = async () =>
    (await (await request.get(`${API_URL}/dev/mails`, { params: { to: email } })).json()).items;
  await expect.poll(listMails).toHaveLength(1);
  const [mail] = await listMails();
  return mail.text.match(/http\S+/)[0];
}

test('check 12: a deleted account leaves no favourites or orders', async ({ page, request }) => {
  const user = await registerUser(request);
  await addFavourites(request, user, ['park-0001']);
  await request.post(`${API_URL}/orders`, {
    headers: user.headers,
    data: { name: 'All parks', category: 'park', filters: {}, radar: false },
  });
  await assignClientAddress(page);
  await openSignedIn(page, user, '/favourites');
  await expect(page.getByText('1 item', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByText('All parks')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Register for free' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByText('No search orders yet')).toBeVisible();
});

test('an account from the website signs in to the app', async ({ page }) => {
  const credentials = createCredentials();
  await assignClientAddress(page);
  await page.goto(`${API_URL}/register`);
  await submitWebsiteForm(page, credentials);

  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, { ...credentials, email: ` ${credentials.email.toUpperCase()} ` });

  await expect(page.getByText(credentials.email, { exact: true })).toBeVisible();
});

test('the password from a mailed reset link signs in to the app', async ({
  context,
  page,
  request,
}) => {
  const { email } = await registerUser(request);
  const { password } = createCredentials();
  await assignClientAddress(page);
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();

  const websitePage = await context.newPage();
  await assignClientAddress(websitePage);
  await websitePage.goto(await waitForResetLink(request, email));
  await submitWebsiteForm(websitePage, { password });
  await websitePage.close();
  await page.getByRole('button', { name: 'Back' }).click();
  await submitSignIn(page, { email, password });

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a session that ends on the server opens sign-in by itself', async ({ page, request }) => {
  const user = await registerUser(request);
  await openSignedIn(page, user, '/account');
  await expect(page.getByText(/^Synced at/)).toBeVisible();

  await request.post(`${API_URL}/auth/logout`, { headers: user.headers });

  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
});

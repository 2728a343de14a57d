import {
  addFavourites,
  assignClientAddress,
  openSignedIn,
  registerUser,
} from '../support/accounts';
import { setMissingApps } from '../support/externalCalls';
import { defineScreenshots } from '../support/screenshots';
import { expect } from '../support/test';

defineScreenshots('account of a guest', async ({ page, t, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const emailField = page.getByRole('textbox', { name: t('account.field.email') });
  const passwordField = page.getByRole('textbox', { name: t('account.field.password') });
  await assignClientAddress(page);
  await page.goto('/account');
  await expect(page.getByText(t('account.benefit.title'))).toBeVisible();
  await captureScreen('29-account-guest');

  await getButton(t('account.signIn.action')).click();
  await emailField.fill('m.weber@example.com');
  await passwordField.fill('ten-digits');
  await captureScreen('20-sign-in');

  await getButton(t('account.signIn.forgotPassword')).click();
  await getButton(t('account.reset.submit')).click();
  await expect(page.getByText(t('account.reset.sent.title'))).toBeVisible();
  await captureScreen('29-reset-password');

  await getButton(t('common.back')).click();
  await getButton(t('account.register.invitation')).click();
  await emailField.fill('m.weber@example');
  await passwordField.fill('ten-digits');
  await page.getByRole('textbox', { name: t('account.field.company') }).fill('Nordkorn Handel');
  await captureScreen('25-register');
});

defineScreenshots('account of a user', async ({ page, t, captureScreen }) => {
  const clickButton = (name: string) => page.getByRole('button', { name }).click();
  const profile = { company: 'Nordkorn Handel', role: 'Leitung Expansion' };
  const user = await registerUser(page.request, profile);
  await addFavourites(page.request, user, ['park-0001', 'park-0002']);
  await openSignedIn(page, user, '/account');
  await expect(page.getByText('2', { exact: true })).toBeVisible();
  await captureScreen('19-account');

  await clickButton(t('account.deletion.action'));
  await captureScreen('27-delete-account');

  await clickButton(t('common.cancel'));
  await clickButton(t('account.language.title'));
  await captureScreen('19-account-language');

  await clickButton(t('common.close'));
  await clickButton(t('account.field.company'));
  await captureScreen('19-account-profile');

  await clickButton(t('common.back'));
  await clickButton(t('account.legal.title'));
  await captureScreen('19-account-legal');

  await clickButton(t('common.back'));
  await clickButton(t('account.feedback.title'));
  await setMissingApps(page, ['mail']);
  await page.getByLabel(t('account.feedback.subject')).fill('Filter für Gleisanschluss');
  await page
    .getByLabel(t('account.feedback.text'))
    .fill('Guten Tag,\n\nwir suchen Hallen mit Gleisanschluss. Lässt sich danach filtern?');
  await clickButton(t('account.feedback.openComposer'));
  await expect(page.getByText(t('account.feedback.copied.title'))).toBeVisible();
  await captureScreen('26-feedback');
});

import { settingsRoutes } from '@rare/core/contract/settings';
import { createAccount, PASSWORD } from '../support/accounts';
import { signUpOnScreen } from '../support/onboarding';
import { button, expect, field, shown, test } from '../support/test';

test('the first-editor link leads through sign-up to the console', async ({ page, server }) => {
  await page.goto(/http\S+first-editor\S+/.exec(server.output())[0]);
  await button(page, 'Become an editor').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await signUpOnScreen(page);
  await expect(page.getByRole('heading', { name: 'Editor console' })).toBeVisible();
});

test('a member has no console', async ({ page, member }) => {
  await page.goto('/console');
  await expect(shown(page, 'This page is for editors')).toBeVisible();
  expect(member.role).toBe('member');
});

test('the operator’s reset link lets someone back in', async ({ page, server }) => {
  const { email, nickname } = await createAccount(server);
  const path = new URL(await server.cli('reset-link', email)).pathname;
  await page.goto(path);
  await field(page, 'New password').fill('quite another phrase');
  await button(page, 'Set password').click();
  await button(page, 'I have kept it').click();
  await button(page, 'Settings').click();
  await expect(shown(page, nickname)).toBeVisible();
});

test('a session ended elsewhere returns to sign-in, and then to the same place', async ({
  page,
  member,
}) => {
  const body = { currentPassword: PASSWORD, password: 'quite another phrase' };
  await member.call(settingsRoutes.changePassword, { body });
  await page.goto('/settings/devices');
  await expect(shown(page, /Your session has ended/)).toBeVisible();
  await field(page, 'Password').fill(body.password);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'This device')).toBeVisible();
});

test('a session that has ended never covers the emergency card', async ({ page, member }) => {
  const body = { currentPassword: PASSWORD, password: 'quite another phrase' };
  await member.call(settingsRoutes.changePassword, { body });
  await page.goto('/emergency');
  await page.waitForFunction(() => JSON.parse(localStorage.session).expired);
  await expect(shown(page, 'Current medicines')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign in').click();
  await button(page, 'Emergency card').click();
  await expect(shown(page, 'Current medicines')).toBeVisible();
});

test('a sign-out made offline ends the cookie once the server is back', async ({
  page,
  member,
  context,
}) => {
  const deviceCount = async () =>
    (await member.call(settingsRoutes.devices, { query: {} })).items.length;
  await page.goto('/');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await deviceCount()).toBe(2);
  await context.setOffline(false);
  await expect.poll(deviceCount).toBe(1);
});

test('an account is exported and deleted, in a tab that does not have the records', async ({
  page: first,
  context,
  member,
}) => {
  await first.goto('/');
  await expect(shown(first, 'No medications yet')).toBeVisible();
  const page = await context.newPage();
  await page.goto('/settings/delete-account');
  const download = page.waitForEvent('download');
  await button(page, 'Export everything in my account').click();
  const file = Buffer.concat(await (await (await download).createReadStream()).toArray());
  expect(JSON.parse(file.toString()).profile.email).toBe(member.email);
  await field(page, 'Your password').fill(PASSWORD);
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  // The id stays listed until the records are erased.
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.id);
});

import { listenForFaults } from '../support/faults';
import { untilOfflineCopy } from '../support/offline-copy';
import { button, expect, shown, test } from '../support/test';

const TABS = ['Records', 'Community', 'Content', 'Associations', 'Trials'];

test('each tab opens at its own link, with no error and no other host', async ({
  page,
  member,
  server,
}) => {
  const faults = listenForFaults(page, server.url);
  await page.goto('/');
  for (const name of TABS) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/${name.toLowerCase()}`));
    await expect(page).toHaveTitle(name);
  }
  await page.goBack();
  await expect(page).not.toHaveTitle('Trials');
  expect(faults).toEqual([]);
  expect(server.output()).not.toContain(member.email);
});

test('an unknown link leads back to Home', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(shown(page, 'This page does not exist')).toBeVisible();
  await button(page, 'Go to Home').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens offline', async ({ page, context }) => {
    await page.goto('/');
    await untilOfflineCopy(page);
    await context.setOffline(true);
    await page.goto('/trials');
    await expect(page.getByRole('heading', { name: 'Trials', level: 1 })).toBeVisible();
    await expect(shown(page, /^Offline$/)).toBeVisible();
  });
});

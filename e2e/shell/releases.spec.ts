import type { Page } from '@playwright/test';
import { createAccount, signIn } from '../support/accounts';
import { startToday } from '../support/care-records';
import { fillMedication } from '../support/medications';
import { untilOfflineCopy } from '../support/offline-copy';
import { serveReleases } from '../support/releases';
import { button, expect, shown, test as base } from '../support/test';

const test = base.extend({
  async server({ server }, use) {
    const { url, deploy, stop } = await serveReleases(server);
    await use({ ...server, url, deploy });
    stop();
  },
});

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const title = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });
const runs = (page: Page, release: number) =>
  expect(page.locator(`body script[src^="/_expo/${release}/index-"]`)).toBeAttached();

test('an open page whose files have left the server moves to the new release', async ({
  page,
  server,
}) => {
  await page.goto('/', { waitUntil: 'networkidle' });
  await runs(page, 1);
  server.deploy();
  await tab(page, 'Trials').click();
  await runs(page, 2);
  await expect(title(page, 'Trials')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
});

test.describe('with an offline copy', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an open page stays whole after a release, and updates when asked', async ({
    page,
    context,
    server,
  }) => {
    await page.goto('/');
    await untilOfflineCopy(page);
    server.deploy();
    await tab(page, 'Trials').click();
    await expect(title(page, 'Trials')).toBeVisible();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(page, 'A new version is ready')).toBeVisible({ timeout: 120_000 });
    await runs(page, 1);

    await context.setOffline(true);
    await button(page, 'Update').click();
    await runs(page, 2);
    await expect(title(page, 'Trials')).toBeVisible();
  });

  test('an unsent record outlasts a release', async ({ page, context, server }) => {
    await signIn(page, await createAccount(server));
    await startToday(page, '07:55');
    await context.route('**/api/records/push', (route) => route.abort());
    await page.goto('/records');
    await fillMedication(page, 'Carbamazepine', '200 mg', ['21:00']);
    await button(page, 'Save').click();
    await expect(button(page, /^Carbamazepine/)).toBeVisible();
    await untilOfflineCopy(page);

    server.deploy();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(page, 'A new version is ready')).toBeVisible({ timeout: 120_000 });
    await page.goto('/records');
    await runs(page, 2);
    await expect(button(page, /^Carbamazepine/)).toContainText('Pending');
  });

  test('a returning browser takes a waiting release, even with another tab open', async ({
    page,
    context,
    server,
  }) => {
    await page.goto('/');
    await untilOfflineCopy(page);
    server.deploy();
    await page.reload();
    await expect(shown(page, 'A new version is ready')).toBeVisible({ timeout: 120_000 });

    const later = await context.newPage();
    await later.goto('/', { waitUntil: 'commit' });
    await runs(later, 2);
    await expect(title(later, 'Welcome')).toBeVisible();
    await runs(page, 1);
    await tab(page, 'Trials').click();
    await runs(page, 2);
    await expect(title(page, 'Trials')).toBeVisible();
  });
});

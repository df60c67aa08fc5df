import type { Page } from '@playwright/test';
import { regimenOf } from '@rare/core/testing/regimens';
import { ask } from '../support/community';
import { createAccount } from '../support/accounts';
import { fillMedication, inSeoul, seedRegimens } from '../support/medications';
import { button, expect, field, shown, test } from '../support/test';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const title = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

test('a guest’s Home takes under 300 KB, and its sign-in form under 400 KB', async ({ page }) => {
  const kilobytes = () =>
    page.evaluate(() => {
      // The typeface may have begun by now, but nothing waits for it.
      const entries = performance.getEntries().filter(({ name }) => !name.includes('Pretendard'));
      return entries.reduce((sum, { transferSize = 0 }) => sum + transferSize, 0) / 1000;
    });
  const held = [];
  const allowed = new Set();
  const html = await (await page.request.get('/')).text();
  for (const [, script] of html.matchAll(/<script src="([^"]+)"/g)) allowed.add(script);
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !allowed.has(pathname),
    (route) => void held.push(route),
  );
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  await expect(button(page, 'Sign up or sign in')).toBeVisible();
  expect(await kilobytes()).toBeLessThan(300);

  await page.unrouteAll();
  await Promise.allSettled(held.map((route) => route.continue()));
  await button(page, 'Sign up or sign in').click();
  await expect(field(page, 'Password')).toBeVisible();
  expect(await kilobytes()).toBeLessThan(400);
  // An icon is a character of the private use area. One that is missing would be a question mark.
  await expect(button(page, 'Back')).toHaveText(/^[\ue000-\uf8ff]$/);
});

test('a screen whose code fails to arrive opens on Retry', async ({ page }) => {
  await page.goto('/');
  await expect(title(page, 'Welcome')).toBeVisible();
  await page.route('**/*.js', (route) => route.abort());
  await tab(page, 'Trials').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('searchbox').or(page.getByRole('textbox'))).toBeVisible();
});

test('Taken, Save and Cheer answer before any reply has come', async ({ page, member, server }) => {
  await seedRegimens(member, [regimenOf('2027-04-10 00:00')]);
  await ask(await createAccount(server), 'How do you plan infusions?');
  await page.clock.install({ time: inSeoul('2027-04-10 08:05') });
  await page.goto('/community');
  const cheer = (count: number) => page.getByRole('switch', { name: `Cheer, ${count}` });
  await expect(cheer(0)).toBeVisible();
  await tab(page, 'Home').click();
  await expect(shown(page, '0 of 1 dose')).toBeVisible();

  const unanswered: string[] = [];
  await page.route('**/api/**', (route) => void unanswered.push(route.request().url()));
  await button(page, 'Taken').click();
  await expect(shown(page, 'All taken for today')).toBeVisible();

  await tab(page, 'Records').click();
  await fillMedication(page, 'Carbamazepine', '200 mg', ['21:00']);
  await button(page, 'Save').click();
  await expect(button(page, /^Carbamazepine/)).toBeVisible();

  await tab(page, 'Community').click();
  await cheer(0).click();
  await expect(cheer(1)).toBeChecked();
  await expect.poll(() => unanswered.join()).toMatch(/records\/push.*\/cheer/);
});

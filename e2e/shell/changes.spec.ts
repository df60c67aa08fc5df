import { randomUUID } from 'node:crypto';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { postRoutes } from '@rare/core/contract/posts';
import { trialRoutes } from '@rare/core/contract/trials';
import { finishedNews } from '../../apps/api/src/testing/news';
import { createAccount, findDisease, PASSWORD, signIn } from '../support/accounts';
import { ask } from '../support/community';
import { settle, watchWork } from '../support/settle';
import { button, expect, field, shown, test } from '../support/test';

test('Home and a guest’s summary follow a correction, and a closed app erases the old words', async ({
  server,
  page,
  device,
}) => {
  const editor = await createAccount(server, { editor: true });
  const params = { id: randomUUID() };
  const titled = (titleEn, more = {}) => finishedNews(editor.diseaseIds, { titleEn, ...more });
  await editor.call(desk.setEnabled, {
    params: { id: editor.diseaseIds[0] },
    body: { newsEnabled: true },
  });
  let { version } = await editor.call(desk.publish, { params, body: titled('Stop zinc at once') });
  const correct = async (title) => {
    const body = titled(title, { version, noteKo: '고쳤어요.', noteEn: 'Corrected.' });
    ({ version } = await editor.call(desk.correct, { params, body }));
  };
  const home = await device(await createAccount(server));
  await Promise.all([home.goto('/'), page.goto(`/news/${params.id}`)]);
  for (const one of [home, page]) await expect(shown(one, 'Stop zinc at once')).toBeVisible();
  await correct('Do NOT stop zinc');
  for (const one of [home, page]) await expect(shown(one, 'Do NOT stop zinc')).toBeVisible();

  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(stored).toContain('Do NOT stop zinc');
  await page.goto('/api/health');
  await correct('Ask about zinc');
  await page.goto('/sign-in');
  await expect.poll(stored).not.toContain('Do NOT stop zinc');
});

test('a feed takes new posts and cheers without moving under its reader', async ({
  server,
  page,
}) => {
  const join = () => createAccount(server, { diseases: ['Pompe disease'] });
  const [reader, ...authors] = await Promise.all([join(), join(), join(), join()]);
  const posts = [];
  for (let n = 0; n < 20; n++) posts.push(await ask(authors[n % 3], `Question ${n}.`));
  await watchWork(page);
  await signIn(page, reader);
  await page.goto('/community');
  await shown(page, 'Question 19.').hover();
  await page.mouse.wheel(0, 1200);
  const read = shown(page, 'Question 12.');
  await expect(read).toBeInViewport();
  await settle(page);
  const place = (await read.boundingBox()).y;

  const fetched = page.waitForResponse(/\/api\/posts\?/);
  await ask(authors[0], 'The newest');
  await fetched;
  await settle(page);
  expect(Math.abs((await read.boundingBox()).y - place)).toBeLessThan(2);

  // The same while another screen is over it.
  await read.click();
  await page.waitForURL(/\/posts\//);
  const again = page.waitForResponse(/\/api\/posts\?/);
  await ask(authors[1], 'Meanwhile');
  await again;
  await settle(page);
  await page.goBack();
  await settle(page);
  expect(Math.abs((await read.boundingBox()).y - place)).toBeLessThan(2);
  await page.mouse.wheel(0, -5000);
  await expect(shown(page, 'The newest')).toBeInViewport();

  const feeds = [];
  page.on('request', (request) => request.url().includes('/api/posts?') && feeds.push(request));
  await authors[0].call(postRoutes.cheer, { params: { id: posts[19].id }, body: {} });
  await expect(page.getByLabel('Cheer, 1')).toBeVisible();
  expect(feeds).toEqual([]);
});

test('the trials list is still there after signing in on top of it', async ({ server, page }) => {
  const editor = await createAccount(server, { editor: true });
  const als = await findDisease(server, 'ALS');
  const member = await createAccount(server, { diseases: ['ALS'] });
  const study = {
    summary: 'Forty people.',
    phase: '3',
    status: 'recruiting',
    countries: ['KR'],
    locations: [],
    enrolment: 40,
    link: 'https://registry.example/1',
    diseaseIds: [als.id],
  };
  for (let n = 10; n < 40; n++) {
    const body = { ...study, registryId: `KCT00000${n}`, title: `Study ${n}` };
    await editor.call(trialRoutes.create, { body });
  }
  await page.goto('/');
  await page.getByRole('tab', { name: 'Trials' }).click();
  const row = button(page, /, Phase /)
    .filter({ visible: true })
    .first();
  await row.click();
  await button(page, 'Follow').click();
  await field(page, 'E-mail').fill(member.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').last().click();
  await expect(button(page, 'Stop following')).toBeVisible();
  await page.goBack();
  await page.screenshot({ path: '/tmp/team/fresh-trials.png' });
  await expect(row).toBeInViewport();
});

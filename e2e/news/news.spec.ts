import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { finishedNews } from '../../apps/api/src/testing/news';
import { createAccount, signIn, type Account } from '../support/accounts';
import { untilOfflineCopy } from '../support/offline-copy';
import { button, expect, field, shown, test } from '../support/test';

const RIS = `TY  - JOUR
TI  - Renal outcomes in Fabry disease
T2  - Test Journal
PY  - 2026
DA  - Nov 3
DO  - 10.1000/test.1
AB  - An abstract for editors.
ER  - 
`;
const TITLE = 'Kidneys after ten years';

test.use({ serviceWorkers: 'allow' });

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Once this text is on the device, starts the app afresh at a path with no network. */
async function restartOffline(page: Page, kept: string, path: string) {
  await page.waitForFunction((text) => Object.values(localStorage).join().includes(text), kept);
  // Storing the whole app takes longer than an action may on a busy machine.
  await untilOfflineCopy(page);
  await page.context().setOffline(true);
  await page.goto(path);
}

async function publishFor(editor: Account, overrides = {}) {
  const { diseaseIds } = editor;
  await editor.call(desk.setEnabled, {
    params: { id: diseaseIds[0] },
    body: { newsEnabled: true },
  });
  const params = { id: randomUUID() };
  return editor.call(desk.publish, { params, body: finishedNews(diseaseIds, overrides) });
}

test('a summary goes from a source file to a member, who later sees its correction', async ({
  server,
  page,
  member,
  device,
}) => {
  test.setTimeout(300_000);
  const editor = await device(await createAccount(server, { editor: true }), { timezoneId: 'UTC' });
  await page.goto('/');
  await button(page, 'Ask for news on Fabry disease').click();
  await expect(shown(page, 'You have asked for news')).toBeVisible();

  await editor.goto('/console/news');
  await tab(editor, 'Diseases').click();
  await expect(shown(editor, '1 request')).toBeVisible();
  await editor.getByRole('switch', { name: member.diseases[0].nameEn }).click();
  await expect(shown(editor, 'Nothing published yet')).toBeVisible();

  await tab(editor, 'Inbox').click();
  await button(editor, 'Import a file').click();
  const chooser = editor.waitForEvent('filechooser');
  await button(editor, 'Choose a file').click();
  const file = { name: 'search.ris', mimeType: 'text/plain', buffer: Buffer.from(RIS) };
  await (await chooser).setFiles(file);
  await button(editor, 'Dry run').click();
  await expect(shown(editor, 'Dry run: nothing was changed')).toBeVisible();
  await button(editor, 'Import').click();
  await expect(shown(editor, /^Imported$/)).toBeVisible();
  await button(editor, 'Back').click();

  await button(editor, 'Start a summary').click();
  await expect(field(editor, 'Source date')).toHaveValue('2026-11-03');
  await field(editor, 'Title (English)').fill(TITLE);
  await field(editor, 'In brief (English)').fill('Fifty people were followed.');
  await field(editor, 'What it means for you (English)').fill('Keep your yearly kidney tests.');
  await field(editor, 'Reviewer’s credential').fill('Test reviewer, nephrology');
  await choice(editor, 'International').click();
  await choice(editor, 'Observational study').click();
  await expect(shown(editor, 'Draft saved')).toBeVisible();
  await tab(editor, 'Preview').click();
  await expect(shown(editor, 'Reviewed by Test reviewer, nephrology')).toBeVisible();
  await tab(editor, 'Write').click();
  await choice(editor, 'At a set time').click();
  // The form takes whole minutes. On a slow machine the next one may pass first, so it tries again.
  await expect(async () => {
    const soon = new Date(Date.now() + 65_000).toISOString();
    await field(editor, 'Publish at: date').fill(soon.slice(0, 10), { timeout: 5000 });
    await field(editor, 'Publish at: time').fill(soon.slice(11, 16));
    await button(editor, 'Schedule').click();
    await expect(tab(editor, 'Summaries')).toBeVisible();
  }).toPass();

  await expect(shown(page, TITLE).first()).toBeVisible({ timeout: 120_000 });
  await page.goto('/notifications');
  await button(page, new RegExp(TITLE)).click();
  await expect(shown(page, 'Fifty people were followed.')).toBeVisible();
  await expect(shown(page, 'An abstract for editors.')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Bookmark' }).click();
  await expect(shown(page, /^Bookmarked/)).toBeVisible();

  await restartOffline(page, '"bookmarked":true', '/news');
  await tab(page, 'Bookmarks').click();
  await button(page, new RegExp(TITLE)).click();
  await expect(shown(page, 'Keep your yearly kidney tests.')).toBeVisible();
  await expect(shown(page, /^Offline$/)).toBeVisible();

  await tab(editor, 'Summaries').click();
  await choice(editor, 'Published').click();
  await button(editor, new RegExp(TITLE)).click();
  await field(editor, 'In brief (English)').fill('Forty people were followed.');
  await field(editor, 'Correction note (English)').fill('It was forty, not fifty.');
  await button(editor, 'Publish correction').click();
  await expect(tab(editor, 'Summaries')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, /^Correction, .*\d{4}: It was forty, not fifty\.$/)).toBeVisible();
  await expect(shown(page, 'Forty people were followed.')).toBeVisible();
});

test('a recent summary reads offline though it was never opened', async ({ server, page }) => {
  const editor = await createAccount(server, { editor: true, diseases: ['Pompe disease'] });
  const { id, content } = await publishFor(editor, { summaryEn: 'Never opened before.' });
  await signIn(page, await createAccount(server, { diseases: ['Pompe disease'] }));
  await page.goto('/');
  await restartOffline(page, content.summaryEn, `/news/${id}`);
  await expect(shown(page, content.summaryEn)).toBeVisible();
});

test('a guest opens a link, in the other language, and sees the retraction arrive', async ({
  server,
  page,
}) => {
  const editor = await createAccount(server, { editor: true, diseases: ['Pompe disease'] });
  const { id, version } = await publishFor(editor, { titleEn: '', summaryEn: '', meaningEn: '' });
  await page.goto(`/news/${id}`);
  await expect(shown(page, 'This summary is only in Korean.')).toBeVisible();
  await expect(shown(page, '마흔 명이 참여했어요.')).toBeVisible();

  const body = { version, noteKo: '', noteEn: 'The paper was withdrawn.' };
  await editor.call(desk.retract, { params: { id }, body });
  await expect(shown(page, /retracted on .* The paper was withdrawn\./)).toBeVisible();
  await expect(shown(page, '마흔 명이 참여했어요.')).toHaveCount(0);
});

test('two editors settle an overlap, and one approves the other’s summary', async ({
  server,
  device,
}) => {
  const accounts = [
    await createAccount(server, { editor: true, nickname: 'first_editor' }),
    await createAccount(server, { editor: true }),
  ];
  const first = await device(accounts[0]);
  const second = await device(accounts[1]);
  await first.goto('/console/news');
  await button(first, 'Write a summary').click();
  await field(first, 'Title (English)').fill('Shared');
  await expect(shown(first, 'Draft saved')).toBeVisible();
  await second.goto(first.url());
  await expect(field(second, 'Title (English)')).toHaveValue('Shared');

  // Online, the first editor's text would arrive before the second began to type.
  await second.context().setOffline(true);
  await field(second, 'Title (English)').fill('Mine');
  await field(first, 'Title (English)').fill('Theirs');
  await expect(shown(first, 'Draft saved')).toBeVisible();
  await second.context().setOffline(false);
  await expect(shown(second, 'first_editor changed this summary')).toBeVisible();
  await button(second, 'Keep mine').click();
  await expect(shown(second, 'Draft saved')).toBeVisible();
  await first.reload();
  await expect(field(first, 'Title (English)')).toHaveValue('Mine');

  await tab(first, 'Review').click();
  await choice(first, accounts[1].nickname).click();
  await button(first, 'Send for review').click();
  await expect(shown(first, `Waiting for ${accounts[1].nickname}`)).toBeVisible();
  await second.goto('/notifications');
  await button(second, /waiting for your review/).click();
  await button(second, 'Approve').click();
  await expect(shown(first, `Approved by ${accounts[1].nickname}`)).toBeVisible();
});

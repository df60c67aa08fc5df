import { commentRoutes } from '@rare/core/contract/comments';
import { MAX_IMAGE_BYTES } from '@rare/core/contract/images';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { createAccount, findDisease, signIn } from '../support/accounts';
import { addPhotos, ask, photo } from '../support/community';
import { listenForFaults } from '../support/faults';
import { button, expect, field, shown, test } from '../support/test';

test('a question is asked, answered live in the asker’s browser, and accepted', async ({
  page,
  member,
  server,
  device,
}) => {
  const faults = listenForFaults(page, server.url);
  await page.goto('/community');
  await button(page, 'Write').click();
  await field(page, 'Title').fill('여름에 손발 통증이 심해져요');
  await field(page, 'Details').fill('다들 어떻게 지내세요?');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('여름에 손발 통증이 심해져요');
  await button(page, 'Post').dblclick();
  await expect(shown(page, 'No answers yet')).toBeVisible();

  const helper = await device(await createAccount(server));
  await helper.goto('/');
  await expect(button(helper, /손발 통증.*Waiting for an answer/)).toBeVisible();
  await helper.goto('/community');
  await field(helper, 'Search posts').fill('통증은');
  await expect(helper.getByRole('link', { name: /손발 통증/ })).toHaveCount(1);
  await helper.getByRole('link', { name: /손발 통증/ }).click();
  await expect(shown(helper, member.nickname).last()).toBeVisible();
  await button(helper, 'Write an answer').click();
  await helper.getByRole('textbox', { name: 'Write an answer' }).fill('A cooling vest helps me.');
  await button(helper, 'Attach photos').click();
  await addPhotos(helper, [await photo()]);
  await field(helper, 'Description of photo 1').fill('My vest');
  await button(helper, 'Send').click();

  await expect(shown(page, 'A cooling vest helps me.')).toBeVisible();
  await expect(button(page, 'My vest')).toBeVisible();
  await button(page, 'Mark answer accepted').click();
  await expect(shown(helper, 'Accepted answer')).toBeVisible();
  expect(faults).toEqual([]);
});

test('a failed upload blocks the post; once sent, others open the photo, offline too', async ({
  page,
  member,
  server,
  device,
}) => {
  await page.goto('/community/write?kind=peer');
  await field(page, 'Your post').fill('The rash today');
  await page.route('**/api/images', (route) => route.abort(), { times: 1 });
  const good = await photo();
  await addPhotos(page, [good, { ...good, buffer: Buffer.alloc(MAX_IMAGE_BYTES + 1) }]);
  await expect(shown(page, 'This photo is over 10 MB.')).toBeVisible();
  await expect(button(page, 'Post')).toBeDisabled();
  await button(page, 'Remove photo 2').click();
  await button(page, 'Retry').click();
  await field(page, 'Description of photo 1').fill('Left forearm');
  await button(page, 'Post').click();
  await expect(page).toHaveURL(/\/posts\//);

  const reader = await device(await createAccount(server));
  await reader.goto(page.url());
  await expect(shown(reader, member.nickname)).toBeVisible();
  await button(reader, 'Left forearm').click();
  const full = reader.getByRole('dialog').getByRole('img', { name: 'Left forearm' }).last();
  await expect(full).toHaveJSProperty('naturalWidth', 900);

  await expect
    .poll(() => reader.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Left forearm');
  const keptPhotos = async () => (await (await caches.open('photos')).keys()).length;
  await expect.poll(() => reader.evaluate(keptPhotos)).toBe(2);
  await reader.route('**/api/**', (route) => route.abort());
  await reader.reload();
  await expect(shown(reader, /^Offline$/)).toBeVisible();
  const kept = reader.getByRole('img', { name: 'Left forearm' }).last();
  await expect.poll(() => kept.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
});

test('a third report hides a post, and an editor restores it', async ({
  page,
  member,
  server,
  device,
}) => {
  const { id } = await ask(await createAccount(server), 'Has anyone tried this tea?');
  for (const reporter of [await createAccount(server), await createAccount(server)]) {
    const body = { targetType: 'post', targetId: id, reason: 'spam' } as const;
    await reporter.call(moderationRoutes.report, { body });
  }
  await page.goto(`/posts/${id}`);
  await button(page, 'Post options').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Medical misinformation' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'This post is no longer available')).toBeVisible();

  const editor = await device(await createAccount(server, { editor: true }));
  await editor.goto('/console/reports');
  await expect(shown(editor, 'Spam or advertising ×2')).toBeVisible();
  await expect(shown(editor, member.nickname)).toHaveCount(0);
  await button(editor, 'Restore').click();
  await expect(shown(editor, 'No reports are waiting')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Has anyone tried this tea?')).toBeVisible();
});

test('a long feed has no blank rows, and is still there offline', async ({
  page,
  server,
  context,
}) => {
  const member = await createAccount(server, { diseases: ['Pompe disease'] });
  const { id: diseaseId } = await findDisease(server, 'Pompe disease');
  for (let n = 1; n <= 45; n++) await ask(member, `Question ${n}.`, { diseaseId });
  await signIn(page, member);
  await page.goto('/community');
  await expect(page.getByRole('article').nth(1)).toBeInViewport({ ratio: 1 });
  for (let n = 45; n >= 1; n -= 2) {
    await shown(page, `Question ${n}.`).evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await expect(shown(page, `Question ${Math.max(n - 1, 1)}.`)).toBeInViewport();
  }

  await context.setOffline(true);
  await expect(shown(page, /^Offline$/)).toBeVisible();
  await expect(shown(page, 'Question 1.')).toBeVisible();
  await button(page, 'Write').click();
  await expect(shown(page, 'You are offline. You can post again')).toBeVisible();
});

test('in a long thread, Send brings the new answer into view', async ({ page, member }) => {
  const post = await ask(member, 'A long one');
  for (let n = 1; n <= 55; n++)
    await member.call(commentRoutes.create, { params: post, body: { body: `Answer ${n}.` } });
  await page.goto(`/posts/${post.id}`);
  const send = async (text: string) => {
    await button(page, 'Write an answer').click();
    await page.getByRole('textbox', { name: 'Write an answer' }).fill(text);
    await button(page, 'Send').click();
    await expect(page.getByRole('article').filter({ hasText: text })).toBeInViewport();
  };
  await send('Past the first page');
  await button(page, 'Show earlier answers').click();
  await shown(page, 'Answer 1.').scrollIntoViewIfNeeded();
  await send('And another');
});

// Faults that need two features to show: comments and membership, moderation and notices.
import { commentRoutes } from '@rare/core/contract/comments';
import { imageRoutes } from '@rare/core/contract/images';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { noticeCommentRoutes, noticeRoutes } from '@rare/core/contract/notices';
import { postRoutes } from '@rare/core/contract/posts';
import { expect, test } from 'vitest';
import { block, feed, inbox, report, say, several, write } from '../modules/posts/testing/scene';
import { at, scenesOn } from '../testing/association-scenes';
import { everyRow, uploadPhoto } from '../testing/backups';
import { FABRY, refusal, startTestApi } from '../testing/test-api';

const api = await startTestApi();

async function commentUnderNotice(body: string) {
  const association = await scenesOn(api).association();
  const member = await association.member();
  const notice = await association.manager.call(noticeRoutes.publish, {
    ...at(association.id),
    body: { title: 'A meeting', body: 'On Friday.' },
  });
  const photo = await uploadPhoto(member);
  const comment = await member.call(noticeCommentRoutes.create, {
    ...at(notice.id),
    body: { body, attachments: [{ id: photo.id }] },
  });
  return { association, author: member, notice, comment, photo };
}

const reword = (who, { id }) =>
  who.call(commentRoutes.edit, { ...at(id), body: { body: 'Something worse' } });

test('whoever has been shut out of a thread can delete their comment there, and not rewrite it', async () => {
  const { association, author, comment } = await commentUnderNotice('See you');
  const params = await association.membershipOf(author);
  await association.manager.call(membershipRoutes.change, { params, body: { role: 'removed' } });
  const asker = await api.member();
  const answer = await say(author, await write(asker));
  await block(asker, author);
  for (const own of [comment, answer]) {
    expect(await refusal(reword(author, own))).toMatchObject({
      status: 403,
      code: 'thread_closed',
    });
    await author.call(commentRoutes.remove, at(own.id));
  }
});

test('a deleted notice takes along what was reported of its comments', async () => {
  const { association, author, notice, comment } = await commentUnderNotice('reportedwords');
  for (let reporters = 0; reporters < 3; reporters++)
    await report(await association.member(), comment);
  await association.manager.call(noticeRoutes.remove, at(notice.id));
  const { change_queue, sealed_changes, withdrawals, ...rows } = await everyRow(api.ctx.driver);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`reportedwords|${comment.id}`));
  expect(await inbox(api, author)).toEqual([]);
});

test('a post that borrows the id of a notice or of its comment opens neither', async () => {
  const { association, notice, comment, photo } = await commentUnderNotice('closedwords');
  const { editor } = association;
  const twinOfNotice = await write(editor, 'One', { id: notice.id });
  const twinOfComment = await write(editor, 'Two', { id: comment.id });
  const accomplice = await api.member();
  await report(accomplice, twinOfComment);
  await report(accomplice, await say(editor, twinOfComment));
  const opened = editor.call(imageRoutes.read, { ...at(photo.id), query: {} });
  expect((await refusal(opened)).status).toBe(404);
  const { items } = await editor.call(commentRoutes.list, { ...at(twinOfNotice.id), query: {} });
  expect(items).toEqual([]);
  expect(await feed(editor, { diseaseId: FABRY, q: 'closedwords' })).toEqual([]);

  await report(association.manager, comment);
  expect((await editor.call(imageRoutes.read, { ...at(photo.id), query: {} })).ok).toBe(true);
});

test('a case keeps the first and the latest of the wordings that were reported', async () => {
  const [author, reporter] = await several(api, 2);
  const post = await write(author, 'Wording 0');
  for (let edit = 1; edit <= 12; edit++) {
    await report(reporter, post);
    await author.call(postRoutes.edit, { ...at(post.id), body: { body: `Wording ${edit}` } });
  }
  const { items } = await (await api.editor()).call(moderationRoutes.queue, { query: {} });
  const { body, later } = items.find(({ id }) => id === post.id);
  expect([body, ...later.map((wording) => wording.body)]).toEqual(
    [0, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12].map((edit) => `Wording ${edit}`),
  );
});

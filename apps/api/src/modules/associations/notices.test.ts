import { associationRoutes } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { noticeCommentRoutes, noticeRoutes as routes } from '@rare/core/contract/notices';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { documentRoutes } from '@rare/core/contract/uploads';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { at, scenesOn } from '../../testing/association-scenes';
import { refusal, startTestApi } from '../../testing/test-api';
import { PDF } from '../../testing/world/inputs';

const api = await startTestApi();
const scenes = scenesOn(api);

async function setUp() {
  const association = await scenes.association();
  const publish = (title: string, rest = {}) => {
    api.clock.advance(1000);
    const body = { title, body: 'Text', ...rest };
    return association.manager.call(routes.publish, { ...at(association.id), body });
  };
  const titlesFor = async (caller) => {
    const { items } = await caller.call(routes.list, { ...at(association.id), query: {} });
    return items.map(({ title }) => title);
  };
  return { ...association, member: await association.member(), publish, titlesFor };
}

test('pinned notices come first, and members-only ones end with the membership', async () => {
  const { id, member, publish, titlesFor } = await setUp();
  await publish('Welcome', { membersOnly: false, pinned: true });
  const meeting = await publish('Meeting');
  expect(await titlesFor(member)).toEqual(['Welcome', 'Meeting']);
  expect(await titlesFor(api.guest)).toEqual(['Welcome']);
  expect(await scenes.eventsOf(member)).toHaveLength(2);

  await member.call(membershipRoutes.leave, { ...at(id), query: {} });
  expect(await titlesFor(member)).toEqual(['Welcome']);
  expect((await refusal(member.call(routes.get, at(meeting.id)))).code).toBe('join_required');
  expect(await scenes.eventsOf(member)).toHaveLength(1);
});

test('a notice that becomes members-only leaves the lists of those who have left', async () => {
  const { id, manager, member, publish } = await setUp();
  const leaver = await api.member();
  await leaver.call(membershipRoutes.join, at(id));
  const notice = await publish('Open day', { membersOnly: false });
  await api.runTasks();
  await leaver.call(membershipRoutes.leave, { ...at(id), query: {} });
  const body = { title: 'Meeting at the Kims’', body: 'Text', membersOnly: true };
  await manager.call(routes.edit, { ...at(notice.id), body });
  expect(await scenes.eventsOf(leaver)).toEqual([]);
  expect(await scenes.eventsOf(member)).toEqual(['noticePublished']);
});

test('a retried or edited notice notifies once, and never its sender', async () => {
  const { manager, member, publish } = await setUp();
  const { id } = await publish('Meeting', { id: crypto.randomUUID() });
  await publish('Meeting', { id });
  const edit = (change) =>
    manager.call(routes.edit, { ...at(id), body: { title: 'Meeting', body: 'Text', ...change } });
  expect(await edit({ pinned: true })).toMatchObject({ pinned: true, editedAt: null });
  expect((await edit({ body: 'At ten' })).editedAt).not.toBeNull();
  expect(await scenes.eventsOf(member)).toEqual(['noticePublished']);
  expect(await scenes.eventsOf(manager)).toEqual(['associationApproved']);
  await edit({ title: 'Meeting moved' });
  const { items } = await member.call(notificationRoutes.list, { query: {} });
  expect(items).toMatchObject([{ title: 'Meeting moved' }]);
});

test('deleting a notice withdraws its notifications, sent or still queued', async () => {
  const { manager, member, publish } = await setUp();
  const sent = await publish('Sent');
  await api.runTasks();
  for (const { id } of [sent, await publish('Queued')]) await manager.call(routes.remove, at(id));
  expect(await scenes.eventsOf(member)).toEqual([]);
});

test('a campaign counts each member once, and loses a deleted account’s support', async () => {
  const { manager, member, publish } = await setUp();
  const { id } = await publish('Treatment at home', { campaign: true, membersOnly: false });
  const support = (caller, supported = true, on = id) =>
    caller.call(routes.support, { ...at(on), body: { supported } });
  await Promise.all([support(member), support(member), support(manager)]);
  expect(await member.call(routes.get, at(id))).toMatchObject({ supportCount: 2, supported: true });
  expect((await refusal(support(await api.member()))).code).toBe('join_required');
  const plain = await publish('Plain');
  expect((await refusal(support(member, true, plain.id))).code).toBe('not_a_campaign');
  expect((await support(manager, false)).supportCount).toBe(1);
  expect((await scenes.exportOf('associations', member)).campaignsSupported).toHaveLength(1);
  await scenes.deleteAccount(member);
  expect((await api.guest.call(routes.get, at(id))).supportCount).toBe(0);
});

test('a former member takes back their support, in that association only', async () => {
  const here = await setUp();
  const other = await setUp();
  const { id, manager, member } = here;
  await member.call(membershipRoutes.join, at(other.id));
  const ours = await here.publish('Ours', { campaign: true });
  const theirs = await other.publish('Theirs', { campaign: true });
  for (const [caller, notice] of [
    [member, ours],
    [manager, ours],
    [member, theirs],
  ])
    await caller.call(routes.support, { ...at(notice.id), body: { supported: true } });
  const count = async () => (await manager.call(routes.get, at(ours.id))).supportCount;
  const supported = async () =>
    (await member.call(associationRoutes.get, at(id))).campaignsSupported;

  expect(await supported()).toBe(0);

  // A count that fell here would tell the manager whom it had included.
  const removal = { params: await here.membershipOf(member), body: { role: 'removed' as const } };
  await manager.call(membershipRoutes.change, removal);
  expect([await count(), await supported()]).toEqual([2, 1]);

  await Promise.all([1, 2].map(() => member.call(routes.withdrawSupport, at(id))));
  expect([await count(), await supported()]).toEqual([1, 0]);
  expect((await member.call(routes.get, at(theirs.id))).supported).toBe(true);
});

test('a notice’s files outlast an edit that leaves them out and their uploader, but not the notice', async () => {
  const { manager, member, membershipOf, publish } = await setUp();
  const file = await manager.call(documentRoutes.upload, { file: PDF, query: { name: '일정표' } });
  const { id } = await publish('Meeting', { attachments: [{ id: file.id }] });
  await manager.call(membershipRoutes.change, {
    params: await membershipOf(member),
    body: { role: 'manager' },
  });
  await scenes.deleteAccount(manager);
  const edited = await member.call(routes.edit, {
    ...at(id),
    body: { title: 'Moved', body: 'Text' },
  });
  expect(edited.attachments).toMatchObject([{ pdfName: '일정표.pdf' }]);
  expect((await member.call(documentRoutes.read, at(file.id))).ok).toBe(true);
  await member.call(routes.remove, at(id));
  expect((await refusal(member.call(documentRoutes.read, at(file.id)))).status).toBe(404);
});

test('comments are answered, blocked and reported as in the community, and go with their notice', async () => {
  const { id: associationId, manager, editor, member, publish } = await setUp();
  const { id } = await publish('Closed title');
  const say = (who, body) => who.call(noticeCommentRoutes.create, { ...at(id), body });
  const readBy = async (who) =>
    (await who.call(noticeCommentRoutes.list, { ...at(id), query: {} })).items.map(
      ({ body }) => body,
    );
  const asked = await say(member, { body: 'Where?' });
  const reply = await say(manager, { body: 'Here.', parentId: asked.id });
  expect(await readBy(member)).toEqual(['Where?', 'Here.']);
  expect(await scenes.eventsOf(member)).toContain('noticeCommentReplied');

  const report = { body: { targetType: 'comment', targetId: reply.id, reason: 'abuse' } };
  expect((await refusal((await api.member()).call(moderationRoutes.report, report))).status).toBe(
    404,
  );
  await member.call(moderationRoutes.report, report);
  const queue = JSON.stringify(await editor.call(moderationRoutes.queue, { query: {} }));
  expect(queue).toContain('Here.');
  expect(queue).not.toContain('Closed title');
  expect(queue).not.toContain('Where?');
  await member.call(moderationRoutes.block, { ...at(manager.id), body: { blocked: true } });
  expect(await readBy(member)).toEqual(['Where?']);

  await member.call(membershipRoutes.leave, { ...at(associationId), query: {} });
  expect((await refusal(readBy(member))).status).toBe(404);
  expect(await scenes.eventsOf(member)).toEqual([]);
  await manager.call(routes.remove, at(id));
  expect((await api.ctx.db.execute(sql`select from comments where post_id = ${id}`)).rows).toEqual(
    [],
  );
  expect((await editor.call(moderationRoutes.queue, { query: {} })).items).toEqual([]);
});

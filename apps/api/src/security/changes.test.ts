import { randomUUID } from 'node:crypto';
import { articleRoutes } from '@rare/core/contract/articles';
import { associationRequestRoutes as requests } from '@rare/core/contract/associations';
import { associationRoutes } from '@rare/core/contract/associations';
import { changeRoutes } from '@rare/core/contract/changes';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { newsRoutes } from '@rare/core/contract/news';
import { noticeRoutes } from '@rare/core/contract/notices';
import { postRoutes } from '@rare/core/contract/posts';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { changesOf, SUBJECTS } from '@rare/core/contract/subjects';
import { DAY_MS } from '@rare/core/rules/local-time';
import { afterEach, expect, test } from 'vitest';
import { isoNow } from '../context';
import { outdate, sendChanges } from '../modules/changes/changes.service';
import { at } from '../testing/association-scenes';
import { FABRY } from '../testing/test-api';
import { article } from '../testing/world/inputs';
import { whoMay } from '../testing/world/who-may';
import { nameOf, startWorld } from '../testing/world/world';

const world = await startWorld();
const { api, people, things, routes, send } = world;
const { owner, peer, stranger, rival, former, manager, editor, guest } = people;
const { ctx } = api;
const rows = whoMay(world);
const START = isoNow(ctx);
afterEach(() => {
  api.clock.set(START);
  return world.restore();
});

/** What each of these people's sockets is told while `act` runs. */
async function toldOf(listeners, act) {
  sendChanges(ctx);
  const sockets = await Promise.all(listeners.map((who) => who.socket()));
  const told = sockets.map(() => []);
  sockets.forEach((socket, at) => socket.on('changes', (changes) => told[at].push(...changes)));
  await act();
  sendChanges(ctx);
  // A socket's messages keep their order, so this answer comes after them.
  await Promise.all(sockets.map((socket) => socket.emitWithAck('room:join', '')));
  for (const socket of sockets) socket.close();
  return told;
}

const reaches = (changes, route, text) =>
  changes.some(({ subject, id }) => route.shows.includes(subject) && (!id || text.includes(id)));

/** Sends a write as the access table does. */
function write(name) {
  const [, may, request] = rows.find(([route]) => route === name);
  return send(
    may[0],
    routes.find((route) => nameOf(route) === name),
    request,
  );
}

const hide = async () => {
  const body = { targetType: 'post', targetId: things.post, reason: 'spam' };
  for (const who of [former, manager, rival]) await who.call(moderationRoutes.report, { body });
};
const publishArticle = () =>
  editor.call(articleRoutes.save, { ...at(randomUUID()), body: article('New.', 'published') });
const revokeShown = async () => {
  const { shareId } = await owner.call(postRoutes.read, at(things.post));
  await owner.http().post(`/api/shares/${shareId}/revoke`);
};
const support = () =>
  peer.call(noticeRoutes.support, { ...at(things.notice), body: { supported: true } });
const publishOnTime = () => {
  api.clock.advance(3 * DAY_MS + 1000);
  return api.runTasks();
};
const list = { query: {} };
const CORRECT = 'POST /news-desk/summaries/:id/correct';

// prettier-ignore
test.for([
  ['a corrected headline', guest, newsRoutes.list, list, CORRECT],
  ['a corrected summary', guest, newsRoutes.get, at(things.news), CORRECT],
  ['a retraction', guest, newsRoutes.get, at(things.news), 'POST /news-desk/summaries/:id/retract'],
  ['a revoked chart', peer, postRoutes.read, at(things.post), revokeShown],
  ['a post that reports hid', peer, postRoutes.feed, list, hide],
  ['a declined request', owner, requests.mine, list, 'POST /association-requests/:id/decline'],
  ['a decided application', owner, programmeRoutes.get, at(things.programme), 'PUT /applications/:id/decision'],
  ['an application count', manager, programmeRoutes.get, at(things.newProgramme), 'POST /programmes/:id/applications'],
  ['a support count', owner, noticeRoutes.get, at(things.notice), support],
  ['a member count', guest, associationRoutes.get, at(things.association), () => stranger.call(membershipRoutes.join, at(things.association))],
  ['a removal', owner, noticeRoutes.list, { ...at(things.association), ...list }, () => manager.call(membershipRoutes.change, { params: { id: things.association, memberId: things.membership }, body: { role: 'removed' } })],
  ['a new article', guest, articleRoutes.list, list, publishArticle],
  ['a summary that a task published', guest, newsRoutes.list, list, publishOnTime],
])('%s reaches the reply that shows it', async ([, reader, route, input, act]) => {
  const before = JSON.stringify(await reader.call(route, input));
  const [told] = await toldOf([reader], typeof act === 'string' ? () => write(act) : act);
  expect(JSON.stringify(await reader.call(route, input))).not.toEqual(before);
  expect(reaches(told, route, JSON.stringify(input) + before)).toBe(true);
});

test('a suspension and its lifting are told to that member and to editors alone', async () => {
  for (const act of [
    () => editor.call(moderationRoutes.suspend, { ...at(peer.id), body: { days: 3, reason: 'x' } }),
    () => editor.call(moderationRoutes.lift, at(peer.id)),
  ]) {
    expect(await toldOf([peer, editor, stranger, guest], act)).toEqual([
      [{ subject: 'suspension' }],
      [{ subject: 'moderation' }],
      [],
      [],
    ]);
  }
});

test('a cheer carries its count, so that nobody fetches, and tells only its giver who gave it', async () => {
  const cheer = () => peer.call(postRoutes.cheer, { ...at(things.post), body: {} });
  const about = { subject: 'posts', id: things.post.slice(-12) };
  const count = { ...about, values: { cheerCount: 1 } };
  expect(await toldOf([stranger, peer, guest], cheer)).toEqual([
    [count],
    [count, { ...about, values: { cheered: true } }],
    [],
  ]);
});

test('a run of writes is told as one, and a refused write or a rollback not at all', async () => {
  const [told] = await toldOf([guest], async () => {
    await guest.call(noticeRoutes.remove, at(things.notice)).catch(() => undefined);
    const failing = async () => {
      await outdate(ctx, { subject: 'trials', withdrawn: true });
      throw new Error('rolled back');
    };
    await ctx.transaction(failing).catch(() => undefined);
    await Promise.all(Array.from({ length: 50 }, () => outdate(ctx, { subject: 'news' })));
  });
  expect(told).toEqual([{ subject: 'news' }]);
});

test('no write in the access table tells an outsider of a member, a whole id or a closed subject', async () => {
  const keeping = ([name]) => !/^GET |\/auth\/|\/me\/(deletion|password)|\/imports/.test(name);
  const [toGuest, toMember] = await toldOf([guest, stranger], async () => {
    for (const [name, may, request] of rows.filter(keeping)) {
      const writer = may.find((role) => role !== 'stranger');
      if (writer)
        await send(
          writer,
          routes.find((one) => nameOf(one) === name),
          request,
        );
      await world.restore();
    }
  });
  const audiences = (told) => [...new Set(told.map(({ subject }) => SUBJECTS[subject]))].sort();
  expect(audiences(toGuest)).toEqual(['everyone']);
  expect(audiences(toMember)).toEqual(['everyone', 'members']);
  const text = JSON.stringify([toGuest, toMember]);
  const members = [owner, peer, former, manager, editor, { id: things.troll }];
  expect(members.filter(({ id }) => text.includes(id.slice(-12)))).toEqual([]);
  expect(text).not.toMatch(/[\da-f]{8}-[\da-f]{4}/);
});

test('every field that a route names in a change is one that its requests have', () => {
  const unfilled = rows.flatMap(([name, , request = {}]) => {
    const route = routes.find((one) => nameOf(one) === name);
    if (route.method === 'GET') return [];
    const reaches = [...route.outdates, ...(route.withdraws ?? [])];
    const changes = changesOf(route, request, owner.id);
    const named = reaches.filter((reach) => reach.includes(':'));
    const isFilled =
      changes.length === reaches.length && changes.filter(({ id }) => id).length === named.length;
    return isFilled ? [] : [name];
  });
  expect(unfilled).toEqual([]);
});

test('a device that was closed learns what to erase, and only its own share of that', async () => {
  api.clock.advance(60_000);
  const since = isoNow(ctx, -1);
  await owner.call(membershipRoutes.leave, { ...at(things.association), query: {} });
  await owner.call(postRoutes.remove, at(things.post));
  await write(CORRECT);
  const subjectsFor = async (who, from = since) => {
    const { changes } = await who.call(changeRoutes.withdrawals, { query: { since: from } });
    return changes.map(({ subject }) => subject).sort();
  };
  expect(await subjectsFor(guest)).toEqual(['news']);
  expect(await subjectsFor(peer)).toEqual(['news', 'posts']);
  expect(await subjectsFor(owner)).toEqual(expect.arrayContaining(['news', 'notices', 'posts']));
  expect(await subjectsFor(peer, isoNow(ctx, 1000))).toEqual([]);
  // The list does not go back this far.
  expect(await subjectsFor(peer, isoNow(ctx, -31 * DAY_MS))).toEqual(Object.keys(SUBJECTS).sort());
});

test('a repeated save withdraws nothing again, and a return to earlier words does', async () => {
  const withdrawsAgain = async (body) => {
    api.clock.advance(60_000);
    const query = { since: isoNow(ctx, -1) };
    await manager.call(noticeRoutes.edit, { ...at(things.notice), body: { title: 'A', body } });
    return (await peer.call(changeRoutes.withdrawals, { query })).changes.length;
  };
  const counts = [];
  for (const body of ['One', 'One', 'Two', 'One']) counts.push(await withdrawsAgain(body));
  expect(counts).toEqual([1, 0, 1, 1]);
});

test('a new post reaches feeds with no id, and never a guest', async () => {
  const body = { diseaseId: FABRY, kind: 'peer', body: 'Hello' };
  const post = () => peer.call(postRoutes.create, { body });
  expect(await toldOf([stranger, guest], post)).toEqual([[{ subject: 'posts' }], []]);
});

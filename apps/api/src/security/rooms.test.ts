import { membershipRoutes } from '@rare/core/contract/memberships';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { setRole } from '../modules/accounts/editors.service';
import { startRechecking } from '../services/rooms';
import { at } from '../testing/association-scenes';
import { EVERYONE } from '../testing/world/people';
import { INSIDERS, MEMBERS } from '../testing/world/who-may';
import { startWorld } from '../testing/world/world';

const world = await startWorld();
const { api, people, things } = world;
const { owner, peer, stranger, former, manager, rival, editor } = people;
const { io } = api.ctx.realtime;
const PATIENTLY = { timeout: 30_000 };
afterEach(world.restore);

/** Members are put in their own rooms, and nobody can ask for one. */
const WHO_MAY_HEAR: [room: string, may: readonly string[]][] = [
  [`post:${things.post}`, MEMBERS],
  [`post:${things.hiddenPost}`, ['owner', 'editor']],
  [`association:${things.association}`, INSIDERS],
  [`user:${owner.id}`, []],
  [`session:${things.session}`, []],
  ['editors', []],
  ['members', []],
  [`constructor:${things.post}`, []],
];

const join = async (socket, room) => (await socket.emitWithAck('room:join', room)).joined;

test('every kind of room has a row', () => {
  const kinds = api.ctx.modules.flatMap(({ rooms = {} }) => Object.keys(rooms));
  const written = WHO_MAY_HEAR.map(([room]) => room.split(':')[0]);
  expect(written).toEqual(expect.arrayContaining(kinds));
});

test.for(EVERYONE)('the rooms that %s may join', async (role) => {
  const socket = await people[role].socket().catch(() => undefined);
  expect(socket === undefined).toBe(role === 'unconsented');
  for (const [room, may] of WHO_MAY_HEAR) {
    expect(socket ? await join(socket, room) : false, room).toBe(may.includes(role));
  }
  socket?.close();
});

test('anything but a room’s name is refused', async () => {
  const socket = await peer.socket();
  for (const room of [
    null,
    7,
    {},
    [`post:${things.post}`],
    '',
    'post:',
    'post:\0',
    ':',
    '__proto__',
  ]) {
    expect(await join(socket, room)).toBe(false);
  }
});

const association = `association:${things.association}`;
const post = `post:${things.post}`;
const block = (who, whom) =>
  who.call(moderationRoutes.block, { ...at(whom.id), body: { blocked: true } });
const target = { targetType: 'post' as const, targetId: things.post };

async function hidePost() {
  for (const reporter of [former, manager, rival]) {
    await reporter.call(moderationRoutes.report, { body: { ...target, reason: 'spam' } });
  }
}

function removeOwner() {
  const params = { id: things.association, memberId: things.membership };
  return manager.call(membershipRoutes.change, { params, body: { role: 'removed' } });
}

async function deleteUnansweredPost() {
  const body = {
    targetType: 'comment' as const,
    targetId: things.answer,
    action: 'remove' as const,
  };
  await editor.call(moderationRoutes.decide, { body });
  await owner.call(postRoutes.remove, at(things.post));
}

const leave = () => owner.call(membershipRoutes.leave, { ...at(things.association), query: {} });

test.for([
  ['leaving', association, owner, peer, leave],
  ['being removed', association, owner, peer, removeOwner],
  ['the post being hidden', post, stranger, owner, hidePost],
  ['the post being deleted', post, stranger, undefined, deleteUnansweredPost],
  ['being blocked by its author', post, stranger, peer, () => block(owner, stranger)],
  ['blocking its author', post, stranger, peer, () => block(stranger, owner)],
  [
    'ceasing to be an editor',
    `post:${things.hiddenPost}`,
    editor,
    owner,
    () => setRole(api.ctx, editor.nickname, 'member'),
  ],
] as const)('a room is no longer heard after %s', async ([, room, loser, keeper, loseAccess]) => {
  const lost = await loser.socket();
  const kept = await keeper?.socket();
  const lostId = lost.id;
  const heard = vi.fn();
  for (const socket of [lost, kept].filter(Boolean)) {
    expect(await join(socket, room)).toBe(true);
    socket.on('probe', () => heard(socket === lost ? 'loser' : 'keeper'));
  }
  await loseAccess();
  await vi.waitUntil(() => !io.sockets.adapter.rooms.get(room)?.has(lostId), PATIENTLY);

  io.local.to(room).emit('probe');
  // A socket's messages keep their order, so the probe would come before this answer.
  if (lost.connected && loser !== editor) expect(await join(lost, room)).toBe(false);
  if (kept) await join(kept, room);
  expect(heard.mock.calls.flat()).toEqual(kept ? ['keeper'] : []);
  for (const socket of [lost, kept]) socket?.close();
});

test('a right that was lost with no event, as when its process is killed, ends at the next recheck', async () => {
  const hidden = `post:${things.hiddenPost}`;
  const listeners = [
    [stranger, post],
    [owner, association],
    [editor, hidden],
    [peer, association],
    [owner, hidden],
  ] as const;
  const sockets = await Promise.all(listeners.map(([who]) => who.socket()));
  for (const [at, [, room]] of listeners.entries())
    expect(await join(sockets[at], room)).toBe(true);
  const ids = sockets.map(({ id }) => id);
  const told = new Promise((resolve) => sockets[1].once('association:changed', resolve));
  const closed = new Promise((resolve) => sockets[0].once('disconnect', resolve));

  await api.ctx.db.execute(sql`delete from sessions where user_id = ${stranger.id}`);
  await api.ctx.db.execute(
    sql`update memberships set role = 'removed' where user_id = ${owner.id}`,
  );
  await api.ctx.db.execute(sql`update users set role = 'member' where id = ${editor.id}`);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stop = startRechecking(api.ctx);
  vi.advanceTimersToNextTimer();
  const stopped = stop();
  vi.useRealTimers();
  await stopped;

  const kept = listeners.map(([, room], at) => io.sockets.adapter.socketRooms(ids[at])?.has(room));
  expect(kept).toEqual([undefined, false, false, true, true]);
  expect(await closed).toBe('io server disconnect');
  expect(await told).toEqual({ associationId: things.association });
  expect(await join(sockets[2], hidden)).toBe(false);
  for (const socket of sockets) socket.close();
});

import { randomUUID } from 'node:crypto';
import { noticeRoutes } from '@rare/core/contract/notices';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { postRoutes } from '@rare/core/contract/posts';
import { afterEach, expect, test } from 'vitest';
import { at } from '../testing/association-scenes';
import { AUDIENCES, question } from '../testing/world/inputs';
import { allBut, EVERYONE, PRIVATE_DISEASE, type Role } from '../testing/world/people';
import { whoMay } from '../testing/world/who-may';
import { nameOf, startWorld } from '../testing/world/world';

const world = await startWorld();
const { api, people, things, routes, send, restore } = world;
const rows = whoMay(world);
afterEach(restore);

/** What a reply tells `role` that is not theirs to know. */
function leaksIn(text: string, role: Role) {
  const others = allBut(EVERYONE, 'guest', role).map((other) => people[other]);
  const { owner } = people;
  const forbidden = [
    ...others.flatMap(({ email, phone }) => [email, phone]),
    ...Object.keys(AUDIENCES).filter((word) => !AUDIENCES[word].includes(role)),
    '$argon2',
  ];
  if (role !== 'owner' && [owner.id, owner.nickname].some((name) => text.includes(name))) {
    forbidden.push(PRIVATE_DISEASE);
    // An export that has the owner's post in a notification also lists the reader's associations.
    if (!text.includes('rare-community-account')) forbidden.push(things.association);
  }
  if (role !== 'manager') forbidden.push(things.membership, things.removal);
  if (role !== 'rival') forbidden.push(things.invitationCode);
  return forbidden.filter((secret) => text.includes(secret));
}

const shown = new Set<string>();

test('every route has a row, and every row a route', () => {
  expect([...new Set(rows.map(([name]) => name))].sort()).toEqual(routes.map(nameOf).sort());
});

test.for(rows)('%s', async ([name, may, request, { silent, tooLate = [] } = {}]) => {
  const route = routes.find((served) => nameOf(served) === name);
  for (const role of EVERYONE) {
    const { ok, status, text } = await send(role, route, request);
    const changed = route.method === 'GET' ? [] : await restore();
    const label = `${role} got ${status} ${text.slice(0, 200)}`;
    expect.soft(leaksIn(text, role), label).toEqual([]);
    for (const word in AUDIENCES) if (text.includes(word)) shown.add(`${word} ${role}`);
    if (may.includes(role)) {
      expect.soft(ok, label).toBe(true);
      continue;
    }
    // Leaving what one never joined succeeds, and has only the asker's own devices erase copies.
    const harmless = silent && ok ? ['withdrawals'] : [];
    expect
      .soft(
        changed.filter((table) => !harmless.includes(table)),
        label,
      )
      .toEqual([]);
    // Naming someone else's image or share in a post is an error in that field.
    const refusals = /share_unavailable|image_gone/.test(text) ? [400] : [401, 403, 404];
    if (!(silent && ok))
      expect.soft(tooLate.includes(role) ? [409, 410] : refusals, label).toContain(status);
  }
  expect(await restore(), 'tables that reading changed').toEqual([]);
});

test('the replies above showed each private word to all who may see it', ({ skip }) => {
  skip(shown.size === 0, 'the table was not run');
  const expected = Object.entries(AUDIENCES).flatMap(([word, roles]) =>
    roles.map((role) => `${word} ${role}`),
  );
  expect([...shown].sort()).toEqual(expected.sort());
});

test('a post with the id of something else cannot withdraw its notifications', async () => {
  const { stranger, peer, manager } = people;
  const listed = () => peer.call(notificationRoutes.list, { query: { limit: 100 } });
  const before = await listed();
  const targets = new Set(before.items.map(({ targetId }) => targetId));
  expect([...targets]).toEqual(expect.arrayContaining([things.openNotice, things.news]));
  for (const id of [things.openNotice, things.news, things.trial, things.openSurvey]) {
    await stranger.call(postRoutes.create, { body: { ...question(randomUUID()), id } });
    await stranger.call(postRoutes.remove, at(id));
  }
  const body = { id: things.peerPost, title: 'Twin', body: 'Of a post.' };
  await manager.call(noticeRoutes.publish, { ...at(things.association), body });
  await manager.call(noticeRoutes.remove, at(things.peerPost));
  expect(await listed()).toEqual(before);
});

test('the log of all this holds nothing that anyone sent', () => {
  const log = api.logs.join('');
  expect(leaksIn(log, 'guest')).toEqual([]);
  expect(Object.values(things).filter((id) => log.includes(id))).toEqual([]);
});

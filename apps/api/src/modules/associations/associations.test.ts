import { associationRequestRoutes as requests } from '@rare/core/contract/associations';
import { associationRoutes as routes } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { applicationRoutes } from '@rare/core/contract/programmes';
import { describe, expect, test, vi } from 'vitest';
import { at, pageInput, scenesOn } from '../../testing/association-scenes';
import { DUCHENNE, POMPE, refusal, SMA, SMA_TYPE_1, startTestApi } from '../../testing/test-api';

const api = await startTestApi();
const scenes = scenesOn(api);
const leaving = (id: string, toEditors = false) => ({ ...at(id), query: { toEditors } });

describe('registering', () => {
  test('an association is hidden until approved, and its asker becomes its manager', async () => {
    const asker = await api.member();
    const editor = await api.editor();
    const body = pageInput({ id: crypto.randomUUID(), website: 'https://example.org' });
    const { id } = await asker.call(requests.ask, { body });
    const swapped = asker.call(requests.ask, { body: { ...body, description: 'Swapped' } });
    expect((await refusal(swapped)).code).toBe('id_taken');
    expect((await asker.call(requests.mine, { query: {} })).items).toHaveLength(1);
    expect((await refusal(api.guest.call(routes.get, at(id)))).status).toBe(404);
    expect((await refusal(asker.call(requests.approve, at(id)))).status).toBe(403);

    await editor.call(requests.approve, at(id));
    expect(await asker.call(routes.get, at(id))).toMatchObject({
      myRole: 'manager',
      memberCount: 1,
      description: 'Families together.',
      website: 'https://example.org',
    });
    expect(await scenes.eventsOf(asker)).toEqual(['associationApproved']);
    expect((await refusal(editor.call(requests.approve, at(id)))).code).toBe('request_decided');
  });

  test('a declined request gives its reason, and only its asker can ask again', async () => {
    const asker = await api.member();
    const other = await api.member();
    const editor = await api.editor();
    const { id } = await asker.call(requests.ask, { body: pageInput() });
    await editor.call(requests.decline, { ...at(id), body: { reason: 'No contact.' } });
    expect((await asker.call(requests.mine, { query: {} })).items[0].reason).toBe('No contact.');
    expect(await scenes.eventsOf(asker)).toEqual(['associationDeclined']);

    const again = { body: pageInput({ id, contact: 'office@example.org' }) };
    expect((await refusal(other.call(requests.ask, again))).status).toBe(404);
    expect((await refusal(other.call(requests.withdraw, at(id)))).status).toBe(404);
    expect(await asker.call(requests.ask, again)).toMatchObject({
      status: 'pending',
      reason: null,
    });
    await asker.call(requests.withdraw, at(id));
    expect((await asker.call(requests.mine, { query: {} })).items).toEqual([]);
  });

  test.each([
    [{ name: 'fabry  FRIENDS' }, { name: 'association_name_taken' }],
    [{ website: 'javascript:alert(1)' }, { website: 'link' }],
    [{ diseaseIds: [crypto.randomUUID()] }, { diseaseIds: 'unknown_disease' }],
  ])('%j is refused by field', async (change, fields) => {
    if ('name' in change) await scenes.association({ name: 'Fabry Friends' });
    const asked = (await api.member()).call(requests.ask, { body: pageInput(change) });
    expect((await refusal(asked)).fields).toEqual(fields);
  });
});

test('the list divides into joined, related and other, and search covers all', async () => {
  const sma = await scenes.association({ name: '근육 가족 모임', diseaseIds: [SMA] });
  const pompe = await scenes.association({ name: 'Enzyme Circle', diseaseIds: [POMPE] });
  const duchenne = await scenes.association({
    diseaseIds: [DUCHENNE],
    description: '100% volunteers',
  });
  const member = await api.member({ diseaseIds: [SMA_TYPE_1] });
  await member.call(membershipRoutes.join, at(pompe.id));
  const ids = async (query, caller = member) =>
    (await caller.call(routes.list, { query })).items.map(({ id }) => id);

  expect(await ids({ scope: 'joined' })).toEqual([pompe.id]);
  expect(await ids({ scope: 'related' })).toEqual([sma.id]);
  expect(await ids({ scope: 'other' })).toContain(duchenne.id);
  expect(await ids({ scope: 'other' })).not.toContain(sma.id);
  expect(await ids({ q: '가족모임'.normalize('NFD') }, api.guest)).toEqual([sma.id]);
  expect(await ids({ q: '폼페' })).toEqual([pompe.id]);
  expect(await ids({ q: 'volunteering' })).toEqual([duchenne.id]);
  expect(await ids({ q: '% Volunteers' })).toEqual([duchenne.id]);

  const { nextCursor } = await member.call(routes.list, { query: { limit: 2 } });
  expect(await ids({ cursor: nextCursor })).toEqual((await ids({})).slice(2));
});

describe('membership', () => {
  test('joining twice at once counts once, and growth follows the months', async () => {
    const { id, member: addMember } = await scenes.association();
    const member = await api.member();
    await Promise.all([1, 2].map(() => member.call(membershipRoutes.join, at(id))));
    api.clock.set('2027-03-10T00:00:00Z');
    await Promise.all([addMember(), addMember()]);
    const { growth } = await (await addMember()).call(membershipRoutes.leave, leaving(id));
    expect(growth).toEqual([
      { month: '2027-01', memberCount: 2, change: 2 },
      { month: '2027-02', memberCount: 2, change: 0 },
      { month: '2027-03', memberCount: 4, change: 2 },
    ]);
  });

  test('managers see a nickname and nothing that leads to the account', async () => {
    const { id, manager, member: addMember } = await scenes.association();
    const member = await addMember();
    const { body } = await manager.http().get(`/api/associations/${id}/members`);
    expect(Object.keys(body.items[0])).toEqual(['id', 'nickname', 'role', 'joinedAt', 'mine']);
    expect(body.items[0].nickname).toBe(member.nickname);
    expect(JSON.stringify(body)).not.toContain(member.id);
  });

  test('leaving takes the member’s sockets out of the room and tells their devices', async () => {
    const { id, member: addMember } = await scenes.association();
    const member = await addMember();
    const socket = await member.socket();
    const room = `association:${id}`;
    expect(await socket.emitWithAck('room:join', room)).toEqual({ joined: true });
    const told = new Promise((resolve) => socket.once('membership:changed', resolve));
    await member.call(membershipRoutes.leave, leaving(id));
    expect(await told).toEqual({ associationId: id });
    await vi.waitUntil(() => !api.ctx.realtime.io.sockets.adapter.rooms.has(room), 20_000);
    expect(await socket.emitWithAck('room:join', room)).toEqual({ joined: false });
  });

  test('a removed member stays out until a manager allows them back', async () => {
    const association = await scenes.association();
    const { id, manager } = association;
    const member = await association.member();
    const params = await association.membershipOf(member);
    await manager.call(membershipRoutes.change, { params, body: { role: 'removed' } });
    const page = await member.call(membershipRoutes.leave, leaving(id));
    expect(page).toMatchObject({ myRole: null, memberCount: 1 });
    const join = () => member.call(membershipRoutes.join, at(id));
    expect((await refusal(join())).code).toBe('removed_from_association');
    await manager.call(membershipRoutes.allowBack, { params });
    expect(await join()).toMatchObject({ myRole: 'member', memberCount: 2 });
  });

  test('the last manager hands over first, even when two leave at once', async () => {
    const association = await scenes.association();
    const { id, manager } = association;
    const heir = await association.member();
    const own = { params: await association.membershipOf(manager, 'manager') };
    for (const attempt of [
      () => manager.call(membershipRoutes.leave, leaving(id, true)),
      () => manager.call(membershipRoutes.change, { ...own, body: { role: 'member' } }),
    ]) {
      expect((await refusal(attempt())).code).toBe('last_manager');
    }
    const params = await association.membershipOf(heir);
    await manager.call(membershipRoutes.change, { params, body: { role: 'manager' } });
    expect(await scenes.eventsOf(heir)).toEqual(['managerAppointed']);
    const both = [manager, heir].map((one) => one.call(membershipRoutes.leave, leaving(id)));
    const outcomes = (await Promise.allSettled(both)).map(({ status }) => status);
    expect(outcomes.sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a manager who is the only member can hand over to the editors', async () => {
    const { id, manager } = await scenes.association();
    expect((await refusal(manager.call(membershipRoutes.leave, leaving(id)))).status).toBe(409);
    expect((await manager.call(membershipRoutes.leave, leaving(id, true))).withEditors).toBe(true);
  });

  test('when its last manager’s account goes, editors appoint the next and no more', async () => {
    const association = await scenes.association();
    const { id, manager, editor } = association;
    const heir = await association.member();
    const programme = await association.programme();
    const members = () => editor.call(membershipRoutes.list, { ...at(id), query: {} });
    expect((await refusal(members())).status).toBe(403);
    expect((await scenes.exportOf('associations', manager)).memberships).toMatchObject([
      { associationId: id, role: 'manager' },
    ]);

    await scenes.deleteAccount(manager);
    const { items } = await editor.call(routes.withEditors, { query: {} });
    expect(items).toContainEqual(expect.objectContaining({ id, memberCount: 1 }));
    const received = editor.call(applicationRoutes.received, { ...at(programme.id), query: {} });
    expect((await refusal(received)).status).toBe(403);

    const params = { id, memberId: (await members()).items[0].id };
    await editor.call(membershipRoutes.change, { params, body: { role: 'manager' } });
    expect((await heir.call(routes.get, at(id))).myRole).toBe('manager');
    expect((await refusal(members())).status).toBe(403);
  });
});

import { associationRequestRoutes as requests } from '@rare/core/contract/associations';
import { associationRoutes as routes } from '@rare/core/contract/associations';
import { invitationRoutes, joiningRoutes } from '@rare/core/contract/joining';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { applicationRoutes } from '@rare/core/contract/applications';
import { DAY_MS } from '@rare/core/rules/local-time';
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

    expect(await scenes.eventsOf(editor)).toEqual(['associationRequested']);

    await editor.call(requests.approve, at(id));
    expect(await scenes.eventsOf(editor)).toEqual([]);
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
    expect(page).toMatchObject({ myRole: null, memberCount: 1, removed: true });
    expect(await scenes.eventsOf(member)).toEqual(['memberRemoved']);
    const join = () => member.call(membershipRoutes.join, at(id));
    expect((await refusal(join())).code).toBe('removed_from_association');
    await manager.call(membershipRoutes.allowBack, { params });
    expect(await scenes.eventsOf(member)).toEqual([]);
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

describe('approving joins', () => {
  async function guarded() {
    const association = await scenes.association();
    const { id, manager } = association;
    const setRules = (body) => manager.call(joiningRoutes.setRules, { ...at(id), body });
    await setRules({ approvesJoins: true, joinQuestion: 'Who are you?' });
    const waiting = async (who = manager) =>
      (await who.call(joiningRoutes.waiting, { ...at(id), query: {} })).items;
    return {
      ...association,
      setRules,
      waiting,
      join: (who, body = { answer: 'A mother.' }) =>
        who.call(membershipRoutes.join, { ...at(id), body }),
      decide: async (body) =>
        manager.call(joiningRoutes.decide, { ...at((await waiting())[0].id), body }),
      invite: (days) => manager.call(invitationRoutes.create, { ...at(id), body: { days } }),
    };
  }

  test('an asker waits outside, is declined, asks again, and is approved', async () => {
    const { id, manager, join, waiting, decide } = await guarded();
    const asker = await api.member();
    expect((await refusal(join(asker, {}))).fields).toEqual({ answer: 'required' });
    const [page] = await Promise.all([join(asker), join(asker)]);
    expect(page).toMatchObject({ myRole: null, memberCount: 1, myRequest: { status: 'waiting' } });
    expect(await waiting()).toMatchObject([{ nickname: asker.nickname, answer: 'A mother.' }]);
    expect(await scenes.eventsOf(manager)).toEqual(['associationApproved', 'joinRequested']);
    expect((await manager.call(routes.get, at(id))).waitingCount).toBe(1);

    await decide({ approved: false, reason: 'Of whom?' });
    expect((await asker.call(routes.get, at(id))).myRequest.reason).toBe('Of whom?');
    expect(await scenes.eventsOf(asker)).toEqual(['joinDeclined']);
    await join(asker, { answer: 'Of a patient.' });
    await decide({ approved: true });
    expect(await asker.call(routes.get, at(id))).toMatchObject({
      myRole: 'member',
      memberCount: 2,
    });
    expect(await scenes.eventsOf(asker)).toEqual(['joinApproved']);
    expect(await scenes.eventsOf(manager)).toEqual(['associationApproved']);
    expect((await scenes.exportOf('associations', asker)).joinRequests).toEqual([]);
  });

  test('a request can be taken back, and ending approval admits those who still wait', async () => {
    const { id, manager, join, decide, setRules } = await guarded();
    const [declined, gone, deleted, patient] = await Promise.all(
      [1, 2, 3, 4].map(() => api.member()),
    );
    await join(declined);
    await decide({ approved: false });
    for (const asker of [gone, deleted, patient]) await join(asker);
    await gone.call(membershipRoutes.leave, leaving(id));
    await scenes.deleteAccount(deleted);
    expect(await scenes.eventsOf(manager)).toEqual(['associationApproved', 'joinRequested']);
    await setRules({ approvesJoins: false });
    expect(await patient.call(routes.get, at(id))).toMatchObject({
      myRole: 'member',
      memberCount: 2,
    });
  });

  test('an invitation skips the wait until it expires or is revoked, but lifts no removal', async () => {
    const { id, manager, join, invite, waiting, membershipOf } = await guarded();
    const brief = await invite(1);
    const lasting = await invite(null);
    const foreign = await (await guarded()).invite(null);
    const guest = await api.member();
    const late = await api.member();
    await join(guest);
    await join(guest, { invitation: brief.code });
    expect((await join(guest, { invitation: brief.code })).myRole).toBe('member');
    expect(await waiting()).toEqual([]);
    const listed = async () =>
      (await manager.call(invitationRoutes.list, { ...at(id), query: {} })).items;
    expect(await listed()).toContainEqual({ ...brief, joinedCount: 1 });

    const params = await membershipOf(guest);
    await manager.call(membershipRoutes.change, { params, body: { role: 'removed' } });
    expect((await refusal(join(guest, { invitation: lasting.code }))).code).toBe(
      'removed_from_association',
    );
    api.clock.advance(DAY_MS);
    expect(await listed()).toEqual([lasting]);
    await manager.call(invitationRoutes.revoke, at(lasting.id));
    for (const { code } of [brief, lasting, foreign]) {
      expect((await refusal(join(late, { invitation: code }))).code).toBe('invitation_ended');
      expect(await api.guest.call(invitationRoutes.check, { ...at(id), query: { code } })).toEqual({
        works: false,
      });
    }
  });

  test('an answer is not shown to a manager whom the editors appoint afterwards', async () => {
    const { id, manager, editor, join, invite, waiting } = await guarded();
    const asker = await api.member();
    await join(asker);
    await join(editor, { invitation: (await invite(1)).code });
    await scenes.deleteAccount(manager);
    const [own] = (await editor.call(membershipRoutes.list, { ...at(id), query: {} })).items;
    await editor.call(membershipRoutes.change, {
      params: { id, memberId: own.id },
      body: { role: 'manager' },
    });
    expect(await waiting(editor)).toMatchObject([{ question: 'Who are you?', answer: null }]);
    await join(asker);
    expect(await waiting(editor)).toMatchObject([{ answer: 'A mother.' }]);
  });
});

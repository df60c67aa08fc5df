import { randomUUID } from 'node:crypto';
import { notificationRoutes as routes } from '@rare/core/contract/notifications';
import { DAY_MS } from '@rare/core/rules/local-time';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { refusal, startTestApi } from '../../testing/test-api';
import { users } from '../accounts/accounts.tables';
import { devicesOf } from './devices.service';
import { notificationsModule } from './notifications.routes';
import { defineBroadcast } from './broadcast.service';
import { notify } from './notify.service';
import { withdrawFromAll } from './revising.service';

const api = await startTestApi();
const { ctx } = api;

const about = (event, title = 'Hand pain') => ({
  event,
  targetId: randomUUID(),
  link: '/posts/1',
  title,
});
const listOf = async (member, query = {}) => (await member.call(routes.list, { query })).items;
const unreadOf = async (member) => (await member.call(routes.unreadCount)).count;
const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

describe('the list', () => {
  test('is the member’s own, newest first, in pages, and by type', async () => {
    const member = await api.member();
    const stranger = await api.member();
    for (const event of ['postReplied', 'trialAdded', 'noticePublished']) {
      api.clock.advance(1000);
      await notify(ctx, [member.id], { ...about(event), titleEn: 'En', details: { count: 2 } });
    }
    const first = await member.call(routes.list, { query: { limit: 2 } });
    expect(first.items.map(({ type }) => type)).toEqual(['notice', 'trial']);
    expect(await listOf(member, { cursor: first.nextCursor })).toMatchObject([
      { event: 'postReplied', titleEn: 'En', details: { count: 2 }, readAt: null },
    ]);
    expect(await listOf(member, { type: 'trial' })).toMatchObject([{ event: 'trialAdded' }]);
    expect(await listOf(stranger)).toEqual([]);
    expect((await api.guest.http().get('/api/notifications')).status).toBe(401);
    const { body } = await member.http().get('/api/notifications?type=spam').expect(400);
    expect(body.error.fields).toHaveProperty('type');
  });

  test('marks one or all as read, for its owner only', async () => {
    const member = await api.member();
    const stranger = await api.member();
    await notify(ctx, [member.id, stranger.id], about('postReplied'));
    await notify(ctx, [member.id], about('newsPublished'));
    const [{ id }] = await listOf(member);
    expect(await refusal(stranger.call(routes.markRead, { params: { id } }))).toMatchObject({
      status: 404,
    });
    await member.call(routes.markRead, { params: { id } });
    await member.call(routes.markRead, { params: { id } });
    expect(await unreadOf(member)).toBe(1);
    expect((await listOf(member, { unread: true })).map((item) => item.id)).not.toContain(id);
    await member.call(routes.markAllRead);
    expect([await unreadOf(member), await unreadOf(stranger)]).toEqual([0, 1]);
  });

  test('counts no further than 100', async () => {
    const member = await api.member();
    for (let n = 0; n < 102; n++) await notify(ctx, [member.id], about('postReplied'));
    expect(await unreadOf(member)).toBe(100);
  });

  test('loses what is older than 90 days', async () => {
    const member = await api.member();
    await notify(ctx, [member.id], about('postReplied', 'old'));
    api.clock.advance(89 * DAY_MS);
    await notify(ctx, [member.id], about('postReplied', 'new'));
    api.clock.advance(2 * DAY_MS);
    await api.runTasks();
    expect(await listOf(member)).toMatchObject([{ title: 'new' }]);
  });
});

describe('notifying', () => {
  test('honours each toggle, but always tells of moderation', async () => {
    const member = await api.member();
    const turn = (enabled) =>
      member.call(routes.setToggle, { params: { type: 'reply' }, body: { enabled } });
    await turn(false);
    expect(await turn(false)).toEqual({
      reply: false,
      question: true,
      trial: true,
      notice: true,
      news: true,
    });
    for (const event of ['postReplied', 'trialAdded', 'contentHidden']) {
      await notify(ctx, [member.id], about(event));
    }
    await turn(true);
    await notify(ctx, [member.id], about('commentReplied'));
    const events = (await listOf(member)).map(({ event }) => event);
    expect(events.sort()).toEqual(['commentReplied', 'contentHidden', 'trialAdded']);
  });

  test('tells a member named twice once, and passes over a deleted one', async () => {
    const member = await api.member();
    await notify(ctx, [member.id, randomUUID(), member.id], about('postReplied'));
    expect(await unreadOf(member)).toBe(1);
  });

  test('reaches the socket after a commit only, and withdrawing does too', async () => {
    const member = await api.member();
    const socket = await member.socket();
    const heard = next(socket, 'notification:new');
    const undone = ctx.transaction(async () => {
      await notify(ctx, [member.id], about('trialAdded'));
      throw new Error('rolled back');
    });
    await expect(undone).rejects.toThrow('rolled back');
    const reply = about('postReplied');
    await notify(ctx, [member.id], reply);
    expect(await heard).toEqual({ type: 'reply', targetId: reply.targetId });

    const changed = next(socket, 'notification:changed');
    await withdrawFromAll(ctx, 'post', [reply.targetId]);
    await changed;
    expect(await listOf(member)).toEqual([]);
  });

  test('a broadcast reaches each of 1,200 members once', async () => {
    await ctx.db.execute(sql`
      insert into users (email, password_hash, recovery_hash, locale, created_at)
      select 'crowd' || n || '@test.example', '', '', 'ko', now() from generate_series(1, 1200) n`);
    const broadcast = defineBroadcast('crowd', async (_ctx, { afterId, limit }) => {
      const { rows } = await ctx.db.execute(sql`
        select id from users where email like 'crowd%' and id > ${afterId} order by id limit ${limit}`);
      return { title: 'As it reads now', userIds: rows.map(({ id }) => id) };
    });
    const announcement = about('noticePublished');
    let progress = { audience: {}, announcement, afterId: '00000000-0000-0000-0000-000000000000' };
    while (progress) progress = await broadcast.run(ctx, progress);
    const { rows } = await ctx.db.execute(sql`
      select count(*)::int as sent, count(distinct user_id)::int as members
      from notifications where target_id = ${announcement.targetId} and title = 'As it reads now'`);
    expect(rows).toEqual([{ sent: 1200, members: 1200 }]);
  });
});

describe('the push gateway', () => {
  const register = (member, token) =>
    member.call(routes.registerDevice, { body: { token, platform: 'android' } });

  test('writes a message straight to the list', async () => {
    const member = await api.member();
    await member.call(routes.sendTest, { body: { language: 'ko' } });
    expect(await listOf(member)).toMatchObject([
      { event: 'message', title: '테스트 알림', details: { body: '서버 알림이 잘 도착했어요.' } },
    ]);
  });

  test('gives a device to whoever registered it last, and keeps ten for a member', async () => {
    const first = await api.member();
    const second = await api.member();
    await register(first, 'shared-tablet');
    await register(second, 'shared-tablet');
    expect(await devicesOf(ctx, first.id)).toEqual([]);
    for (let n = 0; n < 12; n++) await register(second, `phone-${n}`);
    expect(await devicesOf(ctx, second.id)).toHaveLength(10);
  });

  test('what it holds is exported with the account, and goes with it', async () => {
    const member = await api.member();
    await register(member, 'leaving');
    await notify(ctx, [member.id], about('postReplied'));
    const exported = () => notificationsModule.exportAccount(ctx, member.id);
    expect(await exported()).toMatchObject({
      notifications: [{ title: 'Hand pain' }],
      devices: [{ platform: 'android' }],
    });
    await ctx.db.delete(users).where(eq(users.id, member.id));
    expect(await exported()).toMatchObject({ notifications: [], devices: [] });
  });
});

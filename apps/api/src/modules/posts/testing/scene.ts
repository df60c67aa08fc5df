import { commentRoutes } from '@rare/core/contract/comments';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { and, eq } from 'drizzle-orm';
import { FABRY, type TestApi, type TestMember } from '../../../testing/test-api';
import { users } from '../../accounts/accounts.tables';
import { notifications } from '../../notifications/notifications.tables';

export const write = (author: TestMember, body = 'A calmer month.', more = {}) =>
  author.call(postRoutes.create, { body: { diseaseId: FABRY, kind: 'peer', body, ...more } });

export const ask = (author: TestMember, title = 'How do you cope?', more = {}) =>
  write(author, 'Details.', { kind: 'question', title, ...more });

export const say = (author: TestMember, { id }, body = 'Same here.', more = {}) =>
  author.call(commentRoutes.create, { params: { id }, body: { body, ...more } });

export const read = (reader: TestMember, { id }) =>
  reader.call(postRoutes.read, { params: { id } });

export const cheer = (member: TestMember, { id }, cheered?: boolean) =>
  member.call(postRoutes.cheer, { params: { id }, body: { cheered } });

export const thread = async (reader: TestMember, { id }) =>
  (await reader.call(commentRoutes.list, { params: { id }, query: {} })).items;

export const report = (reporter: TestMember, target) =>
  reporter.call(moderationRoutes.report, { body: { ...targetOf(target), reason: 'spam' } });

export const targetOf = (target) => ({
  targetType: 'postId' in target ? ('comment' as const) : ('post' as const),
  targetId: target.id,
});

/** The ids of a whole feed, read in pages of `limit`. */
export async function feed(reader: TestMember, query = {}, limit = 100) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await reader.call(postRoutes.feed, { query: { ...query, limit, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

export const several = (api: TestApi, count: number, overrides = {}) =>
  Promise.all(Array.from({ length: count }, () => api.member(overrides)));

export const inbox = (api: TestApi, { id }: TestMember) =>
  api.ctx.db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, id), eq(notifications.hidden, false)));

export const block = (by: TestMember, { id }, blocked = true) =>
  by.call(moderationRoutes.block, { params: { id }, body: { blocked } });

export const eraseAccount = ({ ctx }: TestApi, { id }: TestMember, erasePosts: boolean) =>
  ctx.transaction(async () => {
    for (const module of ctx.modules) await module.eraseAccount?.(ctx, id, { erasePosts });
    await ctx.db.delete(users).where(eq(users.id, id));
  });

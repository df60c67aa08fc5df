import type { LogEntry } from '@rare/core/contract/moderation';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { keyset } from '../../db/keyset';
import { nicknameOf } from '../accounts/accounts.service';
import { moderationLog } from './moderation.tables';

export type Act = Omit<typeof moderationLog.$inferInsert, 'createdAt'>;

export async function logModeration(ctx: Context, act: Act): Promise<void> {
  await ctx.db.insert(moderationLog).values({ ...act, createdAt: isoNow(ctx) });
}

export async function lastSuspending(
  ctx: Context,
  memberId: string,
): Promise<typeof moderationLog.$inferSelect | undefined> {
  const [act] = await ctx.db
    .select()
    .from(moderationLog)
    .where(and(eq(moderationLog.memberId, memberId), eq(moderationLog.action, 'suspend')))
    .orderBy(desc(moderationLog.seq))
    .limit(1);
  return act;
}

export async function readModerationLog(ctx: Context, query: PageQuery): Promise<Page<LogEntry>> {
  const paging = keyset([moderationLog.seq], query);
  const rows = await paging.rows(
    ctx.db
      .select({
        ...getTableColumns(moderationLog),
        id: sql<string>`${moderationLog.seq}::text`,
        editor: nicknameOf(moderationLog.editorId),
        member: nicknameOf(moderationLog.memberId),
      })
      .from(moderationLog),
  );
  return paging.page(rows, ({ seq }) => [seq]);
}

/** An editor's note may name or quote the member, so it goes with their account. */
export async function eraseNotesAbout(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(moderationLog).set({ note: null }).where(eq(moderationLog.memberId, userId));
}

/** What was done about a member's writing or account. Editors' names and notes are not theirs. */
export function moderationLogAbout(ctx: Context, userId: string): Promise<object[]> {
  const { action, targetType, postId, days, createdAt, memberId, seq } = moderationLog;
  return ctx.db
    .select({ action, targetType, postId, days, createdAt })
    .from(moderationLog)
    .where(eq(memberId, userId))
    .orderBy(seq);
}

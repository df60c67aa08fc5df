// What moderation needs of the things that members write. It knows none of them by name.
import type { Announcement } from '@rare/core/contract/notifications';
import type { Reviewed, Target, TargetType } from '@rare/core/contract/moderation';
import type { ContentStatus } from '@rare/core/contract/posts';
import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context, Viewer } from '../../context';
import { found } from '../../db/results';
import { withdrawFromAll } from '../notifications/revising.service';
import { reportCases, reports, type Wording } from './moderation.tables';

/** A writing that is locked until the transaction ends. */
export interface LockedWriting {
  authorId: string | null;
  status: ContentStatus;
  version: number;
  editedAt: string | null;
  wording: Wording;
  /** The post that it is, or is under. */
  postId: string | null;
  /** Where its author is told that it was. It quotes nothing that they wrote. */
  place: Pick<Announcement, 'link' | 'title' | 'titleEn'>;
  setStatus(status: ContentStatus): Promise<void>;
}

/** A kind of writing that can be reported. Its module lists it under `reportables`. */
export interface Reportable {
  /** With a `reporter`, what is closed to that member is not found. */
  hold(ctx: Context, id: string, reporter?: Viewer): Promise<LockedWriting>;
  /** Hidden and deleted ones too, with what they were said about. */
  forReview(ctx: Context, ids: string[]): Promise<Reviewed[]>;
}

export type HeldTarget = LockedWriting & Target;

export async function holdTarget(
  ctx: Context,
  { targetType, targetId }: Target,
  reporter?: Viewer,
): Promise<HeldTarget> {
  const kind = found(ctx.modules.flatMap(({ reportables }) => reportables?.[targetType] ?? []));
  return { ...(await kind.hold(ctx, targetId, reporter)), targetType, targetId };
}

export async function forReview(ctx: Context, ids: string[]): Promise<Reviewed[]> {
  const kinds = ctx.modules.flatMap(({ reportables = {} }) => Object.values(reportables));
  return (await Promise.all(kinds.map((kind) => kind.forReview(ctx, ids)))).flat();
}

/**
 * Whether a case about this writing, or about a comment under this post, waits for an editor.
 * Senders choose their ids, so a post can have a comment's, and only the type tells them apart.
 */
export function isUnderReport(targetType: TargetType, id: SQLWrapper): SQL {
  const itself = sql`waiting.target_id = ${id} and waiting.target_type = ${targetType}`;
  const underIt = targetType === 'post' ? sql`waiting.post_id = ${id}` : undefined;
  return sql`exists (select from ${reportCases} waiting where ${or(itself, underIt)})`;
}

/** For writings that are deleted outright. No editor could decide their cases, which quote them. */
export async function forgetReports(
  ctx: Context,
  targetType: TargetType,
  ids: string[],
): Promise<void> {
  for (const table of [reportCases, reports]) {
    const theirs = and(eq(table.targetType, targetType), inArray(table.targetId, ids));
    await ctx.db.delete(table).where(theirs);
  }
  await withdrawFromAll(ctx, 'decision', ids);
}

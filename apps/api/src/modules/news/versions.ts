import { isDeepStrictEqual } from 'node:util';
import { newsErrors } from '@rare/core/contract/news';
import { EMPTY_DRAFT, type NewsDraft } from '@rare/core/contract/news-content';
import type { NewsRevision, NewsStatus } from '@rare/core/contract/news-desk';
import { MINUTE_MS } from '@rare/core/rules/local-time';
import { and, eq } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { found } from '../../db/results';
import { defineSearch } from '../../services/search';
import { news, newsRevisions } from './news.tables';
import { rememberCredential } from './team.service';

/** One editor's automatic saves within such a span of the clock are kept as one revision. */
const SITTING_MS = 10 * MINUTE_MS;

export const UNPUBLISHED: NewsStatus[] = ['draft', 'scheduled'];

export type NewsRow = typeof news.$inferSelect;
type Action = NewsRevision['action'];
type Changes = Partial<
  Pick<NewsRow, 'status' | 'content' | 'publishedAt' | 'corrections' | 'retraction'>
>;

export const newsSearch = defineSearch('news', news, ({ content }: Pick<NewsRow, 'content'>) => {
  const { titleKo, summaryKo, meaningKo, titleEn, summaryEn, meaningEn, sourceName } = content;
  return [titleKo, summaryKo, meaningKo, titleEn, summaryEn, meaningEn, sourceName];
});

export async function lockSummary(ctx: Context, id: string): Promise<NewsRow | undefined> {
  const [row] = await ctx.db.select().from(news).where(eq(news.id, id)).for('no key update');
  return row;
}

const revisionOf = ({ id, version }: NewsRow) =>
  and(eq(newsRevisions.newsId, id), eq(newsRevisions.version, version));

const sittingOf = (moment: string): number => Math.floor(Date.parse(moment) / SITTING_MS);

/** Gives a locked summary its next version, and keeps that as a revision. */
export async function writeVersion(
  ctx: Context,
  row: NewsRow,
  action: Action,
  editorId: string | null,
  changes: Changes,
): Promise<NewsRow> {
  const content = changes.content ?? row.content;
  const edition = { version: row.version + 1, content, editorId, savedAt: isoNow(ctx) };
  const sameSitting =
    row.editorId === editorId && sittingOf(row.savedAt) === sittingOf(edition.savedAt);
  if (action === 'saved' && sameSitting) {
    await ctx.db
      .delete(newsRevisions)
      .where(and(revisionOf(row), eq(newsRevisions.action, action)));
  }
  const credential = content.reviewerCredential;
  // Only one that they typed, and not a colleague's that they left standing.
  if (editorId && credential !== '' && credential !== row.content.reviewerCredential)
    await rememberCredential(ctx, editorId, credential);
  await ctx.db.insert(newsRevisions).values({ ...edition, newsId: row.id, action });
  const next = { ...changes, ...edition, searchText: newsSearch.textOf({ content }) };
  return found(await ctx.db.update(news).set(next).where(eq(news.id, row.id)).returning());
}

export interface Edit {
  id: string;
  editorId: string;
  /** The version that the editor was looking at; 0 creates the summary. */
  version?: number;
  /** The revision that it leaves, by which a retry is known. */
  action?: Action;
  from: NewsStatus[];
  content?: NewsDraft;
  /** Whether a summary has the rest of what was sent, such as a time or a note. */
  isIn?(row: NewsRow): boolean;
}

/** The same edit was stored a moment ago, and its reply was lost. */
async function isRetry(ctx: Context, row: NewsRow, edit: Edit): Promise<boolean> {
  const follows = edit.version === undefined || row.version === edit.version + 1;
  if (!follows || row.editorId !== edit.editorId) return false;
  const [last] = await ctx.db.select().from(newsRevisions).where(revisionOf(row));
  const sameContent = isDeepStrictEqual(row.content, edit.content ?? row.content);
  return (
    last !== undefined && last.action === edit.action && sameContent && (edit.isIn?.(row) ?? true)
  );
}

/**
 * Runs `work` on the locked summary, unless it has changed since the editor loaded it. That is
 * what keeps two editors from overwriting each other unawares.
 */
export function withLockedSummary(
  ctx: Context,
  edit: Edit,
  work: (row: NewsRow) => Promise<NewsRow>,
): Promise<NewsRow> {
  return ctx.transaction(async () => {
    if (!edit.version && edit.content && edit.from.includes('draft')) {
      const blank = { version: 0, content: EMPTY_DRAFT, savedAt: isoNow(ctx) };
      await ctx.db
        .insert(news)
        .values({ ...blank, id: edit.id, status: 'draft' })
        .onConflictDoNothing();
    }
    const locked = await lockSummary(ctx, edit.id);
    const row = found(locked ? [locked] : []);
    if (await isRetry(ctx, row, edit)) return row;
    if (row.version !== (edit.version ?? row.version)) throw newsErrors.news_conflict();
    if (!edit.from.includes(row.status)) throw newsErrors.news_wrong_status();
    return work(row);
  });
}

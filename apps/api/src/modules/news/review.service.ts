import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { errors } from '@rare/core/contract/errors';
import { newsErrors } from '@rare/core/contract/news';
import { sourceDateOf, type NewsDraft } from '@rare/core/contract/news-content';
import type { Review, ReviewAction } from '@rare/core/contract/news-review';
import type { ReviewInput, ReviewStep } from '@rare/core/contract/news-review';
import type { NotificationEvent } from '@rare/core/contract/notifications';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { and, desc, eq, getTableColumns, inArray, ne, sql } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { requireRetry } from '../../db/versions';
import { nicknameOf } from '../accounts/accounts.service';
import { notify } from '../notifications/notify.service';
import { withdrawFromAll } from '../notifications/revising.service';
import { news, reviewSteps } from './news.tables';
import { titlesOf } from './publishing.service';
import { colleagueIds } from './team.service';
import { lockSummary, UNPUBLISHED, type NewsRow } from './versions';

type StepRow = typeof reviewSteps.$inferSelect;

const EVENTS: Partial<Record<ReviewAction, NotificationEvent>> = {
  requested: 'newsReviewRequested',
  commented: 'newsReviewCommented',
  approved: 'newsApproved',
  returned: 'newsReturned',
};

const namedStep = {
  ...getTableColumns(reviewSteps),
  editor: nicknameOf(reviewSteps.editorId),
  reviewer: nicknameOf(reviewSteps.askedEditorId),
};

export const awaitsReview = and(
  inArray(news.status, UNPUBLISHED),
  sql`(select action from ${reviewSteps} where news_id = ${news.id} and action <> 'commented'
       order by position desc limit 1) = 'requested'`,
);

/** Publishing respells the date, which is no change to what was approved. */
const asRead = (content: NewsDraft): NewsDraft => ({
  ...content,
  allDiseases: Boolean(content.allDiseases),
  sourceDate: sourceDateOf(content.sourceDate),
});

function stateOf({ action, content }: StepRow, summary: NewsRow): Review['state'] | undefined {
  if (action === 'requested')
    return UNPUBLISHED.includes(summary.status) ? 'waiting' : 'unanswered';
  if (action === 'returned') return action;
  if (!content) return undefined;
  return isDeepStrictEqual(asRead(content), asRead(summary.content)) ? 'approved' : 'changed';
}

/** Loads the reviews of a whole page at once. The result picks out one summary's. */
export async function reviewsFor(
  ctx: Context,
  summaries: NewsRow[],
): Promise<(summary: NewsRow) => Review | null> {
  const ids = summaries.map(({ id }) => id);
  const latest = await ctx.db
    .selectDistinctOn([reviewSteps.newsId], namedStep)
    .from(reviewSteps)
    .where(and(inArray(reviewSteps.newsId, ids), ne(reviewSteps.action, 'commented')))
    .orderBy(reviewSteps.newsId, desc(reviewSteps.position));
  return (summary) => {
    const step = latest.find(({ newsId }) => newsId === summary.id);
    const state = step && stateOf(step, summary);
    return step && state ? { ...step, state } : null;
  };
}

export async function listSteps(
  ctx: Context,
  newsId: string,
  query: PageQuery,
): Promise<Page<ReviewStep>> {
  const paging = keyset([reviewSteps.position], query);
  const rows = await paging.rows(
    ctx.db.select(namedStep).from(reviewSteps),
    eq(reviewSteps.newsId, newsId),
  );
  return paging.page(rows, ({ position }) => [position]);
}

async function requireAllowed(
  ctx: Context,
  summary: NewsRow,
  editorId: string,
  { action, reviewerId, version = summary.version }: ReviewInput,
): Promise<void> {
  if (action === 'commented') return;
  if (!UNPUBLISHED.includes(summary.status)) throw newsErrors.news_wrong_status();
  if (action === 'requested') {
    if ((await colleagueIds(ctx, editorId)).some((id) => id === reviewerId)) return;
    throw errors.invalid_input({ reviewerId: 'not_a_colleague' });
  }
  const review = (await reviewsFor(ctx, [summary]))(summary);
  if (review?.state !== 'waiting') throw newsErrors.news_wrong_status();
  if (action === 'cancelled') return;
  if (review.editorId === editorId) throw newsErrors.own_review();
  if (version !== summary.version) throw newsErrors.news_conflict();
}

/** Whoever has taken part in a summary's review, was asked to, or last saved it. */
async function participantIds(ctx: Context, summary: NewsRow): Promise<(string | null)[]> {
  const rows = await ctx.db
    .selectDistinct({ editorId: reviewSteps.editorId, askedId: reviewSteps.askedEditorId })
    .from(reviewSteps)
    .where(eq(reviewSteps.newsId, summary.id));
  return [summary.editorId, ...rows.flatMap(({ editorId, askedId }) => [editorId, askedId])];
}

async function notifyOfStep(
  ctx: Context,
  summary: NewsRow,
  editorId: string,
  { action, reviewerId }: ReviewInput,
): Promise<void> {
  if (action !== 'commented') await withdrawFromAll(ctx, 'newsReviewRequest', [summary.id]);
  const event = EVENTS[action];
  if (!event) return;
  const concerned = action === 'requested' ? [reviewerId] : await participantIds(ctx, summary);
  const userIds = (await colleagueIds(ctx, editorId)).filter((id) => concerned.includes(id));
  const link = `/console/news/${summary.id}?view=review`;
  await notify(ctx, userIds, { event, targetId: summary.id, link, ...titlesOf(summary) });
}

export function addStep(
  ctx: Context,
  editorId: string,
  newsId: string,
  input: ReviewInput,
): Promise<ReviewStep> {
  const { id = randomUUID(), action, note } = input;
  const askedEditorId = action === 'requested' ? input.reviewerId : null;
  const step = { id, newsId, editorId, action, note, askedEditorId };
  const stored = () => ctx.db.select(namedStep).from(reviewSteps).where(eq(reviewSteps.id, id));
  return ctx.transaction(async () => {
    const summary = await lockSummary(ctx, newsId);
    if (!summary) throw errors.not_found();
    const [earlier] = await stored();
    if (earlier) {
      requireRetry(earlier, step);
      return earlier;
    }
    await requireAllowed(ctx, summary, editorId, input);
    await ctx.db.insert(reviewSteps).values({
      ...step,
      position: await ctx.db.$count(reviewSteps, eq(reviewSteps.newsId, newsId)),
      content: action === 'approved' ? summary.content : null,
      createdAt: isoNow(ctx),
    });
    await notifyOfStep(ctx, summary, editorId, input);
    return found(await stored());
  });
}

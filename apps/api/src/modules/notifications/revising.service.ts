// Keeps notifications that were already sent true to the things that they are about.
import type { Announcement, NotificationEvent } from '@rare/core/contract/notifications';
import { and, eq, inArray, notInArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Replacement } from '../../db/replace-id';
import { emitListsChanged } from './notifications.service';
import { notifications } from './notifications.tables';

const ROOMS_PER_EVENT = 500;

const ACCEPTANCE = ['answerAccepted', 'followedAccepted'] as const;
const POST_REPLY = ['postReplied', 'commentReplied', 'followedAnswered', ...ACCEPTANCE] as const;
const QUESTION = ['questionAsked', 'questionOffered'] as const;

const EVENTS_ABOUT = {
  post: [...POST_REPLY, ...QUESTION],
  postReply: [...POST_REPLY],
  acceptance: [...ACCEPTANCE],
  question: [...QUESTION],
  decision: ['contentHidden', 'contentRestored', 'contentRemoved'],
  noticeReply: ['noticeCommentReplied'],
  notice: ['noticePublished', 'noticeCommentReplied'],
  survey: ['surveyOpened', 'surveyReminder', 'surveyResults'],
  programme: ['programmeOpened', 'applicationWithdrawn'],
  application: [
    'applicationAccepted',
    'applicationDeclined',
    'applicationIncomplete',
    'applicationMessageChanged',
    'applicationReceived',
    'applicationCompleted',
  ],
  association: [
    'associationApproved',
    'managerAppointed',
    'joinApproved',
    'joinDeclined',
    'memberRemoved',
    'applicationsClosed',
  ],
  associationRequest: ['associationRequested'],
  joinRequest: ['joinRequested'],
  news: ['newsPublished'],
  newsReview: ['newsReviewRequested', 'newsReviewCommented', 'newsApproved', 'newsReturned'],
  newsReviewRequest: ['newsReviewRequested'],
  trial: ['trialAdded', 'trialStatusChanged'],
} satisfies Record<string, NotificationEvent[]>;

async function withdraw(ctx: Context, targetIds: string[], among: SQL | undefined): Promise<void> {
  const removed = await ctx.db
    .delete(notifications)
    .where(and(inArray(notifications.targetId, targetIds), among))
    .returning({ userId: notifications.userId });
  await tellOwners(ctx, removed);
}

async function tellOwners(ctx: Context, changed: { userId: string }[]): Promise<void> {
  const affected = [...new Set(changed.map(({ userId }) => userId))];
  for (let from = 0; from < affected.length; from += ROOMS_PER_EVENT) {
    emitListsChanged(ctx, affected.slice(from, from + ROOMS_PER_EVENT));
  }
}

/** Removes these members' notifications about these things. */
export function withdrawNotifications(
  ctx: Context,
  targetIds: string[],
  userIds: string[],
): Promise<void> {
  return withdraw(ctx, targetIds, inArray(notifications.userId, userIds));
}

/**
 * Removes everyone's notifications about these things. Senders choose their ids, so a post can
 * have a notice's, and only the kind tells the two apart.
 */
export function withdrawFromAll(
  ctx: Context,
  kind: keyof typeof EVENTS_ABOUT,
  targetIds: string[],
  sparedUserIds?: SQLWrapper,
): Promise<void> {
  const notSpared = sparedUserIds && notInArray(notifications.userId, sparedUserIds);
  return withdraw(ctx, targetIds, and(inArray(notifications.event, EVENTS_ABOUT[kind]), notSpared));
}

/** For the condition that `hideNotifications` takes. */
export const NOTIFIED = {
  userId: notifications.userId,
  targetId: notifications.targetId,
  details: notifications.details,
};

/** Hides those of a thing's, or of some members', notifications that meet a condition, and shows the rest. */
export async function hideNotifications(
  ctx: Context,
  kind: keyof typeof EVENTS_ABOUT,
  among: { targetId: string } | { userIds: string[] },
  condition: SQL,
): Promise<void> {
  const { hidden, event, targetId, userId } = notifications;
  const changed = await ctx.db
    .update(notifications)
    .set({ hidden: sql`not ${hidden}` })
    .where(
      and(
        'targetId' in among ? eq(targetId, among.targetId) : inArray(userId, among.userIds),
        // The condition may cast a target's id, which is safe only for its own kind.
        sql`case when ${inArray(event, EVENTS_ABOUT[kind])} then ${hidden} <> (${condition}) end`,
      ),
    )
    .returning({ userId });
  await tellOwners(ctx, changed);
}

export type Titles = Pick<Announcement, 'title' | 'titleEn'>;

/** Gives the notifications about these things their corrected titles, and alerts no one. */
export async function retitleNotifications(
  ctx: Context,
  kind: keyof typeof EVENTS_ABOUT,
  things: (Titles & { id: string })[],
): Promise<void> {
  if (things.length === 0) return;
  const column = (name: 'id' | 'title' | 'titleEn'): SQL =>
    sql`${sql.param(things.map((thing) => thing[name] ?? null))}::text[]`;
  await ctx.db.execute(sql`
    update ${notifications} set title = thing.title, title_en = thing.title_en
    from unnest(${column('id')}, ${column('title')}, ${column('titleEn')}) thing(id, title, title_en)
    where target_id = thing.id and ${inArray(notifications.event, EVENTS_ABOUT[kind])}
      and (notifications.title, notifications.title_en)
        is distinct from (thing.title, thing.title_en)`);
}

/** Points the notifications about a merged disease at the one that it became. */
export async function moveDiseaseNotifications(
  ctx: Context,
  { from, into }: Replacement,
): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ targetId: into, link: sql`replace(${notifications.link}, ${from}, ${into})` })
    .where(eq(notifications.targetId, from));
}

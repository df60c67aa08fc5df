import type { Announcement, NotificationEvent } from '@rare/core/contract/notifications';
import { and, eq, inArray, notInArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context } from '../../context';
import type { Replacement } from '../../db/replace-id';
import { pushGateway } from '../../services/push';
import { tasks } from '../../services/services.tables';
import { enqueue, type Task } from '../../services/tasks';
import { tellListsChanged } from './notifications.service';
import { notifications } from './notifications.tables';

const BROADCAST_CHUNK = 500;

/** Notifies a few members as part of the current transaction. For many, use a broadcast. */
export async function notify(
  ctx: Context,
  userIds: string[],
  announcement: Announcement,
): Promise<void> {
  if (userIds.length === 0) return;
  await pushGateway(ctx).announce(userIds, announcement);
}

const EVENTS_ABOUT = {
  writing: [
    'postReplied',
    'commentReplied',
    'answerAccepted',
    'contentHidden',
    'contentRestored',
    'contentRemoved',
  ],
  notice: ['noticePublished'],
  survey: ['surveyOpened', 'surveyReminder', 'surveyResults'],
  programme: ['programmeOpened'],
  application: ['applicationAccepted', 'applicationDeclined'],
  association: ['associationApproved', 'managerAppointed'],
  news: ['newsPublished'],
  trial: ['trialAdded', 'trialStatusChanged'],
} satisfies Record<string, NotificationEvent[]>;

async function withdraw(ctx: Context, targetIds: string[], among: SQL | undefined): Promise<void> {
  const removed = await ctx.db
    .delete(notifications)
    .where(and(inArray(notifications.targetId, targetIds), among))
    .returning({ userId: notifications.userId });
  const affected = [...new Set(removed.map(({ userId }) => userId))];
  for (let from = 0; from < affected.length; from += BROADCAST_CHUNK) {
    tellListsChanged(ctx, affected.slice(from, from + BROADCAST_CHUNK));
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

export type Titles = Pick<Announcement, 'title' | 'titleEn'>;

/** Gives the notifications about these things their corrected title, and alerts no one. */
export async function retitleNotifications(
  ctx: Context,
  kind: keyof typeof EVENTS_ABOUT,
  targetIds: string[] | SQLWrapper,
  { title, titleEn }: Titles,
): Promise<void> {
  const outdated = sql`(title, title_en) is distinct from (${title}::text, ${titleEn ?? null}::text)`;
  await ctx.db
    .update(notifications)
    .set({ title, titleEn: titleEn ?? null })
    .where(
      and(
        inArray(notifications.targetId, targetIds),
        inArray(notifications.event, EVENTS_ABOUT[kind]),
        outdated,
      ),
    );
}

/** The same for many things at once, each with its own title in one language. */
export async function retitleEach(
  ctx: Context,
  kind: keyof typeof EVENTS_ABOUT,
  things: { id: string; title: string }[],
): Promise<void> {
  if (things.length === 0) return;
  const titles = Object.fromEntries(things.map(({ id, title }) => [id, title]));
  await ctx.db
    .update(notifications)
    .set({ title: sql`${JSON.stringify(titles)}::text::jsonb ->> ${notifications.targetId}` })
    .where(
      and(
        inArray(notifications.targetId, Object.keys(titles)),
        inArray(notifications.event, EVENTS_ABOUT[kind]),
      ),
    );
}

interface Progress<Audience> {
  audience: Audience;
  announcement: Announcement;
  afterId: string;
}

export interface Broadcast<Audience> extends Task<Progress<Audience>> {
  /** Returns at once. Each recipient is then notified exactly once, also across a restart. */
  send(ctx: Context, audience: Audience, announcement: Announcement): Promise<void>;
}

/**
 * Declares a way to notify many members; list it in the module's `tasks`. `recipients` gives up
 * to `limit` user ids greater than `afterId`, in ascending order. `titlesNow` is for a thing
 * whose title can be corrected on the way.
 */
export function defineBroadcast<Audience>(
  name: string,
  recipients: (
    ctx: Context,
    audience: Audience,
    afterId: string,
    limit: number,
  ) => Promise<string[]>,
  titlesNow?: (ctx: Context, audience: Audience) => Promise<Titles>,
): Broadcast<Audience> {
  const task: Task<Progress<Audience>> = {
    name,
    async run(ctx, progress) {
      const userIds = await recipients(ctx, progress.audience, progress.afterId, BROADCAST_CHUNK);
      const titles = userIds.length > 0 && (await titlesNow?.(ctx, progress.audience));
      await notify(ctx, userIds, { ...progress.announcement, ...titles });
      return userIds.length < BROADCAST_CHUNK
        ? undefined
        : { ...progress, afterId: userIds.at(-1) };
    },
  };
  return {
    ...task,
    send: (ctx, audience, announcement) =>
      enqueue(ctx, task, { audience, announcement, afterId: NIL }),
  };
}

/** A broadcast that has got as far as this member goes on from the id before theirs instead. */
export async function eraseFromBroadcasts(ctx: Context, userId: string): Promise<void> {
  const before = sql`(select id from users where id < ${userId} order by id desc limit 1)`;
  await ctx.db
    .update(tasks)
    .set({ payload: sql`jsonb_set(payload, '{afterId}', to_jsonb(coalesce(${before}, ${NIL})))` })
    .where(sql`payload ->> 'afterId' = ${userId}`);
}

/** Points the notifications about one thing, sent or on their way, at another. */
export async function retarget(ctx: Context, { from, into }: Replacement): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ targetId: into, link: sql`replace(${notifications.link}, ${from}, ${into})` })
    .where(eq(notifications.targetId, from));
  await ctx.db
    .update(tasks)
    .set({ payload: sql`replace(payload::text, ${from}, ${into})::jsonb` })
    .where(sql`strpos(payload::text, ${from}) > 0`);
}

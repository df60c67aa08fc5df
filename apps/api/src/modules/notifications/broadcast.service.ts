import type { Announcement } from '@rare/core/contract/notifications';
import { sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import type { Context } from '../../context';
import { tasks } from '../../services/services.tables';
import { enqueue, type Task } from '../../services/tasks';
import { notify } from './notify.service';
import type { Titles } from './revising.service';

const CHUNK = 500;

/** What happened, and to which thing. Its title and its readers may change while it is queued. */
export type Occasion = Omit<Announcement, keyof Titles>;

interface Progress<Audience> {
  announcement: Occasion;
  audience: Audience;
  afterId: string;
}

/** The announcement as it should read now, with its next recipients. */
export interface Chunk extends Titles, Partial<Occasion> {
  /** Up to `limit` ids greater than `afterId`, in ascending order. */
  userIds: string[];
  /** Members to pass over. */
  except?: string[];
}

type LookUp<Audience> = (
  ctx: Context,
  next: { targetId: string; audience: Audience; afterId: string; limit: number },
) => Promise<Chunk | undefined>;

export interface Broadcast<Audience = void> extends Task<Progress<Audience>> {
  /** Returns at once. Each recipient is then notified exactly once, also across a restart. */
  notify(ctx: Context, occasion: Occasion, audience: Audience): Promise<void>;
}

/**
 * Declares a way to notify many members; list it in the module's `tasks`. `lookUp` runs before each
 * chunk, and ends the broadcast by giving nothing. It should lock the target, so that a deletion
 * waits for the chunk and then withdraws its notifications too.
 */
export function defineBroadcast<Audience = void>(
  name: string,
  lookUp: LookUp<Audience>,
): Broadcast<Audience> {
  const task: Task<Progress<Audience>> = {
    name,
    async run(ctx, progress) {
      const { announcement, audience, afterId } = progress;
      const chunk = await lookUp(ctx, {
        targetId: announcement.targetId,
        audience,
        afterId,
        limit: CHUNK,
      });
      if (!chunk) return undefined;
      const { userIds, except, ...current } = chunk;
      const spared = new Set(except);
      const recipients = userIds.filter((id) => !spared.has(id));
      await notify(ctx, recipients, { ...announcement, ...current });
      return userIds.length < CHUNK ? undefined : { ...progress, afterId: userIds.at(-1) };
    },
  };
  return {
    ...task,
    notify: (ctx, { event, targetId, link, details }, audience) =>
      enqueue(ctx, task, {
        announcement: { event, targetId, link, details },
        audience,
        afterId: NIL,
      }),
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

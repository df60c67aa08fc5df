import type { ToldChange } from '@rare/core/contract/changes';
import type { Route } from '@rare/core/contract/route';
import { CHANGES_EVENT, SUBJECTS, type Change, type Subject } from '@rare/core/contract/subjects';
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, eq, gt, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import { isoNow, perContext, type Context, type Viewer } from '../../context';
import { audiencesOf } from '../../services/rooms';
import { withdrawals } from './changes.tables';

/** However busy the writers are, a process has a screen fetched again no more often than this. */
const PACE_MS = 700;
/** Enough to know an id that one holds, and too little to ask for the thing. */
const ID_END = 12;
const KEPT_MS = 30 * DAY_MS;
/** A withdrawal is stamped a little before it commits, and perhaps by another machine's clock. */
const OVERLAP_MS = 10_000;
/** Past this a device is told only the subjects. */
const MOST_LISTED = 500;

const ALL_SUBJECTS = Object.keys(SUBJECTS) as Subject[];

/** For a change so wide that it is not worth narrowing, such as a merge of diseases. */
export const EVERYTHING: Change[] = ALL_SUBJECTS.filter((one) => SUBJECTS[one] !== 'owner').map(
  (subject) => ({ subject }),
);

const outbox = perContext(() => ({
  rooms: new Map<string, Map<string, ToldChange>>(),
  timer: undefined as NodeJS.Timeout | undefined,
  sentAt: -Infinity,
}));

/** Sends what has been gathered. A process that is about to end calls it, and does not wait. */
export function sendChanges(ctx: Context): void {
  const box = outbox(ctx);
  clearTimeout(box.timer);
  box.timer = undefined;
  if (box.rooms.size === 0) return;
  box.sentAt = performance.now();
  ctx.realtime.emitTogether(
    [...box.rooms].map(([room, changes]) => [room, CHANGES_EVENT, [...changes.values()]]),
  );
  box.rooms.clear();
}

function gather(ctx: Context, { userId, ...change }: Change & ToldChange): void {
  const box = outbox(ctx);
  const room = userId ? `user:${userId}` : SUBJECTS[change.subject];
  const key = [change.subject, change.id, change.withdrawn, Boolean(change.values)].join();
  box.rooms.set(room, (box.rooms.get(room) ?? new Map()).set(key, change));
  const wait = Math.max(0, box.sentAt + PACE_MS - performance.now());
  box.timer ??= setTimeout(() => sendChanges(ctx), wait).unref();
}

async function publish(ctx: Context, changes: Change[], save: string | null): Promise<void> {
  const at = isoNow(ctx);
  const told = changes.map((change) => ({
    ...change,
    id: change.id?.slice(-ID_END).toLowerCase(),
    ...(change.withdrawn && { at }),
  }));
  for (const { subject, id, userId } of told.filter(({ withdrawn }) => withdrawn)) {
    // A later one moves its row forward. A member who has left meanwhile must not fail the request.
    await ctx.db.execute(sql`
      insert into ${withdrawals} (id, subject, id_end, user_id, save, at)
      select md5(${[subject, id, userId].join()})::uuid, ${subject}::text,
        ${id ?? null}::text, ${userId ?? null}::uuid, ${save}::text, ${at}::timestamptz
      where ${!userId}::boolean
        or exists (select from users where id = ${userId ?? null}::uuid for key share)
      on conflict (id) do update set at = excluded.at, save = excluded.save
      where excluded.save is null or excluded.save is distinct from withdrawals.save`);
  }
  ctx.afterCommit(() => told.forEach((change) => gather(ctx, change)));
}

/**
 * Has every device follow these changes, once the current transaction commits. A route declares
 * its own. This is for tasks, imports, commands, and what only a service can know.
 */
export function outdate(ctx: Context, ...changes: Change[]): Promise<void> {
  return publish(ctx, changes, null);
}

/** What a route declares. A save that leaves its thing at the version last withdrawn is a repeat. */
export function outdateAfter(
  ctx: Context,
  { path }: Route,
  changes: Change[],
  reply: unknown,
): Promise<void> {
  const { version } = (reply ?? {}) as { version?: number };
  return publish(ctx, changes, version === undefined ? null : `${path} ${version}`);
}

export async function withdrawalsSince(
  ctx: Context,
  viewer: Viewer | null,
  since: string,
): Promise<{ changes: ToldChange[]; nextSince: string }> {
  const now = isoNow(ctx);
  const nextSince = isoNow(ctx, -OVERLAP_MS);
  const heard = ALL_SUBJECTS.filter((one) => audiencesOf(viewer).includes(SUBJECTS[one]));
  const shared = and(isNull(withdrawals.userId), inArray(withdrawals.subject, heard));
  const rows = await ctx.db
    .select()
    .from(withdrawals)
    .where(
      and(
        gt(withdrawals.at, since),
        or(shared, viewer ? eq(withdrawals.userId, viewer.id) : undefined),
      ),
    )
    .limit(MOST_LISTED + 1);
  const isComplete = rows.length <= MOST_LISTED && since >= isoNow(ctx, -KEPT_MS);
  const changes = isComplete
    ? rows.map(({ subject, idEnd, at }) => ({ subject, id: idEnd ?? undefined, at }))
    : ALL_SUBJECTS.map((subject) => ({ subject, at: now }));
  return { changes: changes.map((change) => ({ ...change, withdrawn: true })), nextSince };
}

export async function removeOldWithdrawals(ctx: Context): Promise<void> {
  await ctx.db.delete(withdrawals).where(lt(withdrawals.at, isoNow(ctx, -KEPT_MS)));
}

import { createHash } from 'node:crypto';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { appendToLog } from './erasures-log';
import { erasures } from './erasures.tables';

/** `account-and-posts`: the member chose to take their posts too. */
export type ErasureKind = 'account' | 'account-and-posts' | 'share';

export type Erasure = typeof erasures.$inferSelect;

export const digestOf = (id: string): string => createHash('sha256').update(id).digest('hex');

/** Notes that a thing is gone for good, so that phones can be told and a restore can repeat it. */
export async function recordErasure(ctx: Context, kind: ErasureKind, id: string): Promise<void> {
  const digest = digestOf(id);
  const added = await ctx.db
    .insert(erasures)
    .values({ kind, digest })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;
  ctx.afterCommit(() => appendToLog(ctx, `${kind} ${digest}\n`));
}

export async function wasErased(ctx: Context, kind: ErasureKind, id: string): Promise<boolean> {
  const entry = and(eq(erasures.kind, kind), eq(erasures.digest, digestOf(id)));
  return (await ctx.db.$count(erasures, entry)) > 0;
}

/** `wasErased`, as a condition on another module's id column. */
export function isErased(kind: ErasureKind, id: SQLWrapper): SQL<boolean> {
  return sql`encode(sha256(convert_to(${id}::text, 'UTF8')), 'hex')
    in (select digest from ${erasures} where kind = ${kind})`;
}

/** Adds to a restored list what the replaced database and the second copy knew. */
export async function mergeErasures(ctx: Context, known: Erasure[], log: string): Promise<void> {
  const lines = [...log.matchAll(/(account-and-posts|account|share) ([\da-f]{64})/g)];
  const all = [...known, ...lines.map(([, kind, digest]) => ({ kind, digest }))];
  await ctx.db.execute(sql`
    insert into ${erasures} (kind, digest)
    select * from jsonb_to_recordset(${JSON.stringify(all)}::text::jsonb) as _(kind text, digest text)
    on conflict do nothing`);
}

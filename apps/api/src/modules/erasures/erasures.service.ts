import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { erasures } from './erasures.tables';

/** `account-and-posts`: the member chose to take their posts too. */
export type ErasureKind = 'account' | 'account-and-posts' | 'share';

const digestOf = (id: string): string => createHash('sha256').update(id).digest('hex');

/** Notes that a thing is gone for good, so that phones can be told and a restore can repeat it. */
export async function recordErasure(ctx: Context, kind: ErasureKind, id: string): Promise<void> {
  await ctx.db
    .insert(erasures)
    .values({ kind, digest: digestOf(id) })
    .onConflictDoNothing();
}

export async function wasErased(ctx: Context, kind: ErasureKind, id: string): Promise<boolean> {
  const entry = and(eq(erasures.kind, kind), eq(erasures.digest, digestOf(id)));
  return (await ctx.db.$count(erasures, entry)) > 0;
}

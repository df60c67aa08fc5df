import { errors } from '@rare/core/contract/errors';
import { sql } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';

export async function checkHealth(ctx: Context): Promise<{ status: 'ok'; time: string }> {
  await ctx.db.execute(sql`select 1`).catch(() => {
    throw errors.unavailable();
  });
  return { status: 'ok', time: isoNow(ctx) };
}

import { setTimeout } from 'node:timers/promises';
import { errors } from '@rare/core/contract/errors';
import { sql } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';

const SILENCE_MS = 5000;

export async function checkHealth(ctx: Context): Promise<{ status: 'ok'; time: string }> {
  // A database that has frozen keeps its connections open, and never answers.
  const silence = setTimeout(SILENCE_MS, undefined, { ref: false });
  const answer = ctx.db.execute(sql`select 1`).catch(() => undefined);
  if (!(await Promise.race([answer, silence]))) throw errors.unavailable();
  return { status: 'ok', time: isoNow(ctx) };
}

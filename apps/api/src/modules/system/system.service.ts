import { setTimeout } from 'node:timers/promises';
import { errors } from '@rare/core/contract/errors';
import { spaceErrors } from '@rare/core/contract/system';
import { sql } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import { isDiskFull } from './space.service';

const SILENCE_MS = 5000;

export async function checkHealth(ctx: Context): Promise<{ status: 'ok'; time: string }> {
  // A database that has frozen keeps its connections open, and never answers.
  const silence = setTimeout(SILENCE_MS, undefined, { ref: false });
  const answer = ctx.db.execute(sql`show transaction_read_only`).catch(() => undefined);
  const readOnly = (await Promise.race([answer, silence]))?.rows[0]?.transaction_read_only;
  if (isDiskFull(ctx)) throw spaceErrors.server_full();
  if (readOnly !== 'off') throw errors.unavailable();
  return { status: 'ok', time: isoNow(ctx) };
}

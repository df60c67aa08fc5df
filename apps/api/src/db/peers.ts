import { createHmac } from 'node:crypto';
import type { Pool } from 'pg';
import { OperatorError } from '../config/env';
import type { Context } from '../context';
import { storage } from '../services/storage';

// Each server names its listening connection after what all servers must share. Only running ones
// are compared, so the settings can be changed whenever all are stopped.

const PREFIX = 'rare-community:';

export async function connectionName(ctx: Context): Promise<string> {
  const mark = (text: string): string =>
    createHmac('sha256', ctx.tokenKey).update(`peer ${text}`).digest('hex').slice(0, 16);
  return `${PREFIX}${mark('secret')}:${mark(await storage(ctx).identify())}`;
}

/** Refuses to serve beside a process that would reject this one's tokens or miss its images. */
export async function requireSameSettings(pool: Pool, name: string): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(
    `select application_name as name from pg_stat_activity where datname = current_database()
       and starts_with(application_name, $1) and application_name <> $2 limit 1`,
    [PREFIX, name],
  );
  if (!rows[0]) return;
  throw new OperatorError(
    rows[0].name.split(':')[1] === name.split(':')[1]
      ? 'Another server on this database keeps images somewhere else. Give them all the same S3_URL.'
      : 'Another server on this database signs tokens with a different secret. Give them all the ' +
          'same TOKEN_SECRET. To change it, stop them all first.',
  );
}

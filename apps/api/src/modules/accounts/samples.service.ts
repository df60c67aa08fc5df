import { like } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from './accounts.tables';

/** How many accounts there are, or how many with an address in `domain`. */
export async function countAccounts(ctx: Context, domain?: string): Promise<number> {
  return ctx.db.$count(users, domain ? like(users.email, `%@${domain}`) : undefined);
}

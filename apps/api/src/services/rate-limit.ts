import { createHmac } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { perContext, type Context } from '../context';

export interface RateLimit {
  requests: number;
  seconds: number;
}

/** Every request and room join of one account, or of one address's guests. */
export const OVERALL_LIMIT: RateLimit = { requests: 3000, seconds: 60 };

/** One subscriber has a whole IPv6 /64, so it counts as one address. */
export function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

function refuse(reason: unknown): never {
  throw reason instanceof RateLimiterRes ? errors.rate_limited() : reason;
}

const overall = perContext(({ config }) => {
  const points = Math.ceil(OVERALL_LIMIT.requests * config.RATE_LIMIT_SCALE);
  return new RateLimiterMemory({ points, duration: OVERALL_LIMIT.seconds });
});

/** Counts towards `OVERALL_LIMIT`. Each process counts for itself, so it costs no query. */
export async function consumeOverall(ctx: Context, who: string): Promise<void> {
  await overall(ctx).consume(who).catch(refuse);
}

const limiters = perContext(() => new Map<string, RateLimiterMemory | RateLimiterPostgres>());

function createLimiter(
  { config, driver }: Context,
  name: string,
  limit: RateLimit,
): RateLimiterMemory | RateLimiterPostgres {
  const points = Math.ceil(limit.requests * config.RATE_LIMIT_SCALE);
  const options = { keyPrefix: name, points, duration: limit.seconds };
  if (!driver.pool) return new RateLimiterMemory(options);
  const store = { storeClient: driver.pool, storeType: 'pool', tableName: 'rate_limits' };
  return new RateLimiterPostgres({ ...options, ...store, tableCreated: true });
}

/** Counts one use by `who`, and refuses past the limit. Call it outside any transaction. */
export async function consume(
  ctx: Context,
  name: string,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const limiter = limiters(ctx).get(name) ?? createLimiter(ctx, name, limit);
  limiters(ctx).set(name, limiter);
  // The table holds no address or account in the clear.
  const key = createHmac('sha256', ctx.tokenKey).update(who).digest('base64url');
  await limiter.consume(key).catch(refuse);
}

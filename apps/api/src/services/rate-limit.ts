import { createHmac } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { perContext, type Context } from '../context';

export interface RateLimit {
  requests: number;
  seconds: number;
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
  try {
    // The table holds no address or account in the clear.
    await limiter.consume(createHmac('sha256', ctx.tokenKey).update(who).digest('base64url'));
  } catch (reason) {
    throw reason instanceof RateLimiterRes ? errors.rate_limited() : reason;
  }
}

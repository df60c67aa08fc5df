import { createHmac } from 'node:crypto';
import { ApiError, errors } from '@rare/core/contract/errors';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { validate as isUuid } from 'uuid';
import { perContext, type Context } from '../context';

export interface RateLimit {
  requests: number;
  seconds: number;
}

/** Every request and room join of one account. */
export const OVERALL_LIMIT: RateLimit = { requests: 3000, seconds: 60 };

/** The same for the guests at one address, who may be a whole room on a hospital's network. */
export const GUESTS_LIMIT: RateLimit = { requests: 10_000, seconds: 60 };

export class RateLimited extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    const { status, code, message } = errors.rate_limited();
    super(status, code, message);
  }
}

/** One subscriber has a whole IPv6 /64, so it counts as one address. */
export function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

function refuse(reason: unknown): never {
  if (!(reason instanceof RateLimiterRes)) throw reason;
  throw new RateLimited(Math.max(1, Math.ceil(reason.msBeforeNext / 1000)));
}

const overall = perContext(({ config }) => {
  const limiter = ({ requests, seconds }: RateLimit): RateLimiterMemory =>
    new RateLimiterMemory({
      points: Math.ceil(requests * config.RATE_LIMIT_SCALE),
      duration: seconds,
    });
  return { accounts: limiter(OVERALL_LIMIT), guests: limiter(GUESTS_LIMIT) };
});

/** Counts an account's id or a network. Each process counts for itself, so it costs no query. */
export async function consumeOverall(ctx: Context, who: string): Promise<void> {
  await overall(ctx)[isUuid(who) ? 'accounts' : 'guests'].consume(who).catch(refuse);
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

function counterOf(ctx: Context, name: string, limit: RateLimit, who: string) {
  const limiter = limiters(ctx).get(name) ?? createLimiter(ctx, name, limit);
  limiters(ctx).set(name, limiter);
  // The table holds no address or account in the clear.
  return { limiter, key: createHmac('sha256', ctx.tokenKey).update(who).digest('base64url') };
}

/** Counts one use by `who`, and refuses past the limit. Call it outside any transaction. */
export async function consume(
  ctx: Context,
  name: string,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const { limiter, key } = counterOf(ctx, name, limit, who);
  await limiter.consume(key).catch(refuse);
}

/** Takes back a use that `consume` counted. */
export async function refund(
  ctx: Context,
  name: string,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const { limiter, key } = counterOf(ctx, name, limit, who);
  await limiter.reward(key);
}

import { DAY_MS } from '@rare/core/rules/local-time';
import { createHmac, randomUUID } from 'node:crypto';
import { authErrors, type Tokens } from '@rare/core/contract/auth';
import { errors } from '@rare/core/contract/errors';
import { id } from '@rare/core/contract/fields';
import { and, eq, lt, ne, sql, type SQL } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import { isoNow, perContext, type Context, type Viewer } from '../../context';
import { batched } from '../../db/batched';
import { unplanned } from '../../db/prepared';
import { wasErased } from '../../services/erasures';
import { sessions, users } from './accounts.tables';
import { digest, randomSecret } from './secrets';

const ACCESS_SECONDS = 15 * 60;
/** A session ends when it has not been used for this long. */
export const SESSION_IDLE_MS = 180 * DAY_MS;
/** Repeats of one refresh within this time get the same answer, in whichever order they arrive. */
const REPEAT_MS = 120_000;

const seconds = (ctx: Context): number => Math.floor(ctx.now().getTime() / 1000);

export function accessTokenFor(ctx: Context, sessionId: string): string {
  const claims = { sid: sessionId, iat: seconds(ctx) };
  return jwt.sign(claims, ctx.tokenKey, { expiresIn: ACCESS_SECONDS });
}

export async function startSession(ctx: Context, userId: string, device: string): Promise<Tokens> {
  const sessionId = randomUUID();
  const now = isoNow(ctx);
  const refreshToken = `${userId}.${sessionId}.${randomSecret()}`;
  await ctx.db.insert(sessions).values({
    id: sessionId,
    userId,
    tokenHash: digest(refreshToken),
    device,
    createdAt: now,
    refreshedAt: now,
  });
  return { accessToken: accessTokenFor(ctx, sessionId), refreshToken };
}

const sessionReader = perContext((ctx) => {
  const query = ctx.db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      onboarded: sql<boolean>`${users.consentAt} is not null`,
      diseaseIds: users.diseaseIds,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.id} = any(${unplanned('ids', 'uuid[]')})`)
    .prepare('viewers');
  return batched<string, Viewer>(
    async (ids) => new Map((await query.execute({ ids })).map((row) => [row.sessionId, row])),
  );
});

function sessionIdOf(ctx: Context, accessToken: string): string {
  try {
    const options = { algorithms: ['HS256' as const], clockTimestamp: seconds(ctx) };
    return (jwt.verify(accessToken, ctx.tokenKey, options) as { sid: string }).sid;
  } catch (error) {
    throw error instanceof jwt.TokenExpiredError
      ? errors.token_expired()
      : errors.sign_in_required();
  }
}

/**
 * Reads the session afresh, so that sign-out, a lost role and deletion take effect at once.
 * Concurrent calls share a read, so a server that is taking requests calls it outside transactions.
 */
export function viewerOfSession(ctx: Context, sessionId: string): Promise<Viewer | undefined> {
  return sessionReader(ctx)(sessionId);
}

export async function viewerOfToken(ctx: Context, accessToken: string): Promise<Viewer> {
  const viewer = await viewerOfSession(ctx, sessionIdOf(ctx, accessToken));
  if (!viewer) throw errors.sign_in_required();
  return viewer;
}

export async function nameSession(
  ctx: Context,
  viewer: Viewer,
  name: string | null,
): Promise<void> {
  await ctx.db.update(sessions).set({ name }).where(eq(sessions.id, viewer.sessionId));
}

async function endSessionsWhere(ctx: Context, condition: SQL | undefined): Promise<void> {
  const ended = await ctx.db.delete(sessions).where(condition).returning({ id: sessions.id });
  ctx.realtime.disconnect(ended.map((session) => `session:${session.id}`));
}

export async function endSession(ctx: Context, userId: string, sessionId: string): Promise<void> {
  await endSessionsWhere(ctx, and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
}

export async function endAllSessions(ctx: Context, userId: string, except?: string): Promise<void> {
  const others = except === undefined ? undefined : ne(sessions.id, except);
  await endSessionsWhere(ctx, and(eq(sessions.userId, userId), others));
}

export async function endIdleSessions(ctx: Context): Promise<void> {
  await endSessionsWhere(ctx, lt(sessions.refreshedAt, isoNow(ctx, -SESSION_IDLE_MS)));
}

async function rotate(ctx: Context, sessionId: string, token: string): Promise<Tokens | undefined> {
  const thisSession = eq(sessions.id, sessionId);
  const [session] = await ctx.db.select().from(sessions).where(thisSession).for('update');
  if (!session) return undefined;
  const presented = digest(token);
  const isRetry = presented === session.previousHash;
  if (!isRetry && presented !== session.tokenHash) {
    // An older token is back, so two parties hold this session.
    await endSessionsWhere(ctx, thisSession);
    return undefined;
  }
  const isRepeat = isRetry && session.refreshedAt > isoNow(ctx, -REPEAT_MS);
  const refreshedAt = isRepeat ? session.refreshedAt : isoNow(ctx);
  const secret = createHmac('sha256', ctx.tokenKey).update(token + refreshedAt);
  const refreshToken = `${session.userId}.${sessionId}.${secret.digest('base64url')}`;
  await ctx.db
    .update(sessions)
    .set({ tokenHash: digest(refreshToken), previousHash: presented, refreshedAt })
    .where(thisSession);
  return { accessToken: accessTokenFor(ctx, sessionId), refreshToken };
}

export async function refreshSession(
  ctx: Context,
  refreshToken = '',
  accountId?: string,
): Promise<Tokens> {
  const [userId = '', sessionId = ''] = refreshToken.split('.');
  const expected = accountId ?? userId;
  const usable = expected === userId && id.safeParse(sessionId).success;
  const tokens = usable && (await ctx.transaction(() => rotate(ctx, sessionId, refreshToken)));
  if (tokens) return tokens;
  const deleted = await wasErased(ctx, 'account', expected);
  throw deleted ? authErrors.account_deleted() : authErrors.session_ended();
}

import { authErrors, authRoutes, type Tokens } from '@rare/core/contract/auth';
import { createClient } from '@rare/core/contract/client';
import { errors, hasCode } from '@rare/core/contract/errors';
import { forgetAccount } from '../account/forget';
import { setSession, useSession } from '../account/session';
import { transmit } from './connection';
import { readTokens, SESSION_HEADERS, writeTokens } from './token-store';

let held: { accountId: string; tokens: Tokens } | undefined;
let renewing: Promise<string> | undefined;

/** The client for the routes that start or renew a session. It sends no access token. */
export const callAuth = createClient((request) =>
  transmit({ ...request, headers: { ...request.headers, ...SESSION_HEADERS } }),
);

export async function keepTokens(accountId: string, tokens: Tokens): Promise<void> {
  held = { accountId, tokens };
  await writeTokens(tokens);
}

export async function dropTokens(): Promise<void> {
  held = undefined;
  await writeTokens(undefined);
}

function requireSession(accountId: string): void {
  const { profile, expired } = useSession.getState();
  if (profile?.id !== accountId || expired) throw authErrors.session_ended();
}

async function tokensOf(accountId: string): Promise<Tokens | undefined> {
  if (held?.accountId !== accountId) {
    const tokens = await readTokens().catch(() => Promise.reject(errors.unreachable()));
    if (tokens && !held) held = { accountId, tokens };
  }
  requireSession(accountId);
  return held?.accountId === accountId ? held.tokens : undefined;
}

async function refresh(accountId: string, refreshToken?: string): Promise<string> {
  try {
    const tokens = await callAuth(authRoutes.refresh, { body: { refreshToken, accountId } });
    requireSession(accountId);
    await keepTokens(accountId, tokens);
    return tokens.accessToken;
  } catch (error) {
    const { profile } = useSession.getState();
    if (profile?.id === accountId && hasCode(error, 'session_ended', 'account_deleted')) {
      await dropTokens();
      if (error.code === 'account_deleted') await forgetAccount(accountId);
      else setSession({ profile, expired: true });
    }
    throw error;
  }
}

/**
 * An access token for the signed-in account. Name the one that the server just refused to get a
 * newer one: however many callers do, one refresh is sent.
 */
export async function accessToken(accountId: string, refused?: string): Promise<string> {
  const tokens = await tokensOf(accountId);
  const token =
    tokens && tokens.accessToken !== refused
      ? tokens.accessToken
      : await (renewing ??= refresh(accountId, tokens?.refreshToken).finally(() => {
          renewing = undefined;
        }));
  requireSession(accountId);
  return token;
}

import { SESSION_HEADER, type Tokens } from '@rare/core/contract/auth';

// The refresh token is an HttpOnly cookie and the access token stays in memory, so nothing is stored.

export const SESSION_HEADERS: Record<string, string> = { [SESSION_HEADER]: 'cookie' };

export async function readTokens(): Promise<Tokens | undefined> {
  return undefined;
}

export async function writeTokens(_tokens: Tokens | undefined): Promise<void> {}

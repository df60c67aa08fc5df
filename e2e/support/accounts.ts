import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { createClient } from '@rare/core/contract/client';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import type { Server } from './server';

export const PASSWORD = 'paper and sage 27';

export type Account = Awaited<ReturnType<typeof createAccount>>;

export function clientOf(server: Pick<Server, 'url'>, token?: string) {
  const authorization: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient(({ route, url, headers, body }) =>
    fetch(server.url + url, {
      method: route.method,
      headers: { ...headers, ...authorization },
      body,
    }),
  );
}

/** The catalogue's best match for a name. */
export async function findDisease(server: Server, q: string) {
  return (await clientOf(server)(diseaseRoutes.search, { query: { q } })).items[0];
}

/** Signs up and onboards through the API. `call` is the typed client, for setting a test's scene. */
export async function createAccount(
  server: Server,
  { nickname = `m${randomUUID().slice(0, 8)}`, diseases = ['Fabry disease'], editor = false } = {},
) {
  const email = `${randomUUID()}@test.example`;
  const body = { email, password: PASSWORD };
  const { accessToken } = await clientOf(server)(authRoutes.signUp, { body });
  const call = clientOf(server, accessToken);
  const chosen = await Promise.all(diseases.map((name) => findDisease(server, name)));
  const diseaseIds = chosen.map(({ id }) => id);
  await call(accountRoutes.onboard, { body: { consent: true, diseaseIds, nickname } });
  if (editor) await server.cli('editor', 'grant', nickname);
  return { ...(await call(accountRoutes.me)), nickname, accessToken, call };
}

/** Leaves a page's browser as signing in would. The test then opens the path that it wants. */
export async function signIn(
  page: Page,
  { email, password = PASSWORD }: { email: string; password?: string },
) {
  const data = { email, password };
  const reply = await page.request.post('/api/auth/sign-in', {
    data,
    headers: { 'X-Session': 'cookie' },
  });
  const headers = { Authorization: `Bearer ${(await reply.json()).accessToken}` };
  const profile = await (await page.request.get('/api/me', { headers })).json();
  await page.goto('/api/health');
  const session = JSON.stringify({ profile, expired: false });
  await page.evaluate((value) => localStorage.setItem('session', value), session);
}

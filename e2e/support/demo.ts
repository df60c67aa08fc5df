import type { Page } from '@playwright/test';
import { signIn } from './accounts';
import type { Server } from './server';

export type Part = 'member' | 'caregiver' | 'manager' | 'editor';

const accountOf = (part: Part) => ({
  email: `${part}@sample.example`,
  password: 'sample-paper-sage',
});

export const signInToDemo = (page: Page, part: Part) => signIn(page, accountOf(part));

/** Reads the API as one of the demo's accounts, and posts to it when given a body. */
export async function demoApi(server: Server, part: Part) {
  const headers: Record<string, string> = { 'Content-Type': 'application/json' };
  const send = async (path: string, body?: object) => {
    const options = body && { method: 'POST', body: JSON.stringify(body) };
    const reply = await fetch(`${server.url}/api${path}`, { headers, ...options });
    if (!reply.ok) throw new Error(`${path}: ${await reply.text()}`);
    return reply.json();
  };
  const { accessToken: token } = await send('/auth/sign-in', accountOf(part));
  headers.Authorization = `Bearer ${token}`;
  return Object.assign(send, { token });
}

/** A zone where it is now just past one o'clock, so that the demo has doses done, due and ahead. */
function zoneAtLunchtime() {
  const hoursBehindUtc = new Date().getUTCHours() - 13;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** For `test.use`: the demo's server, and a browser in the same zone. */
export function onDemo() {
  const zone = zoneAtLunchtime();
  return { serverArgs: ['--demo'], serverSettings: { TZ: zone }, timezoneId: zone };
}

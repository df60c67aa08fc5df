import { once } from 'node:events';
import { urlOf, type LooseInput } from '@rare/core/contract/client';
import type { Route } from '@rare/core/contract/route';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { issueLink } from '../../modules/accounts/links.service';
import { startTestApi } from '../test-api';
import { saveState } from './database-state';
import { gatherPeople, type Role } from './people';
import * as make from './things';

export const nameOf = (route: Route) => `${route.method} ${route.path}`;

/** `raw` is sent in place of the body, exactly as it is. */
export type Sent = LooseInput & { raw?: BodyInit; url?: string; headers?: Record<string, string> };

async function startMailSink() {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, accepted) => stream.once('end', accepted).resume(),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => smtp.close());
  return `smtp://127.0.0.1:${smtp.server.address().port}`;
}

function bodyOf({ raw, file, body }: Sent) {
  if (!file) return raw ?? JSON.stringify(body);
  const form = new FormData();
  form.append('file', file, 'upload');
  return form;
}

/**
 * A test server that holds one of everything, made through the API, and everyone who might ask for
 * it. `restore()` undoes whatever has been written since.
 */
export async function startWorld() {
  const api = await startTestApi({ SMTP_URL: await startMailSink() });
  const people = await gatherPeople(api);
  const link = async (purpose) =>
    (await issueLink(api.ctx, purpose, people.owner.id)).split('/').at(-1);
  const things = {
    ...(await make.editorialThings(api, people)),
    ...(await make.communityThings(api, people)),
    ...(await make.associationThings(api, people)),
    ...(await make.personalThings(people)),
    resetToken: await link('reset'),
    confirmToken: await link('confirm-email'),
  };
  const restore = await saveState(api.ctx);

  /** Sends any request, valid or not. */
  async function send(role: Role, route: Route, sent: Sent = {}) {
    const token = people[role].token();
    const reply = await fetch(api.url + (sent.url ?? urlOf(route, sent)), {
      method: route.method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(route.body && { 'Content-Type': 'application/json' }),
        ...sent.headers,
      },
      body: bodyOf(sent),
      signal: AbortSignal.timeout(60_000),
    });
    const text = await reply.text();
    if (route.path === '/imports' && reply.status === 202) await make.importsEnded(api);
    return { status: reply.status, ok: reply.ok, text };
  }

  const routes = api.ctx.modules.flatMap(({ handlers }) => handlers.map(({ route }) => route));
  return { api, people, things, routes, send, restore };
}

export type World = Awaited<ReturnType<typeof startWorld>>;

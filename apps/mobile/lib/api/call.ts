import { createClient, type ApiRequest, type LooseInput } from '@rare/core/contract/client';
import { ApiError, hasCode } from '@rare/core/contract/errors';
import type { Call, Route } from '@rare/core/contract/route';
import { changesOf } from '@rare/core/contract/subjects';
import { useSession } from '../account/session';
import { outdate } from '../queries/outdate';
import { transmit } from './connection';
import { accessToken } from './tokens';

type Send = (request: ApiRequest) => Promise<Response>;

export function withBearer(request: ApiRequest, token: string): ApiRequest {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } };
}

/** Sends as one account, with one refresh and one retry if its token is refused. */
async function sendAs(accountId: string, request: ApiRequest, send: Send): Promise<Response> {
  const token = await accessToken(accountId);
  const reply = await send(withBearer(request, token));
  if (reply.status !== 401) return reply;
  return send(withBearer(request, await accessToken(accountId, token)));
}

/** A write has happened, so a slow reload must not make it look as if it had not. */
const LONGEST_RELOAD_MS = 1500;
/** The thing is no longer as the screen showed it. */
const OUT_OF_DATE = [403, 404, 409];

async function waitBriefly(reload: Promise<void>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([reload, new Promise((end) => (timer = setTimeout(end, LONGEST_RELOAD_MS)))]);
  clearTimeout(timer);
}

/** A client whose writes resolve once the screens show what their routes outdate. */
function clientOver(send: Send): Call {
  const callRoute = createClient(send) as (route: Route, input: LooseInput) => Promise<unknown>;
  const callAndFollow = async (route: Route, input: LooseInput = {}): Promise<unknown> => {
    if (route.method === 'GET') return callRoute(route, input);
    const me = useSession.getState().profile?.id;
    const changes = changesOf(route, input, me).filter(({ userId }) => !userId || userId === me);
    const reply = await callRoute(route, input).catch(async (error: unknown) => {
      if (error instanceof ApiError && OUT_OF_DATE.includes(error.status))
        await waitBriefly(outdate(...changes.map(({ subject, id }) => ({ subject, id }))));
      throw error;
    });
    const reload = outdate(...changes);
    // The screen of a deleted thing is about to close, and must not say "not found" first.
    if (route.method !== 'DELETE') await waitBriefly(reload);
    return reply;
  };
  return callAndFollow as Call;
}

/** A client for whoever is signed in, over another transport (an upload with progress). */
export function callThrough(send: Send): Call {
  return clientOver(async (request) => {
    const { profile, expired } = useSession.getState();
    if (!profile || expired) return send(request);
    return sendAs(profile.id, request, send).catch((error: unknown) => {
      const isGuestNow = hasCode(error, 'session_ended', 'account_deleted');
      if (isGuestNow && request.route.access === 'public') return send(request);
      throw error;
    });
  });
}

/** Calls a contract route as whoever is signed in, or as a guest. */
export const call: Call = callThrough(transmit);

/** A client bound to one account. It fails rather than send that account's data as another. */
export function callAs(accountId: string): Call {
  return clientOver((request) => sendAs(accountId, request, transmit));
}

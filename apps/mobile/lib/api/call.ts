import { createClient, type ApiRequest } from '@rare/core/contract/client';
import { hasCode } from '@rare/core/contract/errors';
import type { Call } from '@rare/core/contract/route';
import { useSession } from '../account/session';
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

/** A client for whoever is signed in, over another transport (an upload with progress). */
export function callThrough(send: Send): Call {
  return createClient(async (request) => {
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
  return createClient((request) => sendAs(accountId, request, transmit));
}

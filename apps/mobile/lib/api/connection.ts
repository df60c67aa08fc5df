import type { ApiRequest } from '@rare/core/contract/client';
import { errors } from '@rare/core/contract/errors';
import { create } from 'zustand';
import { loadCodeWords } from '../i18n/problems';
import { API_ORIGIN } from './address';
import { watchNetwork } from './network';

const TIMEOUT_MS = 20_000;
/** Time enough for the largest page on the slowest network. */
const BODY_TIMEOUT_MS = 120_000;
/** The same for a file, such as an account's export. */
export const FILE_TIMEOUT_MS = 600_000;
const PROBE_MS = 10_000;
const GATEWAY_FAILURES = [502, 504];

type Request = Omit<ApiRequest, 'route'> & {
  route: Pick<ApiRequest['route'], 'method' | 'upload'>;
};

/** Spelt out, since the contract's route would bring zod into the web app's first download. */
const PROBE: Request = { route: { method: 'GET' }, url: '/api/health', headers: {} };

/** `online`: the device has a network, and the server answered the last request. */
export const useConnection = create(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}

/** Calls back each time the server is reachable again. Returns the way to stop. */
export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => now.online && !before.online && listener());
}

let probe: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

export function setOnline(online: boolean): void {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
  clearTimeout(probe);
  if (online) return;
  failures++;
  probe = setTimeout(() => transmit(PROBE).catch(() => undefined), PROBE_MS);
}

watchNetwork(setOnline);

/** A phone waits for ever on a reply that stops halfway, and every later sync would wait behind it. */
function withBodyDeadline(reply: Response, abort: AbortController): Response {
  const limited =
    <Body>(read: () => Promise<Body>, limit: number) =>
    (): Promise<Body> =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(errors.unreachable());
          abort.abort();
        }, limit);
        void read
          .call(reply)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      });
  reply.json = limited(reply.json, BODY_TIMEOUT_MS);
  reply.text = limited(reply.text, FILE_TIMEOUT_MS);
  reply.blob = limited(reply.blob, FILE_TIMEOUT_MS);
  reply.arrayBuffer = limited(reply.arrayBuffer, FILE_TIMEOUT_MS);
  return reply;
}

/** Sends one request as it is. Throws `unreachable` when no reply comes in time. */
export async function transmit({ route, url, headers, body }: Request): Promise<Response> {
  const abort = new AbortController();
  const timer = route.upload ? undefined : setTimeout(() => abort.abort(), TIMEOUT_MS);
  const failuresBefore = failures;
  try {
    const options = { method: route.method, headers, body, signal: abort.signal };
    const reply = await fetch(API_ORIGIN + url, options);
    if (GATEWAY_FAILURES.includes(reply.status)) setOnline(false);
    // Coming back online reloads everything, so a reply that merely outran a failure would loop.
    else if (failures === failuresBefore) setOnline(true);
    if (!reply.ok) await loadCodeWords();
    return withBodyDeadline(reply, abort);
  } catch {
    setOnline(false);
    throw errors.unreachable();
  } finally {
    clearTimeout(timer);
  }
}

import * as z from 'zod';
import { ApiError, errors } from './errors';
import type { Call, Route } from './route';

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export interface LooseInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Blob;
  fileName?: string;
}

export interface ApiRequest {
  route: Route;
  /** From `/api` on, with the query string. */
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
}

export function urlOf(route: Route, { params, query }: LooseInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  const pairs = Object.entries(query ?? {}).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter((value) => value != null)
      .map((value) => `${name}=${encodeURIComponent(String(value))}`),
  );
  return `/api${path}${pairs.length > 0 ? '?' : ''}${pairs.join('&')}`;
}

function requestOf(route: Route, input: LooseInput = {}): ApiRequest {
  const request = { route, url: urlOf(route, input), headers: {} };
  if (input.file) {
    const body = new FormData();
    body.append('file', input.file, input.fileName);
    return { ...request, body };
  }
  if (!route.body) return request;
  const headers = { 'Content-Type': 'application/json' };
  return { ...request, headers, body: JSON.stringify(input.body) };
}

/** Turns a reply into the route's validated result, or throws its `ApiError`. */
export async function readReply(route: Route, reply: Response): Promise<unknown> {
  if (reply.ok && route.response === 'file') return reply;
  const json: unknown = await reply.json().catch(() => undefined);
  // A proxy's error page or a Wi-Fi sign-in page is not the API answering.
  if (json === undefined) throw errors.unreachable();
  if (!reply.ok || route.response === 'file') {
    const { data } = errorReply.safeParse(json);
    if (!data) throw errors.unreachable();
    throw new ApiError(reply.status, data.error.code, data.error.message, data.error.fields);
  }
  const result = route.response.safeParse(json);
  if (!result.success) throw errors.unreadable_reply();
  return result.data;
}

/** The typed client. `send` does the I/O, so it owns the address, tokens and time-outs. */
export function createClient(send: (request: ApiRequest) => Promise<Response>): Call {
  const call = async (route: Route, input?: LooseInput): Promise<unknown> =>
    readReply(route, await send(requestOf(route, input)));
  return call as Call;
}

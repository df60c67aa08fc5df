import type * as z from 'zod';
import type { Outdating, Subject } from './subjects';

/**
 * Who may call a route. Rules about one thing (its owner, its manager) are the service's.
 * `public`: anyone. `account`: signed in. `member`: also consented and onboarded. `editor`: staff.
 */
export type Access = 'public' | 'account' | 'member' | 'editor';

interface Read {
  method: 'GET';
  /** What the reply is about. It follows every write that outdates one of these. */
  shows: readonly Subject[];
}

interface Write extends Outdating {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
}

export type Route = (Read | Write) & Endpoint;

interface Endpoint {
  /** Under `/api`, with `:name` for each key of `params`. */
  path: `/${string}`;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The largest JSON body in bytes, where the default is too small. */
  maxBodyBytes?: number;
  /** The body is multipart, with one file in the field `file`. */
  upload?: { maxBytes: number };
  /** `file`: the handler writes the bytes itself and the client gets the raw `Response`. */
  response: z.ZodType | 'file';
  status?: 201 | 202;
  /** Counted by account, or by address for guests. */
  rateLimit?: { requests: number; seconds: number };
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes: just the parts that the route declares. */
export type RouteInput<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.input<R[P]>;
} & (R['upload'] extends object ? { file: Blob; fileName?: string } : unknown);

/** Those parts after validation. */
export type RouteRequest<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.output<R[P]>;
};

export type RouteReply<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : Response;

/** The input may be left out when the route takes none. */
export type RouteArguments<R extends Route> = keyof RouteInput<R> extends never
  ? [input?: RouteInput<R>]
  : [input: RouteInput<R>];

export type Call = <R extends Route>(
  route: R,
  ...input: RouteArguments<R>
) => Promise<RouteReply<R>>;

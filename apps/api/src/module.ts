import type { TargetType } from '@rare/core/contract/moderation';
import type { Route, RouteReply, RouteRequest } from '@rare/core/contract/route';
import type { Request, Response } from 'express';
import type { Context, Viewer } from './context';
import type { Replacement } from './db/replace-id';
import type { Importer } from './modules/imports/importer';
import type { Reportable } from './modules/moderation/reportable.service';
import type { CommentHost } from './modules/posts/hosts.service';
import type { Holder } from './modules/uploads/holder';
import type { RoomRule } from './services/rooms';
import type { Chore, Task } from './services/tasks';

export type HandlerInput<R extends Route> = RouteRequest<R> & {
  viewer: R['access'] extends 'public' ? Viewer | null : Viewer;
  /** An upload waits in a temporary file, which is removed when the handler ends. */
  file: R['upload'] extends object ? { path: string; name: string; size: number } : undefined;
  req: Request;
  res: Response;
};

type HandlerReply<R extends Route> = R['response'] extends 'file'
  ? void
  : keyof RouteReply<R> extends never
    ? void
    : RouteReply<R> extends Record<string, never>
      ? void
      : RouteReply<R>;

export interface Handler {
  route: Route;
  run(ctx: Context, input: never): unknown;
}

/** Binds a contract route to its service call. Access and input are checked before `run`. */
export function handle<R extends Route>(
  route: R,
  run: (ctx: Context, input: HandlerInput<R>) => Promise<HandlerReply<R>> | HandlerReply<R>,
): Handler {
  return { route, run };
}

/** The demo's accounts. `member` is the one that a visitor signs in as. */
export type SampleCast = Record<'member' | 'peer' | 'caregiver' | 'manager' | 'editor', Viewer>;

/** A feature of the server, with its part in the work that spans all features. */
export interface Module {
  name: string;
  handlers: Handler[];
  tasks?: Task<never>[];
  chores?: Chore[];
  importers?: Importer<unknown>[];
  /** Its things that photos or PDFs are attached to. */
  holders?: Holder[];
  /** Its things that members can comment on. */
  commentHosts?: CommentHost[];
  /** Its kinds of writing that members can report. */
  reportables?: Partial<Record<TargetType, Reportable>>;
  /** Runs in the transaction in which one of these two blocks or unblocks the other. */
  followBlock?(ctx: Context, userIds: string[]): Promise<void>;
  /** Runs in the transaction in which editors appoint an association's manager. */
  followHandover?(ctx: Context, associationId: string): Promise<void>;
  /** Who may join the socket room `<kind>:<id>`, by kind. */
  rooms?: Record<string, RoomRule>;
  /** Runs at every start, after migrations. */
  prepare?(ctx: Context): Promise<void>;
  /** Adds this feature's sample content to a new demo. */
  addSamples?(ctx: Context, cast: SampleCast): Promise<void>;
  /** This feature's sections of "everything the account holds". A list may be an async iterable. */
  exportAccount?(ctx: Context, userId: string): Promise<Record<string, unknown>>;
  /**
   * Runs in the deletion's transaction, before the user row goes. It does what foreign keys
   * cannot: counters, files, hand-overs.
   */
  eraseAccount?(ctx: Context, userId: string, choice: { erasePosts: boolean }): Promise<void>;
  /** Runs in a merge's transaction: files what is under one disease under another. */
  moveDisease?(ctx: Context, ids: Replacement): Promise<void>;
}

// The rows that `security/edits.test.ts` runs. Each other file here exports those of one feature.
import type { Role } from '../people';

export interface EditRow {
  route: string;
  as?: Role;
  /** The route's `:id`. */
  id?: string;
  /** A valid body. */
  body?: object;
  /** What a second, different request changes in it. */
  change?: object;
  kind: 'creates' | 'edits' | 'exempt';
  /** Where the thing's `version` is read: a path, and how to find the thing in its reply. */
  read?: string | [path: string, find: (reply) => { version: number }];
  /** What a colleague does meanwhile, where that is not a save through the same route. */
  meanwhile?: [as: Role, request: string, body: object];
  /** The id goes in the path, with `version: 0` in the body. */
  idInPath?: true;
  why?: string;
}

type Details = Omit<EditRow, 'route' | 'as' | 'kind'>;

/** It must take a repeat as a retry, and refuse other content under the same id. */
export const creates = (route: string, as: Role, details: Details): EditRow => ({
  ...{ route, as, kind: 'creates' },
  ...details,
});

/** It must refuse a save or decision from an older version. */
export const edits = (route: string, as: Role, details: Details): EditRow => ({
  ...{ route, as, kind: 'edits' },
  ...details,
});

/** Routes that can undo nobody's writing, and why. */
export const exempt = (why: string, ...routes: string[]): EditRow[] =>
  routes.map((route) => ({ route, kind: 'exempt', why }));

export const SETS_A_STATE = 'It sets one state, so a repeat is harmless and nothing else changes.';
export const ONLY_READS = 'It stores nothing.';

export const itemWith = (id: string) => (page) => page.items.find((item) => item.id === id);

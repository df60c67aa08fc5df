/**
 * What replies are about, and who may hear that one has changed. `owner` subjects are told only to
 * the member concerned.
 */
export const SUBJECTS = {
  articles: 'everyone',
  associations: 'everyone',
  catalogues: 'everyone',
  guides: 'everyone',
  news: 'everyone',
  notices: 'everyone',
  programmes: 'everyone',
  surveys: 'everyone',
  trials: 'everyone',
  applications: 'members',
  memberships: 'members',
  posts: 'members',
  requests: 'members',
  responses: 'members',
  imports: 'editors',
  moderation: 'editors',
  newsDesk: 'editors',
  account: 'owner',
  blocks: 'owner',
  bookmarks: 'owner',
  notifications: 'owner',
  shares: 'owner',
  suspension: 'owner',
} as const;

export const CHANGES_EVENT = 'changes';

export type Subject = keyof typeof SUBJECTS;
export type Audience = (typeof SUBJECTS)[Subject];

type Shared = { [S in Subject]: (typeof SUBJECTS)[S] extends 'owner' ? never : S }[Subject];
type OneOrAll<S extends Subject> = S | `${S}:${string}`;

/**
 * The replies that a write reaches.
 * - `news`: all that show news, on every device.
 * - `news:id`: only those that hold the id in the request's `id`, a parameter or a body field.
 * - `my news`, `my news:id`: the same, on the writer's own devices.
 * - `their suspension`: on the devices of the member whom the parameter `id` names.
 */
export type Reach = OneOrAll<Shared> | `my ${OneOrAll<Subject>}` | `their ${Subject}`;

export interface Outdating {
  /** The replies that this write may change. Those on screen are fetched again. */
  outdates: readonly Reach[];
  /** Those from which it may take something away. No device keeps a copy, even one that is off. */
  withdraws?: readonly Reach[];
}

export interface Change {
  subject: Subject;
  /** Only replies that hold this id, or an id that ends so. */
  id?: string;
  /** Only this member's devices. */
  userId?: string;
  withdrawn?: boolean;
  /** New values for the thing with that id, which are shown with no fetch. */
  values?: Record<string, number | boolean>;
}

/** The changes that a write declares, for one request. */
export function changesOf(
  { outdates, withdraws = [] }: Outdating,
  { params, body }: { params?: unknown; body?: unknown },
  writerId: string | undefined,
): Change[] {
  const fields: Record<string, string> = { ...(body as object), ...(params as object) };
  const changeOf = (reach: Reach): Change[] => {
    const [, whose, subject, field] = /^(?:(my|their) )?(\w+)(?::(\w+))?$/.exec(reach) ?? [];
    const userId = whose && (whose === 'my' ? writerId : fields.id);
    if (whose && !userId) return [];
    return [{ subject: subject as Subject, id: field && fields[field], userId }];
  };
  return [
    ...outdates.flatMap(changeOf),
    ...withdraws.flatMap(changeOf).map((change) => ({ ...change, withdrawn: true })),
  ];
}

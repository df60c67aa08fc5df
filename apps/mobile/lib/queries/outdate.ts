// The one way that a cached reply follows a change, whoever tells of it.
import type { ToldChange } from '@rare/core/contract/changes';
import { replaceEqualDeep, type Query } from '@tanstack/react-query';
import { useConnection } from '../api/connection';
import { queryClient } from './client';

/** With no subject, it reaches replies of any. */
type Change = Partial<ToldChange>;

const subjectsOf = (copy: Query): string[] => (copy.meta?.shows as string[] | undefined) ?? [];

/** The server's replies that this device holds, or is waiting for. */
export function cachedReplies(): Query[] {
  return queryClient.getQueryCache().findAll({ predicate: (one) => subjectsOf(one).length > 0 });
}

/** What was asked and what was answered, in which to look for an id. */
export const textOf = (copy: Query): string => copy.queryHash + JSON.stringify(copy.state.data);

function changesReaching(copy: Query, changes: Change[]): Change[] {
  let text: string | undefined;
  // A reply that is on its way may turn out to hold anything.
  const mayHold = (id: string): boolean =>
    copy.state.fetchStatus !== 'idle' || (text ??= textOf(copy)).includes(id);
  return changes.filter(
    ({ subject, id }) => (!subject || subjectsOf(copy).includes(subject)) && (!id || mayHold(id)),
  );
}

function withValues(node: unknown, change: Change): unknown {
  if (node === null || typeof node !== 'object') return node;
  if (Array.isArray(node)) return node.map((item) => withValues(item, change));
  if ('id' in node && String(node.id).endsWith(change.id ?? ''))
    return { ...node, ...change.values };
  return Object.fromEntries(
    Object.entries(node).map(([name, inner]) => [name, withValues(inner, change)]),
  );
}

async function fetchAgain(copy: Query, withdrawn: boolean): Promise<void> {
  // One that is under way may have been read before the change. Cancelling it instead would keep
  // a slow connection from ever finishing one while changes keep coming.
  if (copy.state.fetchStatus !== 'idle') await copy.fetch().catch(() => undefined);
  await copy.fetch().catch(() => withdrawn && copy.setState({ data: undefined }));
}

async function follow(copy: Query, changes: Change[]): Promise<void> {
  for (const change of changes.filter(({ values }) => values)) {
    const { data } = copy.state;
    copy.setState({ data: replaceEqualDeep(data, withValues(data, change)) });
  }
  if (changes.every(({ values }) => values)) return;
  const withdrawn = changes.some((change) => change.withdrawn);
  copy.invalidate();
  if (copy.isActive()) await fetchAgain(copy, withdrawn);
  else if (withdrawn) copy.reset();
}

/**
 * Fetches again the copies on screen that these changes reach. Of the others, it erases those from
 * which something was withdrawn, and the rest are fetched when they are next shown. It never fails.
 */
export async function outdate(...changes: Change[]): Promise<void> {
  await Promise.all(cachedReplies().map((copy) => follow(copy, changesReaching(copy, changes))));
}

/** What a notification is about when its link names no one thing. */
const OWN_AFFAIRS = ['applications', 'requests', 'suspension'];

/** Call it before opening a notification's link, whose screen then waits for the server's word. */
export function dropCopiesOlderThan(notifiedAt: number, link: string): void {
  const { online } = useConnection.getState();
  const id = /[\da-f-]{36}/.exec(link)?.[0];
  const isOfLink = (copy: Query): boolean =>
    id ? copy.queryHash.includes(id) : subjectsOf(copy).some((one) => OWN_AFFAIRS.includes(one));
  // Online, the two clocks need not be trusted to agree.
  const isOlder = (copy: Query): boolean => online || copy.state.dataUpdatedAt < notifiedAt;
  for (const copy of cachedReplies()) if (isOfLink(copy) && isOlder(copy)) copy.reset();
  void (id ? outdate({ id }) : outdate(...OWN_AFFAIRS.map((subject) => ({ subject }))));
}

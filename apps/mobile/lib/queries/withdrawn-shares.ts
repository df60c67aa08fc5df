// A snapshot can sit in any cached reply that holds its post: a feed, a search, a bookmark list.
import { MAX_CHECKED_SHARES, shareRoutes, type ShareView } from '@rare/core/contract/shares';
import type { Query } from '@tanstack/react-query';
import { callAs } from '../api/call';
import { queryClient } from './client';
import { runWhenOnline, isReply, onReply } from './contact';

const isShare = (value: object): value is ShareView => 'snapshot' in value && 'revokedAt' in value;

/** A copy of a reply with each share in it changed. */
function mapShares(value: unknown, change: (share: ShareView) => ShareView): unknown {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => mapShares(item, change));
  if (isShare(value)) return change(value);
  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [name, mapShares(inner, change)]),
  );
}

function sharesIn(value: unknown): ShareView[] {
  if (value === null || typeof value !== 'object') return [];
  return isShare(value) ? [value] : Object.values(value).flatMap(sharesIn);
}

const replies = (): Query[] => queryClient.getQueryCache().findAll({ predicate: isReply });

function idsWithFigures(reply: unknown): string[] {
  return sharesIn(reply).flatMap(({ id, snapshot }) => (snapshot ? [id] : []));
}

/** Erases these shares' figures from every cached reply, and so from the device. */
export function forgetSnapshots(ids: string[]): void {
  const revokedAt = new Date().toISOString();
  const withdraw = (share: ShareView): ShareView =>
    share.snapshot && ids.includes(share.id) ? { ...share, snapshot: null, revokedAt } : share;
  for (const query of ids.length > 0 ? replies() : []) {
    const { data } = query.state;
    if (idsWithFigures(data).some((id) => ids.includes(id)))
      query.setState({ data: mapShares(data, withdraw) });
  }
}

async function askServer(accountId: string): Promise<void> {
  const held = [...new Set(replies().flatMap(({ state }) => idsWithFigures(state.data)))];
  while (held.length > 0) {
    const body = { ids: held.splice(0, MAX_CHECKED_SHARES) };
    forgetSnapshots((await callAs(accountId)(shareRoutes.withdrawn, { body })).ids);
  }
}

/** Checks the cached shares at each contact with the server, without waiting for their screens. */
export function watchWithdrawnShares(accountId: string): () => void {
  const stops = [
    onReply((reply) => {
      const withdrawn = sharesIn(reply).filter(({ snapshot }) => !snapshot);
      forgetSnapshots(withdrawn.map(({ id }) => id));
    }),
    runWhenOnline(() => askServer(accountId)),
  ];
  return () => stops.forEach((stop) => stop());
}

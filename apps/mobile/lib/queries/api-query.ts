import type { Page } from '@rare/core/contract/page';
import type { Route, RouteInput, RouteReply } from '@rare/core/contract/route';
import { MINUTE_MS } from '@rare/core/rules/local-time';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { useConnection } from '../api/connection';
import { queryClient } from './client';

// Screens do not use these directly. Each resource has a module beside this one that names its
// queries and its writes. What a write outdates is declared beside its route.

interface Options {
  enabled?: boolean;
  /** Whether a copy is kept for offline reading. It is, except for searches and editors' routes. */
  persist?: boolean;
  /** Keeps showing the last result while the next input's is on its way. */
  keepPrevious?: boolean;
  staleTime?: number;
}

export type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;
export type ListResult<Item> = UseInfiniteQueryResult<Item[]>;

type Input = { query?: { q?: string } };
const callLoosely = call as (route: Route, input: unknown) => Promise<never>;

function optionsOf(route: Route, input: unknown, { persist, keepPrevious, ...rest }: Options) {
  const keptByDefault = route.access !== 'editor' && !(input as Input).query?.q;
  const shows = route.method === 'GET' ? route.shows : [];
  const meta = { persist: persist ?? keptByDefault, shows };
  return { ...rest, meta, placeholderData: keepPrevious ? keepPreviousData : undefined };
}

const ahead = (route: Route): object =>
  optionsOf(route, {}, { persist: true, staleTime: 30 * MINUTE_MS });

const oneQuery = (route: Route, input: unknown) => ({
  queryKey: [route.path, 'one', input],
  queryFn: () => callLoosely(route, input),
});

const listQuery = <R extends Route>(route: R, input: RouteInput<R>) => ({
  queryKey: [route.path, 'list', input],
  queryFn: ({ pageParam: cursor }: { pageParam?: string }): Promise<Page<ItemOf<R>>> =>
    callLoosely(route, { ...input, query: { ...(input as Input).query, cursor } }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<ItemOf<R>>) => page.nextCursor,
});

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: Options = {},
): UseQueryResult<RouteReply<R>> {
  return useQuery<RouteReply<R>>({
    ...oneQuery(route, input),
    ...(optionsOf(route, input, options) as object),
  });
}

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap((page) => page.items);

/** A paged route, as the items of all pages loaded so far. */
export function useApiList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: Options = {},
): ListResult<ItemOf<R>> {
  return useInfiniteQuery({
    ...listQuery(route, input),
    select: allItems,
    ...optionsOf(route, input, options),
  });
}

/** Fetches a reply ahead of its screen, unless the copy is recent. */
export function keepReply<R extends Route>(route: R, input: RouteInput<R>): Promise<void> {
  return queryClient.prefetchQuery({ ...oneQuery(route, input), ...ahead(route) });
}

/** The server's copy as it is now, which the screens that show it then follow. */
export async function refetchReply<R extends Route>(
  route: R,
  input: RouteInput<R>,
): Promise<RouteReply<R>> {
  const { queryKey, queryFn } = oneQuery(route, input);
  const reply = await queryFn();
  // A copy that no screen has asked for would have no subjects, and follow no change.
  queryClient.setQueriesData({ queryKey, exact: true }, reply);
  return reply;
}

/** As `keepReply`, for a list's first page. Gives the items that the device then has. */
export async function keepList<R extends Route>(
  route: R,
  input: RouteInput<R>,
): Promise<ItemOf<R>[]> {
  const list = listQuery(route, input);
  // A list that is open keeps its own pages fresh, and its reader's place in them.
  if (!queryClient.getQueryCache().find({ queryKey: list.queryKey })?.isActive())
    await queryClient.prefetchInfiniteQuery({ ...list, ...ahead(route), pages: 1 });
  const copy = queryClient.getQueryData<InfiniteData<Page<ItemOf<R>>>>(list.queryKey);
  return copy ? allItems(copy) : [];
}

/** A route's cached copies, whatever their input, unless known to be outdated. */
function copiesOf<Copy>({ path }: Route, shape: 'one' | 'list'): Copy[] {
  return queryClient
    .getQueriesData<Copy>({
      queryKey: [path, shape],
      predicate: ({ state }) => !state.isInvalidated || !useConnection.getState().online,
    })
    .flatMap(([, copy]) => (copy ? [copy] : []));
}

export function cachedReplies<R extends Route>(route: R): RouteReply<R>[] {
  return copiesOf(route, 'one');
}

export function cachedItems<R extends Route>(route: R): ItemOf<R>[] {
  return copiesOf<InfiniteData<Page<ItemOf<R>>>>(route, 'list').flatMap(allItems);
}

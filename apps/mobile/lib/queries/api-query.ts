import type { Page } from '@rare/core/contract/page';
import type { Route, RouteInput, RouteReply } from '@rare/core/contract/route';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { call } from '../api/call';
import { queryClient } from './client';

// Screens do not use these directly. Each resource has a module beside this one that names its
// queries and its writes, and knows which replies a write outdates.

interface Options {
  enabled?: boolean;
  /** Whether a copy is kept for offline reading. It is, except for searches and editors' routes. */
  persist?: boolean;
  /** Keeps showing the last result while the next input's is on its way. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

export type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;
export type ListResult<Item> = UseInfiniteQueryResult<Item[]>;

type Input = { query?: { q?: string } };
const callLoosely = call as (route: Route, input: unknown) => Promise<never>;

function optionsOf(route: Route, input: unknown, { persist, keepPrevious, ...rest }: Options) {
  const keptByDefault = route.access !== 'editor' && !(input as Input).query?.q;
  const meta = { persist: persist ?? keptByDefault };
  return { ...rest, meta, placeholderData: keepPrevious ? keepPreviousData : undefined };
}

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: Options = {},
): UseQueryResult<RouteReply<R>> {
  return useQuery<RouteReply<R>>({
    queryKey: [route.path, 'one', input],
    queryFn: () => callLoosely(route, input),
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
    queryKey: [route.path, 'list', input],
    queryFn: ({ pageParam: cursor }): Promise<Page<ItemOf<R>>> =>
      callLoosely(route, { ...input, query: { ...(input as Input).query, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
    ...optionsOf(route, input, options),
  });
}

/** Marks every cached reply of these routes as outdated, and reloads those on screen. */
export async function reload(...routes: Route[]): Promise<void> {
  await Promise.all(routes.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}

/** A write's reply, once the routes that it outdates have been reloaded. */
export async function reloadAfter<Reply>(write: Promise<Reply>, routes: Route[]): Promise<Reply> {
  const reply = await write;
  await reload(...routes);
  return reply;
}

/** As `reload`, but the old copies are dropped at once, from the device too. */
export async function discard(...routes: Route[]): Promise<void> {
  await Promise.all(routes.map(({ path }) => queryClient.resetQueries({ queryKey: [path] })));
}

/** Changes every cached reply of a route in place, for an answer on screen before the server's. */
export function patchReplies<R extends Route>(
  route: R,
  change: (reply: RouteReply<R>) => RouteReply<R>,
): void {
  queryClient.setQueriesData<RouteReply<R>>(
    { queryKey: [route.path, 'one'] },
    (reply) => reply && change(reply),
  );
}

/** The same for each item of a paged route. Null removes the item. */
export function patchItems<R extends Route>(
  route: R,
  change: (item: ItemOf<R>) => ItemOf<R> | null,
): void {
  const changePage = (page: Page<ItemOf<R>>): Page<ItemOf<R>> => ({
    ...page,
    items: page.items.map(change).filter((item) => item !== null),
  });
  queryClient.setQueriesData<InfiniteData<Page<ItemOf<R>>>>(
    { queryKey: [route.path, 'list'] },
    (list) => list && { ...list, pages: list.pages.map(changePage) },
  );
}

import { hasCode } from '@rare/core/contract/errors';
import { newsRoutes } from '@rare/core/contract/news';
import type { NewsCoverage, NewsSummary, SourceRegion } from '@rare/core/contract/news';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMember } from '../account/session';
import { call } from '../api/call';
import { onServerEvent } from '../realtime/rooms';
import {
  cachedItems,
  patchItems,
  patchReplies,
  reload,
  useApiList,
  useApiQuery,
} from './api-query';
import type { ListResult } from './api-query';

/** So many of the latest bookmarks are on the device without the member having to scroll. */
const BOOKMARKS_KEPT = 100;
const LISTS = [newsRoutes.list, newsRoutes.bookmarks];

interface Filter {
  /** Every disease, when left out. */
  diseaseId?: string[];
  sourceRegion?: SourceRegion;
  q?: string;
}

export function reloadNews(): Promise<void> {
  return reload(...LISTS, newsRoutes.get, newsRoutes.coverage);
}

export function useNewsList({ q, ...filter }: Filter): ListResult<NewsSummary> {
  const query = { ...filter, q: q || undefined };
  return useApiList(newsRoutes.list, { query }, { keepPrevious: Boolean(q) });
}

export function useBookmarks(): ListResult<NewsSummary> {
  const enabled = useMember() !== null;
  return useApiList(newsRoutes.bookmarks, { query: { limit: BOOKMARKS_KEPT } }, { enabled });
}

/** Reloads the news when the member is notified of some. */
export function useLiveNews(): void {
  useEffect(
    () =>
      onServerEvent<{ type: string }>('notification:new', (event) =>
        !event || event.type === 'news' ? reloadNews() : undefined,
      ),
    [],
  );
}

function listedCopies(id: string): NewsSummary[] {
  return LISTS.flatMap(cachedItems).filter((item) => item.id === id);
}

function patchListed(id: string, change: (summary: NewsSummary) => NewsSummary | null): void {
  for (const route of LISTS) patchItems(route, (item) => (item.id === id ? change(item) : item));
}

function patchSummary(id: string, change: Partial<NewsSummary>): void {
  patchListed(id, (item) => ({ ...item, ...change }));
  patchReplies(newsRoutes.get, (item) => (item.id === id ? { ...item, ...change } : item));
}

/** One summary. Until the server answers, or offline, it is the newest copy that any list holds. */
export function useNews(
  id: string,
): Pick<UseQueryResult<NewsSummary>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch } = useApiQuery(newsRoutes.get, { params: { id } });
  const gone = hasCode(error, 'not_found');
  const copies = gone ? [] : [...(data ? [data] : []), ...listedCopies(id)];
  const outdatesLists = copies.some((copy) => data && copy.version < data.version);
  useEffect(() => {
    if (gone) patchListed(id, () => null);
    else if (outdatesLists) void reload(...LISTS);
  }, [id, gone, outdatesLists]);
  return { data: copies.sort((a, b) => b.version - a.version)[0], error, refetch };
}

export async function markRead({
  id,
  version,
}: Pick<NewsSummary, 'id' | 'version'>): Promise<void> {
  await call(newsRoutes.markRead, { params: { id }, body: { version } });
  patchSummary(id, { unread: false });
}

export async function setBookmark(id: string, bookmarked: boolean): Promise<void> {
  await call(newsRoutes.bookmark, { params: { id }, body: { bookmarked } });
  patchSummary(id, { bookmarked });
  await reload(newsRoutes.bookmarks, newsRoutes.get);
}

/** Whether these diseases get news. With none given, the diseases that have news enabled. */
export function useCoverage(diseaseId?: string[]): NewsCoverage[] {
  return useApiQuery(newsRoutes.coverage, { query: { diseaseId } }).data?.items ?? [];
}

export async function setRequested(id: string, requested: boolean): Promise<void> {
  await call(newsRoutes.request, { params: { id }, body: { requested } });
  await reload(newsRoutes.coverage);
}

import { hasCode } from '@rare/core/contract/errors';
import { newsRoutes } from '@rare/core/contract/news';
import type { NewsCoverage, NewsSummary, SourceRegion } from '@rare/core/contract/news';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMember } from '../account/session';
import { call } from '../api/call';
import { cachedItems, useApiList, useApiQuery } from './api-query';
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

export function useNewsList({ q, ...filter }: Filter): ListResult<NewsSummary> {
  const query = { ...filter, q: q || undefined };
  return useApiList(newsRoutes.list, { query }, { keepPrevious: Boolean(q) });
}

export function useBookmarkedNews(): ListResult<NewsSummary> {
  const enabled = useMember() !== null;
  return useApiList(newsRoutes.bookmarks, { query: { limit: BOOKMARKS_KEPT } }, { enabled });
}

/** One summary. Until the server answers, or offline, a list's copy stands in. */
export function useNews(
  id: string,
): Pick<UseQueryResult<NewsSummary>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch } = useApiQuery(newsRoutes.get, { params: { id } });
  const gone = hasCode(error, 'not_found');
  const listed = gone ? undefined : LISTS.flatMap(cachedItems).find((item) => item.id === id);
  return {
    data: listed && (!data || listed.version > data.version) ? listed : data,
    error,
    refetch,
  };
}

export async function markRead({
  id,
  version,
}: Pick<NewsSummary, 'id' | 'version'>): Promise<void> {
  await call(newsRoutes.markRead, { params: { id }, body: { version } });
}

export async function setBookmark(id: string, bookmarked: boolean): Promise<void> {
  await call(newsRoutes.bookmark, { params: { id }, body: { bookmarked } });
}

/** Whether these diseases get news. With none given, the diseases that have news enabled. */
export function useCoverage(diseaseId?: string[]): NewsCoverage[] {
  return useApiQuery(newsRoutes.coverage, { query: { diseaseId } }).data?.items ?? [];
}

export async function setRequested(id: string, requested: boolean): Promise<void> {
  await call(newsRoutes.request, { params: { id }, body: { requested } });
}

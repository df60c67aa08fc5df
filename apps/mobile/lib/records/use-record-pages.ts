import type { RecordKind } from '@rare/core/contract/records/kinds';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Local, RecordFilter } from './rows';
import { listRecords } from './store';
import { useRecordsQuery } from './use-records';

const PAGE_SIZE = 40;

type Timed = 'visit' | 'symptomEntry';

const timeOf = (record: Local<Timed>): string => ('at' in record ? record.at : record.occurredAt);

interface Page<Kind extends RecordKind> {
  items: Local<Kind>[];
  /** The next page is what came before this moment. */
  next?: string;
}

/** A page ends with every record of its last moment, so that a shared time skips none. */
async function loadPage<Kind extends Timed>(kind: Kind, filter: RecordFilter): Promise<Page<Kind>> {
  const items = await listRecords(kind, { ...filter, newestFirst: true, limit: PAGE_SIZE });
  const last = items[PAGE_SIZE - 1] as Local<Timed> | undefined;
  if (!last) return { items };
  const next = timeOf(last);
  const before = new Date(Date.parse(next) + 1).toISOString();
  const ties = await listRecords(kind, { ...filter, from: next, before });
  const later = items.filter((item) => timeOf(item as Local<Timed>) !== next);
  return { items: [...later, ...ties], next };
}

/** A history, newest first and a page at a time, for `ListScreen`. */
export function useRecordPages<Kind extends Timed>(
  kind: Kind,
  filter: Pick<RecordFilter, 'personId' | 'before'>,
): UseInfiniteQueryResult<Local<Kind>[]> {
  return useInfiniteQuery({
    ...useRecordsQuery([kind], ['pages', filter]),
    initialPageParam: filter.before,
    queryFn: ({ pageParam }) => loadPage(kind, { ...filter, before: pageParam }),
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

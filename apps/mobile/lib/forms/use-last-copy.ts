import { hasCode } from '@rare/core/contract/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/** Keeps a form open on something that a colleague deletes, so that it can be saved anew. */
export function useLastCopy<Data>(query: UseQueryResult<Data>, blank?: Data): UseQueryResult<Data> {
  const [last, setLast] = useState(query.data);
  const gone = hasCode(query.error, 'not_found');
  const data = query.data ?? last ?? (gone ? blank : undefined);
  if (data !== last) setLast(data);
  return { ...query, data } as UseQueryResult<Data>;
}

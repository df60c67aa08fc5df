import { hasCode } from '@rare/core/contract/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from './Screen';
import { Failure, Loading } from '../common/loading/states';

interface Props<Data> {
  /** The screen's title while it loads. */
  title: string;
  query: UseQueryResult<Data>;
  /** What opens when the server has no such thing yet. */
  blank?: Data;
  children(data: Data): ReactElement;
}

/** Opens a form once, on the server's copy: a cached one could undo someone else's change. */
export function Fresh<Data>({ title, query, blank, children }: Props<Data>): ReactElement {
  const { data, error, isFetchedAfterMount, refetch } = query;
  const [opened, setOpened] = useState<Data>();
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  if (opened !== undefined) return children(opened);
  const fresh = error ? (hasCode(error, 'not_found') ? blank : undefined) : data;
  if (isFetchedAfterMount && fresh !== undefined) setOpened(fresh);
  return (
    <Screen wide title={title}>
      {error ? <Failure error={error} retry={() => refetch()} /> : <Loading />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Screen } from './Screen';
import { Loaded, type Loadable } from '../common/loading/states';

export interface LoadedScreenProps<Data> {
  query: Loadable<Data>;
  /** The screen's title until the data is there. */
  title: string;
  children(data: Data): ReactElement;
}

/** For a form that needs data before it has its first values: until then, loading or failure. */
export function LoadedScreen<Data>({
  query,
  title,
  children,
}: LoadedScreenProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

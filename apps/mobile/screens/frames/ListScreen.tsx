import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useText } from '../../lib/i18n/text';
import { SPACE } from '../../lib/theme/tokens';
import { commonText } from '../../locales/common';
import { Button } from '../common/basics/Button';
import { Column } from '../common/basics/layout';
import { columnStyle, ScreenFrame, type ScreenProps } from './Screen';
import { Empty, Loaded, type EmptyProps, type Loadable } from '../common/loading/states';

/** A list from `useApiList`, or any query of an array. */
export type PagedQuery<Item> = Loadable<Item[]> & {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?(): unknown;
};

/** The way to a list's next page, for those who do not scroll there or whose last try failed. */
export function ShowMore({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const t = useText(commonText);
  if (!query.hasNextPage) return null;
  return <Button kind="plain" label={t('showMore')} onPress={() => query.fetchNextPage?.()} />;
}

interface Props<Item> extends ScreenProps {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  /** Left out where `after` says more about an empty list than one message could. */
  empty?: EmptyProps;
  /** Scrolls under the last item. */
  after?: ReactNode;
  /** The id of an item to scroll to, once it is in the list. */
  reveal?: string;
}

/** A long list with its loading, empty and failed states. Its children scroll above the items. */
export function ListScreen<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { query, renderItem, empty, after, reveal, children, ...frame } = props;
  const [pulled, setPulled] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [reading, setReading] = useState(false);
  const column = [columnStyle(frame.wide), { paddingBottom: SPACE.md }];
  const list = useRef<FlashListRef<Item>>(null);
  const index = query.data?.findIndex(({ id }) => id === reveal) ?? -1;
  const scrollToRevealed = useEffectEvent(() =>
    list.current?.scrollToIndex({ index, viewPosition: 0.5 }),
  );
  const revealable = index >= 0 && headerHeight > 0;
  useEffect(() => {
    if (revealable) void scrollToRevealed();
  }, [revealable, reveal]);
  const pull = async (): Promise<void> => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };
  return (
    <ScreenFrame {...frame}>
      <FlashList
        ref={list}
        data={query.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={column}>{renderItem(item)}</View>}
        keyboardShouldPersistTaps="handled"
        // What changes above a reader must not move the list. At its top, new items are to be seen.
        maintainVisibleContentPosition={{ disabled: !reading }}
        onScroll={({ nativeEvent }) => setReading(nativeEvent.contentOffset.y > headerHeight)}
        drawDistance={800}
        refreshing={pulled}
        onRefresh={pull}
        onEndReachedThreshold={1}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage?.()
        }
        ListHeaderComponent={
          <View
            onLayout={({ nativeEvent: { layout } }) =>
              layout.height > 0 && setHeaderHeight(layout.height)
            }
          >
            <Column style={[Boolean(children) && column, { paddingTop: SPACE.xs }]}>
              {children}
            </Column>
          </View>
        }
        ListFooterComponent={
          <Column style={column}>
            <Loaded query={query}>
              {(items) => items.length === 0 && empty && <Empty {...empty} />}
            </Loaded>
            <ShowMore query={query} />
            {after}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

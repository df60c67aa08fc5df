import { feedSort, postKind, postTopic, type FeedSort } from '@rare/core/contract/posts';
import type { PostKind, PostTopic } from '@rare/core/contract/posts';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../../lib/account/session';
import { useText } from '../../../lib/i18n/text';
import { useBoard, useFeed } from '../../../lib/queries/posts';
import { SPACE } from '../../../lib/theme/tokens';
import { useSettled } from '../../../lib/use-settled';
import { commonText } from '../../../locales/common';
import { communityText } from '../../../locales/community';
import { go, setParams } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { IconButton } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { Segmented } from '../../common/forms/Chips';
import { Column, Inline, Section } from '../../common/basics/layout';
import { ListScreen } from '../../frames/ListScreen';
import { Select } from '../../common/forms/Select';
import type { EmptyProps } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { SearchField } from '../../common/forms/TextField';
import { PostCard, PostRow } from '../PostCard';
import { DiseaseChips, DiseaseSwitch } from './DiseaseSwitch';
import { WRITE_BUTTON_ROOM, WriteButton } from './WriteButton';

/** A feed with fewer posts than this offers related diseases. */
const QUIET = 5;

interface Filters {
  typed: string;
  topic?: PostTopic;
  sort: FeedSort;
}
const NO_FILTERS: Filters = { typed: '', sort: 'newest' };

export default function FeedScreen(params: { diseaseId?: string; kind?: PostKind }): ReactElement {
  const t = useText(communityText);
  const common = useText(commonText);
  const member = useMember();
  const diseaseId = params.diseaseId ?? member?.diseaseIds[0] ?? '';
  const kind = params.kind === 'peer' ? 'peer' : 'question';
  const [filters, setFilters] = useState(NO_FILTERS);
  const filter = (change: Partial<Filters>): void => setFilters({ ...filters, ...change });
  const q = useSettled(filters.typed.trim()) || undefined;
  const sorts = feedSort.options.filter(
    (one) => (one !== 'unanswered' || kind === 'question') && (one !== 'cheered' || !q),
  );
  const sort = sorts.includes(filters.sort) ? filters.sort : 'newest';
  const { topic } = filters;
  const narrowed = Boolean(q ?? topic) || sort === 'unanswered';

  const feed = useFeed({ diseaseId, kind, topic, sort, q });
  const board = useBoard(diseaseId).data;
  // A post whose cheers changed between two pages can be on both.
  const posts = useMemo(
    () => feed.data && [...new Map(feed.data.map((post) => [post.id, post])).values()],
    [feed.data],
  );

  const showDisease = (id: string): void => setParams({ diseaseId: id });
  const empty: EmptyProps = narrowed
    ? {
        icon: 'magnifying-glass',
        title: t(feed.hasNextPage ? 'noRecentMatch' : 'noMatch'),
        action: { label: t('clearFilters'), onPress: () => setFilters(NO_FILTERS) },
      }
    : { icon: 'comments', title: t(`none.${kind}`), body: t('beFirst') };
  const quiet = !narrowed && posts !== undefined && posts.length < QUIET;
  const after = (
    <Column style={{ paddingBottom: WRITE_BUTTON_ROOM }}>
      {quiet && board && board.related.length > 0 && (
        <Section title={t('related')}>
          <DiseaseChips diseases={board.related} onChoose={showDisease} />
        </Section>
      )}
      <Text variant="caption" center>
        {t('experience')}
      </Text>
    </Column>
  );

  return (
    <View style={{ flex: 1 }}>
      <ListScreen
        tab
        title={common('Community')}
        eyebrow={t('eyebrow')}
        query={{ ...feed, data: posts }}
        renderItem={(post) => <PostCard post={post} />}
        empty={empty}
        after={after}
      >
        <Segmented
          label={t('kind')}
          options={postKind.options.map((value) => ({ value, label: t(value) }))}
          value={kind}
          onChange={(chosen) => setParams({ kind: chosen })}
        />
        <Inline>
          <Column grow>
            <SearchField
              label={t('search')}
              value={filters.typed}
              onChange={(typed) => filter({ typed })}
            />
          </Column>
          <IconButton
            icon="bookmark"
            label={t('mine.bookmarks')}
            onPress={() => go('MyActivity', { view: 'bookmarks' })}
          />
          <IconButton icon="user-pen" label={t('mine')} onPress={() => go('MyActivity')} />
        </Inline>
        <Inline wrap>
          <DiseaseSwitch
            current={board?.disease ?? member?.diseases.find(({ id }) => id === diseaseId)}
            onChoose={showDisease}
          />
          <Select<PostTopic | undefined>
            filter
            label={t('topic')}
            options={[
              { value: undefined, label: t('allTopics') },
              ...postTopic.options.map((value) => ({ value, label: t(value) })),
            ]}
            value={topic}
            onChange={(chosen) => filter({ topic: chosen })}
          />
          <Select<FeedSort>
            label={t('sort')}
            options={sorts.map((value) => ({ value, label: t(value) }))}
            value={sort}
            onChange={(chosen) => filter({ sort: chosen })}
          />
        </Inline>
        {board?.mayPost === false && <Banner message={t('visiting')} />}
        {!narrowed && board && board.pinned.length > 0 && (
          <Card kind="hero" style={{ gap: 0, paddingBottom: SPACE.xs }}>
            <Pill bare icon="thumbtack" label={t('startHere')} />
            {board.pinned.map((post) => (
              <PostRow key={post.id} post={post} />
            ))}
          </Card>
        )}
      </ListScreen>
      {board?.mayPost !== false && <WriteButton diseaseId={diseaseId} kind={kind} />}
    </View>
  );
}

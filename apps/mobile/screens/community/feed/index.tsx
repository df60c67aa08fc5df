import {
  feedSort,
  postKind,
  SHARED_TOPICS,
  type Post,
  type PostKind,
} from '@rare/core/contract/posts';
import { useMemo, useState, type ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useText } from '../../../lib/i18n/text';
import { useAnyMatch, useBoard, useFeed } from '../../../lib/queries/posts';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { useSettled } from '../../../lib/use-settled';
import { commonText } from '../../../locales/common';
import { communityText } from '../../../locales/community';
import { setParams } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Card } from '../../common/basics/Card';
import { Icon } from '../../common/basics/Icon';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Touch } from '../../common/basics/Touch';
import { Segmented } from '../../common/forms/Chips';
import type { EmptyProps } from '../../common/loading/states';
import { ListScreen } from '../../frames/ListScreen';
import { PostCard, PostRow } from '../PostCard';
import { DiseaseChips, DiseaseSwitch, SharedBoardRow } from './DiseaseSwitch';
import { Filters, type FeedFilters } from './Filters';
import { WriteButton } from './WriteButton';

/** A feed with fewer posts than this offers related diseases and the shared board. */
const QUIET = 5;
const NO_FILTERS: FeedFilters = { typed: '', sort: 'newest' };

/** One line until it is opened, since most who come here have read these already. */
function Pinned({ posts }: { posts: Post[] }): ReactElement {
  const t = useText(communityText);
  const [open, setOpen] = useState(false);
  return (
    <Card kind="hero" style={{ gap: 0, paddingVertical: 0, borderRadius: RADIUS.control }}>
      <Touch
        label={t('startHere')}
        expanded={open}
        onPress={() => setOpen(!open)}
        style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.sm }}
      >
        <Icon name="thumbtack" size={13} tone="accent" />
        <Text grow bold variant="caption" tone="accent">
          {t('startHere')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} tone="soft" />
      </Touch>
      {open && posts.map((post) => <PostRow key={post.id} post={post} />)}
    </Card>
  );
}

interface Params {
  diseaseId?: string;
  kind?: PostKind;
  board?: 'shared';
}

export default function FeedScreen(params: Params): ReactElement {
  const t = useText(communityText);
  const common = useText(commonText);
  const member = useMember();
  const shared = params.board === 'shared';
  const diseaseId = (shared ? undefined : params.diseaseId) ?? member?.diseaseIds[0] ?? '';
  const kind = params.kind === 'peer' ? 'peer' : 'question';
  const otherKind = kind === 'peer' ? 'question' : 'peer';
  const [filters, setFilters] = useState(NO_FILTERS);
  const q = useSettled(filters.typed.trim()) || undefined;
  const sorts = feedSort.options.filter(
    (one) => (one !== 'unanswered' || kind === 'question') && (one !== 'cheered' || !q),
  );
  const sort = sorts.includes(filters.sort) ? filters.sort : 'newest';
  const sharedTopic = SHARED_TOPICS.find((one) => one === filters.topic);
  const topic = shared ? sharedTopic : filters.topic;
  const narrowed = Boolean(q ?? topic) || sort === 'unanswered';

  const place = shared ? { shared } : { diseaseId };
  const feed = useFeed({ ...place, kind, topic, sort, q });
  const matchesThere = useAnyMatch({ ...place, kind: otherKind, topic, q });
  const ofDisease = useBoard(diseaseId).data;
  const board = shared ? undefined : ofDisease;
  // A post whose cheers changed between two pages can be on both.
  const posts = useMemo(
    () => feed.data && [...new Map(feed.data.map((post) => [post.id, post])).values()],
    [feed.data],
  );

  const showDisease = (id: string): void => setParams({ diseaseId: id, board: undefined });
  const showShared = (): void => setParams({ diseaseId: undefined, board: 'shared' });
  const empty: EmptyProps = narrowed
    ? {
        icon: 'magnifying-glass',
        title: t(feed.hasNextPage ? 'noRecentMatch' : 'noMatch'),
        action: { label: t('clearFilters'), onPress: () => setFilters(NO_FILTERS) },
      }
    : { icon: 'comments', title: t(`none.${kind}`), body: t('beFirst') };
  const quiet = !narrowed && posts !== undefined && posts.length < QUIET;
  const after = (
    <>
      {quiet && board && board.related.length > 0 && (
        <Section title={t('related')}>
          <DiseaseChips diseases={board.related} onChoose={showDisease} />
        </Section>
      )}
      {!shared && (quiet || sharedTopic !== undefined) && <SharedBoardRow onPress={showShared} />}
      <Text variant="caption" center>
        {t('experience')}
      </Text>
    </>
  );

  return (
    <ListScreen
      tab
      title={common('Community')}
      eyebrow={
        <DiseaseSwitch
          shared={shared}
          current={board?.disease ?? member?.diseases.find(({ id }) => id === diseaseId)}
          onChoose={showDisease}
          onShared={showShared}
        />
      }
      query={{ ...feed, data: posts }}
      renderItem={(post) => <PostCard post={post} />}
      empty={empty}
      after={after}
    >
      <Inline wrap>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 }}>
          <Segmented
            label={t('kind')}
            options={postKind.options.map((value) => ({ value, label: t(value) }))}
            value={kind}
            onChange={(chosen) => setParams({ kind: chosen })}
          />
        </Column>
        {board?.mayPost !== false && (
          <WriteButton diseaseId={diseaseId} kind={kind} board={shared ? 'shared' : undefined} />
        )}
      </Inline>
      <Filters
        chosen={{ ...filters, topic, sort }}
        sorts={sorts}
        shared={shared}
        onChange={(change) => setFilters({ ...filters, ...change })}
      />
      {board?.mayPost === false && <Banner message={t('visiting')} />}
      {matchesThere && (
        <Banner
          icon="magnifying-glass"
          message={t(`alsoIn.${otherKind}`)}
          action={{ label: t('showThem'), onPress: () => setParams({ kind: otherKind }) }}
        />
      )}
      {!narrowed && board && board.pinned.length > 0 && <Pinned posts={board.pinned} />}
    </ListScreen>
  );
}

import { postTopic, SHARED_TOPICS, type FeedSort, type PostTopic } from '@rare/core/contract/posts';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { communityText } from '../../../locales/community';
import { go } from '../../../navigation/go';
import { IconButton } from '../../common/basics/Button';
import { Column, Inline } from '../../common/basics/layout';
import { Select } from '../../common/forms/Select';
import { SearchField } from '../../common/forms/TextField';

export interface FeedFilters {
  typed: string;
  topic?: PostTopic;
  sort: FeedSort;
}

interface Props {
  chosen: FeedFilters;
  sorts: FeedSort[];
  shared: boolean;
  onChange(change: Partial<FeedFilters>): void;
}

/** Search is always there. Topic and order take room only when asked for, or while in force. */
export function Filters({ chosen, sorts, shared, onChange }: Props): ReactElement {
  const t = useText(communityText);
  const [opened, setOpened] = useState(false);
  const inForce = chosen.topic !== undefined || chosen.sort !== 'newest';
  const showing = opened || inForce;
  const toggle = (): void => {
    setOpened(!showing);
    if (inForce) onChange({ topic: undefined, sort: 'newest' });
  };
  const topics: readonly PostTopic[] = shared ? SHARED_TOPICS : postTopic.options;
  return (
    <>
      <Inline>
        <Column grow>
          <SearchField
            label={t('search')}
            value={chosen.typed}
            onChange={(typed) => onChange({ typed })}
          />
        </Column>
        <IconButton icon="sliders" label={t('filters')} active={showing} onPress={toggle} />
        <IconButton icon="user-pen" label={t('mine')} onPress={() => go('MyActivity')} />
      </Inline>
      {showing && (
        <Inline wrap>
          <Select<PostTopic | undefined>
            filter
            label={t('topic')}
            options={[
              { value: undefined, label: t('allTopics') },
              ...topics.map((value) => ({ value, label: t(value) })),
            ]}
            value={chosen.topic}
            onChange={(topic) => onChange({ topic })}
          />
          <Select<FeedSort>
            label={t('sort')}
            options={sorts.map((value) => ({ value, label: t(value) }))}
            value={chosen.sort}
            onChange={(sort) => onChange({ sort })}
          />
        </Inline>
      )}
    </>
  );
}

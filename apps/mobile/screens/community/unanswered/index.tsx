import { QUESTION_WAIT_DAYS } from '@rare/core/contract/posts';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useUnansweredQuestions } from '../../../lib/queries/posts';
import { consoleText } from '../../../locales/console';
import { moderationText } from '../../../locales/moderation';
import { Text } from '../../common/basics/Text';
import { ListScreen } from '../../frames/ListScreen';
import { PostCard } from '../PostCard';

export default function UnansweredQuestionsScreen(): ReactElement {
  const t = useText(moderationText);
  const desks = useText(consoleText);
  return (
    <ListScreen
      title={desks('UnansweredQuestions')}
      query={useUnansweredQuestions()}
      empty={{ icon: 'circle-check', title: t('allAnswered') }}
      renderItem={(post) => <PostCard post={post} />}
    >
      <Text variant="caption">{t('unansweredAre', { count: QUESTION_WAIT_DAYS })}</Text>
    </ListScreen>
  );
}

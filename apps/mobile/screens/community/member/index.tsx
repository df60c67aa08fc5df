import { hasCode } from '@rare/core/contract/errors';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useIntroduction, usePostsOf } from '../../../lib/queries/introductions';
import { communityText } from '../../../locales/community';
import { go, goBack, goToTab } from '../../../navigation/go';
import { Card } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { LinkedText } from '../../common/basics/LinkedText';
import { Text } from '../../common/basics/Text';
import { Empty, Loaded } from '../../common/loading/states';
import { ListScreen } from '../../frames/ListScreen';
import { Screen } from '../../frames/Screen';
import { Initial } from '../Byline';
import { Options } from '../post/Options';
import { PostCard } from '../PostCard';

export default function MemberScreen({ memberId }: { memberId: string }): ReactElement {
  const t = useText(communityText);
  const query = useIntroduction(memberId);
  const posts = usePostsOf(memberId);
  const closed = hasCode(query.error, 'not_found', 'invalid_input');
  if (closed || !query.data) {
    const action = { label: t('toCommunity'), onPress: () => goToTab('Community') };
    return (
      <Screen title={t('introduction')}>
        {closed ? (
          <Empty icon="user-lock" title={t('notIntroduced')} action={action} />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </Screen>
    );
  }
  const { nickname, body } = query.data;
  return (
    <ListScreen
      title={t('introduction')}
      query={posts}
      empty={{ icon: 'pen', title: t('noPostsYet') }}
      renderItem={(post) => <PostCard post={{ ...post, introduced: false }} />}
    >
      <Card kind="hero">
        <Inline gap="md">
          <Initial nickname={nickname} />
          <Text variant="section" grow>
            {nickname}
          </Text>
          <Options
            targetType="introduction"
            writing={query.data}
            onEdit={() => go('MyIntroduction')}
            onBlocked={goBack}
          />
        </Inline>
        {body !== '' && <LinkedText>{body}</LinkedText>}
      </Card>
    </ListScreen>
  );
}

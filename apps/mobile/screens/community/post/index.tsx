import { commentRoutes } from '@rare/core/contract/comments';
import { hasCode } from '@rare/core/contract/errors';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { listedPost, useLivePost } from '../../../lib/queries/posts';
import { communityText } from '../../../locales/community';
import { goToTab } from '../../../navigation/go';
import { Text } from '../../common/basics/Text';
import { Empty, Loaded } from '../../common/loading/states';
import { Screen } from '../../frames/Screen';
import { repliesTo } from '../Reactions';
import { Thread } from '../thread/Thread';
import { Article } from './Article';

interface Params {
  postId: string;
  commentId?: string;
}

export default function PostScreen({ postId, commentId }: Params): ReactElement {
  const t = useText(communityText);
  const query = useLivePost(postId);
  const listed = hasCode(query.error, 'unreachable') ? listedPost(postId) : undefined;
  const post = query.data ?? listed;

  if (!post) {
    const action = { label: t('toCommunity'), onPress: () => goToTab('Community') };
    return (
      <Screen title={t('post')}>
        {hasCode(query.error, 'not_found', 'invalid_input') ? (
          <Empty icon="eye-slash" title={t('postGone')} action={action} />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </Screen>
    );
  }
  const count = repliesTo(post);
  return (
    <Thread
      key={`${postId} ${commentId}`}
      title={t(`title.${post.kind}`)}
      routes={commentRoutes}
      id={postId}
      open={post.status === 'visible'}
      post={post}
      commentId={commentId}
    >
      <Article post={post} />
      {count > 0 && <Text variant="section">{t(`count.${post.kind}`, { count })}</Text>}
    </Thread>
  );
}

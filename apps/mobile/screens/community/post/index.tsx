import { hasCode } from '@rare/core/contract/errors';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useComments } from '../../../lib/queries/comments';
import { listedPost, usePost } from '../../../lib/queries/posts';
import { communityText } from '../../../locales/community';
import { goToTab } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { ListScreen } from '../../frames/ListScreen';
import { Screen } from '../../frames/Screen';
import { Empty, Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { useObstacle } from '../writing';
import { Article } from './Article';
import { CommentCard } from './CommentCard';
import { CommentForm, draftNameOf, type Intent } from './CommentForm';

export default function PostScreen({ postId }: { postId: string }): ReactElement {
  const t = useText(communityText);
  const obstacle = useObstacle();
  const query = usePost(postId);
  const comments = useComments(postId);
  const [intent, setIntent] = useState<Intent>();
  const listed = hasCode(query.error, 'unreachable') ? listedPost(postId) : undefined;
  const post = query.data ?? listed;
  const gone = hasCode(query.error, 'not_found', 'invalid_input');

  if (!post) {
    const action = { label: t('toCommunity'), onPress: () => goToTab('Community') };
    return (
      <Screen title={t('post')}>
        {gone ? (
          <Empty icon="eye-slash" title={t('postGone')} action={action} />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </Screen>
    );
  }

  const footer = (): ReactNode => {
    if (intent) {
      const form = { ...intent, post, obstacle, onClose: () => setIntent(undefined) };
      return <CommentForm key={draftNameOf(post, intent)} {...form} />;
    }
    if (post.status !== 'visible') return null;
    if (obstacle) return <Banner kind="warning" message={obstacle} />;
    return <Button icon="pen" label={t(`respond.${post.kind}`)} onPress={() => setIntent({})} />;
  };
  return (
    <ListScreen
      title={t(`title.${post.kind}`)}
      query={listed?.commentCount === 0 ? { ...comments, data: comments.data ?? [] } : comments}
      renderItem={(comment) => <CommentCard post={post} comment={comment} onWrite={setIntent} />}
      empty={{ icon: 'comment', title: t(`noReplies.${post.kind}`) }}
      footer={footer()}
    >
      <Article post={post} />
      {post.commentCount > 0 && (
        <Text variant="section">{t(`count.${post.kind}`, { count: post.commentCount })}</Text>
      )}
    </ListScreen>
  );
}

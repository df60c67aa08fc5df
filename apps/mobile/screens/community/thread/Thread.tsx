import type { Post } from '@rare/core/contract/posts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { hasDraft } from '../../../lib/forms/drafts';
import { useText } from '../../../lib/i18n/text';
import { useComments, type ThreadRoutes } from '../../../lib/queries/comments';
import { communityText } from '../../../locales/community';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { ListScreen } from '../../frames/ListScreen';
import type { ScreenProps } from '../../frames/Screen';
import { useObstacle } from '../writing';
import { CommentCard } from './CommentCard';
import { CommentForm, draftNameOf, type Intent } from './CommentForm';

interface Props extends ScreenProps {
  routes: ThreadRoutes;
  /** Of the post or notice. */
  id: string;
  /** Whether this member may write under it. */
  open: boolean;
  /** Under a post, comments may be answers, and one of them accepted. */
  post?: Post;
  /** The comment to bring into view. */
  commentId?: string;
}

/** A screen of comments under its children, with the form for writing one. */
export function Thread(props: Props): ReactElement {
  const { routes, id, open, post, commentId, footer, children, ...frame } = props;
  const t = useText(communityText);
  const obstacle = useObstacle();
  const [intent, setIntent] = useState<Intent>();
  const [soughtId, setSoughtId] = useState(commentId);
  const { comments, startsMidway } = useComments(routes, id, soughtId);
  const kind = post?.kind ?? 'peer';

  const writing = (): ReactNode => {
    if (intent) {
      const close = (sentId?: string): void => {
        setIntent(undefined);
        if (sentId) setSoughtId(sentId);
      };
      const form = { ...intent, routes, hostId: id, kind, obstacle, onClose: close };
      return <CommentForm key={draftNameOf(id, intent)} {...form} />;
    }
    if (!open) return footer;
    return (
      <>
        {footer}
        {obstacle !== undefined && <Banner kind="warning" message={obstacle} />}
        {(!obstacle || hasDraft(draftNameOf(id, {}))) && (
          <Button
            icon="pen"
            label={t(obstacle ? 'openDraft' : `respond.${kind}`)}
            onPress={() => setIntent({})}
          />
        )}
      </>
    );
  };
  // Offline, a post's own count can say that there is nothing to fetch.
  const knownEmpty = post?.commentCount === 0 && comments.error !== null;
  return (
    <ListScreen
      {...frame}
      query={knownEmpty ? { ...comments, data: comments.data ?? [] } : comments}
      reveal={soughtId}
      renderItem={(comment) => (
        <CommentCard comment={comment} post={post} open={open} onWrite={setIntent} />
      )}
      empty={{ icon: 'comment', title: t(`noReplies.${kind}`) }}
      footer={writing()}
    >
      {children}
      {startsMidway && (
        <Button
          kind="outline"
          label={t(`earlier.${kind}`)}
          onPress={() => setSoughtId(undefined)}
        />
      )}
    </ListScreen>
  );
}

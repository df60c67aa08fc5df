import type { Comment } from '@rare/core/contract/comments';
import type { Post } from '@rare/core/contract/posts';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useText } from '../../../lib/i18n/text';
import { acceptAnswer, deleteComment } from '../../../lib/queries/comments';
import { SPACE } from '../../../lib/theme/tokens';
import { communityText } from '../../../locales/community';
import { PhotoGrid } from '../../attachments/Attachments';
import { Button } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { LinkedText } from '../../common/basics/LinkedText';
import { Inline } from '../../common/basics/layout';
import type { MenuItem } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { Byline, useNameOf } from '../Byline';
import type { Intent } from './CommentForm';
import { Options } from '../post/Options';

interface Props {
  comment: Comment;
  post?: Post;
  /** Whether this member may write in the thread. */
  open: boolean;
  onWrite(intent: Intent): void;
}

export function CommentCard({ comment, post, open: threadOpen, onWrite }: Props): ReactElement {
  const t = useText(communityText);
  const member = useMember();
  const nameOf = useNameOf();
  const { id, postId, status, parentId } = comment;
  if (status !== 'visible' && comment.body === '') {
    return (
      <Card kind="tile">
        <Text variant="caption">{t(`comment.${status}`)}</Text>
      </Card>
    );
  }

  const open = threadOpen && status === 'visible';
  const accepted = post?.acceptedCommentId === id;
  const asker = post?.kind === 'question' && post.authorId === member?.id;
  const mayAccept = asker && !accepted && parentId === null && !comment.byAuthor;
  const unaccept: MenuItem | false = asker &&
    accepted && {
      title: t('unaccept'),
      icon: 'rotate-left',
      onPress: () => acceptAnswer(postId, null),
    };
  const layout = { gap: SPACE.xs, marginLeft: parentId ? SPACE.xl : 0 };
  return (
    <Card
      role="article"
      kind={accepted ? 'hero' : 'tile'}
      style={[layout, open && { paddingBottom: SPACE.xs }]}
    >
      {accepted && <Pill bare icon="circle-check" label={t('accepted')} />}
      {status === 'hidden' && <Pill bare icon="eye-slash" tone="warning" label={t('hiddenMark')} />}
      <Byline writing={comment} note={comment.byAuthor && t('author')}>
        <Options
          key={id}
          targetType="comment"
          writing={comment}
          extra={[unaccept]}
          onEdit={() => onWrite({ editing: comment })}
          onDelete={() => deleteComment(id)}
        />
      </Byline>
      <LinkedText>{comment.body}</LinkedText>
      <PhotoGrid images={comment.attachments} />
      {open && (
        <Inline wrap gap="md">
          <Button
            small
            kind="plain"
            icon="reply"
            label={t('reply')}
            spokenLabel={t('replyTo', { name: nameOf(comment.nickname) })}
            onPress={() => onWrite({ parent: comment })}
          />
          {mayAccept && (
            <Button
              small
              kind="plain"
              icon="check"
              label={t('accept')}
              onPress={() => acceptAnswer(postId, id)}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}

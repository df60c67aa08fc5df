import type { Post } from '@rare/core/contract/posts';
import { excerpt } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { SPACE } from '../../lib/theme/tokens';
import { communityText } from '../../locales/community';
import { go } from '../../navigation/go';
import { Card, Pill } from '../common/basics/Card';
import { Row } from '../common/basics/Row';
import { Text } from '../common/basics/Text';
import { Touch } from '../common/basics/Touch';
import { ShareCard } from '../shares/ShareCard';
import { Byline } from './Byline';
import { PhotoStrip } from '../attachments/Attachments';
import { Reactions } from './Reactions';

const open = ({ id }: Post): void => go('Post', { postId: id });

export function PostCard({ post }: { post: Post }): ReactElement {
  const t = useText(communityText);
  const { title, topic } = post;
  const preview = post.body.replace(/\n\s*\n/g, '\n');
  return (
    <Card role="article" style={{ gap: SPACE.sm, paddingBottom: SPACE.sm }}>
      <Byline writing={post} note={topic && t(topic)} />
      <Touch
        role="link"
        label={dotted(title, excerpt(preview, 140))}
        onPress={() => open(post)}
        style={{ gap: SPACE.sm }}
      >
        {post.status === 'hidden' && (
          <Pill bare icon="eye-slash" tone="warning" label={t('hiddenMark')} />
        )}
        {title !== null && <Text bold>{title}</Text>}
        <Text numberOfLines={title ? 2 : 4} tone={title ? 'soft' : 'text'}>
          {preview}
        </Text>
        <PhotoStrip images={post.images} />
        {post.share && <ShareCard compact share={post.share} />}
        {post.acceptedCommentId !== null && <Pill bare icon="circle-check" label={t('solved')} />}
      </Touch>
      <Reactions post={post} />
    </Card>
  );
}

/** A post in one line, for pinned posts and similar questions. */
export function PostRow({ post, counted }: { post: Post; counted?: boolean }): ReactElement {
  const t = useText(communityText);
  const replies = t(`count.${post.kind}`, { count: post.commentCount });
  return (
    <Row
      title={excerpt(post.title ?? post.body.split('\n')[0] ?? '', 70)}
      caption={counted ? dotted(replies, post.acceptedCommentId && t('solved')) : undefined}
      onPress={() => open(post)}
    />
  );
}

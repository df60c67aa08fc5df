import type { Post } from '@rare/core/contract/posts';
import { excerpt } from '@rare/core/rules/text/text';
import type { ReactElement, ReactNode } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useTheme } from '../../lib/theme/theme';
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
import { Reactions, repliesTo } from './Reactions';

const PREVIEW_LENGTH = 300;

const open = ({ id, match }: Post): void =>
  go('Post', { postId: id, commentId: match?.commentId ?? undefined });

function Marked({ pieces }: { pieces: NonNullable<Post['match']>['passage'] }): ReactNode {
  const style = { backgroundColor: useTheme().colors.hero };
  return pieces.map(({ text, matches }, at) =>
    matches ? (
      <Text key={at} bold tone="accent" style={style}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

export function PostCard({ post }: { post: Post }): ReactElement {
  const t = useText(communityText);
  const formats = useFormats();
  const { title, topic, disease, match } = post;
  const preview = match
    ? match.passage.map(({ text }) => text).join('')
    : [...post.body.replace(/\n\s*\n/g, '\n')].slice(0, PREVIEW_LENGTH).join('');
  const foundIn = match?.commentId ? t(`foundIn.${post.kind}`) : undefined;
  return (
    <Card role="article" style={{ gap: SPACE.sm, paddingBottom: SPACE.sm }}>
      <Byline
        writing={post}
        note={dotted(topic && t(topic), disease && formats.disease(disease))}
      />
      <Touch
        role="link"
        label={dotted(title, foundIn, excerpt(preview, 140))}
        onPress={() => open(post)}
        style={{ gap: SPACE.sm }}
      >
        {post.status === 'hidden' && (
          <Pill bare icon="eye-slash" tone="warning" label={t('hiddenMark')} />
        )}
        {title !== null && (
          <Text bold>{match?.title ? <Marked pieces={match.title} /> : title}</Text>
        )}
        {foundIn !== undefined && <Pill bare icon="comment" label={foundIn} />}
        <Text numberOfLines={title && !match ? 2 : 4} tone={title ? 'soft' : 'text'}>
          {match ? <Marked pieces={match.passage} /> : preview}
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
  const replies = t(`count.${post.kind}`, { count: repliesTo(post) });
  return (
    <Row
      title={excerpt(post.title ?? post.body.split('\n')[0] ?? '', 70)}
      caption={counted ? dotted(replies, post.acceptedCommentId && t('solved')) : undefined}
      onPress={() => open(post)}
    />
  );
}

import { POST_LIMITS, type Post, type PostDetail } from '@rare/core/contract/posts';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { toast } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { openPath } from '../../../lib/links';
import { setPinned } from '../../../lib/queries/moderation';
import { deletePost } from '../../../lib/queries/posts';
import { commonText } from '../../../locales/common';
import { communityText } from '../../../locales/community';
import { moderationText } from '../../../locales/moderation';
import { go, goBack } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { LinkedText } from '../../common/basics/LinkedText';
import { Inline } from '../../common/basics/layout';
import type { MenuItem } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { ShareCard } from '../../shares/ShareCard';
import { Byline } from '../Byline';
import { PhotoGrid } from '../../attachments/Attachments';
import { Reactions } from '../Reactions';
import { Options } from './Options';

/** The post itself, above its comments. Offline, it may be the shorter copy from a list. */
export function Article({ post }: { post: PostDetail | Post }): ReactElement {
  const t = useText(communityText);
  const safety = useText(moderationText);
  const common = useText(commonText);
  const formats = useFormats();
  const member = useMember();
  if (post.status === 'deleted') return <Banner icon="trash" message={t('postDeleted')} />;

  const disease = 'disease' in post ? post.disease : undefined;
  const cutShort = !disease && [...post.body].length >= POST_LIMITS.preview;
  const pin: MenuItem | false = member?.role === 'editor' && {
    title: safety(post.pinned ? 'unpin' : 'pin'),
    icon: 'thumbtack',
    onPress: () => setPinned(post.id, !post.pinned).then(() => toast(common('saved'))),
  };
  return (
    <>
      {post.status === 'hidden' && <Banner kind="warning" message={t('hiddenPost')} />}
      <Card role="article">
        <Byline writing={post}>
          <Options
            targetType="post"
            writing={{ version: 0, ...post }}
            extra={pin}
            onEdit={() => go('EditPost', { postId: post.id })}
            onDelete={() => deletePost(post.id).then(goBack)}
            onBlocked={goBack}
          />
        </Byline>
        {post.title !== null && <LinkedText variant="section">{post.title}</LinkedText>}
        {/* A preview may end halfway through an address. */}
        {cutShort ? (
          <Text selectable>{`${post.body}…`}</Text>
        ) : (
          <LinkedText>{post.body}</LinkedText>
        )}
        {cutShort && <Text variant="caption">{t('restWhenOnline')}</Text>}
        <PhotoGrid images={post.images} />
        {post.share && <ShareCard share={post.share} />}
        {post.newsId !== null && (
          <Button
            small
            kind="outline"
            icon="newspaper"
            label={t('aboutNews')}
            onPress={() => openPath(`/news/${post.newsId}`)}
          />
        )}
        <Inline wrap>
          {disease && <Pill label={formats.disease(disease)} />}
          {post.topic && <Pill label={t(post.topic)} />}
          {post.pinned && <Pill icon="thumbtack" label={t('pinned')} />}
        </Inline>
        <Text variant="caption">{t('experience')}</Text>
        <Reactions post={post} />
      </Card>
    </>
  );
}

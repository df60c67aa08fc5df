import { type Post, type PostDetail } from '@rare/core/contract/posts';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { toast } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { openPath } from '../../../lib/links';
import { setPinned } from '../../../lib/queries/moderation';
import { deletePost, setFollowingPost } from '../../../lib/queries/posts';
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
import { askAndRevoke } from '../../shares/revoking';
import { ShareCard } from '../../shares/ShareCard';
import { Byline } from '../Byline';
import { PhotoGrid } from '../../attachments/Attachments';
import { Reactions } from '../Reactions';
import { Options } from './Options';

function Follow({ post: { id, following } }: { post: PostDetail }): ReactElement {
  const t = useText(communityText);
  const toggle = async (): Promise<void> => {
    await setFollowingPost(id, !following);
    if (!following) toast(t('followed'));
  };
  return (
    <Button
      small
      kind="outline"
      icon={following ? 'check' : 'bell'}
      label={t(following ? 'following' : 'follow')}
      onPress={toggle}
    />
  );
}

/** The post itself, above its comments. Offline, it may be the copy from a list. */
export function Article({ post }: { post: PostDetail | Post }): ReactElement {
  const t = useText(communityText);
  const safety = useText(moderationText);
  const common = useText(commonText);
  const formats = useFormats();
  const member = useMember();
  if (post.status === 'deleted') return <Banner icon="trash" message={t('postDeleted')} />;

  const { disease, share } = post;
  const own = post.authorId === member?.id;
  const revoke: MenuItem | false = own &&
    share !== null &&
    share.snapshot !== null && {
      title: t('revokeShare'),
      icon: 'chart-line',
      onPress: () => askAndRevoke(share.id),
    };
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
            extra={[pin, revoke]}
            onEdit={() => go('EditPost', { postId: post.id })}
            onDelete={() => deletePost(post.id).then(goBack)}
            onBlocked={goBack}
          />
        </Byline>
        {post.title !== null && <LinkedText variant="section">{post.title}</LinkedText>}
        <LinkedText>{post.body}</LinkedText>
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
          {post.sharedBoard && <Pill icon="earth-asia" label={t('sharedBoard')} />}
          {post.pinned && <Pill icon="thumbtack" label={t('pinned')} />}
        </Inline>
        <Text variant="caption">{t('experience')}</Text>
        <Reactions post={post} />
        {'following' in post && !own && post.status === 'visible' && <Follow post={post} />}
      </Card>
    </>
  );
}

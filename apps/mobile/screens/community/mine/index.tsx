import type { OwnComment } from '@rare/core/contract/comments';
import { excerpt } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useOwnComments } from '../../../lib/queries/comments';
import { useBookmarkedPosts, useFollowedPosts, useOwnPosts } from '../../../lib/queries/posts';
import { communityText } from '../../../locales/community';
import { moderationText } from '../../../locales/moderation';
import { go, goToTab, setParams } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Pill } from '../../common/basics/Card';
import { Segmented } from '../../common/forms/Chips';
import { ListScreen } from '../../frames/ListScreen';
import { Row, Rows } from '../../common/basics/Row';
import { Menu } from '../../common/forms/Select';
import { PostCard } from '../PostCard';
import { useSuspensionNotice } from '../writing';

const VIEWS = ['posts', 'answers', 'bookmarks', 'followed'] as const;
const ICONS = {
  posts: 'pen',
  answers: 'comment',
  bookmarks: 'bookmark',
  followed: 'bell',
} as const;

function Answer({ comment }: { comment: OwnComment }): ReactElement {
  const t = useText(communityText);
  const formats = useFormats();
  const marks =
    comment.status === 'hidden' ? (
      <Pill bare icon="eye-slash" tone="warning" label={t('hiddenMark')} />
    ) : (
      comment.accepted && <Pill bare icon="circle-check" label={t('accepted')} />
    );
  return (
    <Rows>
      <Row
        title={excerpt(comment.body, 90)}
        caption={dotted(comment.postTitle ?? t('postGone'), formats.ago(comment.createdAt))}
        marks={marks}
        onPress={() => go('Post', { postId: comment.postId })}
      />
    </Rows>
  );
}

export default function MyActivityScreen(params: { view?: string }): ReactElement {
  const t = useText(communityText);
  const safety = useText(moderationText);
  const view = VIEWS.find((one) => one === params.view) ?? 'posts';
  const suspended = useSuspensionNotice();
  const posts = useOwnPosts();
  const answers = useOwnComments();
  const bookmarks = useBookmarkedPosts();
  const followed = useFollowedPosts();
  const frame = {
    title: t('mine'),
    actions: (
      <Menu
        label={t('more')}
        items={[
          { title: t('myIntroduction'), icon: 'id-card', onPress: () => go('MyIntroduction') },
          { title: t('myShares'), icon: 'chart-line', onPress: () => go('MyShares') },
          { title: safety('blocked'), icon: 'ban', onPress: () => go('BlockedMembers') },
          { title: safety('guidelines'), icon: 'book-open', onPress: () => go('Guidelines') },
        ]}
      />
    ),
    empty: {
      icon: ICONS[view],
      title: t(`noneOf.${view}`),
      action: { label: t('toCommunity'), onPress: () => goToTab('Community') },
    },
    children: (
      <>
        {suspended !== undefined && <Banner kind="warning" message={suspended} />}
        <Segmented
          label={t('mine')}
          options={VIEWS.map((value) => ({ value, label: t(`mine.${value}`) }))}
          value={view}
          onChange={(chosen) => setParams({ view: chosen })}
        />
      </>
    ),
  };
  return view === 'answers' ? (
    <ListScreen {...frame} query={answers} renderItem={(comment) => <Answer comment={comment} />} />
  ) : (
    <ListScreen
      {...frame}
      query={{ posts, bookmarks, followed }[view]}
      renderItem={(post) => <PostCard post={post} />}
    />
  );
}

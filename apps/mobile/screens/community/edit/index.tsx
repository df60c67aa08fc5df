import { postInput, type PostDetail } from '@rare/core/contract/posts';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchPost, editPost, usePost } from '../../../lib/queries/posts';
import { commonText } from '../../../locales/common';
import { attachmentsText } from '../../../locales/attachments';
import { communityText } from '../../../locales/community';
import { composeText } from '../../../locales/compose';
import { shareText } from '../../../locales/shares';
import { LoadedScreen } from '../../frames/LoadedScreen';
import { savedAndGoBack } from '../../frames/endings';
import NotFoundScreen from '../../not-found';
import { PostForm } from '../compose/PostForm';
import { toPostInput, valuesOf } from '../compose/values';
import { useBadgeOptions } from '../writing';

function Editing({ post }: { post: PostDetail }): ReactElement {
  const t = useText(composeText);
  const common = useText(commonText);
  const community = useText(communityText);
  const attachments = useText(attachmentsText);
  const shares = useText(shareText);
  const badges = useBadgeOptions();
  const form = useForm({
    schema: postInput,
    draft: `post:${post.id}`,
    ...editing(post, valuesOf, refetchPost),
    describe: {
      title: t('title'),
      body: t(`body.${post.kind}`),
      topic: [community('topic'), (topic) => (topic ? community(topic) : '')],
      sharedBoard: t('toSharedBoard'),
      badge: [t('badge'), (badge) => badges.find(({ value }) => value === badge)?.label ?? ''],
      shareId: [shares('healthShare'), (id) => (id ? shares('healthShare') : '')],
      photos: [
        attachments('photos'),
        (photos) =>
          photos
            .map(
              ({ description }, at) =>
                `${attachments('photo', { number: at + 1, count: photos.length })} ${description}`,
            )
            .join('\n'),
      ],
    },
    toInput: toPostInput,
    async onSubmit(input, _values, { version }) {
      await editPost(post.id, { ...input, version });
      savedAndGoBack();
    },
  });
  return <PostForm form={form} title={t('editPost')} submitLabel={common('save')} />;
}

export default function EditPostScreen({ postId }: { postId: string }): ReactElement {
  const t = useText(composeText);
  const member = useMember();
  const query = usePost(postId);
  return (
    <LoadedScreen title={t('editPost')} query={query}>
      {(post) => (post.authorId === member?.id ? <Editing post={post} /> : <NotFoundScreen />)}
    </LoadedScreen>
  );
}

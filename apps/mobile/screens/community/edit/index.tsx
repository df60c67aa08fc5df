import { postInput, type PostDetail } from '@rare/core/contract/posts';
import type { ReactElement } from 'react';
import { useMember } from '../../../lib/account/session';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { editPost, usePost } from '../../../lib/queries/posts';
import { commonText } from '../../../locales/common';
import { composeText } from '../../../locales/compose';
import { savedAndGoBack } from '../../frames/endings';
import { Fresh } from '../../frames/Fresh';
import NotFoundScreen from '../../not-found';
import { PostForm } from '../compose/PostForm';
import { toPostInput, valuesOf } from '../compose/values';

function Editing({ post }: { post: PostDetail }): ReactElement {
  const t = useText(composeText);
  const common = useText(commonText);
  const form = useForm({
    schema: postInput,
    draft: `post:${post.id}`,
    initialValues: valuesOf(post),
    toInput: toPostInput,
    async onSubmit(input) {
      await editPost(post.id, input);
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
    <Fresh title={t('editPost')} query={query}>
      {(post) => (post.authorId === member?.id ? <Editing post={post} /> : <NotFoundScreen />)}
    </Fresh>
  );
}

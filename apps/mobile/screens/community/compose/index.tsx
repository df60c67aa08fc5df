import { POST_LIMITS, postInput, postKind } from '@rare/core/contract/posts';
import { excerpt } from '@rare/core/rules/text/text';
import { useEffect, type ReactElement } from 'react';
import { lastBadge, rememberBadge } from '../../../lib/account/badge';
import { useMember } from '../../../lib/account/session';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { createPost, useBoard, useSimilarQuestions } from '../../../lib/queries/posts';
import { useSettled } from '../../../lib/use-settled';
import { communityText } from '../../../locales/community';
import { composeText } from '../../../locales/compose';
import { replace } from '../../../navigation/go';
import type { ComposeParams } from '../../../navigation/screens/community';
import { Chips, Segmented } from '../../common/forms/Chips';
import { Field } from '../../common/forms/Field';
import { Rows } from '../../common/basics/Row';
import { PostRow } from '../PostCard';
import { NEW_POST, newPostDraft } from './drafts';
import { PostForm } from './PostForm';
import { toPostInput, type PostValues } from './values';

const asTitle = (text: string): string => excerpt(text.trim(), POST_LIMITS.title - 1);

function Similar({ diseaseId, title }: PostValues): ReactElement | null {
  const t = useText(composeText);
  const similar = useSimilarQuestions(diseaseId, useSettled(asTitle(title), 400));
  if (similar.length === 0) return null;
  return (
    <Field label={t('similar')}>
      <Rows>
        {similar.map((post) => (
          <PostRow counted key={post.id} post={post} />
        ))}
      </Rows>
    </Field>
  );
}

export default function ComposeScreen(params: ComposeParams): ReactElement {
  const t = useText(composeText);
  const community = useText(communityText);
  const formats = useFormats();
  const own = useMember()?.diseases ?? [];
  const { title = '', newsId = null, shareId = null } = params;
  const feedId = params.diseaseId ?? own[0]?.id ?? '';
  const subject = newsId ?? shareId ?? title;
  const sharedBoard = params.board === 'shared';
  const form = useForm<PostValues, typeof postInput>({
    schema: postInput,
    draft: newPostDraft(feedId, params),
    earlierDraft: {
      name: NEW_POST + subject,
      read: (kept) => (!params.diseaseId || kept.diseaseId === feedId ? kept : undefined),
    },
    initialValues: {
      diseaseId: feedId,
      kind: params.kind === 'peer' && !title ? 'peer' : 'question',
      title: asTitle(title),
      topic: sharedBoard ? 'welfare' : null,
      ...{ sharedBoard, body: '', badge: lastBadge(), photos: [], shareId, newsId },
    },
    toInput: toPostInput,
    async onSubmit(input, { badge }, { id }) {
      await createPost({ ...input, id });
      rememberBadge(badge);
      toast(t('published'));
      replace('Post', { postId: id });
    },
  });
  const { diseaseId, kind } = form.values;

  // A link or a draft may name a relative of the member's disease, or one that is not theirs.
  const board = useBoard(diseaseId).data;
  const relative = board?.mayPost && !own.some(({ id }) => id === diseaseId) ? [board.disease] : [];
  const fallback = board?.mayPost === false ? own[0]?.id : undefined;
  useEffect(() => {
    if (fallback && fallback !== diseaseId) form.set({ diseaseId: fallback });
  });

  const diseases = [...relative, ...own];
  const placing = (
    <>
      <Segmented
        label={community('kind')}
        options={postKind.options.map((value) => ({ value, label: community(value) }))}
        {...form.field('kind')}
      />
      {(diseases.length > 1 || form.errorAt('diseaseId') !== undefined) && (
        <Chips
          label={community('disease')}
          options={diseases.map((one) => ({ value: one.id, label: formats.disease(one) }))}
          {...form.field('diseaseId')}
        />
      )}
    </>
  );
  return (
    <PostForm
      form={form}
      title={t(`new.${kind}`)}
      submitLabel={t('publish')}
      placing={placing}
      underTitle={kind === 'question' && <Similar {...form.values} />}
    />
  );
}

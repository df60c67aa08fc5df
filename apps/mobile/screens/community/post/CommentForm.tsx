import { commentInput, type Comment } from '@rare/core/contract/comments';
import type { Post } from '@rare/core/contract/posts';
import { useState, type ReactElement } from 'react';
import { lastBadge, rememberBadge } from '../../../lib/account/badge';
import { toast } from '../../../lib/feedback';
import { editing as editingOf } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchComment, createComment, editComment } from '../../../lib/queries/comments';
import { commonText } from '../../../locales/common';
import { communityText } from '../../../locales/community';
import { composeText } from '../../../locales/compose';
import { Button, IconButton } from '../../common/basics/Button';
import { EditConflict } from '../../common/forms/EditConflict';
import { FieldError } from '../../common/forms/Field';
import { Inline } from '../../common/basics/layout';
import { Select } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { useNameOf } from '../Byline';
import { meantToPublish, useBadgeOptions } from '../writing';

/** With neither, an answer to the post itself. */
export interface Intent {
  parent?: Comment;
  editing?: Comment;
}

/** Each answer, reply and edit has a draft of its own. */
export function draftNameOf(post: Post, { parent, editing }: Intent): string {
  return editing ? `comment:${editing.id}` : `reply:${(parent ?? post).id}`;
}

const valuesOf = (comment?: Comment) => ({
  body: comment?.body ?? '',
  badge: comment ? comment.badge : lastBadge(),
});

interface Props extends Intent {
  post: Post;
  /** Why it cannot be sent just now. */
  obstacle?: string;
  onClose(): void;
}

export function CommentForm({ post, parent, editing, obstacle, onClose }: Props): ReactElement {
  const t = useText(communityText);
  const compose = useText(composeText);
  const common = useText(commonText);
  const nameOf = useNameOf();
  const badges = useBadgeOptions();
  const [copy, setCopy] = useState(editing);
  const refetch = async (comment: Comment): Promise<Comment> => {
    const current = await refetchComment(comment);
    setCopy(current);
    return current;
  };
  const form = useForm({
    schema: commentInput,
    draft: draftNameOf(post, { parent, editing }),
    ...editingOf(copy, valuesOf, refetch, valuesOf()),
    // The badge of a comment cannot be edited.
    earlierDraft: editing && {
      name: draftNameOf(post, { editing }),
      read: ({ body }) => ({ body }),
    },
    async onSubmit({ body, badge = null }, _values, { id, version }) {
      if (editing) await editComment(editing.id, { body, version });
      else {
        await createComment(post.id, { id, body, badge, parentId: parent?.id });
        rememberBadge(badge);
      }
      toast(editing ? common('saved') : t('sent'));
      onClose();
    },
  });
  const newLabel = parent
    ? t('replyTo', { name: nameOf(parent.nickname) })
    : t(`respond.${post.kind}`);
  const label = editing ? t('editComment') : newLabel;
  const problem = form.errorAt('parentId') ?? form.errorAt('body') ?? form.problem;
  return (
    <>
      <Inline>
        <Text bold grow numberOfLines={1}>
          {label}
        </Text>
        <IconButton bare icon="xmark" label={common('close')} onPress={onClose} />
      </Inline>
      <TextField
        hideLabel
        multiline
        scrolls
        autoFocus
        label={label}
        {...form.field('body')}
        error={problem}
      />
      <FieldError error={obstacle} />
      {form.clashes.length > 0 ? (
        <EditConflict clashes={form.clashes} />
      ) : (
        <Inline wrap>
          {!editing && (
            <Select label={compose('badge')} options={badges} {...form.field('badge')} />
          )}
          <Button
            grow
            label={editing ? common('save') : t('send')}
            disabled={Boolean(obstacle)}
            onPress={async () => (await meantToPublish(form.values.body)) && form.submit()}
          />
        </Inline>
      )}
    </>
  );
}

import { commentInput, MAX_COMMENT_PHOTOS, type Comment } from '@rare/core/contract/comments';
import type { PostKind } from '@rare/core/contract/posts';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { lastBadge, rememberBadge } from '../../../lib/account/badge';
import { toast } from '../../../lib/feedback';
import { editing as editingOf } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { draftsOf, useUploads } from '../../../lib/images/use-uploads';
import { createComment, editComment, refetchComment } from '../../../lib/queries/comments';
import type { ThreadRoutes } from '../../../lib/queries/comments';
import { commonText } from '../../../locales/common';
import { communityText } from '../../../locales/community';
import { composeText } from '../../../locales/compose';
import { AttachmentsField } from '../../attachments/AttachmentsField';
import { Button, IconButton } from '../../common/basics/Button';
import { EditConflict } from '../../common/forms/EditConflict';
import { FieldError } from '../../common/forms/Field';
import { Inline } from '../../common/basics/layout';
import { Select } from '../../common/forms/Select';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { useNameOf } from '../Byline';
import { meantToPublish, useBadgeOptions } from '../writing';

/** Leaves Send in view above the keyboard. */
const PHOTOS_HEIGHT = 150;

/** With neither, an answer to the post itself. */
export interface Intent {
  parent?: Comment;
  editing?: Comment;
}

/** Each answer, reply and edit has a draft of its own. */
export function draftNameOf(hostId: string, { parent, editing }: Intent): string {
  return editing ? `comment:${editing.id}` : `reply:${parent?.id ?? hostId}`;
}

const valuesOf = (comment?: Comment) => ({
  body: comment?.body ?? '',
  badge: comment ? comment.badge : lastBadge(),
  attachments: draftsOf(comment?.attachments ?? []),
});

interface Props extends Intent {
  routes: ThreadRoutes;
  hostId: string;
  kind: PostKind;
  /** Why it cannot be sent just now. */
  obstacle?: string;
  onClose(sentId?: string): void;
}

export function CommentForm(props: Props): ReactElement {
  const { routes, hostId, kind, parent, editing, onClose } = props;
  const t = useText(communityText);
  const compose = useText(composeText);
  const common = useText(commonText);
  const nameOf = useNameOf();
  const badges = useBadgeOptions();
  const [copy, setCopy] = useState(editing);
  const refetch = async (comment: Comment): Promise<Comment> => {
    const current = await refetchComment(routes, comment);
    setCopy(current);
    return current;
  };
  const form = useForm({
    schema: commentInput,
    draft: draftNameOf(hostId, { parent, editing }),
    ...editingOf(copy, valuesOf, refetch, valuesOf()),
    // The badge of a comment cannot be edited.
    earlierDraft: editing && {
      name: draftNameOf(hostId, { editing }),
      read: ({ body }) => ({ body }),
    },
    async onSubmit({ body, badge = null, attachments }, _values, { id, version }) {
      if (editing) await editComment(editing.id, { body, attachments, version });
      else {
        await createComment(routes, hostId, { id, body, badge, attachments, parentId: parent?.id });
        rememberBadge(badge);
      }
      toast(editing ? common('saved') : t('sent'));
      onClose(editing ? undefined : id);
    },
  });
  const { body, attachments } = form.values;
  const uploads = useUploads(attachments, (files) => form.set({ attachments: files }));
  const [attaching, setAttaching] = useState(false);
  const showsPhotos = attaching || attachments.length > 0;
  const obstacle = props.obstacle ?? uploads.obstacle;
  const descriptions = attachments.map(({ description }) => description);
  const newLabel = parent ? t('replyTo', { name: nameOf(parent.nickname) }) : t(`respond.${kind}`);
  const label = editing ? t('editComment') : newLabel;
  const problem = form.errorAt('parentId') ?? form.errorAt('body') ?? form.problem;
  return (
    <>
      <Inline>
        <Text bold grow numberOfLines={1}>
          {label}
        </Text>
        {!showsPhotos && (
          <IconButton
            bare
            icon="image"
            label={t('attachPhotos')}
            onPress={() => setAttaching(true)}
          />
        )}
        <IconButton bare icon="xmark" label={common('close')} onPress={() => onClose()} />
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
      {showsPhotos && (
        <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight: PHOTOS_HEIGHT }}>
          <AttachmentsField
            uploads={uploads}
            most={MAX_COMMENT_PHOTOS}
            errorAt={(at) => form.errorAt(`attachments.${at}`)}
          />
        </ScrollView>
      )}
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
            onPress={async () => (await meantToPublish(body, ...descriptions)) && form.submit()}
          />
        </Inline>
      )}
    </>
  );
}

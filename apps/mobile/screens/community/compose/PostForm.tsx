import { POST_LIMITS, postTopic, type PostTopic } from '@rare/core/contract/posts';
import { textLength } from '@rare/core/rules/text/text';
import type { ReactElement, ReactNode } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useUploads } from '../../../lib/images/use-uploads';
import { communityText } from '../../../locales/community';
import { composeText } from '../../../locales/compose';
import { moderationText } from '../../../locales/moderation';
import { go } from '../../../navigation/go';
import { Banner } from '../../common/basics/Banner';
import { Chips } from '../../common/forms/Chips';
import { FormScreen } from '../../frames/FormScreen';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { ShareField } from '../../shares/ShareField';
import { meantToPublish, useBadgeOptions, useObstacle } from '../writing';
import { AttachmentsField } from '../../attachments/AttachmentsField';
import { suitsSharedBoard, type PostValues } from './values';

interface Props {
  form: Form<PostValues>;
  title: string;
  submitLabel: string;
  /** What only a new post has: its place, and questions like it. */
  placing?: ReactNode;
  underTitle?: ReactNode;
}

export function PostForm({ form, title, submitLabel, placing, underTitle }: Props): ReactElement {
  const t = useText(composeText);
  const community = useText(communityText);
  const safety = useText(moderationText);
  const formats = useFormats();
  const obstacle = useObstacle();
  const badges = useBadgeOptions();
  const { kind, body, photos, topic } = form.values;
  const uploads = useUploads(photos, (files) => form.set({ photos: files }));

  const submit = async (): Promise<void> => {
    const descriptions = photos.map(({ description }) => description);
    const heading = kind === 'question' ? form.values.title : '';
    if (await meantToPublish(heading, body, ...descriptions)) await form.submit();
  };
  return (
    <FormScreen
      title={title}
      form={{ ...form, submit }}
      submitLabel={submitLabel}
      obstacle={obstacle ?? uploads.obstacle}
    >
      {placing}
      {kind === 'question' && (
        <TextField label={t('title')} placeholder={t('titleExample')} {...form.field('title')} />
      )}
      {underTitle}
      <TextField
        multiline
        numberOfLines={7}
        label={t(`body.${kind}`)}
        placeholder={t(`example.${kind}`)}
        hint={`${formats.number(textLength(body.trim()))} / ${formats.number(POST_LIMITS.body)}`}
        {...form.field('body')}
      />
      <Chips<PostTopic | null>
        optional
        label={community('topic')}
        options={postTopic.options.map((value) => ({ value, label: community(value) }))}
        value={topic}
        onChange={(chosen) => form.set({ topic: chosen === topic ? null : chosen })}
      />
      {suitsSharedBoard(topic) && (
        <Toggle
          kind="checkbox"
          label={t('toSharedBoard')}
          caption={t('sharedBoardShows')}
          {...form.field('sharedBoard')}
        />
      )}
      <AttachmentsField
        uploads={uploads}
        most={POST_LIMITS.images}
        errorAt={(at) => form.errorAt(`imageIds.${at}`) ?? form.errorAt(`imageDescriptions.${at}`)}
      />
      <ShareField {...form.field('shareId')} />
      <Chips label={t('badge')} options={badges} {...form.field('badge')} />
      <Banner
        message={t('audience')}
        action={{ label: safety('guidelines'), onPress: () => go('Guidelines') }}
      />
    </FormScreen>
  );
}

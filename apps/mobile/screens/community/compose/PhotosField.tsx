import { hasCode } from '@rare/core/contract/errors';
import { POST_LIMITS } from '@rare/core/contract/posts';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { wordError } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import { pickImages } from '../../../lib/images/pick';
import type { Upload, Uploads } from '../../../lib/images/use-uploads';
import { RADIUS } from '../../../lib/theme/tokens';
import { commonText } from '../../../locales/common';
import { communityText } from '../../../locales/community';
import { composeText } from '../../../locales/compose';
import { Button, IconButton } from '../../common/basics/Button';
import { Meter } from '../../common/basics/Card';
import { Field, FieldError } from '../../common/forms/Field';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { Photo } from '../photos/Photo';
import type { PostValues } from './values';

const THUMBNAIL = { width: 64, height: 64, borderRadius: RADIUS.icon };

function Progress({ upload, onRetry }: { upload: Upload; onRetry(): void }): ReactElement {
  const t = useText(composeText);
  const common = useText(commonText);
  const formats = useFormats();
  const { error, progress } = upload;
  const label = t('uploading', { percent: formats.percent(progress) });
  if (hasCode(error, 'too_large')) return <FieldError error={t('tooLarge')} />;
  return error ? (
    <>
      <FieldError error={wordError(error)} />
      {!hasCode(error, 'not_an_image', 'heic_image', 'too_many_pixels') && (
        <Button small kind="outline" label={common('retry')} onPress={onRetry} />
      )}
    </>
  ) : (
    <>
      <Text variant="caption">{label}</Text>
      <Meter share={progress} label={label} />
    </>
  );
}

export function PhotosField(props: { form: Form<PostValues>; uploads: Uploads }): ReactElement {
  const { form, uploads } = props;
  const t = useText(composeText);
  const community = useText(communityText);
  const [problem, setProblem] = useState<'tooMany' | 'pickFailed'>();
  const { photos } = form.values;
  const room = POST_LIMITS.images - photos.length - uploads.unfinished.length;

  const pick = async (): Promise<void> => {
    const picked = await pickImages(room).catch(() => undefined);
    if (!picked) return setProblem('pickFailed');
    setProblem(picked.length > room ? 'tooMany' : undefined);
    uploads.add(picked.slice(0, room));
  };
  const describe = (id: string, description: string): void =>
    form.set({ photos: photos.map((photo) => (photo.id === id ? { id, description } : photo)) });
  const removeButton = (at: number, remove: () => void): ReactElement => (
    <IconButton bare icon="xmark" label={t('removePhoto', { number: at + 1 })} onPress={remove} />
  );

  return (
    <Field optional label={t('photos')} hint={t('photoRules')} error={problem && t(problem)}>
      {photos.map(({ id, description }, at) => (
        <Inline key={id}>
          <Photo
            id={id}
            label={community('photo', { number: at + 1, count: photos.length })}
            style={THUMBNAIL}
          />
          <TextField
            grow
            hideLabel
            label={t('describe', { number: at + 1 })}
            placeholder={t('describeExample')}
            value={description}
            onChange={(typed) => describe(id, typed)}
            error={form.errorAt(`imageIds.${at}`) ?? form.errorAt(`imageDescriptions.${at}`)}
          />
          {removeButton(at, () => form.set({ photos: photos.filter((one) => one.id !== id) }))}
        </Inline>
      ))}
      {uploads.unfinished.map((upload, at) => (
        <Inline key={upload.key}>
          <Image alt="" source={upload.image.uri} cachePolicy="none" style={THUMBNAIL} />
          <Column grow gap="xs">
            <Progress upload={upload} onRetry={() => uploads.retry(upload)} />
          </Column>
          {removeButton(photos.length + at, () => uploads.cancel(upload))}
        </Inline>
      ))}
      {room > 0 && <Button kind="outline" icon="image" label={t('addPhotos')} onPress={pick} />}
    </Field>
  );
}

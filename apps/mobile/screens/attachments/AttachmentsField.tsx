import { hasCode } from '@rare/core/contract/errors';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { pickFile } from '../../lib/files/pick-file';
import { useFormats } from '../../lib/i18n/format';
import { wordError } from '../../lib/i18n/problems';
import { useText } from '../../lib/i18n/text';
import { pickImages } from '../../lib/images/pick';
import type { DraftFile, Upload, Uploads } from '../../lib/images/use-uploads';
import { RADIUS } from '../../lib/theme/tokens';
import { attachmentsText } from '../../locales/attachments';
import { commonText } from '../../locales/common';
import { Button, IconButton } from '../common/basics/Button';
import { Meter } from '../common/basics/Card';
import { Icon } from '../common/basics/Icon';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Field, FieldError } from '../common/forms/Field';
import { TextField } from '../common/forms/TextField';
import { Photo } from './Photo';

const THUMBNAIL = { width: 64, height: 64, borderRadius: RADIUS.icon };

function Progress({ upload, onRetry }: { upload: Upload; onRetry(): void }): ReactElement {
  const t = useText(attachmentsText);
  const common = useText(commonText);
  const formats = useFormats();
  const { error, progress, file } = upload;
  const label = t('uploading', { percent: formats.percent(progress) });
  if (hasCode(error, 'too_large'))
    return <FieldError error={t(`tooLarge.${file.pdfName ? 'pdf' : 'photo'}`)} />;
  return error ? (
    <>
      <FieldError error={wordError(error)} />
      {!hasCode(error, 'not_an_image', 'heic_image', 'too_many_pixels', 'not_a_pdf') && (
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

/** Words a form's files, for comparing two versions of it. */
export function useFileWords(): (files: DraftFile[]) => string {
  const t = useText(attachmentsText);
  return (files) =>
    files
      .map(
        (file, at) =>
          file.pdfName ?? (file.description || t('photo', { number: at + 1, count: files.length })),
      )
      .join('\n');
}

interface Props {
  uploads: Uploads;
  most: number;
  /** Offers PDFs beside photos. */
  pdfs?: boolean;
  label?: string;
  required?: boolean;
  /** Leaves out the line on sizes, for a form that has several of these and says it once. */
  brief?: boolean;
  /** About the list as a whole. */
  error?: string;
  /** The form's error for the file at this place. */
  errorAt(place: number): string | undefined;
}

/** A form's photos and PDFs. `useUploads` joins it to the form's value. */
export function AttachmentsField(props: Props): ReactElement {
  const { uploads, most, pdfs, label, required, brief, error, errorAt } = props;
  const t = useText(attachmentsText);
  const [problem, setProblem] = useState<'tooMany' | 'pickFailed'>();
  const { files, setFiles, unfinished } = uploads;
  const room = most - files.length - unfinished.length;

  const addPhotos = async (): Promise<void> => {
    const picked = await pickImages(room).catch(() => undefined);
    if (!picked) return setProblem('pickFailed');
    setProblem(picked.length > room ? 'tooMany' : undefined);
    uploads.add(picked.slice(0, room));
  };
  const addPdf = async (): Promise<void> => {
    const picked = await pickFile('application/pdf');
    setProblem(undefined);
    if (picked) uploads.add([{ ...picked, pdfName: picked.name }]);
  };
  const describe = (id: string, description: string): void =>
    setFiles(files.map((file) => (file.id === id ? { id, description } : file)));
  const removeButton = (at: number, name: string | undefined, remove: () => void): ReactElement => (
    <IconButton
      bare
      icon="xmark"
      label={name ? t('removePdf', { name }) : t('removePhoto', { number: at + 1 })}
      onPress={remove}
    />
  );
  const pdfIcon = <Icon name="file-pdf" size={24} tone="accent" />;

  return (
    <Field
      optional={!required}
      label={label ?? t(pdfs ? 'files' : 'photos')}
      hint={brief ? undefined : t(pdfs ? 'fileRules' : 'photoRules', { most })}
      error={problem ? t(problem, { most }) : error}
    >
      {files.map(({ id, description, pdfName }, at) => (
        <Inline key={id}>
          {pdfName ? (
            <>
              {pdfIcon}
              <Column grow gap="xs">
                <Text bold>{pdfName}</Text>
                <FieldError error={errorAt(at)} />
              </Column>
            </>
          ) : (
            <>
              <Photo
                id={id}
                label={t('photo', { number: at + 1, count: files.length })}
                style={THUMBNAIL}
              />
              <TextField
                grow
                hideLabel
                label={t('describe', { number: at + 1 })}
                placeholder={t('describeExample')}
                value={description}
                onChange={(typed) => describe(id, typed)}
                error={errorAt(at)}
              />
            </>
          )}
          {removeButton(at, pdfName, () => setFiles(files.filter((one) => one.id !== id)))}
        </Inline>
      ))}
      {unfinished.map((upload, at) => {
        const { uri, pdfName } = upload.file;
        return (
          <Inline key={upload.key}>
            {pdfName ? pdfIcon : <Image alt="" source={uri} cachePolicy="none" style={THUMBNAIL} />}
            <Column grow gap="xs">
              {pdfName !== undefined && <Text bold>{pdfName}</Text>}
              <Progress upload={upload} onRetry={() => uploads.retry(upload)} />
            </Column>
            {removeButton(files.length + at, pdfName, () => uploads.cancel(upload))}
          </Inline>
        );
      })}
      {room > 0 && (
        <Inline wrap>
          <Button grow kind="outline" icon="image" label={t('addPhotos')} onPress={addPhotos} />
          {pdfs && (
            <Button grow kind="outline" icon="file-pdf" label={t('addPdf')} onPress={addPdf} />
          )}
        </Inline>
      )}
    </Field>
  );
}

import type { PhotoParent } from '@rare/core/contract/records/photos';
import { useState, type ReactElement } from 'react';
import { wordError } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import { removePictures } from '../../../lib/photos/files';
import {
  savePhotos,
  usePhotosOf,
  type NewPhoto,
  type PhotoPlace,
} from '../../../lib/photos/photos';
import { retryPictures, useRefusedPictures } from '../../../lib/photos/queue';
import type { Local } from '../../../lib/records/rows';
import { requireRecordsAccount } from '../../../lib/records/store';
import { deleteWithUndo } from '../../../lib/records/undoable';
import { commonText } from '../../../locales/common';
import { recordPhotoText } from '../../../locales/record-photos';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Text } from '../../common/basics/Text';
import { PhotoSection } from './PhotoSection';

function Unsent({ photos }: { photos: Local<'photo'>[] }): ReactElement | null {
  const t = useText(recordPhotoText);
  const common = useText(commonText);
  const unsent = photos.filter(({ pending }) => pending);
  const refusal = useRefusedPictures((all) => unsent.map(({ id }) => all[id]).find(Boolean));
  if (unsent.length === 0) return null;
  if (!refusal) return <Text variant="caption">{t('unsent', { count: unsent.length })}</Text>;
  return (
    <Banner
      kind="warning"
      message={t('refused', { reason: wordError(refusal.error) })}
      action={{ label: common('retry'), onPress: retryPictures }}
    />
  );
}

/** The private photos of a saved visit, symptom entry, medicine or measurement. */
export function RecordPhotos(parent: PhotoPlace): ReactElement {
  const { data: photos = [] } = usePhotosOf(parent.id);
  return (
    <PhotoSection
      kind={parent.kind}
      photos={photos}
      onAdd={(added) => savePhotos(parent, added)}
      onRemove={(id) => deleteWithUndo('photo', { id })}
    >
      <Unsent photos={photos} />
    </PhotoSection>
  );
}

interface FieldProps {
  kind: PhotoParent;
  value: NewPhoto[];
  onChange(photos: NewPhoto[]): void;
}

/** The same in the form of a new record, whose `onSubmit` calls `savePhotos`. It opens on request. */
export function NewPhotosField({ kind, value, onChange }: FieldProps): ReactElement {
  const t = useText(recordPhotoText);
  const [asked, setAsked] = useState(false);
  if (!asked && value.length === 0)
    return <Button kind="plain" icon="camera" label={t('add')} onPress={() => setAsked(true)} />;
  const remove = async (id: string): Promise<void> => {
    onChange(value.filter((photo) => photo.id !== id));
    await removePictures(requireRecordsAccount(), id);
  };
  return (
    <PhotoSection
      kind={kind}
      photos={value}
      onAdd={(added) => onChange([...value, ...added])}
      onRemove={remove}
    />
  );
}

import type { Attachment } from '@rare/core/contract/uploads';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { openPdf } from '../../lib/queries/uploads';
import { attachmentsText } from '../../locales/attachments';
import { Inline } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';
import { Touch } from '../common/basics/Touch';
import { Photo } from './Photo';
import { Viewer, type DescribedPhoto } from './Viewer';

interface Props {
  images: DescribedPhoto[];
}

function useLabelled(images: DescribedPhoto[]): (DescribedPhoto & { label: string })[] {
  const t = useText(attachmentsText);
  return images.map((image, at) => ({
    ...image,
    label: image.description ?? t('photo', { number: at + 1, count: images.length }),
  }));
}

/** One row of thumbnails, whose height is known before they load. */
export function PhotoStrip({ images }: Props): ReactElement | null {
  const photos = useLabelled(images);
  if (photos.length === 0) return null;
  const aspectRatio = photos.length === 1 ? 16 / 9 : 1;
  return (
    <Inline gap="xs">
      {photos.map(({ id, label }) => (
        <Photo key={id} id={id} label={label} style={{ flex: 1, aspectRatio }} />
      ))}
    </Inline>
  );
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ images }: Props): ReactElement | null {
  const photos = useLabelled(images);
  const [opened, setOpened] = useState<number>();
  if (photos.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {photos.map(({ id, label }, at) => (
        <Touch key={id} label={label} onPress={() => setOpened(at)} style={styles.cell}>
          <Photo id={id} label={label} style={styles.photo} />
        </Touch>
      ))}
      {opened !== undefined && (
        <Viewer photos={photos} first={opened} onClose={() => setOpened(undefined)} />
      )}
    </Inline>
  );
}

/** What a thing holds: its photos, then its PDFs, each handed over as a file when tapped. */
export function Attachments({ files }: { files: Attachment[] }): ReactElement {
  const t = useText(attachmentsText);
  const formats = useFormats();
  const pdfRows = files.flatMap(({ id, pdfName, bytes }) => {
    if (pdfName === null) return [];
    const megabytes = formats.number(Math.ceil((bytes * 10) / 2 ** 20) / 10);
    return (
      <Row
        key={id}
        icon="file-pdf"
        title={pdfName}
        caption={t('pdfSize', { megabytes })}
        onPress={() => openPdf(id, pdfName)}
      />
    );
  });
  return (
    <>
      <PhotoGrid images={files.filter(({ pdfName }) => pdfName === null)} />
      {pdfRows.length > 0 && <Rows>{pdfRows}</Rows>}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '45%', maxWidth: 600 },
  photo: { width: '100%', aspectRatio: 4 / 3 },
});

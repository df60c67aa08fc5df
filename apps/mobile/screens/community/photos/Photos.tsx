import type { PostImage } from '@rare/core/contract/posts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../../lib/i18n/text';
import { communityText } from '../../../locales/community';
import { Inline } from '../../common/basics/layout';
import { Touch } from '../../common/basics/Touch';
import { Photo } from './Photo';
import { Viewer } from './Viewer';

interface Props {
  images: PostImage[];
}

function useLabelled(images: PostImage[]): (PostImage & { label: string })[] {
  const t = useText(communityText);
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

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '45%', maxWidth: 600 },
  photo: { width: '100%', aspectRatio: 4 / 3 },
});

import type { Image } from '@rare/core/contract/images';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../lib/i18n/text';
import { makeStyles } from '../../lib/theme/theme';
import { SPACE } from '../../lib/theme/tokens';
import { commonText } from '../../locales/common';
import { attachmentsText } from '../../locales/attachments';
import { IconButton } from '../common/basics/Button';
import { Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { EVERY_ORIENTATION } from '../common/overlays/Sheet';
import { Photo, type PhotoProps } from './Photo';

const ZOOM = 2.5;

export interface DescribedPhoto extends Image {
  description: string | null;
}

interface Props {
  photos: (DescribedPhoto & { label: string })[];
  first: number;
  /** Draws one photo, where it is not an upload. */
  Shown?: ComponentType<PhotoProps>;
  /** A button for the photo on screen. */
  action?(id: string): ReactElement;
  onClose(): void;
}

/** Buttons do everything, since a pinch or a swipe is hard with weak hands. */
export function Viewer({
  photos,
  first,
  Shown = Photo,
  action,
  onClose,
}: Props): ReactElement | null {
  const t = useText(attachmentsText);
  const common = useText(commonText);
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [chosen, setAt] = useState(first);
  // Another device may delete photos meanwhile.
  const at = Math.min(chosen, photos.length - 1);
  const [zoomed, setZoomed] = useState(false);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const photo = photos[at];
  if (!photo) return null;

  const position = t('photo', { number: at + 1, count: photos.length });
  const scale =
    Math.min(room.width / photo.width, room.height / photo.height) * (zoomed ? ZOOM : 1);
  const frame = {
    width: Math.max(room.width, photo.width * scale),
    height: Math.max(room.height, photo.height * scale),
  };
  const step = (by: 1 | -1): ReactElement | false =>
    photos.length > 1 && (
      <IconButton
        icon={by === 1 ? 'chevron-right' : 'chevron-left'}
        label={t(by === 1 ? 'nextPhoto' : 'previousPhoto')}
        onPress={() => {
          setZoomed(false);
          setAt((at + by + photos.length) % photos.length);
        }}
      />
    );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={EVERY_ORIENTATION}
      aria-label={position}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.page,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Inline style={styles.bar}>
          <Text variant="section" grow aria-live="polite">
            {position}
          </Text>
          {action?.(photo.id)}
          <IconButton
            icon="magnifying-glass-plus"
            label={t('zoom')}
            active={zoomed}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="xmark" label={common('close')} onPress={onClose} />
        </Inline>
        <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <ScrollView focusable={zoomed} maximumZoomScale={ZOOM}>
            <ScrollView horizontal focusable={zoomed}>
              <Shown key={photo.id} id={photo.id} label={photo.label} size="full" style={frame} />
            </ScrollView>
          </ScrollView>
        </View>
        <Inline style={styles.bar}>
          {step(-1)}
          <Text grow center numberOfLines={8}>
            {photo.description}
          </Text>
          {step(1)}
        </Inline>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  room: { flex: 1 },
}));

import type { ImageSize } from '@rare/core/contract/images';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useText } from '../../lib/i18n/text';
import { usePhoto } from '../../lib/images/use-photo';
import { makeStyles, pick } from '../../lib/theme/theme';
import { RADIUS, SPACE } from '../../lib/theme/tokens';
import { attachmentsText } from '../../locales/attachments';
import { Icon } from '../common/basics/Icon';
import { Loading } from '../common/loading/states';
import { Text } from '../common/basics/Text';

interface Props {
  id: string;
  label: string;
  /** A thumbnail fills its frame; the full image fits inside it. */
  size?: ImageSize;
  style: StyleProp<ViewStyle>;
}

/** A member's photo. The image view keeps no copy on disk, where it would outlast its post. */
export function Photo({ id, label, size = 'thumbnail', style }: Props): ReactElement {
  const t = useText(attachmentsText);
  const { uri, failed } = usePhoto(id, size);
  const thumbnail = size === 'thumbnail';
  return (
    <View style={[pick(useStyles(), 'frame', { thumbnail }), style]}>
      {!thumbnail && !failed && uri === undefined && <Loading />}
      {failed ? (
        <>
          <Icon name="image" tone="soft" />
          <Text variant="caption" center>
            {t('photoFailed')}
          </Text>
        </>
      ) : (
        uri !== undefined && (
          <Image
            accessible
            alt={label}
            accessibilityLabel={label}
            source={{ uri }}
            recyclingKey={id}
            cachePolicy="memory"
            contentFit={thumbnail ? 'cover' : 'contain'}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, overflow: 'hidden' },
  thumbnail: { borderRadius: RADIUS.icon, backgroundColor: colors.hairline },
}));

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

export interface PhotoProps {
  id: string;
  label: string;
  /** A thumbnail fills its frame; the full image fits inside it. */
  size?: ImageSize;
  style: StyleProp<ViewStyle>;
}

interface FrameProps extends PhotoProps {
  size: ImageSize;
  uri?: string;
  /** Why there is no picture, or what is wrong with the one shown. */
  remark?: string;
}

/** The image view keeps no copy on disk, where it would outlast what the photo belongs to. */
export function PhotoFrame({ id, label, size, style, uri, remark }: FrameProps): ReactElement {
  const styles = useStyles();
  const thumbnail = size === 'thumbnail';
  return (
    <View style={[pick(styles, 'frame', { thumbnail }), style]}>
      {uri === undefined ? (
        remark ? (
          <Icon name="image" tone="soft" />
        ) : (
          !thumbnail && <Loading />
        )
      ) : (
        <Image
          accessible
          alt={label}
          accessibilityLabel={label}
          source={{ uri }}
          recyclingKey={id}
          cachePolicy="memory"
          contentFit={thumbnail ? 'cover' : 'contain'}
          allowDownscaling={thumbnail}
          style={StyleSheet.absoluteFill}
        />
      )}
      {remark !== undefined && (
        <Text variant="caption" center style={uri !== undefined && styles.over}>
          {remark}
        </Text>
      )}
    </View>
  );
}

/** An uploaded photo. */
export function Photo({ size = 'thumbnail', ...props }: PhotoProps): ReactElement {
  const t = useText(attachmentsText);
  const { uri, failed } = usePhoto(props.id, size);
  const shown = failed ? { remark: t('photoFailed') } : { uri };
  return <PhotoFrame {...props} {...shown} size={size} />;
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, overflow: 'hidden' },
  thumbnail: { borderRadius: RADIUS.icon, backgroundColor: colors.hairline },
  over: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.page },
}));

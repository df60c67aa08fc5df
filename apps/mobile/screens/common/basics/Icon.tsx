import createIconSet from '@expo/vector-icons/createIconSet';
import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../lib/theme/theme';
import type { Tone } from '../../../lib/theme/tokens';

/** A solid FontAwesome 6 icon. */
export type IconName = keyof typeof GLYPHS;

const Glyph = createIconSet(
  GLYPHS,
  'FontAwesome6Solid',
  require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf'),
);

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the label of what it sits in carries the meaning. */
export function Icon({ name, size = 16, tone = 'text' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ minWidth: size, minHeight: size, alignItems: 'center' }}>
      <Glyph name={name} size={size} color={colors[tone]} />
    </View>
  );
}

import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

/** Fades in, unless the system is set to reduce motion. */
export function Appear(props: ViewProps): ReactElement {
  return <Animated.View entering={FadeInDown.duration(160)} {...props} />;
}

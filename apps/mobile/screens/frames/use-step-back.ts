import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * In a flow with steps, Android's Back does what the header's does. iOS's swipe would leave the
 * whole flow, so it is off meanwhile.
 */
export function useStepBack(stepBack: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);
  const hasSteps = stepBack !== undefined && Platform.OS !== 'web';
  const onBackPress = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) return false;
    stepBack?.();
    return true;
  });
  useEffect(() => {
    if (!hasSteps) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBackPress());
    navigation?.setOptions({ gestureEnabled: false });
    return () => {
      subscription.remove();
      navigation?.setOptions({ gestureEnabled: true });
    };
  }, [hasSteps, navigation]);
}

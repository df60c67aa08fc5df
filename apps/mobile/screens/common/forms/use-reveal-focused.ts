import { useRef, type RefObject } from 'react';
import { Platform, TextInput } from 'react-native';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { SPACE } from '../../../lib/theme/tokens';

/**
 * Keeps the field being typed in clear of the keyboard. Android does so when a scroll view shrinks;
 * iOS leaves it where it was, which can be under the footer.
 */
export function useRevealFocused(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): ScrollViewProps {
  const view = useRef({ top: 0, height: 0 });
  if (Platform.OS !== 'ios') return {};
  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent }) {
      const { height } = nativeEvent.layout;
      const shrank = height < view.current.height;
      view.current.height = height;
      const field = TextInput.State.currentlyFocusedInput();
      if (!shrank || !field || !content.current) return;
      field.measureLayout(content.current, (_left, top, _width, fieldHeight) => {
        // In a field taller than the room, iOS follows the caret by itself.
        const y = top + fieldHeight + SPACE.lg - height;
        if (y > view.current.top && y <= top) scroller.current?.scrollTo({ y });
      });
    },
  };
}

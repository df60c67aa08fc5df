import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { focusWrongField } from '../../../lib/focus';
import { useRefusals } from '../../../lib/forms/refusals';
import { SPACE } from '../../../lib/theme/tokens';

/** An error sits under its field, so this much above it is shown too. */
const FIELD_ROOM = 250;

/**
 * Keeps the field being typed in clear of the keyboard. Android does so when a scroll view shrinks;
 * iOS leaves it where it was, which can be under the footer.
 */
function useRevealFocused(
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

/** The field errors that are showing in the nearest `Scroll`. */
export const ShownErrors = createContext<Set<View> | undefined>(undefined);

function measureError(content: View, error: View): Promise<{ error: View; top: number }> {
  return new Promise((resolve) =>
    error.measureLayout(content, (_left, top) => resolve({ error, top })),
  );
}

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content, which goes to its first wrong field when a submit is refused. */
export function Scroll({ contentStyle, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealFocused = useRevealFocused(scroller, content);
  const [errors] = useState(() => new Set<View>());
  useEffect(
    () =>
      useRefusals.subscribe(async () => {
        const inside = content.current;
        if (!inside) return;
        const places = await Promise.all([...errors].map((error) => measureError(inside, error)));
        const [first] = places.sort((a, b) => a.top - b.top);
        if (!first) return;
        scroller.current?.scrollTo({ y: Math.max(0, first.top - FIELD_ROOM), animated: false });
        focusWrongField(first.error);
      }),
    [errors],
  );
  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...revealFocused}>
      <View ref={content} collapsable={false} style={contentStyle}>
        <ShownErrors value={errors}>{children}</ShownErrors>
      </View>
    </ScrollView>
  );
}

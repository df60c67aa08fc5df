import { createContext, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { focusWrongField } from '../../../lib/focus';
import { useRefusals } from '../../../lib/forms/refusals';
import { useRevealFocused } from './use-reveal-focused';

/** An error sits under its field, so this much above it is shown too. */
const FIELD_ROOM = 250;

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

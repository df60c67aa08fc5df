import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { FONT } from '../../../lib/theme/fonts';
import { useTheme } from '../../../lib/theme/theme';
import type { Tone, TYPE } from '../../../lib/theme/tokens';
import { typeStyle } from '../../../lib/theme/type-style';

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof TYPE;
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
}

const HEADING_LEVEL = { title: 1, section: 2 };
/** A title is large already: doubled, few words would fit on a phone's line. */
const MAX_SCALE: Partial<Record<keyof typeof TYPE, number>> = { title: 1.5 };

/** Titles and sections are bold headings; captions and small text are soft. */
export function Text({
  variant = 'body',
  tone,
  bold,
  center,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const heading = variant === 'title' || variant === 'section';
  const color =
    colors[tone ?? (heading || variant === 'body' || variant === 'figure' ? 'text' : 'soft')];
  const maxScale =
    rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? MAX_SCALE[variant]);
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? HEADING_LEVEL[variant] : undefined}
      maxFontSizeMultiplier={maxScale}
      lineBreakStrategyIOS="hangul-word"
      style={[
        typeStyle(variant, maxScale),
        (bold ?? heading) ? FONT.bold : FONT.regular,
        // Without the least width, a browser lets a long word push out of its row.
        { color, flexShrink: 1, minWidth: 0 },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { FONT } from '../../lib/theme/fonts';
import { textSize } from '../../lib/theme/text-scale';
import { useTheme } from '../../lib/theme/theme';
import { TYPE, type Tone } from '../../lib/theme/tokens';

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
  const color = colors[tone ?? (heading || variant === 'body' ? 'text' : 'soft')];
  const maxScale = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? undefined);
  const { fontSize, lineHeight } = TYPE[variant];
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      aria-level={heading ? HEADING_LEVEL[variant] : undefined}
      lineBreakStrategyIOS="hangul-word"
      style={[
        { fontSize: textSize(fontSize, maxScale), lineHeight: textSize(lineHeight, maxScale) },
        (bold ?? heading) ? FONT.bold : FONT.regular,
        { color, flexShrink: 1 },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

import { textSize } from './text-scale';
import { TYPE } from './tokens';

/** One of the theme's types, at the reader's text size. */
export function typeStyle(variant: keyof typeof TYPE, maxScale?: number): typeof TYPE.body {
  const { fontSize, lineHeight } = TYPE[variant];
  return { fontSize: textSize(fontSize, maxScale), lineHeight: textSize(lineHeight, maxScale) };
}

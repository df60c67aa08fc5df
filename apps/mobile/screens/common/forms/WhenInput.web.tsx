import type { CSSProperties, ReactElement } from 'react';
import { FONT } from '../../../lib/theme/fonts';
import { textSize } from '../../../lib/theme/text-scale';
import { useTheme } from '../../../lib/theme/theme';
import { RADIUS, SPACE, TYPE } from '../../../lib/theme/tokens';
import type { WhenInputProps } from './WhenInput';

/** The browser's own date or time input. */
export function WhenInput({ mode, label, value, onChange, invalid }: WhenInputProps): ReactElement {
  const { colors, dark } = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    minHeight: 48,
    padding: `0 ${SPACE.md}px`,
    border: invalid ? `2px solid ${colors.danger}` : `1px solid ${colors.outline}`,
    borderRadius: RADIUS.control,
    background: colors.tile,
    color: colors.text,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: FONT.regular.fontFamily,
    fontSize: textSize(TYPE.body.fontSize),
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '2199-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { useAction } from '../../../lib/feedback';
import { acceptTap } from '../../../lib/second-tap';
import { TARGET } from '../../../lib/theme/tokens';

export interface TouchProps {
  /** What a screen reader says. */
  label: string;
  /** If it returns a promise, the control is busy until that settles, and a failure is shown. */
  onPress(): unknown;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  /** Whether a radio, checkbox, switch or tab is on. */
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of everything that can be tapped. A double tap never presses two different things. */
export function Touch(props: TouchProps): ReactElement {
  const { label, role = 'button', checked, expanded, disabled, style, children } = props;
  const { run, busy } = useAction(props.onPress);
  // A toggle stays the same control when its label counts the change.
  const action = checked === undefined ? label : undefined;
  // In a browser, Pressable answers the space bar for buttons only.
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    run();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={busy || undefined}
      aria-expanded={expanded}
      {...(role === 'tab' ? { 'aria-selected': checked } : { 'aria-checked': checked })}
      {...(checked !== undefined && { onKeyDown })}
      disabled={disabled}
      onPress={(event) => acceptTap(event, action) && run()}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
        style,
        (pressed || disabled) && { opacity: disabled ? 0.45 : 0.7 },
      ]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

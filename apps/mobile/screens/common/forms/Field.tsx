import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../lib/i18n/text';
import { textRoom } from '../../../lib/theme/text-scale';
import { makeStyles } from '../../../lib/theme/theme';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { commonText } from '../../../locales/common';
import { Icon } from '../basics/Icon';
import { Column, Inline } from '../basics/layout';
import { ShownErrors } from './Scroll';
import { Text } from '../basics/Text';

export interface Labelled {
  label: string;
  /** The label is for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Shares a wrapping row's width with its siblings. */
  grow?: boolean;
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  const shown = useContext(ShownErrors);
  const box = useRef<View>(null);
  useEffect(() => {
    const view = box.current;
    if (!view) return undefined;
    shown?.add(view);
    return () => void shown?.delete(view);
  }, [shown, error]);
  if (!error) return null;
  return (
    <View ref={box} accessible role="alert" aria-live="polite">
      <Inline gap="xs">
        <Icon name="circle-exclamation" size={13} tone="danger" />
        <Text variant="caption" tone="danger">
          {error}
        </Text>
      </Inline>
    </View>
  );
}

/** An input's label above it, and its hint and error below. */
export function Field(props: Labelled & { children: ReactNode }): ReactElement {
  const { label, hideLabel, optional, hint, error, grow, children } = props;
  const t = useText(commonText);
  return (
    <Column gap="sm" style={grow && { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(150) }}>
      {!hideLabel && <Text bold>{optional ? t('optional', { label }) : label}</Text>}
      {children}
      <FieldError error={error} />
      {Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

/** The box that every typed or picked value sits in. */
export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));

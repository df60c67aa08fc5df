import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, pick } from '../../../lib/theme/theme';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { FieldError } from './Field';
import { Icon } from '../basics/Icon';
import { Column } from '../basics/layout';
import { Text } from '../basics/Text';
import { Touch } from '../basics/Touch';

interface Props {
  label: string;
  caption?: string;
  /** A switch takes effect at once; a checkbox or radio is part of a form. */
  kind?: 'switch' | 'checkbox' | 'radio';
  value: boolean;
  onChange(value: boolean): unknown;
  error?: string;
  disabled?: boolean;
}

/** A whole row that turns one thing on or off. */
export function Toggle({
  label,
  caption,
  kind = 'switch',
  value,
  onChange,
  error,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const mark = (
    <View style={pick(styles, 'mark', kind, { on: value })}>
      {kind === 'switch' ? (
        <View style={pick(styles, 'knob', { knobOn: value })} />
      ) : (
        value && <Icon name="check" size={13} tone="onAccent" />
      )}
    </View>
  );
  return (
    <Column gap="none">
      <Touch
        role={kind}
        label={label}
        checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {kind !== 'switch' && mark}
        <Column gap="none" grow>
          <Text>{label}</Text>
          {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        </Column>
        {kind === 'switch' && mark}
      </Touch>
      <FieldError error={error} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  switch: { width: 50, height: 30, padding: 3 },
  checkbox: { borderRadius: 8 },
  radio: {},
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  knob: {
    width: 20,
    height: 20,
    alignSelf: 'flex-start',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  knobOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
}));

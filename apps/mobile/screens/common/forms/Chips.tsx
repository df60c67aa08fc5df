import type { ReactElement, ReactNode } from 'react';
import type { FieldProps } from '../../../lib/forms/use-form';
import { makeStyles, pick } from '../../../lib/theme/theme';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { Field, type Labelled } from './Field';
import { Icon, type IconName } from '../basics/Icon';
import { Inline } from '../basics/layout';
import { Text } from '../basics/Text';
import { Touch, type TouchProps } from '../basics/Touch';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends Pick<
  TouchProps,
  'label' | 'onPress' | 'role' | 'checked' | 'disabled'
> {
  icon?: IconName;
  spokenLabel?: string;
  /** It opens a choice, and says so with a chevron. */
  opens?: boolean;
}

export function Chip({ icon, spokenLabel, opens, ...touch }: ChipProps): ReactElement {
  const tone = touch.checked ? 'onAccent' : 'text';
  return (
    <Touch
      {...touch}
      label={spokenLabel ?? touch.label}
      style={pick(useStyles(), 'chip', { chosen: touch.checked })}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant={opens ? 'caption' : 'body'} tone={tone} bold={touch.checked}>
        {touch.label}
      </Text>
      {opens && <Icon name="chevron-down" size={11} tone="soft" />}
    </Touch>
  );
}

interface ChoiceProps<Value> extends Labelled {
  options: readonly Option<Value>[];
  /** More chips after the options, such as "New". */
  children?: ReactNode;
}

/** One choice out of a few. */
export function Chips<Value>(props: ChoiceProps<Value> & FieldProps<Value>): ReactElement {
  const { options, value, onChange, children, ...field } = props;
  return (
    <Field {...field}>
      <Inline wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </Inline>
    </Field>
  );
}

export function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Any number of choices out of a few. */
export function MultiChips<Value>(props: ChoiceProps<Value> & FieldProps<Value[]>): ReactElement {
  const { options, value, onChange, children, ...field } = props;
  return (
    <Field {...field}>
      <Inline wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            icon={value.includes(option.value) ? 'check' : undefined}
            checked={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
        {children}
      </Inline>
    </Field>
  );
}

type SegmentedProps<Value> = FieldProps<Value> & {
  label: string;
  options: readonly Option<Value>[];
};

/** Switches between the views of a screen. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Inline
      wrap
      gap="none"
      align="stretch"
      role="tablist"
      aria-label={label}
      style={styles.segments}
    >
      {options.map((option) => {
        const current = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="tab"
            label={option.label}
            checked={current}
            onPress={() => onChange(option.value)}
            style={pick(styles, 'segment', { current })}
          >
            <Text center bold={current} tone={current ? 'accent' : 'soft'}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  segments: {
    padding: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.icon,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { backgroundColor: colors.tile, borderColor: colors.outline },
}));

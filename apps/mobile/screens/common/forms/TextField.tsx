import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { FONT } from '../../../lib/theme/fonts';
import { textSize } from '../../../lib/theme/text-scale';
import { makeStyles, pick, useTheme } from '../../../lib/theme/theme';
import { SPACE, TARGET, TYPE } from '../../../lib/theme/tokens';
import { commonText } from '../../../locales/common';
import { IconButton } from '../basics/Button';
import { Field, useInputStyles, type Labelled } from './Field';
import { Icon, type IconName } from '../basics/Icon';

// There is no `maxLength`: it breaks Korean input on iOS. The schema says when a text is too long.
type InputProps = Omit<TextInputProps, 'value' | 'onChange' | 'maxLength' | 'style'>;

interface Props extends Labelled, FieldProps<string>, InputProps {
  icon?: IconName;
  /** A button inside the box, at its right. */
  trailing?: ReactElement | false;
  /** A multiline field scrolls and does not grow: for one that sits above the keyboard. */
  scrolls?: boolean;
  /** A multiline field takes one line's room until something is typed. */
  short?: boolean;
}

export function TextField(props: Props): ReactElement {
  const { label, hideLabel, optional, hint, error, grow, ...rest } = props;
  const { onChange, icon, trailing, scrolls, short, ...input } = rest;
  const styles = useStyles();
  const box = useInputStyles();
  const { colors } = useTheme();
  return (
    <Field {...{ label, hideLabel, optional, hint, error, grow }}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.soft}
          onChangeText={onChange}
          style={[
            pick(box, 'box', { invalid: error }),
            pick(styles, 'input', {
              tall: input.multiline,
              scrolls,
              short: short && input.value === '',
              afterIcon: icon,
              beforeButton: trailing,
            }),
          ]}
          {...input}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="soft" />
          </View>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

export function SearchField(props: FieldProps<string> & { label: string }): ReactElement {
  const t = useText(commonText);
  const clear = t('clear', { label: props.label });
  return (
    <TextField
      {...props}
      hideLabel
      icon="magnifying-glass"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton bare icon="xmark" label={clear} onPress={() => props.onChange('')} />
        )
      }
    />
  );
}

const adornment = { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' } as const;

const useStyles = makeStyles((colors) => ({
  input: {
    ...FONT.regular,
    fontSize: textSize(TYPE.body.fontSize),
    color: colors.text,
    paddingVertical: SPACE.md,
  },
  tall: { minHeight: 120, lineHeight: textSize(TYPE.body.lineHeight), textAlignVertical: 'top' },
  scrolls: { minHeight: 96, maxHeight: 96 },
  short: { minHeight: 48, height: textSize(TYPE.body.lineHeight) + 2 * SPACE.md + 2 },
  afterIcon: { paddingLeft: TARGET },
  beforeButton: { paddingRight: TARGET },
  icon: { ...adornment, left: SPACE.lg, pointerEvents: 'none' },
  trailing: { ...adornment, right: 2 },
}));

import { readNumber } from '@rare/core/rules/text/numbers';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { FONT } from '../../../lib/theme/fonts';
import { makeStyles, pick, useTheme } from '../../../lib/theme/theme';
import { RADIUS, TYPE } from '../../../lib/theme/tokens';
import { symptomText } from '../../../locales/symptoms';
import { FieldError } from '../../common/forms/Field';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Card } from '../../common/basics/Card';
import { Touch } from '../../common/basics/Touch';

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];
/** Two steps of the scale to each. */
const WORDS = ['slight', 'mild', 'moderate', 'severe', 'extreme'] as const;

interface ScaleProps {
  chosen?: number;
  onChoose(severity: number): unknown;
}

export function SeverityScale({ chosen, onChoose }: ScaleProps): ReactElement {
  const t = useText(symptomText);
  const styles = useStyles();
  return (
    <Column gap="xs" role="radiogroup" aria-label={t('severityScale')}>
      {ROWS.map((levels) => (
        <Inline key={levels[0]} gap="xs" align="stretch">
          {levels.map((level) => (
            <Touch
              key={level}
              role="radio"
              label={String(level)}
              checked={level === chosen}
              onPress={() => onChoose(level)}
              style={pick(styles, 'level', { chosen: level === chosen })}
            >
              <Text
                bold={level === chosen}
                tone={level === chosen ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.6}
                variant="figure"
              >
                {level}
              </Text>
            </Touch>
          ))}
        </Inline>
      ))}
    </Column>
  );
}

interface Props extends FieldProps<string> {
  last?: number;
}

/** The form's one question: a scale under the chosen figure, which can also be typed over. */
export function SeverityField({ value, onChange, error, last }: Props): ReactElement {
  const t = useText(symptomText);
  const styles = useStyles();
  const { colors } = useTheme();
  const chosen = ROWS.flat().find((level) => level === readNumber(value, 'whole'));
  const wordFor = (level = 0): string => t(WORDS[Math.ceil(level / 2) - 1] ?? 'scaleHint');
  return (
    <Card kind="hero">
      <Inline gap="md">
        <TextInput
          aria-label={t('severity')}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          placeholder="?"
          placeholderTextColor={colors.soft}
          maxFontSizeMultiplier={1.5}
          value={value}
          onChangeText={onChange}
          style={pick(styles, 'figure', { invalid: error })}
        />
        <Column grow gap="none">
          <Inline spread wrap>
            <Text bold>{t('severity')}</Text>
            {last !== undefined && (
              <Text variant="caption">{t('lastTime', { severity: last })}</Text>
            )}
          </Inline>
          <Text variant="caption" tone={chosen ? 'text' : 'soft'} aria-live="polite">
            {wordFor(chosen)}
          </Text>
        </Column>
      </Inline>
      <SeverityScale chosen={chosen} onChoose={(level) => onChange(String(level))} />
      <FieldError error={error} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  level: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  figure: {
    ...FONT.bold,
    width: 56,
    minHeight: 48,
    padding: 0,
    fontSize: TYPE.title.fontSize,
    textAlign: 'center',
    color: colors.accent,
    borderBottomWidth: 2,
    borderColor: colors.outline,
  },
  invalid: { color: colors.danger, borderColor: colors.danger },
}));

import { readNumber } from '@rare/core/rules/text/numbers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { textRoom } from '../../../lib/theme/text-scale';
import { makeStyles, pick } from '../../../lib/theme/theme';
import { RADIUS } from '../../../lib/theme/tokens';
import { symptomText } from '../../../locales/symptoms';
import { FieldError } from '../../common/forms/Field';
import { Column, Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { Touch } from '../../common/basics/Touch';

const ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];
/** Two steps of the scale to each. */
const WORDS = ['slight', 'mild', 'moderate', 'severe', 'extreme'] as const;

interface Props extends FieldProps<string> {
  last?: number;
}

/** Severity from 1 to 10, tapped or typed, with its meaning in words. */
export function SeverityField({ value, onChange, error, last }: Props): ReactElement {
  const t = useText(symptomText);
  const styles = useStyles();
  const chosen = ROWS.flat().find((level) => level === readNumber(value, 'whole'));
  const wordFor = (level = 0): string => t(WORDS[Math.ceil(level / 2) - 1] ?? 'scaleHint');
  return (
    <Column gap="sm">
      <Inline spread wrap>
        <Text bold>{t('severity')}</Text>
        {last !== undefined && <Text variant="caption">{t('lastTime', { severity: last })}</Text>}
      </Inline>
      <Column gap="sm" role="radiogroup" aria-label={t('severityScale')}>
        {ROWS.map((levels) => (
          <Inline key={levels[0]} align="stretch">
            {levels.map((level) => (
              <Touch
                key={level}
                role="radio"
                label={String(level)}
                checked={level === chosen}
                onPress={() => onChange(String(level))}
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
      <Inline wrap>
        <Text style={styles.meaning} tone={chosen ? 'text' : 'soft'} aria-live="polite">
          {wordFor(chosen)}
        </Text>
        <View style={styles.typed}>
          <TextField
            hideLabel
            label={t('severity')}
            placeholder="1–10"
            inputMode="numeric"
            aria-invalid={Boolean(error)}
            {...{ value, onChange }}
          />
        </View>
      </Inline>
      <FieldError error={error} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  level: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  meaning: { flexGrow: 1, flexBasis: textRoom(150) },
  typed: { width: textRoom(72) },
}));

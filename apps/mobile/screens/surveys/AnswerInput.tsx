import { SCALE_POINTS, type Answer, type Question } from '@rare/core/contract/survey-questions';
import { chosenIn } from '@rare/core/rules/surveys/survey-answers';
import { unitOf } from '@rare/core/rules/surveys/survey-report';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { FieldProps } from '../../lib/forms/use-form';
import { dotted } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { makeStyles, pick } from '../../lib/theme/theme';
import { RADIUS } from '../../lib/theme/tokens';
import { surveysText } from '../../locales/surveys';
import { toggled } from '../common/forms/Chips';
import { FieldError } from '../common/forms/Field';
import { Column, Inline } from '../common/basics/layout';
import { Rows } from '../common/basics/Row';
import { Text } from '../common/basics/Text';
import { TextField } from '../common/forms/TextField';
import { Toggle } from '../common/forms/Toggle';
import { Touch } from '../common/basics/Touch';
import { WhenField } from '../common/forms/WhenField';
import { RecordOffer } from './RecordOffer';

const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props extends FieldProps<Answer> {
  question: Question;
}

function Scale({ question: { title, lowLabel, highLabel }, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const meanings: Record<number, string | null> = { 1: lowLabel, 5: highLabel };
  return (
    <Column gap="sm">
      <Inline role="radiogroup" aria-label={title}>
        {SCALE_POINTS.map((point) => (
          <Touch
            key={point}
            role="radio"
            label={dotted(String(point), meanings[point])}
            checked={value === point}
            onPress={() => onChange(point)}
            style={pick(styles, 'point', { chosen: value === point })}
          >
            <Text bold center tone={value === point ? 'onAccent' : 'text'}>
              {point}
            </Text>
          </Touch>
        ))}
      </Inline>
      <Inline aria-hidden spread gap="xl" align="flex-start">
        <Text variant="caption">{lowLabel}</Text>
        <Text variant="caption" style={styles.highEnd}>
          {highLabel}
        </Text>
      </Inline>
    </Column>
  );
}

function Options({ question: { type, title, options }, value, onChange }: Props): ReactElement {
  const several = type === 'multiple';
  // A draft may name an option that has since been edited away, and could not be unticked.
  const chosen = chosenIn(value).filter((id) => options.some((option) => option.id === id));
  return (
    <Column role={several ? 'group' : 'radiogroup'} aria-label={title}>
      <Rows>
        {options.map(({ id, label }) => (
          <Toggle
            key={id}
            kind={several ? 'checkbox' : 'radio'}
            label={label}
            value={chosen.includes(id)}
            onChange={() => onChange(several ? toggled(chosen, id) : id)}
          />
        ))}
      </Rows>
    </Column>
  );
}

/** The answer stays as it is typed, so that a slip is shown and never quietly read as something else. */
function NumberInput({ question, value, onChange, error }: Props): ReactElement {
  const t = useText(surveysText);
  const unit = unitOf(question, useLanguage());
  // A decimal keypad has no minus sign, which only the figures from records never need.
  const unsigned = question.fromRecords && question.fromRecords.figure !== 'measurement';
  return (
    <>
      <TextField
        label={unit ? t('numberIn', { unit }) : t('number')}
        keyboardType={unsigned ? 'decimal-pad' : SIGNED_KEYBOARD}
        value={String(value ?? '')}
        {...{ onChange, error }}
      />
      {question.fromRecords && <RecordOffer question={question} onUse={onChange} />}
    </>
  );
}

export function AnswerInput(props: Props): ReactElement {
  const t = useText(surveysText);
  const { question, value, onChange, error } = props;
  const typed = typeof value === 'string' ? value : '';
  if (question.type === 'number') return <NumberInput {...props} />;
  if (question.type === 'date') {
    const hint = t('dateHint');
    return <WhenField mode="date" label={t('date')} value={typed} {...{ hint, onChange, error }} />;
  }
  if (question.type === 'text') {
    return (
      <TextField
        multiline
        hideLabel
        label={question.title}
        hint={t('textHint')}
        value={typed}
        {...{ onChange, error }}
      />
    );
  }
  return (
    <>
      {question.type === 'scale' ? <Scale {...props} /> : <Options {...props} />}
      <FieldError error={error} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  point: {
    flex: 1,
    minHeight: 56,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  highEnd: { textAlign: 'right' },
}));

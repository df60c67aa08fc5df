import { namesToOffer, offeredAs, unitKey } from '@rare/core/rules/measurements/offered';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../../lib/i18n/format';
import { wordValue } from '../../../lib/i18n/measurements';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { seriesNamed, type Series } from '../../../lib/records/measurements';
import { textRoom } from '../../../lib/theme/text-scale';
import { useStarters } from '../../../lib/queries/guides';
import { measurementText } from '../../../locales/measurements';
import { IconButton } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Chip } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';

export interface TypedResult {
  /** Keeps a row itself when another is removed. */
  key: number;
  name: string;
  value: string;
  unit: string;
  referenceRange: string;
}

type FieldName = Exclude<keyof TypedResult, 'key'>;

export function blankResult(others: TypedResult[]): TypedResult {
  const key = Math.max(...others.map((other) => other.key)) + 1;
  return { key, name: '', value: '', unit: '', referenceRange: '' };
}

interface Props {
  result: TypedResult;
  place: number;
  /** The person's earlier measurements. Left out when one is edited, so that nothing is filled in. */
  known?: Series[];
  withRange: boolean;
  errorOf(name: FieldName): string | undefined;
  onChange(result: TypedResult): void;
  onRemove: (() => void) | false;
}

/** The unit of last time, or the usual one. One that differs by laboratory is never guessed. */
function usualUnit(name: string, known: Series[]): string {
  const [last] = seriesNamed(known, name);
  if (last) return last.latest.unit ?? '';
  const offered = offeredAs(name);
  return offered && !offered.unitVaries ? (offered.units[0] ?? '') : '';
}

/** One result of a test day. */
export function ResultFields(props: Props): ReactElement {
  const { result, place, known, withRange, errorOf, onChange, onRemove } = props;
  const t = useText(measurementText);
  const language = useLanguage();
  const starters = useStarters().measurements;
  const formats = useFormats();
  const number = place + 1;
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(136) };
  const field = (name: FieldName, label: string) => ({
    label: place === 0 ? label : `${label} ${number}`,
    value: result[name],
    error: errorOf(name),
    autoCorrect: false,
    onChange: (typed: string) => onChange({ ...result, [name]: typed }),
  });
  const rename = (name: string): void => {
    const follows = known && ['', usualUnit(result.name, known)].includes(result.unit);
    onChange({ ...result, name, unit: follows ? usualUnit(name, known) : result.unit });
  };

  const earlier = seriesNamed(known ?? [], result.name).map(({ latest }) => latest);
  const [last] = earlier;
  const own = (known ?? []).map(({ latest }) => latest.name);
  const isChosen = last !== undefined || offeredAs(result.name) !== undefined;
  const names =
    known && !isChosen ? namesToOffer({ own, starters, typed: result.name }, language) : [];
  const allUnits = [...(offeredAs(result.name)?.units ?? []), ...earlier.map(({ unit }) => unit)];
  const units = allUnits
    .filter((unit) => unit !== null)
    .filter((unit, at, all) => all.findIndex((other) => unitKey(other) === unitKey(unit)) === at)
    .filter((unit) => unitKey(unit) !== unitKey(result.unit));
  const offer = (choices: string[], choose: (choice: string) => void): ReactElement | false =>
    choices.length > 0 && (
      <Inline wrap>
        {choices.map((choice) => (
          <Chip key={choice} label={choice} onPress={() => choose(choice)} />
        ))}
      </Inline>
    );

  return (
    <Card>
      <TextField
        {...field('name', t('name'))}
        placeholder={t('nameHint')}
        onChange={rename}
        trailing={
          onRemove && (
            <IconButton bare icon="trash" label={t('remove', { number })} onPress={onRemove} />
          )
        }
      />
      {offer(names, rename)}
      <Inline wrap align="flex-start">
        <View style={half}>
          {/* A number pad has no < or /. */}
          <TextField
            keyboardType="numbers-and-punctuation"
            placeholder={t('valueHint')}
            {...field('value', t('value'))}
          />
        </View>
        <View style={half}>
          <TextField autoCapitalize="none" {...field('unit', t('unit'))} />
        </View>
      </Inline>
      {offer(units, (unit) => onChange({ ...result, unit }))}
      {last && (
        <Text variant="caption">
          {t('lastTime', { value: wordValue(last), date: formats.date(last.at) })}
        </Text>
      )}
      {withRange && (
        <TextField
          optional
          keyboardType="numbers-and-punctuation"
          hint={place === 0 ? t('rangeHint') : undefined}
          {...field('referenceRange', t('range'))}
        />
      )}
    </Card>
  );
}

import type { Amount, DoseRoute } from '@rare/core/contract/records/medications';
import { isGiven, isInjected, unitsFor } from '@rare/core/rules/medications/given';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { readNumber } from '@rare/core/rules/text/numbers';
import { excerpt, isBlank } from '@rare/core/rules/text/text';
import { useState, type ReactElement } from 'react';
import { isSameOnceSaved } from '../../lib/forms/edits';
import type { FieldProps } from '../../lib/forms/use-form';
import { useText } from '../../lib/i18n/text';
import { loadLastDetails } from '../../lib/records/doses';
import { useRecords } from '../../lib/records/use-records';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Column } from '../common/basics/layout';
import { Suggestions } from '../common/forms/Suggestions';
import { TextField } from '../common/forms/TextField';

const USUAL_SITES = ['leftArm', 'rightArm', 'abdomen', 'thigh'] as const;

/** An empty amount is the one that was due. */
export const NO_DETAILS = {
  doseText: '',
  units: '',
  lot: '',
  site: '',
  note: '',
  /** Stock is tracked and the amount is another, so what it used must be said. */
  needsUnits: false,
};
export type DetailValues = typeof NO_DETAILS;

export function detailValues({ log }: Dose): DetailValues {
  if (!log) return NO_DETAILS;
  return {
    ...NO_DETAILS,
    doseText: (log.planned && log.doseText) ?? '',
    units: log.planned ? String(log.units) : '',
    lot: log.lot ?? '',
    site: log.site ?? '',
    note: log.note ?? '',
  };
}

export function detailsInput({ units, needsUnits, ...texts }: DetailValues): object {
  const typed = Object.entries(texts).map(([name, text]) => [name, isBlank(text) ? null : text]);
  return {
    ...Object.fromEntries(typed),
    units: readNumber(units) ?? (needsUnits ? undefined : null),
  };
}

interface Props extends FieldProps<DetailValues> {
  medicine: { medicationId: string; route?: DoseRoute | null };
  due: Amount;
  /** A skipped dose has only a note. */
  skipped?: boolean;
  errorAt(name: string): string | undefined;
}

/** What was really given, with the last answers one tap away. For a tablet it opens on request. */
export function DetailFields(props: Props): ReactElement | null {
  const { medicine, due, skipped, value, onChange, errorAt } = props;
  const t = useText(doseText, isGiven(medicine));
  const { medicationId } = medicine;
  const [open, setOpen] = useState(isInjected(medicine) || !isSameOnceSaved(value, NO_DETAILS));
  const last = useRecords(['dose', 'refill'], ['lastDetails', medicationId], () =>
    loadLastDetails(medicationId),
  ).data;
  if (!open) {
    if (skipped) return null;
    return (
      <Button
        small
        kind="plain"
        icon="plus"
        label={t('addDetails')}
        onPress={() => setOpen(true)}
      />
    );
  }

  const setAmount = (typed: string): void => {
    const isOther = !isBlank(typed) && !isSameOnceSaved(typed, due.doseText);
    const units = String((isOther && unitsFor(typed, due)) || '');
    onChange({ ...value, doseText: typed, units, needsUnits: isOther && Boolean(last?.counted) });
  };
  const field = (
    name: 'doseText' | 'lot' | 'site' | 'note',
    label: string,
    recent: string[] = [],
    usual: string[] = [],
  ): ReactElement => {
    const set =
      name === 'doseText' ? setAmount : (text: string) => onChange({ ...value, [name]: text });
    const offered = [...new Set([...recent.slice(0, name === 'site' ? 4 : 2), ...usual])];
    const options = offered.map((text) => ({
      value: text,
      label: text === recent[0] ? t('lastOne', { value: excerpt(text, 40) }) : excerpt(text, 40),
    }));
    return (
      <Column gap="sm">
        <TextField
          optional
          label={label}
          placeholder={name === 'doseText' ? due.doseText : undefined}
          autoCorrect={name === 'note'}
          autoCapitalize={name === 'lot' ? 'characters' : 'none'}
          value={value[name]}
          onChange={set}
          error={errorAt(name)}
        />
        <Suggestions options={options} onPick={set} />
      </Column>
    );
  };
  const note = field('note', t('note'), last?.notes);
  if (skipped) return note;
  const sites = USUAL_SITES.map((key) => t(`site.${key}`));
  return (
    <>
      {field('doseText', t('amountGiven'), last?.amounts)}
      {last?.counted && !isBlank(value.doseText) && (
        <TextField
          inputMode="decimal"
          label={t('unitsUsed')}
          value={value.units}
          onChange={(units) => onChange({ ...value, units })}
          error={errorAt('units')}
        />
      )}
      {field('lot', t('lot'), last?.lots)}
      {(isInjected(medicine) || value.site !== '') && field('site', t('site'), last?.sites, sites)}
      {note}
    </>
  );
}

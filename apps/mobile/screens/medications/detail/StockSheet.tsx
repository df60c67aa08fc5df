import { stockInput } from '@rare/core/contract/records/medication-forms';
import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { currentSchedule, slotsInOrder } from '@rare/core/rules/medications/regimen';
import { plannedUses, warningLevel } from '@rare/core/rules/medications/stock';
import { readNumber } from '@rare/core/rules/text/numbers';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { saveStock, stopTrackingStock } from '../../../lib/records/medications';
import { toastWithUndo } from '../../../lib/undo';
import { commonText } from '../../../locales/common';
import { medicationText } from '../../../locales/medications';
import { Button } from '../../common/basics/Button';
import { Inline } from '../../common/basics/layout';
import { Submit } from '../../common/forms/Submit';
import { TextField } from '../../common/forms/TextField';
import { Sheet } from '../../common/overlays/Sheet';
import type { MedicationProps } from '../WithMedication';

type Typed = Record<string, string>;

/** The numbers typed for the amounts that the schedule has now. */
function readEach(shown: Typed, typed: Typed): object {
  return Object.fromEntries(
    Object.entries(shown).map(([key, units]) => [key, readNumber(typed[key] ?? units)]),
  );
}

/** Counts or refills the stock, and asks what each amount uses of it. */
export function StockSheet(props: MedicationProps & { onClose(): void }): ReactElement {
  const { regimen, stock, now, onClose } = props;
  const t = useText(medicationText, isGiven(regimen.medication));
  const common = useText(commonText);
  const formats = useFormats();
  const today = dayOf(now);
  const schedule = currentSchedule(regimen, today);
  const asNeeded = schedule.rhythm.type === 'asNeeded';
  const ownUnits = (asNeeded ? [] : slotsInOrder(schedule)).flatMap(({ time, amount }) =>
    amount ? [[time, `${amount.unitsPerDose}`] as const] : [],
  );
  const uses = plannedUses(schedule);
  const stored = {
    left: `${stock?.left ?? ''}`,
    added: '',
    unitsPerDose: `${schedule.unitsPerDose}`,
    unitsByTime: Object.fromEntries(ownUnits),
    unitsByStep: Object.fromEntries(
      uses.map((use) => [use.key, stock && !use.isGuessed ? `${use.unitsPerDose}` : '']),
    ),
    refillLeadDays: `${regimen.medication.refillLeadDays ?? ''}`,
    warnAtUnits: `${warningLevel(regimen, today) ?? ''}`,
  };
  const form = useForm({
    schema: stockInput,
    stored,
    describe: {
      left: t('leftNow'),
      unitsPerDose: t('unitsPerDose'),
      unitsByTime: t('unitsPerDose'),
      unitsByStep: t('planned'),
      refillLeadDays: t('leadDays'),
      warnAtUnits: t('warnAt'),
    },
    toInput: (values) => ({
      left: readNumber(values.left),
      added: readNumber(values.added) ?? 0,
      unitsPerDose: readNumber(values.unitsPerDose),
      unitsByTime: readEach(stored.unitsByTime, values.unitsByTime),
      unitsByStep: readEach(stored.unitsByStep, values.unitsByStep),
      refillLeadDays: readNumber(values.refillLeadDays, 'whole'),
      warnAtUnits: asNeeded ? readNumber(values.warnAtUnits) : undefined,
    }),
    async onSubmit(input) {
      await saveStock(regimen, input, stock?.left);
      onClose();
      toast(common('saved'));
    },
  });
  const stopTracking = async (): Promise<void> => {
    const undo = await stopTrackingStock(regimen.medication.id);
    onClose();
    toastWithUndo(t('trackingStopped'), undo);
  };
  const unitsField = (
    group: 'unitsByTime' | 'unitsByStep',
    key: string,
    label: string,
  ): ReactElement => (
    <TextField
      key={key}
      inputMode="decimal"
      label={label}
      value={form.values[group][key] ?? stored[group][key] ?? ''}
      error={form.errorAt(`${group}.${key}`)}
      onChange={(typed) => form.set({ [group]: { ...form.values[group], [key]: typed } })}
    />
  );
  return (
    <Sheet title={t(stock ? 'updateStock' : 'trackStock')} onClose={onClose}>
      <TextField
        inputMode="decimal"
        label={t('leftNow')}
        hint={t('leftHint')}
        {...form.field('left')}
      />
      {stock && (
        <TextField optional inputMode="decimal" label={t('added')} {...form.field('added')} />
      )}
      <Inline wrap align="flex-start">
        <TextField
          grow
          inputMode="decimal"
          label={t('unitsPerDose')}
          {...form.field('unitsPerDose')}
        />
        <TextField
          grow
          inputMode={asNeeded ? 'decimal' : 'numeric'}
          label={t(asNeeded ? 'warnAt' : 'leadDays')}
          hint={t('leadHint')}
          {...form.field(asNeeded ? 'warnAtUnits' : 'refillLeadDays')}
        />
      </Inline>
      {ownUnits.map(([time]) => unitsField('unitsByTime', time, t('unitsAt', { time })))}
      {uses.map(({ key, fromDate, time, doseText }) => {
        const dose = dotted(doseText, time);
        return unitsField(
          'unitsByStep',
          key,
          t('unitsFrom', { date: formats.date(fromDate), dose }),
        );
      })}
      <Submit form={form} />
      {stock && <Button kind="plain" label={t('stopTracking')} onPress={stopTracking} />}
    </Sheet>
  );
}

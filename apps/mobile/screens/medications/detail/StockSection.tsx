import { stockInput } from '@rare/core/contract/records/medication-forms';
import { dayOf } from '@rare/core/rules/local-time';
import { currentSchedule, slotsInOrder } from '@rare/core/rules/medications/regimen';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { typedNumber, useForm } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { saveStock, stopTrackingStock } from '../../../lib/records/medications';
import { commonText } from '../../../locales/common';
import { medicationText } from '../../../locales/medications';
import { Banner } from '../../common/basics/Banner';
import { Button } from '../../common/basics/Button';
import { Card, Stat } from '../../common/basics/Card';
import { Submit } from '../../common/forms/Submit';
import { Inline, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import type { MedicationProps } from '../WithMedication';

function StockSheet(props: MedicationProps & { onClose(): void }): ReactElement {
  const { regimen, stock, now, onClose } = props;
  const t = useText(medicationText);
  const common = useText(commonText);
  const finish = (): void => {
    onClose();
    toast(common('saved'));
  };
  const schedule = currentSchedule(regimen, dayOf(now));
  const ownUnits = (schedule.rhythm.type === 'asNeeded' ? [] : slotsInOrder(schedule)).flatMap(
    ({ time, amount }) => (amount ? [[time, String(amount.unitsPerDose)] as const] : []),
  );
  const form = useForm({
    schema: stockInput,
    initialValues: {
      left: `${stock?.left ?? ''}`,
      added: '',
      unitsPerDose: `${schedule.unitsPerDose}`,
      unitsByTime: Object.fromEntries(ownUnits),
      refillLeadDays: `${regimen.medication.refillLeadDays ?? ''}`,
    },
    toInput: (values) => ({
      left: typedNumber(values.left),
      added: typedNumber(values.added) ?? 0,
      unitsPerDose: typedNumber(values.unitsPerDose),
      unitsByTime: Object.fromEntries(
        Object.entries(values.unitsByTime).map(([time, units]) => [time, typedNumber(units)]),
      ),
      refillLeadDays: typedNumber(values.refillLeadDays),
    }),
    onSubmit: (input) => saveStock(regimen, input, stock?.left).then(finish),
  });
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
          inputMode="numeric"
          label={t('leadDays')}
          hint={t('leadHint')}
          {...form.field('refillLeadDays')}
        />
      </Inline>
      {Object.entries(form.values.unitsByTime).map(([time, units]) => (
        <TextField
          key={time}
          inputMode="decimal"
          label={t('unitsAt', { time })}
          value={units}
          error={form.errorAt(`unitsByTime.${time}`)}
          onChange={(typed) =>
            form.set({ unitsByTime: { ...form.values.unitsByTime, [time]: typed } })
          }
        />
      ))}
      <Submit form={form} />
      {stock && (
        <Button
          kind="plain"
          label={t('stopTracking')}
          onPress={() => stopTrackingStock(regimen.medication.id).then(finish)}
        />
      )}
    </Sheet>
  );
}

export function StockSection(props: MedicationProps): ReactElement {
  const t = useText(medicationText);
  const formats = useFormats();
  const [editing, setEditing] = useState(false);
  const { stock } = props;
  const edit = (): void => setEditing(true);
  return (
    <Section title={t('stock')}>
      {stock ? (
        <Card>
          <Inline wrap align="stretch">
            <Stat value={formats.number(stock.left)} label={t('unitsLeft')} />
            {stock.runsOutOn && <Stat value={`${stock.daysLeft}`} label={t('lasts')} />}
            {stock.runsOutOn && <Stat value={formats.day(stock.runsOutOn)} label={t('runsOut')} />}
          </Inline>
          {stock.low && <Banner kind="warning" message={t('refillNow')} />}
          {!stock.low && stock.remindOn && (
            <Text variant="caption">{t('remindOn', { date: formats.date(stock.remindOn) })}</Text>
          )}
          <Button kind="outline" icon="plus" label={t('updateStock')} onPress={edit} />
        </Card>
      ) : (
        <Rows>
          <Row
            icon="prescription-bottle"
            title={t('trackStock')}
            caption={t('trackStockCaption')}
            onPress={edit}
          />
        </Rows>
      )}
      {editing && <StockSheet {...props} onClose={() => setEditing(false)} />}
    </Section>
  );
}

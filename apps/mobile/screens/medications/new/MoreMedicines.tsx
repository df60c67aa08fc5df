import { MAX_MORE_MEDICINES } from '@rare/core/contract/records/medication-forms';
import { useState, type ReactElement } from 'react';
import type { Form } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { medicationFormText } from '../../../locales/medication-form';
import { MedicineField } from '../../catalogues/MedicineField';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Inline } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { MultiChips } from '../../common/forms/Chips';
import { TextField } from '../../common/forms/TextField';
import { DirectionFields } from '../form/DirectionFields';
import { ANOTHER, type OwnValues, type PrescriptionValues } from './prescription';

interface Props {
  form: Form<PrescriptionValues>;
}

function setOwn({ values, set }: Props['form'], index: number, change: Partial<OwnValues>): void {
  set({ more: values.more.map((own, at) => (at === index ? { ...own, ...change } : own)) });
}

/** The other medicines of the prescription: a name and a dose each. */
export function MoreMedicines({ form }: Props): ReactElement {
  const t = useText(medicationFormText);
  const { more } = form.values;
  const [added, setAdded] = useState<number>();
  // Cards are made anew after a removal, so that none inherits what another had open.
  const [removals, setRemovals] = useState(0);
  const add = (): void => {
    setAdded(more.length);
    form.set({ more: [...more, ANOTHER] });
  };
  const remove = (index: number): void => {
    setAdded(undefined);
    setRemovals(removals + 1);
    form.set({ more: more.filter((_, at) => at !== index) });
  };
  return (
    <>
      {more.map((own, index) => {
        const number = index + 2;
        const set = (change: Partial<OwnValues>): void => setOwn(form, index, change);
        const errorAt = (name: string): string | undefined => form.errorAt(`more.${index}.${name}`);
        return (
          <Card key={`${removals} ${index}`}>
            <MedicineField
              autoFocus={index === added}
              label={t('medicineNumber', { number })}
              value={own.medicine}
              onChange={(medicine) => set({ medicine })}
              error={errorAt('name')}
            />
            <TextField
              label={t('doseNumber', { number })}
              placeholder={t('doseExample')}
              value={own.doseText}
              onChange={(doseText) => set({ doseText })}
              error={errorAt('doseText')}
            />
            <DirectionFields values={own} set={set} error={errorAt('instructions')} />
            <Inline>
              <Button
                small
                kind="plain"
                icon="xmark"
                label={t('removeMedicine', { number })}
                onPress={() => remove(index)}
              />
            </Inline>
          </Card>
        );
      })}
      {more.length < MAX_MORE_MEDICINES && (
        <Button small kind="outline" icon="plus" label={t('addAnother')} onPress={add} />
      )}
      {more.length > 0 && <Text variant="caption">{t('shared')}</Text>}
    </>
  );
}

/** Which of the shared times each medicine is taken at. It opens on request. */
export function TimesByMedicine({ form }: Props): ReactElement | null {
  const t = useText(medicationFormText);
  const [asked, setAsked] = useState(false);
  const { more, times, rhythm } = form.values;
  const medicines = [form.values, ...more];
  const differ = medicines.some(({ skips }) => skips.length > 0);
  if (more.length === 0 || rhythm === 'asNeeded' || (times.length < 2 && !differ)) return null;
  if (!asked && !differ) {
    return (
      <Inline>
        <Button
          small
          kind="plain"
          icon="plus"
          label={t('someTimes')}
          onPress={() => setAsked(true)}
        />
      </Inline>
    );
  }
  const places = times.map((_, at) => at);
  const without = (some: number[]): number[] => places.filter((at) => !some.includes(at));
  return (
    <>
      {medicines.map(({ medicine, skips }, index) => (
        <MultiChips
          key={index}
          label={medicine.name.trim() || t('medicineNumber', { number: index + 1 })}
          options={times.map((label, value) => ({ value, label }))}
          value={without(skips)}
          onChange={(kept) => {
            setAsked(true);
            if (index === 0) form.set({ skips: without(kept) });
            else setOwn(form, index - 1, { skips: without(kept) });
          }}
          error={
            skips.length === times.length
              ? form.errorAt(index === 0 ? 'times' : `more.${index - 1}.times`)
              : undefined
          }
        />
      ))}
    </>
  );
}

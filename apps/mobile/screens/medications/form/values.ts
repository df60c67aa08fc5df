import type { Rhythm } from '@rare/core/contract/records/medications';
import { dayOf } from '@rare/core/rules/local-time';
import { currentSchedule, type Regimen } from '@rare/core/rules/medications/regimen';
import { openDoses } from '@rare/core/rules/medications/schedule';
import { typedNumber } from '../../../lib/forms/use-form';
import type { MedicineChoice } from '../../catalogues/MedicineField';
import { timesInput, timesValues, type TimesValues } from './times-values';

type Interval = Extract<Rhythm, { type: 'interval' }>;

/** The form as typed. Each rhythm keeps its fields while another is looked at. */
export interface MedicationValues extends TimesValues {
  personId: string | null;
  medicine: MedicineChoice;
  doseText: string;
  hospitalName: string;
  rhythm: Rhythm['type'];
  days: number[];
  every: string;
  unit: Interval['unit'];
  lateMovesNext: boolean;
  daysOn: string;
  daysOff: string;
  /** Empty until chosen. It then follows the start date, or today once that has passed. */
  anchor: string;
  startDate: string;
  endDate: string;
  tracksStock: boolean;
  stock: string;
  unitsPerDose: string;
}

export function blankValues(personId: string | null, today: string): MedicationValues {
  return {
    personId,
    medicine: { name: '', catalogueId: null },
    doseText: '',
    hospitalName: '',
    rhythm: 'daily',
    days: [],
    every: '2',
    unit: 'week',
    lateMovesNext: false,
    daysOn: '21',
    daysOff: '7',
    anchor: '',
    times: ['08:00'],
    varies: false,
    amounts: [],
    startDate: today,
    endDate: '',
    tracksStock: false,
    stock: '',
    unitsPerDose: '1',
  };
}

function rhythmValues(regimen: Regimen, rhythm: Rhythm, now: Date): Partial<MedicationValues> {
  switch (rhythm.type) {
    case 'weekdays':
      return { days: rhythm.days };
    case 'interval': {
      const [next] = openDoses(regimen, now);
      const { unit, lateMovesNext } = rhythm;
      return { every: `${rhythm.every}`, unit, lateMovesNext, anchor: next?.date ?? rhythm.anchor };
    }
    case 'cycle':
      return { daysOn: `${rhythm.daysOn}`, daysOff: `${rhythm.daysOff}`, anchor: rhythm.anchor };
    default:
      return {};
  }
}

export function valuesOf(regimen: Regimen, now: Date): MedicationValues {
  const { personId, name, catalogueId, hospitalName } = regimen.medication;
  const schedule = currentSchedule(regimen, dayOf(now));
  return {
    ...blankValues(personId, schedule.startDate),
    medicine: { name, catalogueId },
    hospitalName: hospitalName ?? '',
    doseText: schedule.doseText,
    rhythm: schedule.rhythm.type,
    ...rhythmValues(regimen, schedule.rhythm, now),
    ...(schedule.slots.length > 0 && timesValues(schedule)),
    endDate: schedule.endDate ?? '',
    unitsPerDose: `${schedule.unitsPerDose}`,
  };
}

export function anchorOf({ anchor, startDate }: MedicationValues): string {
  const today = dayOf(new Date());
  return anchor || (startDate > today ? startDate : today);
}

function rhythmInput(values: MedicationValues): object {
  const { rhythm: type, unit, lateMovesNext } = values;
  return {
    type,
    days: [...values.days].sort(),
    every: typedNumber(values.every),
    unit,
    lateMovesNext,
    daysOn: typedNumber(values.daysOn),
    daysOff: typedNumber(values.daysOff),
    anchor: anchorOf(values),
  };
}

/** What an edit started from. */
export interface Before {
  values: MedicationValues;
  rhythm: Rhythm;
}

export function toMedicationInput(values: MedicationValues, before?: Before): object {
  const rhythm = rhythmInput(values);
  // The form shows a series by its next dose. Left alone, it keeps counting from its first.
  const isUntouched =
    before && JSON.stringify(rhythm) === JSON.stringify(rhythmInput(before.values));
  return {
    personId: values.personId,
    ...values.medicine,
    hospitalName: values.hospitalName,
    doseText: values.doseText,
    unitsPerDose: before || values.tracksStock ? typedNumber(values.unitsPerDose) : 1,
    rhythm: isUntouched ? before.rhythm : rhythm,
    ...(values.rhythm === 'asNeeded' ? { times: [] } : timesInput(values)),
    startDate: values.startDate,
    endDate: values.endDate || null,
    // An empty count is asked for, not taken as no count.
    stock: values.tracksStock ? (typedNumber(values.stock) ?? undefined) : null,
  };
}

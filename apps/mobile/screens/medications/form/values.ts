import type { Interval, Rhythm, DoseRoute } from '@rare/core/contract/records/medications';
import { dayOf } from '@rare/core/rules/local-time';
import { keptAnchor } from '@rare/core/rules/medications/medication-edits';
import { currentSchedule, type Regimen } from '@rare/core/rules/medications/regimen';
import { readNumber } from '@rare/core/rules/text/numbers';
import { isBlank } from '@rare/core/rules/text/text';
import type { MedicineChoice } from '../../catalogues/MedicineField';
import { timesInput, timesValues, usualAmount, type TimesValues } from './times-values';

export interface Directions {
  route: DoseRoute;
  instructions: string;
}

/** The form as typed. Each rhythm keeps its fields while another is looked at. */
export interface MedicationValues extends TimesValues, Directions {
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
  /** Empty until chosen. A series then goes on as it was, and a new one begins at the start date or today. */
  anchor: string;
  startDate: string;
  endDate: string;
  tracksStock: boolean;
  stock: string;
  unitsPerDose: string;
  leastGapHours: string;
  mostIn24Hours: string;
  mustNotMiss: boolean;
}

export function blankValues(personId: string | null, today: string): MedicationValues {
  return {
    personId,
    medicine: { name: '', catalogueId: null },
    doseText: '',
    route: 'oral',
    instructions: '',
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
    leastGapHours: '',
    mostIn24Hours: '',
    mustNotMiss: false,
  };
}

function rhythmValues(rhythm: Rhythm): Partial<MedicationValues> {
  switch (rhythm.type) {
    case 'weekdays':
      return { days: rhythm.days };
    case 'interval':
      return { every: `${rhythm.every}`, unit: rhythm.unit, lateMovesNext: rhythm.lateMovesNext };
    case 'cycle':
      return { daysOn: `${rhythm.daysOn}`, daysOff: `${rhythm.daysOff}`, anchor: rhythm.anchor };
    default:
      return {};
  }
}

export function valuesOf(regimen: Regimen, now: Date): MedicationValues {
  const { personId, name, catalogueId, hospitalName, leastGapMinutes } = regimen.medication;
  const schedule = currentSchedule(regimen, dayOf(now));
  return {
    ...blankValues(personId, schedule.startDate),
    medicine: { name, catalogueId },
    route: regimen.medication.route ?? 'oral',
    instructions: regimen.medication.instructions ?? '',
    hospitalName: hospitalName ?? '',
    doseText: schedule.doseText,
    rhythm: schedule.rhythm.type,
    ...rhythmValues(schedule.rhythm),
    ...(schedule.slots.length > 0 && timesValues(schedule)),
    endDate: schedule.endDate ?? '',
    unitsPerDose: `${schedule.unitsPerDose}`,
    leastGapHours: leastGapMinutes ? `${Number((leastGapMinutes / 60).toFixed(2))}` : '',
    mostIn24Hours: `${regimen.medication.mostIn24Hours ?? ''}`,
    mustNotMiss: regimen.medication.mustNotMiss ?? false,
  };
}

export function anchorOf({ anchor, startDate }: MedicationValues): string {
  const today = dayOf(new Date());
  return anchor || (startDate > today ? startDate : today);
}

/** The medication that a form edits. */
interface Edited {
  regimen: Regimen;
  now: Date;
}

function rhythmInput(values: MedicationValues, edited?: Edited): object {
  const { rhythm: type, unit, lateMovesNext } = values;
  const every = readNumber(values.every, 'whole');
  const goesOn = edited && type === 'interval' && values.anchor === '' && typeof every === 'number';
  const kept = goesOn && keptAnchor(edited.regimen, { every, unit, lateMovesNext }, edited.now);
  return {
    type,
    days: [...values.days].sort(),
    every,
    unit,
    lateMovesNext,
    daysOn: readNumber(values.daysOn, 'whole'),
    daysOff: readNumber(values.daysOff, 'whole'),
    anchor: kept || anchorOf(values),
  };
}

function optionsInput(values: MedicationValues): object {
  if (values.rhythm !== 'asNeeded')
    return { leastGapMinutes: null, mostIn24Hours: null, mustNotMiss: values.mustNotMiss };
  const hours = readNumber(values.leastGapHours);
  return {
    leastGapMinutes: typeof hours === 'number' ? Math.round(hours * 60) : hours,
    mostIn24Hours: readNumber(values.mostIn24Hours, 'whole'),
    mustNotMiss: false,
  };
}

export function toMedicationInput(values: MedicationValues, edited?: Edited): object {
  const hasTimes = values.rhythm !== 'asNeeded';
  const { doseText, unitsPerDose } = usualAmount(values, hasTimes);
  return {
    personId: values.personId,
    ...values.medicine,
    route: values.route === 'oral' ? null : values.route,
    instructions: isBlank(values.instructions) ? null : values.instructions,
    hospitalName: values.hospitalName,
    doseText,
    unitsPerDose: edited || values.tracksStock ? unitsPerDose : 1,
    rhythm: rhythmInput(values, edited),
    ...(hasTimes ? timesInput(values) : { times: [] }),
    ...optionsInput(values),
    startDate: values.startDate,
    endDate: values.endDate || null,
    // An empty count is asked for, not taken as no count.
    stock: values.tracksStock ? (readNumber(values.stock) ?? undefined) : null,
  };
}

import { isBlank } from '@rare/core/rules/text/text';
import { blankValues, toMedicationInput, type MedicationValues } from '../form/values';

/** What each medicine of a prescription has of its own. */
export interface OwnValues extends Pick<
  MedicationValues,
  'medicine' | 'doseText' | 'route' | 'instructions'
> {
  /** The places of the shared times at which it is not taken. */
  skips: number[];
}

/** The form is the first medicine's. The others take their schedule and hospital from it. */
export interface PrescriptionValues extends MedicationValues, OwnValues {
  more: OwnValues[];
}

export const ANOTHER: OwnValues = {
  medicine: { name: '', catalogueId: null },
  doseText: '',
  route: 'oral',
  instructions: '',
  skips: [],
};

export function blankPrescription(personId: string | null, today: string): PrescriptionValues {
  return { ...blankValues(personId, today), skips: [], more: [] };
}

/** A change to the form, in which the skipped times follow a time that is moved, added or removed. */
export function withSkipsKept(
  values: PrescriptionValues,
  change: Partial<PrescriptionValues>,
): Partial<PrescriptionValues> {
  const { times } = change;
  if (!times) return change;
  const moved = times.filter((time, at) => time !== values.times[at]).length;
  if (times.length === values.times.length && moved <= 1) return change;
  const follow = (skips: number[]): number[] =>
    skips.map((at) => times.indexOf(values.times[at] ?? '')).filter((at) => at >= 0);
  const more = values.more.map((own) => ({ ...own, skips: follow(own.skips) }));
  return { ...change, skips: follow(values.skips), more };
}

function inputOf(values: MedicationValues, skips: number[]): object {
  const isKept = (_: unknown, at: number): boolean => !skips.includes(at);
  const { times, amounts } = values;
  return toMedicationInput({
    ...values,
    times: times.filter(isKept),
    amounts: amounts.filter(isKept),
  });
}

export function toPrescriptionInput(values: PrescriptionValues): object {
  const shared = {
    ...values,
    varies: false,
    tracksStock: false,
    leastGapHours: '',
    mostIn24Hours: '',
  };
  const more = values.more.map((own) =>
    [own.medicine.name, own.doseText, own.instructions].every(isBlank)
      ? null
      : inputOf({ ...shared, ...own }, own.skips),
  );
  return { ...inputOf(values, more.length > 0 ? values.skips : []), more };
}

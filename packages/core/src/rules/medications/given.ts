import type { DoseDetails } from '../../contract/records/medication-forms';
import type { Amount, DoseLog, DoseRoute } from '../../contract/records/medications';
import { readNumber } from '../text/numbers';

/** Whether any of these is given and not swallowed, for which Korean has another verb. */
export function isGiven(...medicines: { route?: DoseRoute | null }[]): boolean {
  return medicines.some(({ route }) => (route ?? 'oral') !== 'oral');
}

export function isInjected({ route }: { route?: DoseRoute | null }): boolean {
  return route === 'injection' || route === 'infusion';
}

function measureOf(doseText: string): { size: number; unit: string } | undefined {
  const [, digits = '', unit = ''] = /^([\d.,/ ¼-¾]+)(\D*)$/.exec(doseText.trim()) ?? [];
  const size = readNumber(digits);
  if (typeof size !== 'number' || size === 0) return undefined;
  return { size, unit: unit.toLowerCase().replace(/\s|s$/g, '') };
}

/**
 * What an amount uses of the stock, in proportion to one whose use is known. Undefined unless both
 * are one number in the same unit.
 */
export function unitsFor(doseText: string, known: Amount): number | undefined {
  const wanted = measureOf(doseText);
  const usual = measureOf(known.doseText);
  if (!wanted || wanted.unit !== usual?.unit) return undefined;
  const units = Math.round((known.unitsPerDose * wanted.size * 1000) / usual.size) / 1000;
  return units >= 0.01 && units <= 10_000 ? units : undefined;
}

interface Shown {
  doseText: string;
  units: number;
  log: DoseLog | null;
}

export function amountDue({ doseText, units, log }: Shown): Amount {
  return log?.planned ?? { doseText, unitsPerDose: units };
}

type Given = Pick<DoseLog, 'doseText' | 'units' | 'planned' | 'note' | 'lot' | 'site'>;

/** The part of a log that says what was given. A skipped dose keeps only its note. */
export function whatWasGiven(dose: Shown, state: DoseLog['state'], details?: DoseDetails): Given {
  const due = amountDue(dose);
  const { note, lot, site } = details ?? dose.log ?? {};
  const noted = note ? { note } : {};
  if (state === 'skipped') return { doseText: due.doseText, units: due.unitsPerDose, ...noted };
  const stated = details ?? dose;
  const doseText = stated.doseText ?? due.doseText;
  return {
    doseText,
    units: stated.units ?? unitsFor(doseText, due) ?? due.unitsPerDose,
    ...(doseText !== due.doseText && { planned: due }),
    ...(lot && { lot }),
    ...(site && { site }),
    ...noted,
  };
}

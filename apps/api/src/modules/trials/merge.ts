import type { TrialLocation, TrialPhase, TrialStatus } from '@rare/core/contract/trials';

/** What a file or an editor can say about a trial. */
export interface TrialFacts {
  title: string;
  summary: string | null;
  intervention: string | null;
  sponsor: string | null;
  phase: TrialPhase | null;
  status: TrialStatus;
  countries: string[];
  locations: TrialLocation[];
  enrolment: number | null;
  conditions: string[];
  link: string | null;
}

export interface DatedFacts extends TrialFacts {
  fieldDates: Record<string, string>;
}

export function noFacts(registryId: string): DatedFacts {
  const lists = { countries: [], locations: [], conditions: [] };
  const unknown = {
    summary: null,
    intervention: null,
    sponsor: null,
    phase: null,
    enrolment: null,
    link: null,
  };
  return { title: registryId, status: 'unknown', ...lists, ...unknown, fieldDates: {} };
}

const canonical = (value: unknown): string => JSON.stringify(value, ['place', 'country']);

export const isSameFact = (a: unknown, b: unknown): boolean => canonical(a) === canonical(b);

/**
 * Settles two files of one date that disagree, the same way in either order: the fuller value
 * wins. The registry turns a status to "unknown" without changing the date, so that wins too.
 */
function winsTie(offered: unknown, stored: unknown): boolean {
  if (offered === 'unknown' || stored === 'unknown') return offered === 'unknown';
  const a = canonical(offered);
  const b = canonical(stored);
  return a.length === b.length ? a > b : a.length > b.length;
}

/**
 * Takes each offered field that is at least as new as the stored one. A field that is not offered
 * stays. `date` is '' for an undated file, which replaces only what other undated files gave.
 */
export function mergeFacts<Stored extends DatedFacts>(
  stored: Stored,
  offered: Partial<TrialFacts>,
  date: string,
): Stored {
  const merged = { ...stored, fieldDates: { ...stored.fieldDates } };
  for (const [field, value] of Object.entries(offered)) {
    const storedDate = stored.fieldDates[field] ?? '';
    if (value === undefined || date < storedDate) continue;
    if (date !== '' && date === storedDate && !winsTie(value, Reflect.get(stored, field))) continue;
    Object.assign(merged, { [field]: value });
    merged.fieldDates[field] = date;
  }
  return merged;
}

/** The latest date that a file or an editor gave. A file's is a day, and an editor's a moment. */
export function latestDate({ fieldDates }: DatedFacts, by: 'file' | 'editor'): string {
  return Object.values(fieldDates)
    .filter((date) => date.includes('T') === (by === 'editor'))
    .reduce((latest, date) => (date > latest ? date : latest), '');
}

import type { ImportProblemCode } from '@rare/core/contract/import-problems';
import type { TrialLocation, TrialPhase, TrialStatus } from '@rare/core/contract/trials';
import { readWholeDate } from '@rare/core/rules/text/dates';
import { isStorable, tidyText, normalized } from '@rare/core/rules/text/text';
import { refuseRow, type ImportRow } from '../imports/importer';
import type { TrialFacts } from './merge';

/** A study in the registry's own words, from JSON or CSV. Any part may be missing. */
export interface RawStudy {
  id?: string;
  title?: string;
  summary?: string;
  status?: string;
  updated?: string;
  sponsor?: string;
  studyType?: string;
  phases?: string[];
  enrolment?: string;
  conditions?: string[];
  interventions?: string[];
  locations?: TrialLocation[];
}

export interface Study {
  registryId: string;
  /** The day of its last update, or '' when the file has none. */
  date: string;
  facts: Partial<TrialFacts>;
}

const STATUSES: Record<string, TrialStatus> = {
  RECRUITING: 'recruiting',
  NOTYETRECRUITING: 'not_yet_recruiting',
  ENROLLINGBYINVITATION: 'enrolling_by_invitation',
  ACTIVENOTRECRUITING: 'active_not_recruiting',
  COMPLETED: 'completed',
  SUSPENDED: 'suspended',
  TERMINATED: 'terminated',
  WITHDRAWN: 'withdrawn',
  AVAILABLE: 'expanded_access',
  TEMPORARILYNOTAVAILABLE: 'expanded_access_paused',
  NOLONGERAVAILABLE: 'expanded_access_ended',
  APPROVEDFORMARKETING: 'approved',
  WITHHELD: 'unknown',
  UNKNOWN: 'unknown',
  UNKNOWNSTATUS: 'unknown',
};

const PHASES: Record<string, TrialPhase> = {
  EARLYPHASE1: 'early_1',
  PHASE1: '1',
  PHASE1PHASE2: '1/2',
  PHASE2: '2',
  PHASE2PHASE3: '2/3',
  PHASE3: '3',
  PHASE4: '4',
  NA: 'n/a',
  NOTAPPLICABLE: 'n/a',
};

const LIMITS = {
  title: 600,
  summary: 10_000,
  sponsor: 300,
  item: 600,
  items: 5000,
  enrolment: 1e9,
};

class Unreadable extends Error {
  constructor(
    readonly field: string,
    readonly value: string,
    readonly code: ImportProblemCode = 'invalid_value',
  ) {
    super(field);
  }
}

const codeOf = (words: string): string => words.toUpperCase().replace(/[^A-Z0-9]/g, '');

function lookUp<Value>(
  field: string,
  table: Record<string, Value>,
  words?: string,
): Value | undefined {
  if (!words?.trim()) return undefined;
  const value = table[codeOf(words)];
  if (value === undefined) throw new Unreadable(field, words);
  return value;
}

function readText(field: string, max: number, raw?: string): string | undefined {
  const text = tidyText(raw ?? '');
  if (text.length > max || !isStorable(text)) throw new Unreadable(field, text);
  return text || undefined;
}

function readList<Item>(field: string, items?: (Item | undefined)[]): Item[] | undefined {
  const given = items?.filter((item) => item !== undefined) ?? [];
  if (given.length > LIMITS.items) throw new Unreadable(field, String(given.length));
  return given.length > 0 ? given : undefined;
}

function readDay(raw = ''): string {
  if (raw.trim() === '') return '';
  const day = readWholeDate(raw);
  if (day?.length === 'YYYY-MM-DD'.length && day >= '1990') return day;
  throw new Unreadable('Last Update Posted', raw, 'unclear_date');
}

function readCount(raw = ''): number | undefined {
  const typed = normalized(raw, 'NFKC').trim();
  if (/^(n\/?a|-)?$/i.test(typed)) return undefined;
  const grouped = /^\d{1,3}([,.\s']\d{3})+$/.test(typed);
  const count = Number(grouped ? typed.replace(/\D/g, '') : typed.replace(',', '.'));
  if (Number.isInteger(count) && count >= 0 && count <= LIMITS.enrolment) return count;
  throw new Unreadable('Enrollment', raw);
}

function readFacts(raw: RawStudy): Partial<TrialFacts> {
  const texts = (field: string, items?: string[]): string[] | undefined =>
    readList(field, [...new Set(items?.map((item) => readText(field, LIMITS.item, item)))]);
  const locations = readList(
    'Locations',
    raw.locations?.map(({ place, country }) => ({
      place: readText('Locations', LIMITS.item, place) ?? '',
      country,
    })),
  );
  const hasNoPhases = /^(OBSERVATIONAL|EXPANDEDACCESS)/.test(codeOf(raw.studyType ?? ''));
  return {
    title: readText('Study Title', LIMITS.title, raw.title),
    // The JSON's text is Markdown, with escapes that the CSV's lacks.
    summary: readText('Brief Summary', LIMITS.summary, raw.summary?.replace(/\\([^\w\s])/g, '$1')),
    sponsor: readText('Sponsor', LIMITS.sponsor, raw.sponsor),
    status: lookUp('Study Status', STATUSES, raw.status),
    phase:
      lookUp('Phases', PHASES, raw.phases?.toSorted().join('|')) ??
      (hasNoPhases ? 'n/a' : undefined),
    enrolment: readCount(raw.enrolment),
    conditions: texts('Conditions', raw.conditions),
    intervention: texts('Interventions', raw.interventions)?.join('\n'),
    locations,
    countries: readList(
      'Locations',
      [...new Set(locations?.flatMap(({ country }) => country ?? []))].sort(),
    ),
  };
}

/** Checks one study and puts it in the app's terms. */
export function readStudy(raw: RawStudy, line: number): ImportRow<Study> {
  const registryId = raw.id?.trim().toUpperCase();
  if (!registryId) return refuseRow(line, 'missing_value', { field: 'NCT Number' });
  try {
    if (!/^NCT\d{8}$/.test(registryId)) throw new Unreadable('NCT Number', registryId);
    return { value: { registryId, date: readDay(raw.updated), facts: readFacts(raw) } };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return refuseRow(line, error.code, { field: error.field, value: error.value });
  }
}

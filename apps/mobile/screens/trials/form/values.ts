import type { DiseaseName } from '@rare/core/contract/diseases';
import type { Trial, TrialLocation, TrialPhase, TrialStatus } from '@rare/core/contract/trials';
import { readNumber } from '@rare/core/rules/text/numbers';
import { placesIn } from '../places';

type Typed = 'registryId' | 'title' | 'summary' | 'intervention' | 'sponsor' | 'enrolment' | 'link';

export interface TrialValues extends Record<Typed, string> {
  diseases: DiseaseName[];
  phase: TrialPhase | null;
  status: TrialStatus;
  /** Each country's code, with its sites a line each. */
  sites: Record<string, string>;
}

export function valuesOf(trial?: Trial): TrialValues {
  const sites = (trial?.countries ?? []).map((code) => [
    code,
    placesIn(trial?.locations ?? [], code).join('\n'),
  ]);
  return {
    registryId: trial?.registryId ?? '',
    title: trial?.title ?? '',
    summary: trial?.summary ?? '',
    intervention: trial?.intervention ?? '',
    sponsor: trial?.sponsor ?? '',
    enrolment: String(trial?.enrolment ?? ''),
    link: trial?.link ?? '',
    diseases: trial?.diseases ?? [],
    phase: trial?.phase ?? null,
    status: trial?.status ?? 'recruiting',
    sites: Object.fromEntries(sites),
  };
}

function locationsOf(sites: TrialValues['sites']): TrialLocation[] {
  return Object.entries(sites).flatMap(([country, lines]) =>
    lines
      .split('\n')
      .filter((line) => line.trim())
      .map((place) => ({ place, country })),
  );
}

/** Sites that were not touched are not sent, so those with no known country stay. */
export function inputOf(
  { diseases, sites, enrolment, link, ...rest }: TrialValues,
  initial: TrialValues,
): object {
  const touched = JSON.stringify(sites) !== JSON.stringify(initial.sites);
  return {
    ...rest,
    diseaseIds: diseases.map(({ id }) => id),
    countries: Object.keys(sites),
    locations: touched ? locationsOf(sites) : undefined,
    enrolment: readNumber(enrolment, 'whole'),
    link: link.trim() || null,
  };
}

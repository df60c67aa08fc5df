// Changes to one schedule that were made without seeing each other. Each is applied, but together
// they may be something that nobody prescribed, so the member is asked.
import { MAX_SEEN, MAX_SETTLED, type PlanDiff } from '../../contract/records/schedule-changes';
import { isSame } from '../records/cells';
import { isEmptyDiff } from './plan-diff';
import type { Regimen, Version } from './regimen';

const altersNothing = ({ changed }: Version): boolean => isEmptyDiff(changed);

const partsOf = ({ changed = {} }: Version): string => Object.keys(changed).sort().join();

const doTheSame = (a: Version, b: Version): boolean =>
  partsOf(a) === partsOf(b) && isSame(a.changed, b.changed);

/** For each version, the earlier ones that its author did not have. Everyone had the first. */
function missedByEach(versions: Version[]): Version[][] {
  const places = new Map(versions.map(({ id }, place) => [id, place]));
  const changes: Version[] = [];
  return versions.map((version, place) => {
    const { seen } = version;
    // An app that writes whole versions cannot read changes.
    if (!seen) return [...changes];
    changes.push(version);
    const oldest =
      seen.length < MAX_SEEN ? 1 : Math.min(...seen.map((id) => places.get(id) ?? place));
    return versions
      .slice(Math.max(1, oldest), place)
      .filter(({ id }) => id !== undefined && !seen.includes(id));
  });
}

/** The changes whose joint result nobody has confirmed or corrected, oldest first. */
export function clashOf({ schedules }: Regimen): Version[] {
  const settlements = schedules.flatMap(({ settles }) => (settles?.length ? [settles] : []));
  const clashing = new Set<Version>();
  const missed = missedByEach(schedules);
  for (const [index, later] of schedules.entries()) {
    for (const earlier of missed[index] ?? []) {
      const pair = [earlier, later];
      const isSettled = settlements.some((ids) => pair.every(({ id = '' }) => ids.includes(id)));
      if (isSettled || pair.some(altersNothing) || doTheSame(earlier, later)) continue;
      clashing.add(earlier).add(later);
    }
  }
  return schedules.filter((version) => clashing.has(version));
}

/** Those that a new change settles: all, if it confirms them or alters a part that one altered. */
export function settledBy(regimen: Regimen, diff: PlanDiff | 'confirmation'): string[] {
  const clash = clashOf(regimen);
  const corrects = ({ changed }: Version): boolean =>
    Object.keys(diff).some((part) => !changed || part in changed);
  if (diff !== 'confirmation' && !clash.some(corrects)) return [];
  return clash.flatMap(({ id }) => id ?? []).slice(0, MAX_SETTLED);
}

// Changes to one schedule that were made without seeing each other. Each is applied, but together
// they may be something that nobody prescribed, so the member is asked.
import { MAX_SEEN, MAX_SETTLED, type PlanDiff } from '../../contract/records/schedule-changes';
import { isSame } from './plan-diff';
import type { Regimen, Version } from './regimen';

const altersNothing = ({ changed }: Version): boolean => isSame(changed, {});

/** The earlier versions that the author of the one at `index` did not have. */
function missedBy(versions: Version[], index: number): Version[] {
  const { seen } = versions[index] ?? {};
  const earlier = versions.slice(1, index);
  // An app that writes whole versions cannot read changes.
  if (!seen) return earlier.filter(({ changed }) => changed);
  const isSeen = ({ id }: Version): boolean => id === undefined || seen.includes(id);
  const from = seen.length < MAX_SEEN ? 0 : Math.max(0, earlier.findIndex(isSeen));
  return earlier.slice(from).filter((version) => !isSeen(version));
}

/** The changes whose joint result nobody has confirmed or corrected, oldest first. */
export function clashOf({ schedules }: Regimen): Version[] {
  const settlements = schedules.flatMap(({ settles }) => (settles?.length ? [settles] : []));
  const clashing = new Set<Version>();
  for (const [index, later] of schedules.entries()) {
    for (const earlier of altersNothing(later) ? [] : missedBy(schedules, index)) {
      const pair = [earlier, later];
      const isSettled = settlements.some((ids) => pair.every(({ id = '' }) => ids.includes(id)));
      if (isSettled || altersNothing(earlier) || isSame(earlier.changed, later.changed)) continue;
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

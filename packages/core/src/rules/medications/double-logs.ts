import type { DoseLog } from '../../contract/records/medications';
import { leastGapMs } from './limits';
import type { Regimen } from './regimen';
import { dosesBetween, type Dose } from './schedule';

/** A dose that more than one device has recorded. */
export interface DoubleLog {
  dose: Dose;
  logs: DoseLog[];
}

/**
 * The doses of these days that two devices each recorded. As-needed doses have no slot to share, so
 * they count as one when they are closer than the medicine's least gap.
 */
export function doubleLogs(regimens: Regimen[], from: string, to: string, now: Date): DoubleLog[] {
  return regimens.flatMap((regimen) => {
    const found: DoubleLog[] = [];
    let before: DoseLog | undefined;
    for (const dose of dosesBetween([regimen], from, to, now)) {
      const { log, otherLogs, asNeeded } = dose;
      if (log && otherLogs.length > 0) found.push({ dose, logs: [log, ...otherLogs] });
      if (!log || !asNeeded) continue;
      if (before?.deviceId && log.deviceId && before.deviceId !== log.deviceId) {
        const gap = Math.abs(Date.parse(log.at) - Date.parse(before.at));
        if (gap < leastGapMs(regimen)) found.push({ dose, logs: [before, log] });
      }
      before = log;
    }
    return found;
  });
}

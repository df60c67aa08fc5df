import type { Rhythm, DoseRoute, Schedule } from '../../contract/records/medications';
import { isSame } from '../records/cells';
import {
  amountsOf,
  doseTextOf,
  latestSchedule,
  scheduleOn,
  timesOf,
  type Regimen,
} from './regimen';

export interface DoseChange {
  medicationId: string;
  name: string;
  route?: DoseRoute | null;
  date: string;
  /** `dose` is a new amount; `timing` is new times or a new rhythm at the same amount. */
  kind: 'started' | 'dose' | 'timing' | 'paused' | 'resumed' | 'stopped' | 'ended';
  doseText: string;
  previousDoseText: string | null;
  rhythm: Rhythm;
  times: string[];
}

/** In an order that moving one time past another leaves alone. */
function amountsBySlot(version: Schedule): string[] {
  const amounts = amountsOf(version);
  if (amounts.length === 1) return amounts;
  return [...version.slots]
    .sort((a, b) => (a.slot < b.slot ? -1 : 1))
    .map(({ amount }) => (amount ?? version).doseText);
}

function kindOf(before: Schedule, after: Schedule): DoseChange['kind'] | undefined {
  if (before.state !== after.state) return after.state === 'active' ? 'resumed' : after.state;
  if (!isSame(amountsBySlot(before), amountsBySlot(after))) return 'dose';
  const timing = (version: Schedule): unknown => [timesOf(version), version.rhythm];
  return isSame(timing(before), timing(after)) ? undefined : 'timing';
}

/** Each version and each planned step that was not replaced before its day came. */
function timeline({ schedules }: Regimen): { date: string; version: Schedule }[] {
  return schedules.flatMap((version, index) => {
    const until = schedules[index + 1]?.fromDate;
    const from = index === 0 ? version.startDate : version.fromDate;
    const steps = version.steps
      .map(({ fromDate }) => fromDate)
      .filter((date) => date > from && (until === undefined || date <= until))
      .filter((date) => version.state === 'active' && date <= (version.endDate ?? date));
    return [from, ...steps].map((date) => ({ date, version: scheduleOn(version, date) }));
  });
}

function changesOf(regimen: Regimen): DoseChange[] {
  const { id: medicationId, name, route } = regimen.medication;
  const changes: DoseChange[] = [];
  let before: Schedule | undefined;
  const note = (date: string, kind: DoseChange['kind'], version: Schedule): void => {
    const doseText = doseTextOf(version);
    const { rhythm } = version;
    const previousDoseText = before ? doseTextOf(before) : null;
    const times = timesOf(version);
    changes.push({
      medicationId,
      name,
      route,
      date,
      kind,
      doseText,
      previousDoseText,
      rhythm,
      times,
    });
  };

  for (const { date, version } of timeline(regimen)) {
    if (before && date < before.startDate && version.state === 'active') {
      // It had not begun, so this corrects the start instead of changing a dose.
      changes.length = 0;
      before = undefined;
      note(date > version.startDate ? date : version.startDate, 'started', version);
    } else {
      // A step whose day passed while the medicine was not taken is not this edit's doing.
      if (before && before.state !== 'active') before = scheduleOn(before, date);
      const kind = before ? kindOf(before, version) : 'started';
      if (kind) note(date, kind, version);
    }
    before = version;
  }
  const { state, endDate } = latestSchedule(regimen);
  if (before && state !== 'stopped' && endDate !== null) note(endDate, 'ended', before);
  return changes;
}

/** Every start, change, pause and stop, oldest first. Those planned ahead have future dates. */
export function doseChanges(regimens: Regimen[]): DoseChange[] {
  return regimens.flatMap(changesOf).sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

import type { Regimen } from '@rare/core/rules/medications/regimen';
import {
  unusualGaps,
  zoneMark,
  zoneShiftSince,
  type ZoneMark,
} from '@rare/core/rules/medications/zone-change';
import { AppState } from 'react-native';
import { dotted } from '../i18n/format';
import { accountValue } from '../storage/account-value';
import { showAppNotification } from './raise';
import { thingsToTell } from './status';
import type { Reader } from './wording';

/** The zone of the last plan. */
const planned = accountValue('reminder-zone', { mark: null as ZoneMark | null });

export function minutesMovedSincePlan(): number {
  const { mark } = planned.get();
  return mark ? zoneShiftSince(mark) : 0;
}

/** Tells the member if the device has changed zone, and which doses that has brought closer or put off. */
export async function noteZone(regimens: Regimen[], { people }: Reader, now: Date): Promise<void> {
  const shift = minutesMovedSincePlan();
  planned.set({ mark: zoneMark(now) });
  if (shift === 0 || regimens.length === 0) return;
  const gaps = unusualGaps(regimens, shift, now).map(({ next, ...minutes }) => ({
    name: dotted(people.get(next.personId ?? ''), next.name),
    date: next.date,
    time: next.time,
    ...minutes,
  }));
  thingsToTell.set({ zone: { at: now.getTime(), gaps } });
  if (AppState.currentState === 'active') return;
  await showAppNotification('zone', gaps.length > 0 ? 'zoneGapBody' : 'zoneBody', '/');
}

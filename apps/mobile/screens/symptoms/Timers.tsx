import { MINUTE_MS } from '@rare/core/rules/local-time';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useListedPerson, useWhose } from '../../lib/records/people';
import { loadTimedSymptoms, startTimer, useTimers } from '../../lib/records/timers';
import { useRecords } from '../../lib/records/use-records';
import { symptomText } from '../../locales/symptoms';
import { Button } from '../common/basics/Button';
import { Column } from '../common/basics/layout';
import { TimerCard } from './TimerCard';

/** How long a saved episode stays on Home, for its severity and treatment to be put right. */
const SAVED_SHOWN_MS = 30 * MINUTE_MS;

/** At the top of Home, since nobody scrolls during a seizure. */
export function Timers(): ReactElement | null {
  const t = useText(symptomText);
  const whose = useWhose();
  const listed = useListedPerson();
  const now = useNow().getTime();
  const timed = useRecords(['symptom'], ['timedSymptoms'], loadTimedSymptoms).data ?? [];
  const timers = useTimers().filter(
    ({ personId, saved, stoppedAt = now }) =>
      listed(personId) === personId && (!saved || now - stoppedAt < SAVED_SHOWN_MS),
  );
  const idle = timed.filter(
    ({ symptomId }) => !timers.some((timer) => timer.symptomId === symptomId && !timer.saved),
  );
  if (timers.length + idle.length === 0) return null;
  return (
    <Column gap="sm">
      {idle.map((symptom) => (
        <Button
          key={symptom.symptomId}
          kind="outline"
          icon="stopwatch"
          label={t('startTimer', { name: dotted(whose(symptom.personId), symptom.name) })}
          onPress={() => startTimer(symptom)}
        />
      ))}
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
    </Column>
  );
}

import type { LeadTime } from '@rare/core/contract/records/visits';
import { visitReminders } from '@rare/core/rules/reminders/visit-reminders';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { visitText } from '../../../locales/visits';
import { Banner } from '../../common/basics/Banner';
import { Column } from '../../common/basics/layout';

interface Props {
  at: string;
  leadTimes: LeadTime[];
}

/** Says when each chosen reminder will come, or that its time has passed. */
export function ReminderTimes({ at, leadTimes }: Props): ReactElement {
  const t = useText(visitText);
  const formats = useFormats();
  const now = useNow();
  const coming = visitReminders({ at, leadTimes, done: false }, now);
  const passed = leadTimes.filter((chosen) => !coming.some(({ lead }) => lead === chosen));
  const warnings =
    new Date(at) <= now ? [t('inPast')] : passed.map((lead) => t(`${lead}Passed` as const));
  return (
    <Column gap="sm" aria-live="polite">
      {warnings.map((message) => (
        <Banner key={message} kind="warning" message={message} />
      ))}
      {coming.map((reminder) => (
        <Banner
          key={reminder.lead}
          icon="bell"
          message={t('reminderAt', { when: formats.dayAndTime(reminder.at) })}
        />
      ))}
    </Column>
  );
}

import { groupBy } from '@rare/core/rules/groups';
import { dayOf } from '@rare/core/rules/local-time';
import { adherenceOf } from '@rare/core/rules/medications/adherence';
import { RECENT_DAYS } from '@rare/core/rules/medications/guidance';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import { dosesBetween } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { recentFrom } from '../../lib/records/use-medications';
import { doseText } from '../../locales/doses';
import { Pill } from '../common/basics/Card';
import { Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { useDoseWords } from '../doses/use-dose-words';

/** How far today has got, for each person: one figure for several would describe none of them. */
export function Progress(props: { regimens: Regimen[]; now: Date }): ReactElement | null {
  const { regimens, now } = props;
  const t = useText(doseText);
  const formats = useFormats();
  const words = useDoseWords();
  const today = dayOf(now);
  const week = dosesBetween(regimens, recentFrom(today), today, now).filter(
    ({ asNeeded }) => !asNeeded,
  );
  if (week.length === 0) return null;
  const isOnePerson = new Set(week.map(({ personId }) => personId)).size === 1;
  const todays = week.filter(({ date }) => date === today);
  const people = [...groupBy(todays, ({ personId }) => String(personId))].map(([key, doses]) => ({
    key,
    who: words.who(doses[0].personId) ?? '',
    taken: adherenceOf(doses).taken,
    count: doses.length,
  }));
  const share = formats.percent(adherenceOf(week).share);
  return (
    <Inline spread={isOnePerson} wrap gap="xs">
      {people
        .sort((a, b) => a.who.localeCompare(b.who))
        .map(({ key, ...values }) => (
          <Pill key={key} label={t(isOnePerson ? 'progress' : 'progressOf', values)} />
        ))}
      {isOnePerson && <Text variant="caption">{t('lastDays', { count: RECENT_DAYS, share })}</Text>}
    </Inline>
  );
}

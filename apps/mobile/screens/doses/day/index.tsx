import { day } from '@rare/core/contract/fields';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { dosesBetween } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { useFormats } from '../../../lib/i18n/format';
import { WEEK_ORDER } from '../../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useListedPerson, usePersonOptions } from '../../../lib/records/people';
import { useRegimens } from '../../../lib/records/use-medications';
import { commonText } from '../../../locales/common';
import { doseText } from '../../../locales/doses';
import { setParams } from '../../../navigation/go';
import { Button, IconButton } from '../../common/basics/Button';
import { Chips } from '../../common/forms/Chips';
import { Section } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Calendar } from './Calendar';
import { calendarPage, type Span } from './calendar-page';
import { DayList } from './DayList';

/** The member, in a link. */
const ME = 'me';

/**
 * Without a date it follows today, across midnight too. Without a person it shows everyone, since
 * a reminder for any of them leads here.
 */
export default function DosesScreen(params: { date?: string; person?: string }): ReactElement {
  const t = useText(doseText);
  const common = useText(commonText);
  const formats = useFormats();
  const now = useNow();
  const language = useLanguage();
  const people = usePersonOptions();
  const [span, setSpan] = useState<Span>('week');
  const listed = useListedPerson();
  // A link can outlast its person.
  const personId = params.person === ME ? null : (listed(params.person ?? null) ?? undefined);
  const choosePerson = (chosen?: string | null): void =>
    setParams({ person: chosen === null ? ME : chosen });
  const today = dayOf(now);
  const date = day.safeParse(params.date).data ?? today;
  const page = calendarPage(date, span, WEEK_ORDER[language]);
  const query = useRegimens({ personId, from: shiftDay(page.from, -1), to: page.to });
  const doses = query.data && dosesBetween(query.data, page.from, page.to, now);
  const select = (chosen: string): void =>
    setParams({ date: chosen === today ? undefined : chosen });
  const persons = [{ value: undefined, label: t('everyone') }, ...people];
  const monthToggle = (
    <IconButton
      icon="calendar-days"
      label={t('showMonth')}
      active={span === 'month'}
      onPress={() => setSpan(span === 'month' ? 'week' : 'month')}
    />
  );
  const backToToday = date !== today && (
    <Button small kind="plain" label={common('today')} onPress={() => select(today)} />
  );
  return (
    <Screen title={t('doses')} actions={monthToggle}>
      {people.length > 0 && (
        <Chips
          hideLabel
          label={common('whose')}
          options={persons}
          value={personId}
          onChange={choosePerson}
        />
      )}
      <Calendar
        {...{ span, page, today, doses }}
        regimens={query.data ?? []}
        selected={date}
        onSelect={select}
      />
      <Section
        title={date === today ? common('today') : formats.longDate(date)}
        aside={backToToday}
      >
        <Loaded query={query}>{(regimens) => <DayList {...{ regimens, date, now }} />}</Loaded>
      </Section>
    </Screen>
  );
}

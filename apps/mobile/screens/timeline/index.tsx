import { dayOf } from '@rare/core/rules/local-time';
import { TIMELINE_PARTS } from '@rare/core/rules/records/timeline';
import { useState, type ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { useActivePersonId } from '../../lib/records/people';
import { useTimeline, type TimelineRequest } from '../../lib/records/timeline';
import { useIsCatchingUp, useLogsFrom } from '../../lib/sync/status';
import { useSettled } from '../../lib/use-settled';
import { commonText } from '../../locales/common';
import { symptomText } from '../../locales/symptoms';
import { syncText } from '../../locales/sync';
import { timelineText } from '../../locales/timeline';
import { go } from '../../navigation/go';
import { Banner } from '../common/basics/Banner';
import { Section } from '../common/basics/layout';
import { Rows } from '../common/basics/Row';
import { Chips } from '../common/forms/Chips';
import { SearchField } from '../common/forms/TextField';
import type { EmptyProps } from '../common/loading/states';
import { ListScreen } from '../frames/ListScreen';
import { ActivePerson } from '../records/parts/ActivePerson';
import { useOnTheirWay } from '../records/parts/NoRecords';
import { EventRow } from './EventRow';

export default function TimelineScreen(): ReactElement {
  const t = useText(timelineText);
  const common = useText(commonText);
  const sync = useText(syncText);
  const symptoms = useText(symptomText);
  const formats = useFormats();
  const personId = useActivePersonId();
  const today = dayOf(useNow());
  const [part, setPart] = useState<TimelineRequest['part']>(null);
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const behind = useIsCatchingUp();
  const missedFrom = useLogsFrom(today);
  const query = useTimeline({ personId, part, search, today, missedFrom });
  const onTheirWay = useOnTheirWay();

  const showAll = (): void => {
    setPart(null);
    setTyped('');
  };
  const empty: EmptyProps =
    part || search
      ? {
          icon: 'magnifying-glass',
          title: t('noMatch'),
          action: { label: t('showAll'), onPress: showAll },
        }
      : {
          icon: 'timeline',
          title: t('none'),
          body: t('noneBody'),
          action: { label: symptoms('log'), onPress: () => go('LogSymptom') },
        };
  const parts = [
    { value: null, label: common('all') },
    ...TIMELINE_PARTS.map((value) => ({ value, label: t(value) })),
  ];
  return (
    <ListScreen
      title={t('title')}
      query={query}
      empty={onTheirWay ?? empty}
      renderItem={({ id: day, events }) => (
        <Section title={dotted(formats.day(day), formats.weekday(day))}>
          <Rows>
            {events.map((event) => (
              <EventRow key={event.id} {...{ event, personId }} inFull={search !== ''} />
            ))}
          </Rows>
        </Section>
      )}
    >
      <ActivePerson />
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      <Chips hideLabel label={t('show')} options={parts} value={part} onChange={setPart} />
      {behind && <Banner message={sync('behind')} />}
    </ListScreen>
  );
}

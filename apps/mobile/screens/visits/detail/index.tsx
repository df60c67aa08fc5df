import { dayOf, daysApart } from '@rare/core/rules/local-time';
import { visitReminders } from '@rare/core/rules/reminders/visit-reminders';
import type { ReactElement } from 'react';
import { useNow } from '../../../lib/clock';
import { addToCalendar } from '../../../lib/files/visit-calendar';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { setActivePerson, usePersonName } from '../../../lib/records/people';
import { listRecords } from '../../../lib/records/store';
import { deleteWithUndo } from '../../../lib/records/undoable';
import { useRecords } from '../../../lib/records/use-records';
import { editVisit, hasPassed, isSameClinic, type LocalVisit } from '../../../lib/records/visits';
import { visitText } from '../../../locales/visits';
import { go, goBack } from '../../../navigation/go';
import { IconButton } from '../../common/basics/Button';
import { Card, Pill } from '../../common/basics/Card';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { Screen } from '../../frames/Screen';
import { RecordGate } from '../../records/parts/RecordGate';
import { ReviewBanner } from '../../records/parts/ReviewBanner';
import { SyncMark } from '../../records/parts/SyncMark';
import { RecordPhotos } from '../../records/photos/RecordPhotos';
import { FollowingVisit } from '../FollowingVisit';
import { MarkDone } from '../VisitRow';
import { Notes } from './Notes';
import { Questions } from './Questions';

/** The notes of the previous visit to the same clinic, to prepare this one from. */
function LastTime({ visit }: { visit: LocalVisit }): ReactElement | null {
  const t = useText(visitText);
  const formats = useFormats();
  const { personId, at } = visit;
  const earlier = useRecords(['visit'], ['visitsBefore', personId, at], () =>
    listRecords('visit', { personId, before: at, newestFirst: true, limit: 30 }),
  );
  const last = earlier.data?.find((other) => isSameClinic(other, visit));
  if (!last?.notes) return null;
  return (
    <Section title={t('lastNotes', { date: formats.date(last.at) })}>
      <Card>
        <Text selectable>{last.notes}</Text>
      </Card>
    </Section>
  );
}

function VisitDetail({ visit }: { visit: LocalVisit }): ReactElement {
  const t = useText(visitText);
  const formats = useFormats();
  const now = useNow();
  const whose = usePersonName(visit.personId);
  const { id: visitId, at, hospitalName, department, done } = visit;
  const passed = hasPassed(visit, now);
  const reminders = visitReminders(visit, now).map((one) => formats.dayAndTime(one.at));
  const days = daysApart(dayOf(now), dayOf(new Date(at)));
  const count = Math.abs(days);
  // The title names a near day in words, and any other by its date.
  const day =
    count <= 1
      ? formats.longDate(at)
      : dotted(formats.weekday(at), t(days > 0 ? 'inDays' : 'daysAgo', { count }));
  const openSummary = (): void => {
    setActivePerson(visit.personId);
    go('DoctorSummary', { visitId });
  };
  const edit = (
    <IconButton icon="pen" label={t('edit')} onPress={() => go('EditVisit', { visitId })} />
  );

  return (
    <Screen title={t('visit')} actions={edit}>
      <ReviewBanner id={visitId} />
      <Card kind="hero">
        <Column gap="xs">
          <Text variant="caption">{dotted(whose, day)}</Text>
          <Text variant="title" aria-level={2}>
            {formats.dayAndTime(at)}
          </Text>
          <Text>{dotted(hospitalName, department)}</Text>
        </Column>
        <Inline wrap>
          {done && <Pill icon="check" label={t('done')} />}
          {reminders.map((when) => (
            <Pill key={when} icon="bell" label={t('reminderAt', { when })} />
          ))}
          {!passed && reminders.length === 0 && (
            <Pill icon="bell-slash" tone="soft" label={t('noReminder')} />
          )}
          <SyncMark record={visit} />
        </Inline>
        {passed && !done && <MarkDone visit={visit} />}
      </Card>
      <Questions visit={visit} />
      {!visit.done && <LastTime visit={visit} />}
      <Notes visit={visit} />
      <RecordPhotos kind="visit" id={visitId} />
      <Rows>
        {/* Someone in the waiting room is past the booked time. */}
        {(!done || days >= 0) && (
          <Row
            icon="file-medical"
            title={t('summary')}
            caption={t('summaryCaption')}
            onPress={openSummary}
          />
        )}
        {!passed && (
          <Row
            icon="calendar-plus"
            title={t('calendar')}
            caption={t('calendarCaption')}
            onPress={() => addToCalendar(visit, dotted(whose, hospitalName, department))}
          />
        )}
        <FollowingVisit after={visit} />
        {done && (
          <Row
            icon="rotate-left"
            title={t('markNotDone')}
            onPress={() => editVisit(visit, { done: false })}
          />
        )}
        <Row
          destructive
          icon="trash"
          title={t('delete')}
          onPress={() => deleteWithUndo('visit', visit).then(goBack)}
        />
      </Rows>
    </Screen>
  );
}

export default function VisitScreen({ visitId }: { visitId: string }): ReactElement {
  return (
    <RecordGate kind="visit" id={visitId} title={useText(visitText)('visit')}>
      {(visit) => <VisitDetail visit={visit} />}
    </RecordGate>
  );
}

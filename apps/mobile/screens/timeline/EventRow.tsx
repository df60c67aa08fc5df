import type { Language } from '@rare/core/contract/fields';
import { measurementName } from '@rare/core/rules/measurements/offered';
import { isGiven } from '@rare/core/rules/medications/given';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { TimelineEvent } from '@rare/core/rules/records/timeline';
import { secondsOf } from '@rare/core/rules/symptoms/episodes';
import { excerpt } from '@rare/core/rules/text/text';
import type { ReactElement } from 'react';
import { wordDuration } from '../../lib/i18n/durations';
import { dotted, FORMATS } from '../../lib/i18n/format';
import { wordValue } from '../../lib/i18n/measurements';
import { wordChange, wordTimingAfter } from '../../lib/i18n/rhythms';
import { useLanguage } from '../../lib/i18n/text';
import type { SyncState } from '../../lib/records/timeline';
import { doseText } from '../../locales/doses';
import { symptomText } from '../../locales/symptoms';
import { timelineText } from '../../locales/timeline';
import { visitText } from '../../locales/visits';
import { go } from '../../navigation/go';
import type { IconName } from '../common/basics/Icon';
import { Row } from '../common/basics/Row';
import { namesOf } from '../doses/wording';
import { SyncMark } from '../records/parts/SyncMark';

interface Props {
  event: TimelineEvent<SyncState>;
  personId: string | null;
  /** Notes are not cut short, so that what a search found can be seen. */
  inFull: boolean;
}

interface Worded {
  icon: IconName;
  title: string;
  facts: string;
  note?: string | null;
  onPress(): void;
}

const NOTE_LENGTH = 100;

function wordRoutine(doses: Dose[], language: Language): Pick<Worded, 'title' | 'facts'> {
  const states = doseText.in(language);
  const inState = (wanted: Dose['state']): Dose[] => doses.filter(({ state }) => state === wanted);
  const exceptions = (['missed', 'skipped'] as const).map(
    (state) => inState(state).length > 0 && `${states(state)}: ${namesOf(inState(state))}`,
  );
  const counts = { taken: inState('taken').length, count: doses.length };
  return {
    title: timelineText.in(language)('takenOf', counts),
    facts: dotted(...exceptions) || excerpt(namesOf(doses), NOTE_LENGTH),
  };
}

function wordEvent({ event, personId, inFull }: Props, language: Language): Worded {
  const t = timelineText.in(language);
  const formats = FORMATS[language];
  const time = formats.time(new Date(event.at));
  const openDoses = (): void => go('Doses', { date: event.day, person: personId ?? 'me' });
  switch (event.type) {
    case 'routine':
      return { icon: 'pills', ...wordRoutine(event.doses, language), onPress: openDoses };
    case 'dose': {
      const { dose } = event;
      const { log, state } = dose;
      const words = doseText.in(language, isGiven(dose));
      return {
        icon: isGiven(dose) ? 'syringe' : 'pills',
        title: `${dose.name} ${dose.doseText}`,
        facts: dotted(
          log?.lateOn ? formats.dayAndTime(log.at) : time,
          state !== 'open' && words(state),
          dose.asNeeded && words('asNeeded'),
          dose.otherLogs.length > 0 && words('twoDevices'),
          log?.reason,
          log?.site,
          log?.lot && t('lot', { lot: log.lot }),
        ),
        note: log?.note,
        onPress: openDoses,
      };
    }
    case 'entry': {
      const { id, symptomName, severity, count, sites, triggers, note } = event.record;
      const seconds = secondsOf(event.record);
      return {
        icon: 'wave-square',
        title: dotted(symptomName, sites?.join(', ')),
        facts: dotted(
          time,
          symptomText.in(language)('severityOf', { severity }),
          seconds !== null && wordDuration(seconds, language),
          count != null && count > 1 && t('times', { count }),
          triggers.join(', '),
        ),
        note,
        onPress: () => go('SymptomEntry', { entryId: id }),
      };
    }
    case 'measurement': {
      const { id, name, note } = event.record;
      return {
        icon: 'ruler',
        title: `${measurementName(name, language)} ${wordValue(event.record)}`,
        facts: time,
        note,
        onPress: () => go('EditMeasurement', { measurementId: id }),
      };
    }
    case 'visit': {
      const { id, hospitalName, department, done, notes, questions } = event.record;
      const words = visitText.in(language);
      const state = done ? words('done') : event.at < Date.now() && t('notDone');
      const asked = inFull ? questions.map(({ text }) => text) : [];
      return {
        icon: 'hospital',
        title: dotted(hospitalName, department),
        facts: dotted(time, words('visit'), state),
        note: dotted(notes, ...asked),
        onPress: () => go('Visit', { visitId: id }),
      };
    }
    case 'change': {
      const { change } = event;
      return {
        icon: 'arrow-right-arrow-left',
        title: change.name,
        facts: dotted(wordChange(change, language), wordTimingAfter(change, language)),
        onPress: () => go('Medication', { medicationId: change.medicationId }),
      };
    }
  }
}

export function EventRow(props: Props): ReactElement {
  const { event, inFull } = props;
  const { facts, note, ...row } = wordEvent(props, useLanguage());
  const record = 'record' in event ? event.record : undefined;
  return (
    <Row
      {...row}
      caption={note ? `${facts}\n${inFull ? note : excerpt(note, NOTE_LENGTH)}` : facts}
      marks={(record?.pending || record?.refused) && <SyncMark record={record} />}
    />
  );
}

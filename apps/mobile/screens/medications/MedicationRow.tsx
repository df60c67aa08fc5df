import { dayOf } from '@rare/core/rules/local-time';
import { clashOf } from '@rare/core/rules/medications/clashes';
import { isGiven, isInjected } from '@rare/core/rules/medications/given';
import {
  amountsOf,
  currentSchedule,
  statusOf,
  timesOf,
} from '@rare/core/rules/medications/regimen';
import { openDoses } from '@rare/core/rules/medications/schedule';
import type { Stock } from '@rare/core/rules/medications/stock';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { wordStatus } from '../../lib/i18n/medication-status';
import { unbroken, wordDosing, wordRhythm, wordTiming } from '../../lib/i18n/rhythms';
import { useLanguage, useText } from '../../lib/i18n/text';
import type { LocalRegimen } from '../../lib/records/regimens';
import { medicationText } from '../../locales/medications';
import { clashText } from '../../locales/schedule-clash';
import { go } from '../../navigation/go';
import { Pill } from '../common/basics/Card';
import { Row } from '../common/basics/Row';
import { SyncMark } from '../records/parts/SyncMark';
import { useLastTaken } from '../doses/AsNeededTile';

/** The mark of a medication and all of its versions together. */
export function syncStateOf({ medication, schedules }: LocalRegimen): {
  pending: boolean;
  refused: string | null;
} {
  const records = [medication, ...schedules];
  return {
    pending: records.some(({ pending }) => pending),
    refused: records.find(({ refused }) => refused)?.refused ?? null,
  };
}

interface Props {
  regimen: LocalRegimen;
  stock?: Stock;
  now: Date;
}

export function MedicationRow({ regimen, stock, now }: Props): ReactElement {
  const given = isGiven(regimen.medication);
  const t = useText(medicationText, given);
  const clash = useText(clashText);
  const formats = useFormats();
  const language = useLanguage();
  const today = dayOf(now);
  const lastTaken = useLastTaken(regimen);
  const { id: medicationId, name } = regimen.medication;
  const schedule = currentSchedule(regimen, today);
  const { rhythm } = schedule;
  const [amount = '', ...otherAmounts] = amountsOf(schedule);
  const varies = otherAmounts.length > 0;

  const timing = (): string => {
    if (statusOf(regimen, today) !== 'active')
      return dotted(wordStatus(regimen, today, language), wordRhythm(rhythm, language, given));
    if (rhythm.type === 'asNeeded') return dotted(wordRhythm(rhythm, language), lastTaken);
    const [next] = rhythm.type === 'interval' ? openDoses(regimen, now) : [];
    const nextOn = next && t('next', { date: formats.date(next.date) });
    if (varies) return dotted(wordDosing(schedule, language, given), nextOn);
    return dotted(wordTiming(rhythm, next ? [] : timesOf(schedule), language, given), nextOn);
  };
  const wordLeft = ({ daysLeft: count, runsOutOn, left: units, low }: Stock): string | false => {
    if (count === null) return low && t('fewLeft', { units: formats.number(units) });
    if (count > 0) return t('daysLeft', { count });
    return t(runsOutOn === today ? 'runsOutToday' : 'runsOutTomorrow');
  };
  const left = stock && wordLeft(stock);
  const toCheck = clashOf(regimen).length > 0 && clash('mark');
  const sync = syncStateOf(regimen);
  const marks = (toCheck || stock?.low || sync.pending || sync.refused) && (
    <>
      {toCheck && <Pill bare icon="triangle-exclamation" tone="warning" label={toCheck} />}
      {stock?.low && left && <Pill bare icon="hourglass-end" tone="warning" label={left} />}
      <SyncMark record={sync} />
    </>
  );
  return (
    <Row
      icon={
        isInjected(regimen.medication)
          ? 'syringe'
          : rhythm.type === 'interval'
            ? 'calendar-day'
            : 'pills'
      }
      title={varies ? name : `${name} ${unbroken(amount)}`}
      caption={dotted(timing(), !stock?.low && left)}
      marks={marks}
      spokenMarks={dotted(toCheck, stock?.low && left) || undefined}
      onPress={() => go('Medication', { medicationId })}
    />
  );
}

import { dayOf } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
import { currentSchedule } from '@rare/core/rules/medications/regimen';
import { secondsOf } from '@rare/core/rules/symptoms/episodes';
import { symptomWithId } from '@rare/core/rules/symptoms/symptom-list';
import { useEffect, useState, type ReactElement } from 'react';
import { wordDuration } from '../../lib/i18n/durations';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useLanguage, useText } from '../../lib/i18n/text';
import { setActivePerson, useWhose } from '../../lib/records/people';
import { getRecord, saveRecords } from '../../lib/records/store';
import { loadEntriesOf, loadSymptoms } from '../../lib/records/symptoms';
import { keepTimer, saveTimer, secondsOn, stopTimer, type Timer } from '../../lib/records/timers';
import { useRecords } from '../../lib/records/use-records';
import { makeStyles } from '../../lib/theme/theme';
import { toastWithUndo } from '../../lib/undo';
import { commonText } from '../../locales/common';
import { symptomText } from '../../locales/symptoms';
import { go } from '../../navigation/go';
import { Button, IconButton } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { takeAsNeeded } from '../doses/actions';
import { isAsNeeded } from '../doses/AsNeededTile';
import { SeverityScale } from './form/SeverityField';
import { Treatments, useTreatable } from './Treatments';

/** Twice a second, so that no second is skipped when a tick comes late. */
const TICK_MS = 500;

function Elapsed({ timer }: { timer: Timer }): ReactElement {
  const language = useLanguage();
  const [seconds, setSeconds] = useState(() => secondsOn(timer, Date.now()));
  useEffect(() => {
    const ticking = setInterval(() => setSeconds(secondsOn(timer, Date.now())), TICK_MS);
    return () => clearInterval(ticking);
  }, [timer]);
  return <Time text={wordDuration(seconds, language)} />;
}

function Time({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="title"
      role="timer"
      aria-level={undefined}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {text}
    </Text>
  );
}

/** One tap for each as-needed medicine, which records it at that moment. */
function Rescue({ timer: { id: entryId, personId, startedAt } }: { timer: Timer }): ReactElement {
  const language = useLanguage();
  const whose = useWhose()(personId);
  const today = dayOf(new Date());
  const medicines = useTreatable(personId).filter((regimen) => isAsNeeded(regimen, today));
  return (
    <>
      {medicines.map((regimen) => {
        const { medication } = regimen;
        const name = `${medication.name} ${currentSchedule(regimen, today).doseText}`;
        return (
          <Column key={medication.id} gap="xs">
            <Button
              kind="outline"
              icon="kit-medical"
              label={symptomText.in(language, isGiven(medication))('treatWith', { name })}
              onPress={() => takeAsNeeded(medication.id, { entryId, whose })}
            />
            {medication.instructions ? (
              <Text center variant="caption">
                {medication.instructions}
              </Text>
            ) : null}
          </Column>
        );
      })}
      <Treatments {...{ entryId, personId }} occurredAt={new Date(startedAt).toISOString()} />
    </>
  );
}

async function lastSeverityOf({ personId, symptomId }: Timer): Promise<number | null> {
  const ids = symptomWithId(await loadSymptoms(personId), symptomId)?.ids ?? [];
  return (await loadEntriesOf(ids, { limit: 1 }))[0]?.severity ?? null;
}

/** An episode that is being timed, waits for its severity, or has just been saved. */
export function TimerCard({ timer }: { timer: Timer }): ReactElement | null {
  const t = useText(symptomText);
  const common = useText(commonText);
  const language = useLanguage();
  const formats = useFormats();
  const styles = useStyles();
  const { id, personId, saved, startedAt, stoppedAt } = timer;
  const name = dotted(useWhose()(personId), timer.name);
  const { data } = useRecords(['symptomEntry'], ['timer', id], async () => ({
    entry: await getRecord('symptomEntry', id),
    last: await lastSeverityOf(timer),
  }));
  const entry = data?.entry;
  // Between saving and reading the entry back the card stays, or an open sheet would close with it.
  const [awaitsEntry, setAwaitsEntry] = useState(false);
  if (entry && awaitsEntry) setAwaitsEntry(false);
  if (saved && !entry && !awaitsEntry) return null;

  const save = async (stopped: Timer, severity: number): Promise<void> => {
    setAwaitsEntry(true);
    toastWithUndo(t('logged', { name }), await saveTimer(stopped, severity));
    setActivePerson(personId);
  };
  const stop = async (): Promise<void> => {
    const stopped = stopTimer(timer);
    const severity = await lastSeverityOf(timer);
    if (severity !== null) await save(stopped, severity);
  };
  const choose = (severity: number): Promise<unknown> =>
    entry && saved
      ? saveRecords([{ kind: 'symptomEntry', id, from: entry, to: { severity } }])
      : save(timer, severity);
  const discard = (): void => {
    keepTimer(id, null);
    toastWithUndo(t('timerDiscarded'), () => keepTimer(id, timer));
  };
  const seconds = entry ? (secondsOf(entry) ?? 0) : secondsOn(timer, stoppedAt ?? startedAt);

  return (
    <Card style={!saved && styles.unsaved}>
      <Inline align="flex-start">
        <Column grow gap="none">
          <Text bold>{saved ? t('logged', { name }) : name}</Text>
          {stoppedAt ? <Time text={wordDuration(seconds, language)} /> : <Elapsed timer={timer} />}
          <Text variant="caption">
            {t('since', { when: formats.dayAndTime(new Date(startedAt)) })}
          </Text>
        </Column>
        {!saved && <IconButton bare icon="trash-can" label={t('discardTimer')} onPress={discard} />}
      </Inline>
      {stoppedAt ? (
        <Column gap="sm">
          <Text bold={!saved}>{t(saved ? 'severity' : 'chooseSeverity')}</Text>
          <SeverityScale chosen={entry?.severity} onChoose={choose} />
        </Column>
      ) : (
        <Column gap="xs">
          <Button
            icon="stop"
            label={t(data?.last === null ? 'stopTimer' : 'stopAndSave')}
            onPress={stop}
          />
          {data?.last ? (
            <Text variant="caption">{t('asLastTime', { severity: data.last })}</Text>
          ) : null}
        </Column>
      )}
      <Rescue timer={timer} />
      {saved && (
        <Inline wrap>
          <Button grow small label={common('done')} onPress={() => keepTimer(id, null)} />
          <Button
            grow
            small
            kind="outline"
            label={t('editEntry')}
            onPress={() => go('SymptomEntry', { entryId: id })}
          />
        </Inline>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  unsaved: { borderWidth: 2, borderColor: colors.accent },
}));

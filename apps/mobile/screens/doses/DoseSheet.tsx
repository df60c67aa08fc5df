import { outcomeInput } from '@rare/core/contract/records/medication-forms';
import type { DoseLog } from '@rare/core/contract/records/medications';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { useForm } from '../../lib/forms/use-form';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { markDoses, retimeUnplannedDose } from '../../lib/records/doses';
import { toastWithUndo } from '../../lib/undo';
import { doseText } from '../../locales/doses';
import { Banner } from '../common/basics/Banner';
import { Button } from '../common/basics/Button';
import { Chip, Chips } from '../common/forms/Chips';
import { FieldError } from '../common/forms/Field';
import { Submit } from '../common/forms/Submit';
import { Column, Inline } from '../common/basics/layout';
import { Sheet } from '../common/overlays/Sheet';
import { Text } from '../common/basics/Text';
import { TextField } from '../common/forms/TextField';
import { MomentField, toDayAndTime, toInstant } from '../common/forms/WhenField';
import { clearLog, recordDoses } from './actions';
import { BothLogsSheet } from './BothLogsSheet';
import { doubtsAbout, type Doubts } from './doubts';
import { useDoseWords } from './use-dose-words';

const STATES = ['taken', 'skipped'] as const;
const REASONS = ['unwell', 'sideEffects', 'ranOut', 'doctor'] as const;

function likelyTime({ log, state, dueAt }: Dose): Date | string {
  if (log?.state === 'taken') return log.at;
  return state === 'open' && dueAt > new Date() ? new Date() : dueAt;
}

interface Props {
  dose: Dose;
  onClose(): void;
}

function DoseForm({ dose, onClose }: Props): ReactElement {
  const t = useText(doseText);
  const words = useDoseWords();
  const whose = words.who(dose.personId);
  const [shown] = useState(() => toDayAndTime(likelyTime(dose)));
  const [asked, setAsked] = useState<Doubts & { at: Date }>();
  const form = useForm({
    schema: outcomeInput,
    initialValues: {
      state: dose.log?.state ?? ('taken' as DoseLog['state']),
      at: shown,
      reason: dose.log?.reason ?? '',
    },
    toInput: ({ state, at, reason }) =>
      state === 'taken' ? { state, at: toInstant(at) } : { state, reason, at: new Date().toJSON() },
    async onSubmit({ state, reason, ...input }) {
      const at = new Date(input.at);
      const isNewTime =
        state === 'taken' && (dose.state !== 'taken' || input.at !== toInstant(shown));
      if (isNewTime && !isAsking) {
        const found = await doubtsAbout(dose, at);
        if (found.sentences.length > 0) {
          setAsked({ ...found, at });
          return false;
        }
      }
      const undo = dose.asNeeded
        ? await retimeUnplannedDose(dose, at)
        : await markDoses([dose], { state, at, reason });
      onClose();
      toastWithUndo(t(`did.${state}`, { name: dotted(whose, dose.name) }), undo);
      return true;
    },
  });
  // A question is about one time, and is asked again of another.
  const isAsking: boolean =
    form.values.state === 'taken' && toInstant(form.values.at) === asked?.at.toISOString();
  const doubts = isAsking ? asked : undefined;
  const likelier = doubts?.likelier;
  const { log } = dose;
  const setTime = (moment: Date): void => form.set({ at: toDayAndTime(moment) });
  const states = STATES.map((value) => ({ value, label: t(value) }));

  return (
    <Sheet title={dose.name} onClose={onClose}>
      <Text tone="soft">{dotted(whose, !dose.asNeeded && words.when(dose), dose.doseText)}</Text>
      {log?.deviceName ? (
        <Text variant="caption">{t('recordedBy', { device: log.deviceName })}</Text>
      ) : null}
      {!dose.asNeeded && (
        <Chips hideLabel label={t('whatHappened')} options={states} {...form.field('state')} />
      )}
      {form.values.state === 'taken' ? (
        <>
          <MomentField label={t('whenTaken')} {...form.field('at')} />
          <Inline wrap>
            {!dose.asNeeded && dose.dueAt <= new Date() && (
              <Chip label={t('onTime')} onPress={() => setTime(dose.dueAt)} />
            )}
            <Chip label={t('now')} onPress={() => setTime(new Date())} />
          </Inline>
        </>
      ) : (
        <>
          <TextField optional label={t('reason')} {...form.field('reason')} />
          <Inline wrap>
            {REASONS.map((key) => t(`reason.${key}`)).map((reason) => (
              <Chip key={reason} label={reason} onPress={() => form.set({ reason })} />
            ))}
          </Inline>
        </>
      )}
      {doubts && (
        <Column role="alert">
          <Banner kind="warning" message={doubts.sentences.join('\n')} />
        </Column>
      )}
      {doubts && likelier ? (
        <>
          <Button
            label={t('saveOnOther', { when: words.when(likelier) })}
            onPress={() =>
              recordDoses([likelier], { state: 'taken', at: doubts.at }, whose).then(onClose)
            }
          />
          <FieldError error={form.problem} />
          <Button kind="outline" label={t('saveAnyway')} onPress={form.submit} />
        </>
      ) : (
        <Submit form={form} submitLabel={doubts && t('saveAnyway')} />
      )}
      {log && (
        <Button kind="plain" label={t('clearLog')} onPress={() => clearLog(log).then(onClose)} />
      )}
    </Sheet>
  );
}

/** Records, corrects, back-dates or clears one dose. One with two logs shows both instead. */
export function DoseSheet({ dose, onClose }: Props): ReactElement {
  if (!dose.log || dose.otherLogs.length === 0) return <DoseForm dose={dose} onClose={onClose} />;
  return <BothLogsSheet dose={dose} logs={[dose.log, ...dose.otherLogs]} onClose={onClose} />;
}

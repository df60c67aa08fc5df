import { doseDetails, outcomeInput } from '@rare/core/contract/records/medication-forms';
import type { DoseLog } from '@rare/core/contract/records/medications';
import { check } from '@rare/core/contract/validate';
import { amountDue, isGiven } from '@rare/core/rules/medications/given';
import type { Dose } from '@rare/core/rules/medications/schedule';
import { useState, type ReactElement } from 'react';
import { isSameOnceSaved } from '../../lib/forms/edits';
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
import { DetailFields, detailsInput, detailValues, NO_DETAILS } from './DetailFields';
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
  const t = useText(doseText, isGiven(dose));
  const words = useDoseWords();
  const whose = words.who(dose.personId);
  const [shown] = useState(() => toDayAndTime(likelyTime(dose)));
  const [asked, setAsked] = useState<Doubts & { at: Date }>();
  const [leaving, setLeaving] = useState(false);
  const form = useForm({
    schema: outcomeInput,
    initialValues: {
      state: dose.log?.state ?? ('taken' as DoseLog['state']),
      at: shown,
      reason: dose.log?.reason ?? '',
      details: detailValues(dose),
    },
    toInput: ({ state, at, reason, details }) =>
      state === 'taken'
        ? { state, at: toInstant(at), details: detailsInput(details) }
        : {
            state,
            reason,
            at: new Date().toJSON(),
            details: detailsInput({ ...NO_DETAILS, note: details.note }),
          },
    async onSubmit({ state, reason, details, ...input }) {
      const isNewTime =
        state === 'taken' && (dose.state !== 'taken' || input.at !== toInstant(shown));
      // The field shows minutes, and a log that only gains a lot or a note keeps its seconds.
      const at = new Date(state === 'taken' && !isNewTime && dose.log ? dose.log.at : input.at);
      if (isNewTime && !isAsking) {
        const found = await doubtsAbout(dose, at);
        if (found.sentences.length > 0) {
          setAsked({ ...found, at });
          return false;
        }
      }
      const undo = dose.asNeeded
        ? await retimeUnplannedDose(dose, at, details)
        : await markDoses([dose], { state, at, reason, details });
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
  const due = amountDue(dose);
  const { details } = form.values;
  const isTyped = !isSameOnceSaved(details, detailValues(dose));
  const saveOn = async (other: Dose, at: Date): Promise<void> => {
    const { value } = check(doseDetails, detailsInput(details));
    // A detail that is wrong is named beside its field.
    if (!value) return form.submit();
    await recordDoses([other], { state: 'taken', at, details: value }, whose);
    onClose();
  };
  const unsaved = leaving && isTyped && (
    <Banner
      kind="warning"
      message={t('notSavedYet')}
      action={{ label: t('discard'), onPress: onClose }}
    />
  );

  return (
    <Sheet title={dose.name} onClose={isTyped ? () => setLeaving(true) : onClose} footer={unsaved}>
      <Text tone="soft">
        {dotted(whose, !dose.asNeeded && words.when(dose), due.doseText, dose.instructions)}
      </Text>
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
      <DetailFields
        medicine={dose}
        due={due}
        skipped={form.values.state === 'skipped'}
        errorAt={(name) => form.errorAt(`details.${name}`)}
        {...form.field('details')}
      />
      {doubts && (
        <Column role="alert">
          <Banner kind="warning" message={doubts.sentences.join('\n')} />
        </Column>
      )}
      {doubts && likelier ? (
        <>
          <Button
            label={t('saveOnOther', { when: words.when(likelier) })}
            onPress={() => saveOn(likelier, doubts.at)}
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

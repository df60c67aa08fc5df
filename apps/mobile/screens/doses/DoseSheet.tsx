import { outcomeInput } from '@rare/core/contract/records/medication-forms';
import type { DoseLog } from '@rare/core/contract/records/medications';
import type { Dose } from '@rare/core/rules/medications/schedule';
import type { ReactElement } from 'react';
import { useForm } from '../../lib/forms/use-form';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { markDoses, retimeUnplannedDose, writeDoses } from '../../lib/records/doses';
import { toastWithUndo } from '../../lib/undo';
import { doseText } from '../../locales/doses';
import { Button } from '../common/basics/Button';
import { Chip, Chips } from '../common/forms/Chips';
import { Submit } from '../common/forms/Submit';
import { Inline } from '../common/basics/layout';
import { Sheet } from '../common/overlays/Sheet';
import { Text } from '../common/basics/Text';
import { TextField } from '../common/forms/TextField';
import { MomentField, toDayAndTime, toInstant } from '../common/forms/WhenField';
import { useDoseWords } from './use-dose-words';

const STATES = ['taken', 'skipped'] as const;
const REASONS = ['unwell', 'sideEffects', 'ranOut', 'doctor'] as const;

function likelyTime({ log, state, dueAt }: Dose): Date | string {
  if (log?.state === 'taken') return log.at;
  return state === 'open' && dueAt > new Date() ? new Date() : dueAt;
}

/** Records, corrects, back-dates or clears one dose. */
export function DoseSheet({ dose, onClose }: { dose: Dose; onClose(): void }): ReactElement {
  const t = useText(doseText);
  const words = useDoseWords();
  const form = useForm({
    schema: outcomeInput,
    initialValues: {
      state: dose.log?.state ?? ('taken' as DoseLog['state']),
      at: toDayAndTime(likelyTime(dose)),
      reason: dose.log?.reason ?? '',
    },
    toInput: ({ state, at, reason }) =>
      state === 'taken' ? { state, at: toInstant(at) } : { state, reason, at: new Date().toJSON() },
    async onSubmit({ state, reason, ...input }) {
      const at = new Date(input.at);
      const undo = dose.asNeeded
        ? await retimeUnplannedDose(dose, at)
        : await markDoses([dose], { state, at, reason });
      onClose();
      toastWithUndo(t(`did.${state}`, { name: dose.name }), undo);
    },
  });
  const clear = async (): Promise<void> => {
    const undo = await writeDoses([dose], () => null);
    onClose();
    toastWithUndo(t('cleared'), undo);
  };
  const setTime = (moment: Date): void => form.set({ at: toDayAndTime(moment) });
  const states = STATES.map((value) => ({ value, label: t(value) }));

  return (
    <Sheet title={dose.name} onClose={onClose}>
      <Text tone="soft">
        {dotted(words.who(dose.personId), !dose.asNeeded && words.when(dose), dose.doseText)}
      </Text>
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
      <Submit form={form} />
      {dose.log && <Button kind="plain" label={t('clearLog')} onPress={clear} />}
    </Sheet>
  );
}

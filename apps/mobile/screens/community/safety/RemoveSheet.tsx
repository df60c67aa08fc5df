import { decisionInput, type Target } from '@rare/core/contract/moderation';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { decide, useSuspensionOf } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { Text } from '../../common/basics/Text';
import { Submit } from '../../common/forms/Submit';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';
import { Sheet } from '../../common/overlays/Sheet';
import { closeIfStale } from '../../frames/endings';
import { SuspensionFields, USUAL_TERM } from './SuspendSheet';

interface Props {
  target: Target & { version: number };
  /** Null once its author has left. */
  authorId: string | null;
  name: string;
  onClose(): void;
}

export function RemoveSheet({ target, authorId, name, onClose }: Props): ReactElement {
  const t = useText(moderationText);
  const current = useSuspensionOf(authorId);
  const form = useForm({
    schema: decisionInput,
    initialValues: { ...target, ...USUAL_TERM, note: '', suspends: false },
    toInput: ({ suspends, days, reason, ...decision }) => ({
      ...decision,
      action: 'remove',
      suspension: suspends ? { days, reason, version: current?.version ?? 0 } : undefined,
    }),
    async onSubmit(input) {
      await decide(input).catch(closeIfStale(onClose));
      onClose();
      toast(t(input.suspension ? 'removedAndSuspended' : 'removed'));
    },
  });
  return (
    <Sheet title={t('removeAsEditor')} onClose={onClose}>
      <Text>{t('removeBody')}</Text>
      <TextField optional label={t('logNote')} {...form.field('note')} />
      {authorId !== null && (
        <Toggle kind="checkbox" label={t('alsoSuspend', { name })} {...form.field('suspends')} />
      )}
      {form.values.suspends && (
        <SuspensionFields
          current={current}
          days={form.field('days')}
          reason={{ ...form.field('reason'), error: form.errorAt('suspension.reason') }}
        />
      )}
      <Submit danger form={form} submitLabel={t('removeForGood')} />
    </Sheet>
  );
}

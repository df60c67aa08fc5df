import { suspensionInput } from '@rare/core/contract/moderation';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { suspendMember } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { Chips } from '../../common/forms/Chips';
import { Submit } from '../../common/forms/Submit';
import { Sheet } from '../../common/overlays/Sheet';
import { TextField } from '../../common/forms/TextField';

const PERIODS = [1, 7, 30, 365];

interface Props {
  memberId: string;
  name: string;
  onClose(): void;
}

export function SuspendSheet({ memberId, name, onClose }: Props): ReactElement {
  const t = useText(moderationText);
  const form = useForm({
    schema: suspensionInput,
    initialValues: { days: 7, reason: '' },
    async onSubmit(input) {
      await suspendMember(memberId, input);
      onClose();
      toast(t('suspendedOne'));
    },
  });
  return (
    <Sheet title={t('suspend')} onClose={onClose}>
      <Chips
        label={t('period')}
        options={PERIODS.map((count) => ({ value: count, label: t('days', { count }) }))}
        {...form.field('days')}
      />
      <TextField label={t('reason')} hint={t('reasonShown')} {...form.field('reason')} />
      <Submit form={form} submitLabel={t('suspendMember', { name })} />
    </Sheet>
  );
}

import { suspensionInput } from '@rare/core/contract/moderation';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useSuspensionOf, suspendMember } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { Banner } from '../../common/basics/Banner';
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
  const formats = useFormats();
  const current = useSuspensionOf(memberId);
  const form = useForm({
    schema: suspensionInput,
    initialValues: { days: 7, reason: '' },
    async onSubmit(input) {
      await suspendMember(memberId, { ...input, version: current?.version ?? 0 });
      onClose();
      toast(t('suspendedOne'));
    },
  });
  return (
    <Sheet title={t('suspend')} onClose={onClose}>
      {current && (
        <Banner
          kind="warning"
          message={t('replacesSuspension', {
            until: formats.dayAndTime(current.until),
            reason: current.reason,
          })}
        />
      )}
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

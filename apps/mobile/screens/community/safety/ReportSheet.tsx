import { reportInput, reportReason } from '@rare/core/contract/moderation';
import type { ReportReason, Target } from '@rare/core/contract/moderation';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { sendReport } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { Chips } from '../../common/forms/Chips';
import { Submit } from '../../common/forms/Submit';
import { Sheet } from '../../common/overlays/Sheet';
import { TextField } from '../../common/forms/TextField';

interface Props {
  target: Target;
  onClose(): void;
}

export function ReportSheet({ target, onClose }: Props): ReactElement {
  const t = useText(moderationText);
  const form = useForm({
    schema: reportInput,
    initialValues: { ...target, reason: null as ReportReason | null, note: '' },
    async onSubmit(input) {
      const isNew = await sendReport(input);
      onClose();
      toast(t(isNew ? 'reported' : 'alreadyReported'));
    },
  });
  return (
    <Sheet title={t('report')} onClose={onClose}>
      <Chips<ReportReason | null>
        label={t('reason')}
        options={reportReason.options.map((value) => ({ value, label: t(value) }))}
        {...form.field('reason')}
      />
      <TextField optional label={t('reportNote')} hint={t('anonymous')} {...form.field('note')} />
      <Submit form={form} submitLabel={t('sendReport')} />
    </Sheet>
  );
}

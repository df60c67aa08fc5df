import { suspensionInput, type Suspension } from '@rare/core/contract/moderation';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm, type FieldProps } from '../../../lib/forms/use-form';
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

export const USUAL_TERM = { days: 7, reason: '' };

interface Fields {
  current: Suspension | undefined;
  days: FieldProps<number>;
  reason: FieldProps<string>;
}

export function SuspensionFields({ current, days, reason }: Fields): ReactElement {
  const t = useText(moderationText);
  const formats = useFormats();
  return (
    <>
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
        {...days}
      />
      <TextField label={t('reason')} hint={t('reasonShown')} {...reason} />
    </>
  );
}

interface Props {
  memberId: string;
  name: string;
  onClose(): void;
}

export function SuspendSheet({ memberId, name, onClose }: Props): ReactElement {
  const t = useText(moderationText);
  const current = useSuspensionOf(memberId);
  const form = useForm({
    schema: suspensionInput,
    initialValues: USUAL_TERM,
    async onSubmit(input) {
      await suspendMember(memberId, { ...input, version: current?.version ?? 0 });
      onClose();
      toast(t('suspendedOne'));
    },
  });
  return (
    <Sheet title={t('suspend')} onClose={onClose}>
      <SuspensionFields current={current} days={form.field('days')} reason={form.field('reason')} />
      <Submit form={form} submitLabel={t('suspendMember', { name })} />
    </Sheet>
  );
}

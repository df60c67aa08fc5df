import { decisionInput, type Target } from '@rare/core/contract/moderation';
import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { decide } from '../../../lib/queries/moderation';
import { moderationText } from '../../../locales/moderation';
import { Submit } from '../../common/forms/Submit';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { TextField } from '../../common/forms/TextField';
import { closeIfStale } from '../../frames/endings';

interface Props {
  target: Target & { version: number };
  onClose(): void;
}

export function RemoveSheet({ target, onClose }: Props): ReactElement {
  const t = useText(moderationText);
  const form = useForm({
    schema: decisionInput,
    initialValues: { ...target, action: 'remove', note: '' },
    async onSubmit(input) {
      await decide(input).catch(closeIfStale(onClose));
      onClose();
      toast(t('removed'));
    },
  });
  return (
    <Sheet title={t('removeAsEditor')} onClose={onClose}>
      <Text>{t('removeBody')}</Text>
      <TextField optional label={t('logNote')} {...form.field('note')} />
      <Submit danger form={form} submitLabel={t('removeForGood')} />
    </Sheet>
  );
}

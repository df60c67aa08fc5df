import type { ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { shareText } from '../../../locales/shares';
import { replace } from '../../../navigation/go';
import { FormScreen } from '../../frames/FormScreen';
import { ShareChoices } from '../ShareChoices';
import { useShareForm } from '../use-share-form';

export default function NewShareScreen(): ReactElement {
  const t = useText(shareText);
  const draft = useShareForm(({ id }) => {
    toast(t('created'));
    replace('Compose', { kind: 'peer', shareId: id });
  });
  return (
    <FormScreen title={t('newTitle')} form={draft.form} submitLabel={t('create')}>
      <ShareChoices {...draft} />
    </FormScreen>
  );
}

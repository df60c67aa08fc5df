import { newNotice, type Notice } from '@rare/core/contract/notices';
import { useState, type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { useForm } from '../../../lib/forms/use-form';
import { useUnspentId } from '../../../lib/forms/use-unspent-id';
import { useText } from '../../../lib/i18n/text';
import { newId } from '../../../lib/ids';
import { cachedNotices, editNotice, publishNotice } from '../../../lib/queries/notices';
import { noticesText } from '../../../locales/notices';
import { replace } from '../../../navigation/go';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Rows } from '../../common/basics/Row';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';

const BLANK = { title: '', body: '', membersOnly: true, pinned: false, campaign: false };

interface Props {
  associationId: string;
  notice?: Notice;
}

export function NoticeForm({ associationId, notice }: Props): ReactElement {
  const t = useText(noticesText);
  const [id] = useState(newId);
  const { title, body, membersOnly, pinned, campaign } = notice ?? BLANK;
  const form = useForm({
    schema: newNotice,
    initialValues: { id, title, body, membersOnly, pinned, campaign },
    draft: `notice:${notice?.id ?? associationId}`,
    async onSubmit(input) {
      if (notice) return editNotice(notice.id, input).then(() => savedAndGoBack());
      const published = await publishNotice(associationId, input);
      toast(t('published'));
      replace('Notice', { noticeId: published.id });
    },
  });
  useUnspentId(form, notice ? undefined : cachedNotices);
  return (
    <FormScreen
      title={t(notice ? 'editNotice' : 'newNotice')}
      form={form}
      submitLabel={notice ? undefined : t('publish')}
    >
      <TextField label={t('title')} {...form.field('title')} />
      <TextField multiline label={t('body')} {...form.field('body')} />
      <Rows>
        <Toggle
          label={t('membersOnly')}
          caption={t('membersOnlyHint')}
          {...form.field('membersOnly')}
        />
        <Toggle label={t('pinned')} {...form.field('pinned')} />
        <Toggle label={t('campaign')} caption={t('campaignHint')} {...form.field('campaign')} />
      </Rows>
    </FormScreen>
  );
}

import { newNotice, type Notice } from '@rare/core/contract/notices';
import { type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { refetchNotice, editNotice, publishNotice } from '../../../lib/queries/notices';
import { noticesText } from '../../../locales/notices';
import { replace } from '../../../navigation/go';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Rows } from '../../common/basics/Row';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';

const BLANK = { title: '', body: '', membersOnly: true, pinned: false, campaign: false };

const valuesOf = ({ title, body, membersOnly, pinned, campaign }: Notice) => ({
  title,
  body,
  membersOnly,
  pinned,
  campaign,
});

interface Props {
  associationId: string;
  notice?: Notice;
}

export function NoticeForm({ associationId, notice }: Props): ReactElement {
  const t = useText(noticesText);
  const form = useForm({
    schema: newNotice,
    ...editing(notice, valuesOf, refetchNotice, BLANK),
    describe: {
      title: t('title'),
      body: t('body'),
      membersOnly: t('membersOnly'),
      pinned: t('pinned'),
      campaign: t('campaign'),
    },
    draft: `notice:${notice?.id ?? associationId}`,
    async onSubmit(input, _values, { id, version }) {
      if (notice) return editNotice(notice.id, { ...input, version }).then(() => savedAndGoBack());
      const published = await publishNotice(associationId, { ...input, id });
      toast(t('published'));
      replace('Notice', { noticeId: published.id });
    },
  });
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

import { MAX_NOTICE_FILES, newNotice, type Notice } from '@rare/core/contract/notices';
import { type ReactElement } from 'react';
import { toast } from '../../../lib/feedback';
import { editing } from '../../../lib/forms/options';
import { useForm } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { draftsOf, useUploads } from '../../../lib/images/use-uploads';
import { refetchNotice, editNotice, publishNotice } from '../../../lib/queries/notices';
import { noticesText } from '../../../locales/notices';
import { replace } from '../../../navigation/go';
import { AttachmentsField, useFileWords } from '../../attachments/AttachmentsField';
import { savedAndGoBack } from '../../frames/endings';
import { FormScreen } from '../../frames/FormScreen';
import { Rows } from '../../common/basics/Row';
import { TextField } from '../../common/forms/TextField';
import { Toggle } from '../../common/forms/Toggle';

const BLANK = {
  title: '',
  body: '',
  attachments: [],
  membersOnly: true,
  pinned: false,
  campaign: false,
};

const valuesOf = ({ title, body, attachments, membersOnly, pinned, campaign }: Notice) => ({
  title,
  body,
  attachments: draftsOf(attachments),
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
      attachments: [t('files'), useFileWords()],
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
  const uploads = useUploads(form.values.attachments, (attachments) => form.set({ attachments }));
  return (
    <FormScreen
      title={t(notice ? 'editNotice' : 'newNotice')}
      form={form}
      obstacle={uploads.obstacle}
      submitLabel={notice ? undefined : t('publish')}
    >
      <TextField label={t('title')} {...form.field('title')} />
      <TextField multiline label={t('body')} {...form.field('body')} />
      <AttachmentsField
        pdfs
        label={t('files')}
        uploads={uploads}
        most={MAX_NOTICE_FILES}
        errorAt={(at) => form.errorAt(`attachments.${at}`)}
      />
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

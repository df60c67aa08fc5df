import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { useNotice } from '../../../lib/queries/notices';
import { noticesText } from '../../../locales/notices';
import { ManagerGate } from '../gates';
import { NoticeForm } from './NoticeForm';

export default function EditNoticeScreen({ noticeId }: { noticeId: string }): ReactElement {
  return (
    <ManagerGate title={useText(noticesText)('editNotice')} query={useNotice(noticeId)}>
      {(notice) => <NoticeForm associationId={notice.association.id} notice={notice} />}
    </ManagerGate>
  );
}

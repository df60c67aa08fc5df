import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { noticesText } from '../../../locales/notices';
import { NewThingGate } from '../gates';
import { NoticeForm } from './NoticeForm';

export default function NewNoticeScreen(props: { associationId: string }): ReactElement {
  return (
    <NewThingGate title={useText(noticesText)('newNotice')} {...props}>
      <NoticeForm associationId={props.associationId} />
    </NewThingGate>
  );
}

import type { RecordKind } from '@rare/core/contract/records/kinds';
import { commonText } from '../../locales/common';
import { currentLanguage } from '../i18n/text';
import { toastWithUndo } from '../undo';
import { saveRecords } from './store';

export async function deleteWithUndo(kind: RecordKind, { id }: { id: string }): Promise<void> {
  const undo = await saveRecords([{ kind, id, body: null }]);
  toastWithUndo(commonText.in(currentLanguage())('deleted'), undo);
}

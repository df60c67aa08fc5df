import type { RecordKind, RecordWrite, Saved } from '@rare/core/contract/records/kinds';
import { commonText } from '../../locales/common';
import { currentLanguage } from '../i18n/text';
import { toastWithUndo } from '../undo';
import { saveRecords } from './store';

/** Saves and confirms, offering Undo, which saves `undo`. */
export async function saveWithUndo(
  message: string,
  writes: RecordWrite[],
  undo: RecordWrite[],
): Promise<void> {
  await saveRecords(writes);
  toastWithUndo(message, () => saveRecords(undo));
}

export function deleteWithUndo<Kind extends RecordKind>(
  kind: Kind,
  record: Saved<Kind>,
): Promise<void> {
  const write = (body: object | null) => [{ kind, id: record.id, body } as RecordWrite];
  return saveWithUndo(commonText.in(currentLanguage())('deleted'), write(null), write(record));
}

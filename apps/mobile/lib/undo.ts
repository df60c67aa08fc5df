import { commonText } from '../locales/common';
import { toast } from './feedback';
import { currentLanguage } from './i18n/text';

/** Confirms what was done, and offers to take it back. */
export function toastWithUndo(message: string, undo: () => unknown): void {
  toast(message, { label: commonText.in(currentLanguage())('undo'), onPress: undo });
}

// How a form or a deletion ends.
import { isStale } from '@rare/core/contract/errors';
import { confirm, toast, type Question } from '../../lib/feedback';
import { wordError } from '../../lib/i18n/problems';
import { currentLanguage } from '../../lib/i18n/text';
import { commonText } from '../../locales/common';
import { goBack } from '../../navigation/go';

type Warning = Pick<Question, 'title' | 'body'>;

/** Ends a form that has changed what the screen behind it shows. */
export function savedAndGoBack(message = commonText.in(currentLanguage())('saved')): void {
  toast(message);
  goBack();
}

/** For `.catch` in a sheet that decides on something: closes it, so that a change can be read. */
export function closeIfStale(close: () => void): (error: unknown) => never {
  return (error) => {
    if (isStale(error)) {
      close();
      toast(wordError(error));
    }
    throw error;
  };
}

/** Asks, deletes for good, and says so. False if the member thought better of it. */
export async function askAndDelete(
  warning: Warning,
  remove: () => Promise<unknown>,
): Promise<boolean> {
  const t = commonText.in(currentLanguage());
  if (!(await confirm({ ...warning, confirmLabel: t('delete'), destructive: true }))) return false;
  await remove();
  toast(t('deleted'));
  return true;
}

/** The same for the thing that the screen shows. */
export async function deleteAndGoBack(
  warning: Warning,
  remove: () => Promise<unknown>,
): Promise<void> {
  if (await askAndDelete(warning, remove)) goBack();
}

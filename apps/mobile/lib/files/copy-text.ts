import { setStringAsync } from 'expo-clipboard';
import { commonText } from '../../locales/common';
import { toast } from '../feedback';
import { currentLanguage } from '../i18n/text';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  toast(commonText.in(currentLanguage())('copied'));
}

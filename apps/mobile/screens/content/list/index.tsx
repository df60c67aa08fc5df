import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { Screen } from '../../common/Screen';

export default function ContentScreen(): ReactElement {
  const t = useText(commonText);
  return <Screen tab title={t('Content')} />;
}

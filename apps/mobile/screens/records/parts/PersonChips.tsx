import type { ReactElement } from 'react';
import type { FieldProps } from '../../../lib/forms/use-form';
import { useText } from '../../../lib/i18n/text';
import { usePersonOptions } from '../../../lib/records/people';
import { commonText } from '../../../locales/common';
import { Chips } from '../../common/forms/Chips';

/** Chooses whose records. Someone who keeps only their own never sees it. */
export function PersonChips(
  props: FieldProps<string | null> & { hideLabel?: boolean; hint?: string },
): ReactElement | null {
  const t = useText(commonText);
  const options = usePersonOptions();
  return options.length > 0 ? <Chips label={t('whose')} options={options} {...props} /> : null;
}

import { dayOf } from '@rare/core/rules/local-time';
import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { visitText } from '../../../locales/visits';
import { Chips } from '../../common/forms/Chips';

/** In whole weeks, since a clinic is held on the same weekday. */
const GAPS = [2, 4, 12, 26];

interface Props {
  /** The moment of the visit that this one follows. */
  after: string;
  day: string;
  onChange(day: string): void;
}

export function UsualGaps({ after, day, onChange }: Props): ReactElement | null {
  const t = useText(visitText);
  const options = GAPS.map((count) => ({
    value: dayOf(addWeeks(new Date(after), count)),
    label: t('weeks', { count }),
  })).filter(({ value }) => value >= dayOf(new Date()));
  if (options.length === 0) return null;
  return <Chips label={t('afterLast')} options={options} value={day} onChange={onChange} />;
}

import type { Language } from '@rare/core/contract/fields';
import type { ValueChartShape } from '@rare/core/rules/measurements/chart';
import type { ReferenceRange } from '@rare/core/rules/measurements/values';
import { measurementText } from '../../locales/measurements';
import { dotted } from './format';

/** `62.5 kg` */
export function wordValue({ value, unit }: { value: string; unit: string | null }): string {
  return unit ? `${value} ${unit}` : value;
}

/** Explains the marks that a chart really has. */
export function wordChartKey(
  shape: ValueChartShape,
  range: ReferenceRange | null,
  language: Language,
): string {
  const t = measurementText.in(language);
  return dotted(
    shape.markerHeads && t('keyChange'),
    shape.bounds && t('keyBound'),
    range && t('keyRange', { range: range.text }),
  );
}

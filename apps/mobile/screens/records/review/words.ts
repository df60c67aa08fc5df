import { day, instant } from '@rare/core/contract/fields';
import { filingOf, type RecordKind } from '@rare/core/contract/records/kinds';
import { ROUTES } from '@rare/core/contract/records/medications';
import { fieldOfCell, type Body } from '@rare/core/rules/records/cells';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useWhose } from '../../../lib/records/people';
import type { Subject } from '../../../lib/records/review';
import { commonText } from '../../../locales/common';
import { medicationFormText } from '../../../locales/medication-form';
import { peopleText } from '../../../locales/people';
import { reviewText } from '../../../locales/review';
import { syncText } from '../../../locales/sync';
import { visitText } from '../../../locales/visits';
import { labelsOf, titleOf } from '../kinds';

export interface Line {
  label: string;
  value: string;
}

interface RecordWords {
  /** What it is called, and under that its kind, time, medicine and person. */
  heading(subject: Subject, above?: Subject[]): { title: string; caption: string };
  /** Cells as labelled values. They come from another device, so none is trusted to be of its type. */
  lines(kind: RecordKind, cells: Body): Line[];
}

export function useRecordWords(): RecordWords {
  const t = useText(reviewText);
  const kinds = useText(syncText);
  const common = useText(commonText);
  const visits = useText(visitText);
  const unnamed = useText(peopleText)('unnamed');
  const formats = useFormats();
  const language = useLanguage();
  const whose = useWhose();

  const wordTime = (value: unknown): string | undefined => {
    if (day.safeParse(value).success) return formats.date(String(value));
    return instant.safeParse(value).success ? formats.dayAndTime(String(value)) : undefined;
  };
  const wordValue = (cell: string, value: unknown): string => {
    if (cell === 'personId') return whose(typeof value === 'string' ? value : null) ?? unnamed;
    if (cell === 'mergedInto' || typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (value == null) return t(cell.includes('/') ? 'removedItem' : 'empty');
    if (Array.isArray(value))
      return value.map((item) => wordValue(cell, item)).join(', ') || t('empty');
    if (typeof value === 'object') {
      const { text = Object.values(value).join(', '), asked } = value as Body;
      return asked ? t('asked', { text: String(text) }) : String(text);
    }
    if (cell === 'leadTimes' && (value === '1h' || value === '1d')) return visits(value);
    if (cell === 'state' && (value === 'taken' || value === 'skipped')) return t(value);
    const route = cell === 'route' && ROUTES.find((known) => known === value);
    if (route) return medicationFormText.in(language)(`route.${route}`);
    return wordTime(value) ?? String(value);
  };

  return {
    heading(subject, above = []) {
      const title = titleOf(subject) ?? (subject.kind === 'person' ? unnamed : undefined);
      const parents = above.filter(({ kind }) => kind !== 'symptom').map(titleOf);
      const time = wordTime(filingOf(subject).time);
      const kind = kinds(subject.kind);
      return { title: title ?? kind, caption: dotted(title && kind, time, ...parents) };
    },
    lines(kind, cells) {
      const labels = new Map([['personId', common('whose')], ...labelsOf(kind, language)]);
      const line = (label: string, cell: string): Line => ({
        label,
        value: wordValue(cell, cells[cell]),
      });
      const names = Object.keys(cells);
      const labelled = [...labels].flatMap(([field, label]) =>
        names.filter((cell) => fieldOfCell(cell) === field).map((cell) => line(label, cell)),
      );
      return labelled.length > 0 ? labelled : names.map((cell) => line(t('details'), cell));
    },
  };
}

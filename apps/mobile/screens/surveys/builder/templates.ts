import { hasChoices, hasOptions } from '@rare/core/contract/survey-questions';
import type { Question, QuestionType, RecordFigure } from '@rare/core/contract/survey-questions';
import type { Language } from '@rare/core/contract/fields';
import type { KeyOf } from '../../../lib/i18n/text';
import { surveyTemplatesText } from '../../../locales/survey-templates';

type Key = KeyOf<typeof surveyTemplatesText>;

interface Outline {
  title: Key;
  type: QuestionType;
  /** Its options, or its scale's two ends. */
  labels?: Key;
  /** The earlier question, and the number of the option that leads here. */
  after?: [Key, number];
  /** For a number. A template that names a symptom or measurement gives that as `labels`. */
  figure?: RecordFigure;
  unit?: string;
}

const OUTLINES = {
  diagnosis: [
    { title: 'years', type: 'single', labels: 'years.options' },
    { title: 'hospitals', type: 'single', labels: 'hospitals.options' },
    { title: 'mistaken', type: 'single', labels: 'yesNo' },
    { title: 'treated', type: 'single', labels: 'yesNo', after: ['mistaken', 1] },
    { title: 'helped', type: 'text' },
  ],
  daily: [
    { title: 'who', type: 'single', labels: 'who.options' },
    { title: 'health', type: 'scale', labels: 'health.options' },
    { title: 'tired', type: 'scale', labels: 'notAtAll' },
    { title: 'affected', type: 'multiple', labels: 'affected.options' },
    { title: 'strain', type: 'scale', labels: 'notAtAll', after: ['who', 2] },
  ],
  access: [
    { title: 'travel', type: 'single', labels: 'travel.options' },
    { title: 'cost', type: 'scale', labels: 'notAtAll' },
    { title: 'missed', type: 'single', labels: 'yesNo' },
    { title: 'why', type: 'multiple', labels: 'why.options', after: ['missed', 1] },
    { title: 'change', type: 'text' },
  ],
  course: [
    { title: 'diagnosed', type: 'date' },
    { title: 'hurts', type: 'number', figure: 'symptomDays', labels: 'pain' },
    { title: 'taken', type: 'number', figure: 'adherence' },
    { title: 'weighs', type: 'number', figure: 'measurement', labels: 'weight', unit: 'kg' },
    { title: 'health', type: 'scale', labels: 'health.options' },
  ],
} satisfies Record<string, Outline[]>;

export interface Template {
  title: string;
  purpose: string;
  questions: Question[];
}

export function templatesIn(language: Language): Template[] {
  const t = surveyTemplatesText.in(language);
  const questionOf = ({ title, type, labels, after, figure, unit }: Outline): Question => {
    const words = labels ? t(labels).split(';') : [];
    const [lowLabel = null, highLabel = null] = type === 'scale' ? words : [];
    return {
      id: title,
      type,
      title: t(title),
      required: hasChoices(type),
      options: hasOptions(type)
        ? words.map((label, at) => ({ id: `option-${at + 1}`, label }))
        : [],
      lowLabel,
      highLabel,
      ...(figure && { unit: unit ?? null, fromRecords: { figure, name: words[0] ?? null } }),
      showIf: after ? { questionId: after[0], anyOf: [`option-${after[1]}`] } : null,
    };
  };
  return (Object.keys(OUTLINES) as (keyof typeof OUTLINES)[]).map((name) => ({
    title: t(name),
    purpose: t(`${name}.purpose`),
    questions: OUTLINES[name].map(questionOf),
  }));
}

import * as z from 'zod';
import { readWholeDate } from '../rules/text/dates';
import { isBlank } from '../rules/text/text';
import { basedOnVersion, id, instant, text, webLink } from './fields';
import { evidenceKind, sourceRegion, type NewsSummary } from './news';

export const MAX_NEWS_DISEASES = 20;
export const MAX_NEWS_TRIALS = 5;
export const MAX_SOURCE_NAME = 200;

const MAX_SOURCE_DATE = 60;

const title = text(120, 0);
const summary = text(800, 0);
const meaning = text(2000, 0);

/** What an editor writes. A draft may be unfinished in every way but its limits. */
export const newsDraft = z.object({
  titleKo: title,
  summaryKo: summary,
  meaningKo: meaning,
  titleEn: title,
  summaryEn: summary,
  meaningEn: meaning,
  diseaseIds: z.array(id).max(MAX_NEWS_DISEASES),
  /** It goes to every disease that has news, now or later, whatever `diseaseIds` holds. */
  allDiseases: z.boolean().default(false),
  trialIds: z.array(id).max(MAX_NEWS_TRIALS),
  sourceRegion: sourceRegion.nullable(),
  evidence: evidenceKind.nullable(),
  sourceName: text(MAX_SOURCE_NAME, 0),
  sourceDate: text(MAX_SOURCE_DATE, 0),
  sourceLink: text(2000, 0),
  reviewerCredential: text(200, 0),
});
export type NewsDraft = z.infer<typeof newsDraft>;

export const EMPTY_DRAFT: NewsDraft = {
  titleKo: '',
  summaryKo: '',
  meaningKo: '',
  titleEn: '',
  summaryEn: '',
  meaningEn: '',
  diseaseIds: [],
  allDiseases: false,
  trialIds: [],
  sourceRegion: null,
  evidence: null,
  sourceName: '',
  sourceDate: '',
  sourceLink: '',
  reviewerCredential: '',
};

/** Checks also when other fields are wrong, so that a form shows everything that is missing at once. */
const ALWAYS = {
  when: ({ value }: { value: unknown }) => typeof value === 'object' && value !== null,
};

/** Requires each group of fields to be whole or untouched, and at least one to be whole. */
function inOneLanguageAtLeast(...groups: string[][]): z.core.$ZodCheck<object> {
  return z.superRefine((value: object, context) => {
    const isEmpty = (name: string): boolean => {
      const typed = (value as Record<string, unknown>)[name];
      return typeof typed !== 'string' || isBlank(typed);
    };
    const begun = groups.filter((names) => !names.every(isEmpty));
    const message = begun.length > 0 ? 'required' : 'one_language';
    for (const name of (begun.length > 0 ? begun : groups).flat().filter(isEmpty)) {
      context.addIssue({ code: 'custom', message, path: [name] });
    }
  }, ALWAYS);
}

const hasText = inOneLanguageAtLeast(
  ['titleKo', 'summaryKo', 'meaningKo'],
  ['titleEn', 'summaryEn', 'meaningEn'],
);
const hasNote = inOneLanguageAtLeast(['noteKo'], ['noteEn']);

const hasReaders = z.superRefine(({ allDiseases, diseaseIds }: Partial<NewsDraft>, context) => {
  if (!allDiseases && diseaseIds?.length === 0)
    context.addIssue({ code: 'custom', message: 'too_few:1', path: ['diseaseIds'] });
}, ALWAYS);

/** The stored form of a source's date, which may be only a year, or a year and a month. */
export const sourceDateOf = (typed: string): string => readWholeDate(typed) ?? typed;

const finished = newsDraft.extend({
  sourceRegion,
  evidence: evidenceKind,
  sourceName: text(MAX_SOURCE_NAME),
  sourceDate: text(MAX_SOURCE_DATE)
    .refine((typed) => readWholeDate(typed) !== undefined, {
      error: 'source_date',
      when: ({ issues }) => issues.length === 0,
    })
    .overwrite((typed) => (typed.length > MAX_SOURCE_DATE ? typed : sourceDateOf(typed))),
  sourceLink: webLink,
  reviewerCredential: text(200),
});
export type FinishedNews = z.infer<typeof finished>;

/** The version that the editor was looking at; 0 for a new summary. */
export const versioned = z.object({ version: basedOnVersion });
const note = { noteKo: text(500, 0), noteEn: text(500, 0) };

export const draftInput = newsDraft.extend(versioned.shape);
export const publishInput = finished
  .extend({ ...versioned.shape, publishAt: instant.optional() })
  .check(hasText, hasReaders);
export const correctionInput = finished
  .extend({ ...versioned.shape, ...note })
  .check(hasText, hasReaders, hasNote);
export const retractionInput = versioned.extend(note).check(hasNote);

export function textsOf(draft: NewsDraft): NewsSummary['texts'] {
  const ko = { title: draft.titleKo, summary: draft.summaryKo, meaning: draft.meaningKo };
  const en = { title: draft.titleEn, summary: draft.summaryEn, meaning: draft.meaningEn };
  return { ko: isBlank(ko.title) ? null : ko, en: isBlank(en.title) ? null : en };
}

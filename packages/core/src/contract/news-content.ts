import * as z from 'zod';
import { isBlank } from '../rules/text/text';
import { basedOnVersion, day, id, instant, text, webLink } from './fields';
import { evidenceKind, sourceRegion, type NewsSummary } from './news';

export const MAX_NEWS_DISEASES = 20;
export const MAX_NEWS_TRIALS = 5;
export const MAX_SOURCE_NAME = 200;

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
  trialIds: z.array(id).max(MAX_NEWS_TRIALS),
  sourceRegion: sourceRegion.nullable(),
  evidence: evidenceKind.nullable(),
  sourceName: text(MAX_SOURCE_NAME, 0),
  sourceDate: text(30, 0),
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
  trialIds: [],
  sourceRegion: null,
  evidence: null,
  sourceName: '',
  sourceDate: '',
  sourceLink: '',
  reviewerCredential: '',
};

/** Journals often give only a year, or a year and a month. */
export function isSourceDate(value: string): boolean {
  const padding = { 4: '-01-01', 7: '-01' }[value.length] ?? '';
  return day.safeParse(value + padding).success;
}

/** Requires each group of fields to be whole or untouched, and at least one to be whole. */
function inOneLanguageAtLeast(...groups: string[][]): z.core.$ZodCheck<object> {
  return z.superRefine(
    (value: object, context) => {
      const isEmpty = (name: string): boolean => {
        const typed = (value as Record<string, unknown>)[name];
        return typeof typed !== 'string' || isBlank(typed);
      };
      const begun = groups.filter((names) => !names.every(isEmpty));
      const message = begun.length > 0 ? 'required' : 'one_language';
      for (const name of (begun.length > 0 ? begun : groups).flat().filter(isEmpty)) {
        context.addIssue({ code: 'custom', message, path: [name] });
      }
    },
    // Also when other fields are wrong, so that a form shows everything that is missing at once.
    { when: ({ value }) => typeof value === 'object' && value !== null },
  );
}

const hasText = inOneLanguageAtLeast(
  ['titleKo', 'summaryKo', 'meaningKo'],
  ['titleEn', 'summaryEn', 'meaningEn'],
);
const hasNote = inOneLanguageAtLeast(['noteKo'], ['noteEn']);

const finished = newsDraft.extend({
  diseaseIds: newsDraft.shape.diseaseIds.min(1),
  sourceRegion,
  evidence: evidenceKind,
  sourceName: text(MAX_SOURCE_NAME),
  sourceDate: text(30).refine(isSourceDate, 'source_date'),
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
  .check(hasText);
export const correctionInput = finished
  .extend({ ...versioned.shape, ...note })
  .check(hasText, hasNote);
export const retractionInput = versioned.extend(note).check(hasNote);

export function textsOf(draft: NewsDraft): NewsSummary['texts'] {
  const ko = { title: draft.titleKo, summary: draft.summaryKo, meaning: draft.meaningKo };
  const en = { title: draft.titleEn, summary: draft.summaryEn, meaning: draft.meaningEn };
  return { ko: isBlank(ko.title) ? null : ko, en: isBlank(en.title) ? null : en };
}

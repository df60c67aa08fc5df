import * as z from 'zod';
import { diseaseName } from './diseases';
import { defineErrors } from './errors';
import { done, id, idParams, queryList, searchTerm, type Language } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';
import { trialSummary } from './trials';

export const sourceRegion = z.enum(['domestic', 'international']);
export type SourceRegion = z.infer<typeof sourceRegion>;

export const evidenceKind = z.enum([
  'laboratory',
  'case_report',
  'observational',
  'early_trial',
  'phase_3',
  'review',
  'guideline',
  'approval',
  'coverage',
  'safety',
  'announcement',
]);

/** `summary` is "In brief", and `meaning` is "What it means for you". */
const newsText = z.object({ title: z.string(), summary: z.string(), meaning: z.string() });
export type NewsText = z.infer<typeof newsText>;

/** Why a summary was corrected or retracted. One of the languages may be empty. */
export const newsNote = z.object({ at: z.string(), ko: z.string(), en: z.string() });
export type NewsNote = z.infer<typeof newsNote>;

/** A whole summary. Lists carry it too, so that whatever was listed can be read offline. */
export const newsSummary = z.object({
  id: z.string(),
  /** Of two copies, the one with the greater version is the newer. */
  version: z.number(),
  /** At least one language is there. A retracted summary keeps only its titles. */
  texts: z.object({ ko: newsText.nullable(), en: newsText.nullable() }),
  /** Empty where it is for all diseases. */
  diseases: z.array(diseaseName),
  allDiseases: z.boolean().default(false),
  sourceRegion,
  evidence: evidenceKind,
  sourceName: z.string(),
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  sourceDate: z.string(),
  sourceLink: z.string(),
  reviewerCredential: z.string(),
  trials: z.array(trialSummary),
  publishedAt: z.string(),
  corrections: z.array(newsNote),
  retraction: newsNote.nullable(),
  /** The member has not opened it since it last changed. False for a guest. */
  unread: z.boolean(),
  bookmarked: z.boolean(),
});
export type NewsSummary = z.infer<typeof newsSummary>;

/** The text in the reader's language, or else in the other one. */
export function textFor(
  texts: NewsSummary['texts'],
  wanted: Language,
): NewsText & { language: Language } {
  const language = texts[wanted] ? wanted : wanted === 'ko' ? 'en' : 'ko';
  return { title: '', summary: '', meaning: '', ...texts[language], language };
}

export const newsCoverage = z.object({
  disease: diseaseName,
  /** News is enabled for it, for the disease that it is a subtype of, or for one of its subtypes. */
  covered: z.boolean(),
  requested: z.boolean(),
});
export type NewsCoverage = z.infer<typeof newsCoverage>;

export const newsErrors = defineErrors({
  news_conflict: [409, 'Someone else has changed this summary since it was loaded.'],
  news_wrong_status: [409, 'This cannot be done to a summary in its present state.'],
  own_review: [409, 'Whoever sent a summary for review cannot decide on it.'],
});

const diseaseFilter = queryList(id, 50);

export const newsRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/news',
    access: 'public',
    summary: 'Published summaries, newest first, for these diseases or for all',
    query: pageQuery.extend({
      diseaseId: diseaseFilter.optional(),
      sourceRegion: sourceRegion.optional(),
      q: searchTerm,
    }),
    response: pageOf(newsSummary),
    shows: ['news'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/news/:id',
    access: 'public',
    summary: 'One published or retracted summary',
    params: idParams,
    response: newsSummary,
    shows: ['news'],
  }),
  markRead: defineRoute({
    method: 'PUT',
    path: '/news/:id/read',
    access: 'member',
    summary: 'Mark a version of a summary as read',
    params: idParams,
    body: z.object({ version: z.int32().min(1) }),
    response: done,
    outdates: ['my news:id'],
  }),
  bookmark: defineRoute({
    method: 'PUT',
    path: '/news/:id/bookmark',
    access: 'member',
    summary: 'Add or remove a bookmark',
    params: idParams,
    body: z.object({ bookmarked: z.boolean() }),
    response: done,
    outdates: ['my news:id', 'my bookmarks'],
  }),
  bookmarks: defineRoute({
    method: 'GET',
    path: '/news/bookmarks',
    access: 'member',
    summary: 'My bookmarked summaries, the latest bookmark first',
    query: pageQuery,
    response: pageOf(newsSummary),
    shows: ['news', 'bookmarks'],
  }),
  coverage: defineRoute({
    method: 'GET',
    path: '/news/coverage',
    access: 'public',
    summary: 'Whether these diseases have news and I have asked for it; or all that have news',
    query: z.object({ diseaseId: diseaseFilter.optional() }),
    response: z.object({ items: z.array(newsCoverage) }),
    shows: ['news'],
  }),
  request: defineRoute({
    method: 'PUT',
    path: '/news/requests/:id',
    access: 'member',
    summary: 'Ask for news on a disease, or take the request back',
    params: idParams,
    body: z.object({ requested: z.boolean() }),
    response: done,
    rateLimit: { requests: 30, seconds: 3600 },
    outdates: ['my news:id', 'newsDesk'],
  }),
};

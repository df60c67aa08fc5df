import * as z from 'zod';
import { diseaseName, geneSymbol } from './diseases';
import { defineErrors } from './errors';
import { basedOnVersion, done, id, idParams, optionalText, queryList, text } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const articleCategory = z.enum(['treatment', 'gene', 'trial', 'general']);
export type ArticleCategory = z.infer<typeof articleCategory>;

export const articleStatus = z.enum(['draft', 'published']);
export type ArticleStatus = z.infer<typeof articleStatus>;

export const articleSummary = z.object({
  id: z.string(),
  title: z.string(),
  category: articleCategory,
  status: articleStatus,
  /** None for an article that concerns every disease. */
  diseaseIds: z.array(z.string()),
  diseases: z.array(diseaseName),
  reviewerCredential: z.string().nullable(),
  /** When it was first published. */
  publishedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type ArticleSummary = z.infer<typeof articleSummary>;

export const article = articleSummary.extend({
  /** Markdown. */
  body: z.string(),
  geneSymbols: z.array(z.string()),
  version: z.number(),
});
export type Article = z.infer<typeof article>;

export const articleInput = z
  .object({
    title: text(200),
    category: articleCategory,
    diseaseIds: z.array(id).max(10),
    body: text(50_000),
    reviewerCredential: optionalText(200),
    geneSymbols: z.array(geneSymbol).max(20).default([]),
    status: articleStatus.default('draft'),
    version: basedOnVersion,
    /** The `updatedAt` of the copy that was edited, which serves as `version` does. */
    basedOn: z.iso.datetime().optional(),
  })
  .refine((input) => input.status === 'draft' || input.reviewerCredential !== null, {
    path: ['reviewerCredential'],
    error: 'credential_required',
  })
  .refine((input) => input.geneSymbols.length === 0 || input.diseaseIds.length > 0, {
    path: ['diseaseIds'],
    error: 'genes_need_disease',
  });
export type ArticleInput = z.output<typeof articleInput>;

export const geneScore = z.object({
  symbol: z.string(),
  /** The gene's full name. */
  name: z.string().nullable(),
  /** From 0 to 1. Null where the provider has no evidence for this gene and disease. */
  score: z.number().nullable(),
  /** False where the provider knows no gene by this symbol, or several. */
  known: z.boolean().default(true),
});
export type GeneScore = z.infer<typeof geneScore>;

export const geneAssociations = z.object({
  disease: diseaseName,
  /** Null when the provider did not answer and no copy is kept. */
  data: z
    .object({ scores: z.array(geneScore), fetchedAt: z.string(), stale: z.boolean() })
    .nullable(),
  /** How long until the provider would be asked again. Null where it is never asked. */
  retryInSeconds: z.number().nullable().default(0),
});
export type GeneAssociations = z.infer<typeof geneAssociations>;

const articleQuery = pageQuery.extend({
  diseaseId: queryList(id, 50).optional(),
  category: articleCategory.optional(),
});
export type ArticleQuery = z.output<typeof articleQuery>;

export const articleErrors = defineErrors({
  article_conflict: [409, 'Someone else has changed this article since it was loaded.'],
});

export const articleRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/articles',
    access: 'public',
    summary: 'Published articles, newest first',
    query: articleQuery,
    response: pageOf(articleSummary),
    shows: ['articles'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/articles/:id',
    access: 'public',
    summary: 'A published article',
    params: idParams,
    response: article,
    shows: ['articles'],
  }),
  genes: defineRoute({
    method: 'GET',
    path: '/articles/:id/genes',
    access: 'public',
    summary: 'The association scores of an article’s genes, for each of its diseases',
    params: idParams,
    response: pageOf(geneAssociations),
    shows: ['articles'],
  }),
  desk: defineRoute({
    method: 'GET',
    path: '/editor/articles',
    access: 'editor',
    summary: 'Drafts or published articles, last changed first',
    query: pageQuery.extend({ status: articleStatus }),
    response: pageOf(articleSummary),
    shows: ['articles'],
  }),
  open: defineRoute({
    method: 'GET',
    path: '/editor/articles/:id',
    access: 'editor',
    summary: 'An article, published or not',
    params: idParams,
    response: article,
    shows: ['articles'],
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/editor/articles/:id',
    access: 'editor',
    summary: 'Write an article under a new id, or change, publish or withdraw one',
    params: idParams,
    body: articleInput,
    maxBodyBytes: 1024 * 1024,
    response: article,
    outdates: ['articles'],
    withdraws: ['articles:id'],
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/editor/articles/:id',
    access: 'editor',
    summary: 'Delete an article',
    params: idParams,
    response: done,
    outdates: [],
    withdraws: ['articles:id'],
  }),
};

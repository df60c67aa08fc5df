import * as z from 'zod';
import { isBlank } from '../rules/text/text';
import { searchQuery } from './catalogues';
import { defineErrors } from './errors';
import { basedOnVersion, done, id, idParams, optionalText, text } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

/** What any list or label needs to show a disease. */
export const diseaseName = z.object({ id: z.string(), nameKo: z.string(), nameEn: z.string() });
export type DiseaseName = z.infer<typeof diseaseName>;

export const disease = diseaseName.extend({
  efoId: z.string().nullable(),
  newsEnabled: z.boolean(),
  /** The disease that this one is a subtype of. */
  parentId: z.string().nullable(),
});
export type Disease = z.infer<typeof disease>;

export const diseaseFacts = disease.extend({
  aliases: z.array(z.string()),
  /** The names that imported lists use. */
  synonyms: z.array(z.string()),
  orphaCode: z.string().nullable(),
  /** Other codes, each with its system: `ICD-10 E75.2`. */
  codes: z.array(z.string()),
  genes: z.array(z.string()),
  parent: diseaseName.nullable(),
  subtypes: z.array(diseaseName),
  version: z.number(),
});
export type DiseaseFacts = z.infer<typeof diseaseFacts>;

/** Symbols are not all upper case: C9orf72. */
export const geneSymbol = z.string().regex(/^[A-Za-z][\w.@-]{0,29}$/, 'gene_symbol');

const code = (pattern: RegExp, issue: string) =>
  optionalText(30).refine((value) => value === null || pattern.test(value), issue);

export const diseaseInput = z
  .object({
    nameKo: text(300, 0),
    nameEn: text(300, 0),
    aliases: z.array(text(300)).max(500),
    orphaCode: code(/^(ORPHA:?\s*)?[1-9]\d{0,8}$/i, 'orpha_code').transform(
      (value) => value && value.replace(/\D/g, ''),
    ),
    efoId: code(/^MONDO[:_]\d{7}$/i, 'mondo_id').transform(
      (value) => value && `MONDO_${value.slice(-7)}`,
    ),
    genes: z.array(geneSymbol).max(300),
    parentId: id.nullable(),
    version: basedOnVersion,
  })
  .refine(({ nameKo, nameEn }) => !isBlank(nameKo + nameEn), {
    path: ['nameKo'],
    error: 'required',
  });
export type DiseaseInput = z.output<typeof diseaseInput>;

const comparedDisease = diseaseName.extend({ codes: z.array(z.string()) });

/** An imported disease that may be another one, or a form of it. */
const diseaseDoubt = comparedDisease.extend({
  other: comparedDisease,
  /** What they share: a name, the other's name within its own, or a KCD code. */
  reason: z.enum(['name', 'part', 'code']),
});
export type DiseaseDoubt = z.infer<typeof diseaseDoubt>;

const doubtDecision = z.object({
  decision: z.enum(['merge', 'subtype', 'apart', 'undo']),
  otherId: id,
});
export type DoubtDecision = z.infer<typeof doubtDecision>;

export const diseaseErrors = defineErrors({
  disease_decided: [409, 'Someone has already decided otherwise about this disease.'],
  starter_disease: [409, 'It is in the starter list, which would bring it back. Merge into it.'],
});

export const diseaseRoutes = {
  search: defineRoute({
    method: 'GET',
    path: '/diseases',
    access: 'public',
    summary: 'Search diseases by name, alias, initial consonants or code',
    query: searchQuery,
    response: pageOf(disease),
    shows: ['catalogues'],
  }),
  facts: defineRoute({
    method: 'GET',
    path: '/diseases/:id',
    access: 'public',
    summary: 'A disease’s names, codes, genes and subtypes',
    params: idParams,
    response: diseaseFacts,
    shows: ['catalogues'],
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/diseases/:id',
    access: 'editor',
    summary: 'Add a disease under a new id, or change one',
    params: idParams,
    body: diseaseInput,
    response: diseaseFacts,
    outdates: ['catalogues', 'articles', 'associations', 'news', 'posts', 'trials'],
  }),
  doubts: defineRoute({
    method: 'GET',
    path: '/disease-doubts',
    access: 'editor',
    summary: 'Diseases from KDCA’s list that may repeat another, or be a subtype of it',
    query: pageQuery,
    response: pageOf(diseaseDoubt),
    shows: ['catalogues'],
  }),
  decide: defineRoute({
    method: 'PUT',
    path: '/disease-doubts/:id',
    access: 'editor',
    summary:
      'Merge a disease into another, make it a subtype of that, or keep it apart. `undo` takes back the last two',
    params: idParams,
    body: doubtDecision,
    response: done,
    outdates: ['catalogues', 'articles', 'associations', 'news', 'posts', 'trials'],
  }),
};

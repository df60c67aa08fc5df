import * as z from 'zod';
import { searchTerm } from './fields';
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

export const diseaseRoutes = {
  search: defineRoute({
    method: 'GET',
    path: '/diseases',
    access: 'public',
    summary: 'Search diseases by name, alias, initial consonants or code',
    query: pageQuery.extend({ q: searchTerm }),
    response: pageOf(disease),
  }),
};

import * as z from 'zod';
import { searchTerm } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';

export const searchQuery = pageQuery.extend({ q: searchTerm });
export type SearchQuery = z.output<typeof searchQuery>;

/** A name or ingredient that the catalogue lacks in one language is empty. */
export const medicine = z.object({
  id: z.string(),
  nameKo: z.string(),
  nameEn: z.string(),
  ingredientKo: z.string(),
  ingredientEn: z.string(),
  /** Tells products of one name apart: `60mg/80mL`. */
  pack: z.string(),
  maker: z.string(),
});
export type Medicine = z.infer<typeof medicine>;

export const hospital = z.object({
  id: z.string(),
  nameKo: z.string(),
  nameEn: z.string(),
  address: z.string(),
});
export type Hospital = z.infer<typeof hospital>;

/** The publishers whose lists the catalogues can hold. `other` is a plain CSV that names none. */
export const publisher = z.enum(['orphanet', 'mondo', 'kdca', 'hira', 'fda', 'mois', 'other']);
export type Publisher = z.infer<typeof publisher>;

export const catalogueKind = z.enum(['diseases', 'medicines', 'hospitals']);
export type CatalogueKind = z.infer<typeof catalogueKind>;

export const catalogueSource = z.object({
  catalogue: catalogueKind,
  publisher,
  loadedAt: z.string(),
});
export type CatalogueSource = z.infer<typeof catalogueSource>;

export const catalogueRoutes = {
  medicines: defineRoute({
    method: 'GET',
    path: '/medicines',
    access: 'public',
    summary: 'Search medicines by brand or ingredient, in Korean or English',
    query: searchQuery,
    response: pageOf(medicine),
    shows: ['catalogues'],
  }),
  hospitals: defineRoute({
    method: 'GET',
    path: '/hospitals',
    access: 'public',
    summary: 'Search hospitals by name',
    query: searchQuery,
    response: pageOf(hospital),
    shows: ['catalogues'],
  }),
  sources: defineRoute({
    method: 'GET',
    path: '/catalogue-sources',
    access: 'public',
    summary: 'The publishers whose lists have been imported',
    response: pageOf(catalogueSource),
    shows: ['catalogues'],
  }),
};

import * as z from 'zod';
import { diseaseName } from './diseases';
import { basedOnVersion, id, idParams, optionalText, queryList, text } from './fields';
import { pageOf } from './page';
import { defineRoute } from './route';

export const starterSymptom = z.object({
  key: z.string(),
  en: z.string(),
  ko: z.string(),
  /** Its length matters, so it joins a list with a timer. */
  timed: z.boolean().optional(),
});
export type StarterSymptom = z.infer<typeof starterSymptom>;

export const starters = z.object({
  symptoms: z.array(starterSymptom),
  /** The English names of offered measurements. */
  measurements: z.array(z.string()),
});
export type Starters = z.infer<typeof starters>;

const status = z.enum(['draft', 'published']);

export const diseaseIntroduction = z.object({
  /** What the text is about. A subtype with no text of its own shows its parent's. */
  disease: diseaseName,
  /** One language may be empty. */
  textKo: z.string(),
  textEn: z.string(),
  status,
  reviewerCredential: z.string().nullable(),
  checkedAt: z.string().nullable(),
  /** A language still has the model's draft, word for word. */
  modelWritten: z.boolean(),
  version: z.number(),
});
export type DiseaseIntroduction = z.infer<typeof diseaseIntroduction>;

export const openIntroduction = diseaseIntroduction.extend({
  /** The credential on the introduction that was checked last, to save typing it again. */
  lastCredential: z.string().nullable(),
});
export type OpenIntroduction = z.infer<typeof openIntroduction>;

export const listedIntroduction = diseaseName.extend({
  status,
  /** A member has chosen the disease, or a subtype that would show this text. */
  wanted: z.boolean(),
});
export type ListedIntroduction = z.infer<typeof listedIntroduction>;

export const diseaseIntroductionInput = z
  .object({
    textKo: text(1000, 0),
    textEn: text(1000, 0),
    reviewerCredential: optionalText(200),
    status,
    version: basedOnVersion,
  })
  .refine(({ textKo, textEn }) => textKo + textEn !== '', { path: ['textKo'], error: 'required' })
  .refine((input) => input.status === 'draft' || input.reviewerCredential !== null, {
    path: ['reviewerCredential'],
    error: 'credential_required',
  });
export type DiseaseIntroductionInput = z.output<typeof diseaseIntroductionInput>;

export const guideRoutes = {
  starters: defineRoute({
    method: 'GET',
    path: '/disease-starters',
    access: 'public',
    summary: 'The symptoms and measurements that the app first offers for these diseases',
    query: z.object({ diseaseId: queryList(id, 50) }),
    response: starters,
    shows: ['catalogues'],
  }),
  introduction: defineRoute({
    method: 'GET',
    path: '/diseases/:id/introduction',
    access: 'public',
    summary: 'A disease’s introduction, once an editor has checked it',
    params: idParams,
    response: z.object({ introduction: diseaseIntroduction.nullable() }),
    shows: ['guides', 'catalogues'],
  }),
  desk: defineRoute({
    method: 'GET',
    path: '/editor/introductions',
    access: 'editor',
    summary: 'Every disease introduction, those of members’ diseases first',
    response: pageOf(listedIntroduction),
    shows: ['guides', 'catalogues'],
  }),
  open: defineRoute({
    method: 'GET',
    path: '/editor/introductions/:id',
    access: 'editor',
    summary: 'A disease’s own introduction, which may be a draft or empty',
    params: idParams,
    response: openIntroduction,
    shows: ['guides', 'catalogues'],
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/editor/introductions/:id',
    access: 'editor',
    summary: 'Publish a disease’s introduction with a credential, or keep it as a draft',
    params: idParams,
    body: diseaseIntroductionInput,
    response: openIntroduction,
    outdates: ['guides'],
  }),
};

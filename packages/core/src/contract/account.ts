import * as z from 'zod';
import { linkToken } from './auth';
import { disease } from './diseases';
import { defineErrors } from './errors';
import { id, language, text } from './fields';
import { defineRoute } from './route';

/** Raise it when the consent text changes in substance. */
export const CONSENT_VERSION = '2027-01.2';
export const MAX_DISEASES = 20;

export const accountErrors = defineErrors({
  nickname_taken: [409, 'Another member has this nickname.'],
});

export const nickname = text(20, 2).refine((value) => !/[\n\t]/.test(value), 'invalid');
export const chosenDiseases = z.array(id).min(1).max(MAX_DISEASES);

export const profile = z.object({
  id: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  /** Null, like `consentAt`, until onboarding is done. */
  nickname: z.string().nullable(),
  consentAt: z.string().nullable(),
  role: z.enum(['member', 'editor']),
  locale: language,
  diseaseIds: z.array(z.string()),
  diseases: z.array(disease),
  createdAt: z.string(),
  version: z.number(),
});
export type Profile = z.infer<typeof profile>;

export const onboardingInput = z.object({
  consent: z.literal(true, 'consent_required'),
  diseaseIds: chosenDiseases,
  nickname,
});

export const accountRoutes = {
  me: defineRoute({
    method: 'GET',
    path: '/me',
    access: 'account',
    summary: 'The signed-in account',
    response: profile,
    shows: ['account'],
  }),
  onboard: defineRoute({
    method: 'PUT',
    path: '/me/onboarding',
    access: 'account',
    summary: 'Give health-data consent, and choose diseases and a nickname',
    body: onboardingInput,
    response: profile,
    rateLimit: { requests: 60, seconds: 600 },
    outdates: ['my account'],
  }),
  claimEditor: defineRoute({
    method: 'POST',
    path: '/me/first-editor',
    access: 'member',
    summary: 'Become the first editor, with the link that the server printed',
    body: z.object({ token: linkToken }),
    response: profile,
    rateLimit: { requests: 10, seconds: 600 },
    outdates: ['my account'],
  }),
};

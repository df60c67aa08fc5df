import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { FABRY } from '../test-api';
import type { Role } from './people';

const INSIDERS: Role[] = ['owner', 'peer', 'manager'];

/** Words that are each stored in one place, with everyone who may ever be shown them. */
export const AUDIENCES = {
  recordnote: ['owner'],
  unpostedshare: ['owner'],
  unshownintro: ['owner'],
  surveyanswer: ['owner'],
  pushtoken: [],
  applicationtext: ['owner', 'manager'],
  applicationcontact: ['owner', 'manager'],
  decisionmessage: ['owner', 'manager'],
  applicationfile: ['owner', 'manager'],
  joinanswer: ['owner', 'rival'],
  invitationname: ['manager'],
  noticefile: INSIDERS,
  noticecomment: INSIDERS,
  requestnote: ['owner', 'editor'],
  reportnote: ['owner', 'editor'],
  hiddenpost: ['owner', 'editor'],
  hiddencomment: ['owner', 'editor'],
  closednotice: INSIDERS,
  surveyquestion: INSIDERS,
  draftsurvey: ['manager'],
  draftnews: ['editor'],
  draftarticle: ['editor'],
  leadabstract: ['editor'],
} satisfies Record<string, Role[]>;

export const PDF = new Blob(['%PDF-1.4\n%%EOF\n']);

export const PHOTO = new Blob([
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer(),
]);

export const SOURCES = new Blob([
  'TY  - JOUR\nTI  - Fabry disease in children\nAB  - leadabstract\nER  - \n',
]);

export const record = (note: string) => ({
  id: randomUUID(),
  kind: 'symptomEntry',
  updatedAt: '2027-01-06T00:00:00.000Z',
  writeId: randomUUID(),
  body: {
    symptomId: randomUUID(),
    symptomName: 'Pain',
    severity: 4,
    occurredAt: '2027-01-05T00:00:00.000Z',
    durationMin: 30,
    triggers: ['Heat'],
    note,
  },
});

export const share = (name: string) => ({
  id: randomUUID(),
  fromDate: '2026-12-01',
  toDate: '2026-12-31',
  includes: ['symptoms' as const],
  snapshot: { symptoms: [{ name, days: [{ date: '2026-12-02', count: 1, maxSeverity: 4 }] }] },
});

export const question = (body: string) => ({
  diseaseId: FABRY,
  kind: 'question' as const,
  topic: 'treatment' as const,
  title: `About ${body}`,
  body,
});

export const APPLICATION = { formText: 'Far away.', contact: 'By post', consent: true as const };

export const article = (body: string, status: 'draft' | 'published') => ({
  title: 'Living with it',
  category: 'general' as const,
  diseaseIds: [FABRY],
  geneSymbols: [],
  reviewerCredential: 'Test reviewer',
  body,
  status,
});

export const trial = (registryId: string) => ({
  registryId,
  title: 'An enzyme study',
  diseaseIds: [FABRY],
  summary: 'Forty people.',
  phase: '3' as const,
  status: 'recruiting' as const,
  countries: ['KR'],
  locations: [{ place: 'Seoul', country: 'KR' }],
  enrolment: 40,
  link: 'https://registry.example/1',
});

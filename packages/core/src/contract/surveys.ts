import * as z from 'zod';
import { host } from './associations';
import { defineErrors } from './errors';
import { basedOnVersion, done, id, idParams, instant, language, text } from './fields';
import { pageOf, pageQuery } from './page';
import { defineRoute } from './route';
import { answers, questions, questionType, recordFigure } from './survey-questions';

const MAX_SURVEY_BYTES = 1_000_000;
export const MAX_RECIPIENTS = 5;

export const surveyErrors = defineErrors({
  already_answered: [409, 'This member has already answered this survey.'],
  survey_not_open: [409, 'The survey has not opened yet.'],
  survey_closed: [409, 'The survey has closed.'],
  survey_not_closed: [409, 'Close the survey first.'],
  questions_frozen: [409, 'Questions cannot change after the first response.'],
  questions_changed: [409, 'The questions have changed since they were read.'],
  terms_frozen: [409, 'Members have agreed to the purpose and recipients, so they cannot change.'],
  terms_changed: [409, 'The purpose or recipients have changed since they were agreed to.'],
  survey_has_responses: [409, 'A survey with responses cannot be deleted.'],
  reminded_recently: [409, 'A reminder was sent within the last day.'],
  results_not_published: [403, 'The managers have not published these results.'],
});

const surveyContent = z
  .object({
    title: text(120),
    purpose: text(2000),
    /** Who receives the results besides the association, and why. An edit may leave it out. */
    recipients: z
      .array(z.object({ name: text(80), purpose: text(300) }))
      .max(MAX_RECIPIENTS)
      .optional(),
    questions,
    opensAt: instant,
    closesAt: instant,
  })
  .refine(({ opensAt, closesAt }) => opensAt < closesAt, {
    path: ['closesAt'],
    error: 'closes_before_opening',
  });

export const surveyInput = surveyContent.safeExtend({ version: basedOnVersion });

export const newSurvey = surveyContent.safeExtend({
  id: id.optional(),
  /** Makes it the next round of that survey, with a trend across the rounds. */
  repeats: id.optional(),
});

export const surveyStatus = z.enum(['draft', 'scheduled', 'open', 'closed']);
export type SurveyStatus = z.infer<typeof surveyStatus>;

export const surveySummary = z.object({
  id: z.string(),
  title: z.string(),
  status: surveyStatus,
  round: z.number(),
  questionCount: z.number(),
  opensAt: z.string(),
  closesAt: z.string(),
  answered: z.boolean(),
  resultsPublished: z.boolean(),
});
export type SurveySummary = z.infer<typeof surveySummary>;

const storedQuestion = z.object({
  id: z.string(),
  type: questionType,
  title: z.string(),
  required: z.boolean(),
  options: z.array(z.object({ id: z.string(), label: z.string() })),
  lowLabel: z.string().nullable(),
  highLabel: z.string().nullable(),
  unit: z.string().nullish(),
  fromRecords: z.object({ figure: recordFigure, name: z.string().nullable() }).nullish(),
  showIf: z.object({ questionId: z.string(), anyOf: z.array(z.string()) }).nullable(),
});

/** What a member agrees to by answering. */
const terms = z.object({
  purpose: z.string(),
  recipients: z.array(z.object({ name: z.string(), purpose: z.string() })),
});
export type Terms = z.infer<typeof terms>;

export const survey = surveySummary.extend({
  association: host,
  ...terms.shape,
  /** Sent back as a response's `agreedTo`. */
  termsVersion: z.string(),
  /** Empty for anyone outside the association, and for members until it opens. */
  questions: z.array(storedQuestion),
  /** Sent back with a response, so that it cannot count towards questions reworded since. */
  questionsVersion: z.string(),
  version: z.number(),
  /** For managers. `frozen`: there is a response, so the questions cannot change. */
  managing: z.object({ frozen: z.boolean(), remindedAt: z.string().nullable() }).nullable(),
});
export type Survey = z.infer<typeof survey>;

export const responseInput = z.object({
  answers,
  questionsVersion: z.string().max(64).optional(),
  /** The `termsVersion` that the member agreed to. A survey that names recipients requires it. */
  agreedTo: z.string().max(64).optional(),
});

const surveyConsent = terms.extend({
  surveyId: z.string(),
  title: z.string(),
  round: z.number(),
  associationName: z.string(),
  submittedAt: z.string(),
});
export type SurveyConsent = z.infer<typeof surveyConsent>;

export const ownResponse = surveyConsent.extend({
  /** Whether the member agreed to the purpose and recipients in so many words. */
  agreed: z.boolean(),
  questions: z.array(storedQuestion),
  answers,
});
export type OwnResponse = z.infer<typeof ownResponse>;

/** A number, or for a date its month as `YYYY-MM`. */
const value = z.union([z.number(), z.string()]);

const tally = z.object({
  /** The released answers. It is 0 until there are enough. */
  answerCount: z.number(),
  /** People by option id, scale point, band or word: from `count` to `atMost`, at most one more. */
  counts: z.array(z.object({ key: z.string(), count: z.number(), atMost: z.number() })),
  /** For a number or date. Each of `edges` ends one band of `counts` and begins the next. */
  spread: z
    .object({ lowerQuartile: value, median: value, upperQuartile: value, edges: z.array(value) })
    .nullable(),
});
export type Tally = z.infer<typeof tally>;

export const questionResult = tally.extend({
  question: storedQuestion,
  /** The closed rounds that put this same question to the same group, oldest first, if there are two or more. */
  trend: z.array(tally.extend({ round: z.number(), closesAt: z.string() })),
});
export type QuestionResult = z.infer<typeof questionResult>;

export const surveyResults = terms.extend({
  title: z.string(),
  associationName: z.string(),
  round: z.number(),
  opensAt: z.string(),
  closesAt: z.string(),
  /** The association's members, at closing once it has closed. Null where that was not recorded. */
  memberCount: z.number().nullable(),
  closed: z.boolean(),
  /** Rounded down to a multiple of 5 while the survey is open, and 0 for fewer than 5. */
  responseCount: z.number(),
  questions: z.array(questionResult),
});
export type SurveyResults = z.infer<typeof surveyResults>;

const onSurvey = { access: 'member', params: idParams } as const;

export const surveyRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/associations/:id/surveys',
    access: 'public',
    summary: 'An association’s surveys, latest closing first. Drafts are for managers',
    params: idParams,
    query: pageQuery,
    response: pageOf(surveySummary),
    shows: ['surveys'],
  }),
  get: defineRoute({
    method: 'GET',
    path: '/surveys/:id',
    access: 'public',
    summary: 'A survey',
    params: idParams,
    response: survey,
    shows: ['surveys'],
  }),
  create: defineRoute({
    method: 'POST',
    path: '/associations/:id/surveys',
    access: 'member',
    summary: 'Save a draft survey, as a manager',
    params: idParams,
    body: newSurvey,
    maxBodyBytes: MAX_SURVEY_BYTES,
    response: survey,
    status: 201,
    rateLimit: { requests: 60, seconds: 3600 },
    outdates: ['surveys'],
  }),
  edit: defineRoute({
    ...onSurvey,
    method: 'PUT',
    path: '/surveys/:id',
    summary: 'Edit a survey that has not closed, as a manager',
    body: surveyInput,
    maxBodyBytes: MAX_SURVEY_BYTES,
    response: survey,
    outdates: ['surveys'],
  }),
  remove: defineRoute({
    ...onSurvey,
    method: 'DELETE',
    path: '/surveys/:id',
    summary: 'Delete a survey that has no response, as a manager',
    response: done,
    outdates: [],
    withdraws: ['surveys:id'],
  }),
  publish: defineRoute({
    ...onSurvey,
    method: 'POST',
    path: '/surveys/:id/publish',
    summary: 'Let a draft open at its time, as a manager. Members are notified when it opens',
    body: z.object({ version: basedOnVersion }),
    response: survey,
    outdates: ['surveys'],
  }),
  close: defineRoute({
    ...onSurvey,
    method: 'POST',
    path: '/surveys/:id/close',
    summary: 'Close a survey now and for good, as a manager',
    response: survey,
    outdates: ['surveys'],
  }),
  remind: defineRoute({
    ...onSurvey,
    method: 'POST',
    path: '/surveys/:id/reminders',
    summary: 'Remind those who have not answered, as a manager. Says neither who nor how many',
    response: done,
    status: 202,
    outdates: ['surveys'],
  }),
  respond: defineRoute({
    ...onSurvey,
    method: 'POST',
    path: '/surveys/:id/responses',
    summary: 'Answer an open survey, once',
    body: responseInput,
    maxBodyBytes: MAX_SURVEY_BYTES,
    response: ownResponse,
    status: 201,
    // Others hear only of every fifth response, or they could count and time each one.
    outdates: ['my surveys'],
  }),
  myResponse: defineRoute({
    ...onSurvey,
    method: 'GET',
    path: '/surveys/:id/responses/mine',
    summary: 'My own answers',
    response: ownResponse,
    shows: ['surveys'],
  }),
  myConsents: defineRoute({
    method: 'GET',
    path: '/me/survey-consents',
    access: 'member',
    summary: 'The surveys whose purpose and recipients I agreed to, latest first',
    query: pageQuery,
    response: pageOf(surveyConsent),
    shows: ['surveys'],
  }),
  results: defineRoute({
    ...onSurvey,
    method: 'GET',
    path: '/surveys/:id/results',
    summary: 'Released counts, for managers, and for members once published',
    response: surveyResults,
    shows: ['surveys', 'responses'],
  }),
  resultsCsv: defineRoute({
    ...onSurvey,
    method: 'GET',
    path: '/surveys/:id/results.csv',
    summary: 'The same counts as CSV, for managers',
    query: z.object({ language: language.default('en') }),
    response: 'file',
    rateLimit: { requests: 60, seconds: 3600 },
    shows: [],
  }),
  publishResults: defineRoute({
    ...onSurvey,
    method: 'POST',
    path: '/surveys/:id/results/publish',
    summary: 'Show a closed survey’s results to members and notify them, as a manager',
    response: survey,
    outdates: ['surveys'],
  }),
};

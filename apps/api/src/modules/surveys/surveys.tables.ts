import type { Answers, Question } from '@rare/core/contract/survey-questions';
import type { Tally, Terms } from '@rare/core/contract/surveys';
import type { GivenView } from '@rare/core/rules/surveys/groups';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { namesUser } from '../accounts/accounts.tables';
import { ofAssociation } from '../associations/associations.tables';

export const surveys = pgTable(
  'surveys',
  {
    id: uuid().primaryKey(),
    associationId: ofAssociation(),
    title: text().notNull(),
    purpose: text().notNull(),
    recipients: jsonb().$type<Terms['recipients']>().notNull().default([]),
    questions: jsonb().$type<Question[]>().notNull(),
    opensAt: instant().notNull(),
    closesAt: instant().notNull(),
    /** Null for a draft. From then on the status follows from the clock. */
    publishedAt: instant(),
    announced: boolean().notNull().default(false),
    remindedAt: instant(),
    resultsPublished: boolean().notNull().default(false),
    /** Shared by the rounds of one survey. */
    seriesId: uuid().notNull(),
    round: integer().notNull(),
    /** Never leaves the server as it is: see `responsesShown`. */
    responseCount: integer().notNull().default(0),
  },
  (table) => [
    index('surveys_in_order').on(table.associationId, table.closesAt, table.id),
    unique('surveys_one_round').on(table.seriesId, table.round),
  ],
);

const surveyId = () =>
  uuid()
    .notNull()
    .references(() => surveys.id, { onDelete: 'cascade' });

export const surveyResponses = pgTable(
  'survey_responses',
  {
    surveyId: surveyId(),
    /** The order of arrival, from 1 and without gaps. */
    position: integer().notNull(),
    userId: namesUser(),
    /** The member's own copy. Results are counted from `survey_answers`. */
    answers: jsonb().$type<Answers>().notNull(),
    /** To the survey's purpose and recipients, which cannot change from then on. */
    agreed: boolean().notNull().default(false),
    submittedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.surveyId, table.position] }),
    unique('survey_responses_one_each').on(table.userId, table.surveyId),
  ],
);

/** One row for each question that a response answered. */
export const surveyAnswers = pgTable(
  'survey_answers',
  {
    surveyId: surveyId(),
    questionId: text().notNull(),
    position: integer().notNull(),
    /** What it counts towards, each once: option ids, a scale point, words, a number or a month. */
    keys: text().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.surveyId, table.questionId, table.position] })],
);

/** The figures that have been released. Every view of the results is a view of this row. */
export const surveyReleases = pgTable('survey_releases', {
  surveyId: surveyId().primaryKey(),
  responseCount: integer().notNull().default(0),
  final: boolean().notNull().default(false),
  tallies: jsonb().$type<Record<string, Tally>>().notNull().default({}),
  /** Null in a row of version 0.1.0, whose figures must be counted again before they are shown. */
  views: jsonb().$type<GivenView[]>(),
  /** The association's, when the survey closed. */
  memberCount: integer(),
});

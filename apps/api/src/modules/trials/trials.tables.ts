import type { TrialLocation, TrialPhase, TrialStatus } from '@rare/core/contract/trials';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { searchIndex, searchText } from '../../db/search-column';
import { ofUser } from '../accounts/accounts.tables';
import { diseases } from '../diseases/diseases.tables';

export const trials = pgTable(
  'trials',
  {
    id: uuid().primaryKey(),
    registryId: text().notNull().unique('trials_one_registry_id'),
    title: text().notNull(),
    summary: text(),
    intervention: text(),
    sponsor: text(),
    phase: text().$type<TrialPhase>(),
    status: text().$type<TrialStatus>().notNull(),
    countries: text().array().notNull(),
    locations: jsonb().$type<TrialLocation[]>().notNull(),
    enrolment: integer(),
    conditions: text().array().notNull(),
    link: text(),
    /** For each field that has a value, the date of the file or edit that gave it ('' if undated). */
    fieldDates: jsonb().$type<Record<string, string>>().notNull(),
    /** The latest of those that its source gave, so an undated trial sorts last. */
    updatedAt: text().notNull(),
    diseaseIds: uuid().array().notNull(),
    /** An editor chose the diseases, so imports leave them alone. */
    diseasesFixed: boolean().notNull(),
    searchText: searchText(),
    importedAt: instant(),
    /** Null for a trial from before this was kept. */
    addedAt: instant(),
    edited: boolean().notNull(),
    /** The status that members were last told of, or that it was first stored with. */
    announcedStatus: text().$type<TrialStatus>(),
  },
  (table) => [
    index('trials_by_update').on(table.updatedAt, table.id),
    index('trials_by_status').on(table.status, table.updatedAt, table.id),
    index('trials_by_addition').on(table.addedAt),
    index('trials_by_disease').using('gin', table.diseaseIds),
    index('trials_by_country').using('gin', table.countries),
    searchIndex('trials_by_term'),
    index('trials_unannounced')
      .on(table.id)
      .where(sql`${table.announcedStatus} is distinct from ${table.status}`),
  ],
);

const trialId = () =>
  uuid()
    .notNull()
    .references(() => trials.id, { onDelete: 'cascade' });

/** Trials that members have not heard of. A mark on each trial would take seconds to clear. */
export const newTrials = pgTable('new_trials', { trialId: trialId().primaryKey() });

export const trialFollows = pgTable(
  'trial_follows',
  {
    trialId: trialId(),
    userId: ofUser(),
  },
  (table) => [
    primaryKey({ columns: [table.trialId, table.userId] }),
    index('trial_follows_by_user').on(table.userId),
  ],
);

/** Each condition of a trial that names no known disease. */
export const unlinkedConditions = pgTable(
  'unlinked_conditions',
  { key: text().notNull(), name: text().notNull(), trialId: trialId() },
  (table) => [
    primaryKey({ columns: [table.key, table.trialId] }),
    index('unlinked_conditions_by_trial').on(table.trialId),
  ],
);

/** What editors have said that a condition means. */
export const conditionLinks = pgTable('condition_links', {
  key: text().primaryKey(),
  /** As the registry wrote it. Null for a link from before this was kept. */
  name: text(),
  diseaseId: uuid()
    .notNull()
    .references(() => diseases.id, { onDelete: 'cascade' }),
});

/** The countries that any trial has named, so that the filter need not read every trial. */
export const trialCountries = pgTable('trial_countries', { code: text().primaryKey() });

import type { ApplicationStatus, NeededDocument, SentFile } from '@rare/core/contract/applications';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { ofUser } from '../accounts/accounts.tables';
import { ofAssociation } from '../associations/associations.tables';

export const programmes = pgTable(
  'programmes',
  {
    id: uuid().primaryKey(),
    associationId: ofAssociation(),
    title: text().notNull(),
    eligibility: text().notNull(),
    benefit: text().notNull(),
    prompt: text(),
    documents: jsonb().$type<NeededDocument[]>().notNull().default([]),
    deadline: instant().notNull(),
    /** Null for no limit. */
    places: integer(),
    applicationCount: integer().notNull().default(0),
    acceptedCount: integer().notNull().default(0),
  },
  (table) => [
    index('programmes_in_order').on(table.associationId, table.deadline, table.id),
    check('programmes_within_places', sql`accepted_count <= places`),
  ],
);

export const holdsFiles = sql`attachments <> '[]'`;

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey(),
    programmeId: uuid()
      .notNull()
      .references(() => programmes.id, { onDelete: 'cascade' }),
    userId: ofUser(),
    formText: text().notNull(),
    contact: text(),
    /** Which of its uploads is which document. */
    attachments: jsonb().$type<SentFile[]>().notNull().default([]),
    attachmentsErasedAt: instant(),
    /** The association's count of handovers when the applicant last agreed. */
    handovers: integer().notNull().default(0),
    status: text().$type<ApplicationStatus>().notNull().default('submitted'),
    message: text(),
    /** Also when the applicant agreed to what is passed on. */
    createdAt: instant().notNull(),
    editedAt: instant(),
    /** When it was last accepted or declined. Null while it is undecided. */
    decidedAt: instant(),
  },
  (table) => [
    unique('applications_one_each').on(table.programmeId, table.userId),
    index('applications_in_order').on(table.programmeId, table.createdAt, table.id),
    index('applications_by_status').on(table.programmeId, table.status, table.createdAt, table.id),
    index('applications_with_files').on(table.decidedAt).where(holdsFiles),
    index('applications_by_user').on(table.userId, table.createdAt, table.id),
  ],
);

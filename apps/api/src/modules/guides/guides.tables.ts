import { sql } from 'drizzle-orm';
import { check, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { diseases } from '../diseases/diseases.tables';

/** What editors have saved. A draft that nobody has saved is only in data/disease-guides.csv. */
export const diseaseIntroductions = pgTable(
  'disease_introductions',
  {
    /** The disease's own id. */
    id: uuid()
      .primaryKey()
      .references(() => diseases.id, { onDelete: 'cascade' }),
    textKo: text().notNull(),
    textEn: text().notNull(),
    status: text({ enum: ['draft', 'published'] }).notNull(),
    reviewerCredential: text(),
    /** When this text was published. */
    checkedAt: instant(),
  },
  () => [
    check(
      'disease_introductions_credential',
      sql`status = 'draft' or reviewer_credential is not null`,
    ),
  ],
);

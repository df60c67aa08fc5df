import { boolean, doublePrecision, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';

/** The provider's last answer for each disease and gene. */
export const geneScores = pgTable(
  'gene_scores',
  {
    efoId: text().notNull(),
    symbol: text().notNull(),
    name: text(),
    score: doublePrecision(),
    known: boolean().notNull().default(true),
    fetchedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.efoId, table.symbol] })],
);

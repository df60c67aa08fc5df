import type { ImportReport } from '@rare/core/contract/imports';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';

export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    kind: text().$type<ImportReport['kind']>().notNull(),
    fileNames: text().array().notNull(),
    dryRun: boolean().notNull(),
    status: text().$type<ImportReport['status']>().notNull(),
    total: integer().notNull(),
    counts: jsonb().$type<ImportReport['counts']>().notNull(),
    refusals: jsonb().$type<ImportReport['refusals']>().notNull(),
    failure: jsonb().$type<ImportReport['failure']>(),
    startedAt: instant().notNull(),
  },
  (table) => [index('imports_by_kind').on(table.kind, table.startedAt, table.id)],
);

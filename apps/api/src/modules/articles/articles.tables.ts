import type { ArticleCategory, ArticleStatus } from '@rare/core/contract/articles';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';

export const articles = pgTable(
  'articles',
  {
    id: uuid().primaryKey(),
    diseaseIds: uuid().array().notNull(),
    category: text().$type<ArticleCategory>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    reviewerCredential: text(),
    geneSymbols: text().array().notNull(),
    status: text().$type<ArticleStatus>().notNull(),
    publishedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index('articles_newest').on(table.status, table.publishedAt, table.id),
    index('articles_last_changed').on(table.status, table.updatedAt, table.id),
    index('articles_by_disease').using('gin', table.diseaseIds),
    check(
      'articles_reviewed',
      sql`status = 'draft' or (reviewer_credential is not null and published_at is not null)`,
    ),
  ],
);

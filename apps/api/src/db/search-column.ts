import { sql, type HasDefault, type NotNull } from 'drizzle-orm';
import { index, text, type IndexBuilder, type PgTextBuilderInitial } from 'drizzle-orm/pg-core';

/** The terms that find a row, with spaces between them. `services/search.ts` writes and reads it. */
export const searchText = (): HasDefault<
  NotNull<PgTextBuilderInitial<'', [string, ...string[]]>>
> => text().notNull().default('');

export const searchVector = sql`array_to_tsvector(string_to_array(search_text, ' '))`;

export function searchIndex(name: string): IndexBuilder {
  return index(name).using('gin', searchVector).with({ fastupdate: 'off' });
}

import type { CatalogueKind, SearchQuery } from '@rare/core/contract/catalogues';
import { errors } from '@rare/core/contract/errors';
import type { Page } from '@rare/core/contract/page';
import {
  searchBuilder,
  type Search,
  type Searchable,
  type Widen,
} from '@rare/core/rules/search/search';
import { perContext, type Context } from '../../context';
import { eachRow, perEdition, type CatalogueTable } from './editions.service';
import { rowsById } from './rows.service';

/** Matches are ranked and not sorted by a column, so a cursor is a place in the ranking. */
export function placeOf(cursor = '0'): number {
  if (!/^\d{1,6}$/.test(cursor)) throw errors.invalid_input({ cursor: 'invalid' });
  return Number(cursor);
}

/**
 * The search of one catalogue. Memory holds its search keys and ids; rows come from the table.
 * Call it outside any transaction, since it may wait for another request's queries.
 */
export function catalogueSearch<Table extends CatalogueTable>(
  kind: CatalogueKind,
  table: Table,
  describe: (row: Table['$inferSelect']) => Searchable | undefined,
  widen?: Widen,
): (ctx: Context, query: SearchQuery) => Promise<Page<Table['$inferSelect']>> {
  const build = async (ctx: Context): Promise<Search> => {
    const builder = searchBuilder(widen);
    await eachRow(ctx, table, (row) => {
      const entry = describe(row);
      if (entry) builder.add(entry);
    });
    return builder.finish();
  };
  // Requests that arrive while an edition is being indexed share the one result.
  const building = perContext(() => new Map<string, Promise<Search>>());
  const searchOf = perEdition(kind, (ctx, edition) => {
    const running = building(ctx);
    const search = running.get(edition) ?? build(ctx).finally(() => running.delete(edition));
    running.set(edition, search);
    return search;
  });

  return async (ctx, { q = '', cursor, limit }) => {
    const from = placeOf(cursor);
    const to = placeOf(cursor) + limit;
    const matches = (await searchOf(ctx))(q, to + 1);
    const ids = matches.slice(from, to);
    const rows = await rowsById(ctx, table, ids);
    return {
      items: ids.flatMap((id) => rows.get(id) ?? []),
      nextCursor: matches.length > to ? String(to) : null,
    };
  };
}

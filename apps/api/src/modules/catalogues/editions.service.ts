import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { CatalogueKind } from '@rare/core/contract/catalogues';
import { asc, eq, gt } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { perContext, type Context } from '../../context';
import { catalogues } from './catalogues.tables';

const ROWS_AT_A_TIME = 1000;

export type CatalogueTable = PgTable & { id: PgColumn; $inferSelect: { id: string } };

/** Runs a change to a catalogue. Changes take turns, and every process sees each one at once. */
export function changeCatalogue<T>(
  ctx: Context,
  kind: CatalogueKind,
  change: () => Promise<T>,
): Promise<T> {
  return ctx.transaction(async () => {
    await ctx.db.update(catalogues).set({ edition: randomUUID() }).where(eq(catalogues.kind, kind));
    return change();
  });
}

/** Visits a whole catalogue, letting requests through between chunks. */
export async function eachRow<Table extends CatalogueTable>(
  ctx: Context,
  table: Table,
  visit: (row: Table['$inferSelect']) => void,
): Promise<void> {
  let after: string | undefined;
  do {
    const rows = (await ctx.db
      .select()
      .from(table as PgTable)
      .where(after === undefined ? undefined : gt(table.id, after))
      .orderBy(asc(table.id))
      .limit(ROWS_AT_A_TIME)) as Table['$inferSelect'][];
    rows.forEach(visit);
    after = rows[ROWS_AT_A_TIME - 1]?.id;
    await yieldToRequests();
  } while (after !== undefined);
}

/** Something built from a catalogue, which a process keeps until the catalogue changes. */
export function perEdition<T>(
  kind: CatalogueKind,
  build: (ctx: Context, edition: string) => Promise<T>,
): (ctx: Context) => Promise<T> {
  const held = perContext((): { current?: { edition: string; value: T } } => ({}));
  return async (ctx) => {
    const [{ edition = '' } = {}] = await ctx.db
      .select({ edition: catalogues.edition })
      .from(catalogues)
      .where(eq(catalogues.kind, kind));
    const { current } = held(ctx);
    if (current?.edition === edition) return current.value;
    const value = await build(ctx, edition);
    held(ctx).current = { edition, value };
    return value;
  };
}

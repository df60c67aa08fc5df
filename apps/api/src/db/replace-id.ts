import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context';

export interface Replacement {
  from: string;
  into: string;
}

/** A list of ids with one replaced, in its order and with no repeat. */
export function withReplaced(ids: SQL | PgColumn, { from, into }: Replacement): SQL {
  return sql`array(
    select one from unnest(array_replace(${ids}, ${from}::uuid, ${into}::uuid))
      with ordinality listed(one, place)
    group by one order by min(place))`;
}

/** Replaces an id in every row of a column that holds one id, or a list of them. */
export async function replaceId(ctx: Context, column: PgColumn, ids: Replacement): Promise<void> {
  const { table, name } = column;
  const [value, holds] =
    column.dataType === 'array'
      ? [withReplaced(column, ids), sql`${column} @> array[${ids.from}::uuid]`]
      : [ids.into, sql`${column} = ${ids.from}`];
  await ctx.db
    .update(table)
    .set({ [name]: value })
    .where(holds);
}

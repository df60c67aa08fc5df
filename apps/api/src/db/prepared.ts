// Parts of the prepared statements behind the busiest reads.
import { Column, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { perContext, type Context } from '../context';
import { found } from './results';

/** A placeholder that the planner cannot see behind, so that it plans once and not on every call. */
export function unplanned(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

function asInJson(value: SQLWrapper): SQLWrapper {
  const isInstant = value instanceof Column && value.getSQLType().endsWith('with time zone');
  if (!isInstant) return value;
  return sql`to_char(${value} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * A query's rows as one JSON value, which is read several times faster than the driver and Drizzle
 * read rows. `rest` is the query from its `from` on.
 */
export function jsonRows<Row>(
  columns: NoInfer<Record<keyof Row, SQLWrapper>>,
  rest: SQL,
): SQL<Row[]> {
  const list = Object.entries<SQLWrapper>(columns).map(
    ([name, value]) => sql`${asInJson(value)} as ${sql.identifier(name)}`,
  );
  const rows = sql`select ${sql.join(list, sql`, `)} ${rest}`;
  return sql`array_to_json(array(select one from (${rows}) one))`;
}

/** Reads one value with a statement that is prepared once for each combination of `variant`. */
export function preparedVariants<Variant extends (string | number | boolean)[], Value>(
  name: string,
  build: (...variant: Variant) => SQL<Value>,
): (ctx: Context, variant: Variant, values: Record<string, unknown>) => Promise<Value> {
  const prepare = ({ db }: Context, key: string, variant: Variant) =>
    db
      .select({ value: build(...variant) })
      .from(sql`(select) once`)
      .prepare(key);
  const statements = perContext(() => new Map<string, ReturnType<typeof prepare>>());
  return async (ctx, variant, values) => {
    const key = [name, ...variant].join('_');
    const statement = statements(ctx).get(key) ?? prepare(ctx, key, variant);
    statements(ctx).set(key, statement);
    return found(await statement.execute(values)).value as Value;
  };
}

import { errors } from '@rare/core/contract/errors';
import { id, instant } from '@rare/core/contract/fields';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { isStorable } from '@rare/core/rules/text/text';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';

type KeyValue = string | number | boolean;

const VALUE_BY_TYPE: Record<string, z.ZodType<KeyValue>> = {
  uuid: id,
  'timestamp(3) with time zone': instant,
  date: z.iso.date().refine((value) => value >= '0001'),
  integer: z.int32(),
  bigint: z.int(),
  boolean: z.boolean(),
  text: z.string().refine(isStorable),
};

function readCursor(cursor: string, columns: PgColumn[]): KeyValue[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return columns.map((column, at) =>
      (VALUE_BY_TYPE[column.getSQLType()] ?? z.never()).parse(values[at]),
    );
  } catch {
    throw errors.invalid_input({ cursor: 'invalid' });
  }
}

export function cursorOf(values: KeyValue[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

interface Select<Row> {
  where(condition: SQL | undefined): {
    orderBy(...order: SQL[]): { limit(count: number): Promise<Row[]> };
  };
}

export interface Keyset {
  /** Runs a select for this page, narrowed by `filters`. The parts below suit a hand-built query. */
  rows<Row>(select: Select<Row>, ...filters: (SQL | undefined)[]): Promise<Row[]>;
  where: SQL | undefined;
  /** The cursor's values, for a prepared query that cannot take `where`. */
  after: KeyValue[] | undefined;
  orderBy: SQL[];
  /** One more than the page holds, to learn whether another follows. */
  limit: number;
  /** Cuts the rows to a page. `keyOf` gives a row's values for the keyset's columns. */
  page<Row>(rows: Row[], keyOf: (row: Row) => KeyValue[]): Page<Row>;
}

/**
 * Pages a list by non-null columns that end in a unique one. Give it a plain ascending index on
 * the filter columns and then these; PostgreSQL reads that backwards for `desc`.
 */
export function keyset(
  columns: PgColumn[],
  { cursor, limit }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): Keyset {
  const after = cursor ? readCursor(cursor, columns) : undefined;
  const where = after && sql`${columns} ${sql.raw(direction === 'desc' ? '<' : '>')} ${after}`;
  const orderBy = columns.map((column) => sql`${column} ${sql.raw(direction)}`);
  return {
    after,
    where,
    orderBy,
    limit: limit + 1,
    rows: (select, ...filters) =>
      select
        .where(and(...filters, where))
        .orderBy(...orderBy)
        .limit(limit + 1),
    page(rows, keyOf) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      const key = last && cursorOf(keyOf(last));
      return { items: rows.slice(0, limit), nextCursor: key ?? null };
    },
  };
}

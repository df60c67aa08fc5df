import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { outageOf } from '../config/outage';
import { openContext } from '../open-context';
import { startTestApi } from '../testing/test-api';

const { ctx } = await startTestApi();

test('a transaction that caught a failed statement is not taken for committed', async () => {
  let announced = false;
  const transaction = ctx.transaction(async () => {
    ctx.afterCommit(() => (announced = true));
    await ctx.db.execute(sql`select 1 / 0`).catch(() => undefined);
  });
  await expect(transaction).rejects.toThrow();
  expect(announced).toBe(false);
});

test('a full disk is an outage, and a wrong statement is not', async () => {
  const raise = (code: string) =>
    ctx.db.execute(sql.raw(`do 'begin raise ${code}; end'`)).catch(outageOf);
  expect(await raise('disk_full')).toContain('disk is full');
  expect(await raise('unique_violation')).toBeUndefined();
});

test('a database that a later release has migrated is refused', async () => {
  await ctx.db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)`,
  );
  const driver = { ...ctx.driver, close: async () => undefined };
  await expect(openContext(ctx.config, { driver })).rejects.toThrow('A later release');
});

import { AsyncLocalStorage } from 'node:async_hooks';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Connection, Db, Driver } from './driver';

export interface Database {
  /** Inside `transaction` this is the transaction, however deep the call, and prepared queries too. */
  db: Db;
  /** Commits when `work` resolves. A call inside another joins it. */
  transaction<T>(work: () => Promise<T>): Promise<T>;
  /** Runs an effect once the current transaction has committed, or now if there is none. */
  afterCommit(effect: () => unknown): void;
}

interface OpenTransaction {
  connection: Connection;
  effects: (() => unknown)[];
}

export function createDatabase(driver: Driver, log: Logger): Database {
  const current = new AsyncLocalStorage<OpenTransaction>();
  const runEffect = async (effect: () => unknown): Promise<void> => {
    try {
      await effect();
    } catch (err) {
      log.error({ err }, 'effect after commit failed');
    }
  };

  const client: Connection = {
    query: (...args) => (current.getStore()?.connection ?? driver.root).query(...args),
  };

  return {
    db: drizzle({ client: client as Pool, casing: 'snake_case' }) as unknown as Db,
    async transaction(work) {
      if (current.getStore()) return work();
      const effects: OpenTransaction['effects'] = [];
      const result = await driver.transaction((connection) =>
        current.run({ connection, effects }, work),
      );
      for (const effect of effects) void runEffect(effect);
      return result;
    },
    afterCommit(effect) {
      const open = current.getStore();
      if (open) open.effects.push(effect);
      else void runEffect(effect);
    },
  };
}

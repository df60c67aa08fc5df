import { TERMS_VERSION } from '@rare/core/rules/search/terms';
import { ne } from 'drizzle-orm';
import type { Context } from '../context';
import { searchIndexes } from './search.tables';
import { enqueue, type Task } from './tasks';

/** A small index is whole before the server opens. A large one goes on filling while it serves. */
const CHUNKS_AT_START = 20;

export interface Rebuild extends Task<{ position: never }> {
  /** Begins the rebuild if the index was made by other rules, as after an upgrade or a restore. */
  prepare(ctx: Context): Promise<void>;
}

/** `indexChunk` gets no position at first, and gives the next one until it has finished. */
export function defineRebuild<Position>(
  name: string,
  indexChunk: (ctx: Context, position?: Position) => Promise<Position | undefined>,
): Rebuild {
  const task: Task<{ position: Position }> = {
    name: `rebuild-${name}-search`,
    async run(ctx, payload) {
      const position = await indexChunk(ctx, payload.position);
      return position === undefined ? undefined : { position };
    },
  };
  const prepare = (ctx: Context): Promise<void> =>
    ctx.transaction(async () => {
      // Of several processes that start together, only the first changes this row.
      const version = TERMS_VERSION;
      const outdated = await ctx.db
        .insert(searchIndexes)
        .values({ name, version })
        .onConflictDoUpdate({
          target: searchIndexes.name,
          set: { version },
          setWhere: ne(searchIndexes.version, version),
        })
        .returning();
      if (outdated.length === 0) return;
      let position: Position | undefined;
      for (let chunk = 0; chunk < CHUNKS_AT_START; chunk++) {
        position = await indexChunk(ctx, position);
        if (position === undefined) return;
      }
      await enqueue(ctx, task, { position: position as Position }, { key: 'all' });
    });
  return { ...task, prepare };
}

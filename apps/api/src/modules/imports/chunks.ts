import type { Context } from '../../context';
import type { ImportRun, Outcome } from './importer';

type KeysOf<Value> = (value: Value) => string[];
export type ApplyChunk<Value> = (values: Value[]) => Promise<Outcome[]>;

/** Splits values so that no round holds a key twice, and each key's values keep their order. */
function inRounds<Value>(values: Value[], keysOf: KeysOf<Value>): Value[][] {
  const rounds: Value[][] = [];
  const nextRound = new Map<string, number>();
  for (const value of values) {
    const keys = keysOf(value);
    const round = Math.max(0, ...keys.map((key) => nextRound.get(key) ?? 0));
    for (const key of keys) nextRound.set(key, round + 1);
    (rounds[round] ??= []).push(value);
  }
  return rounds;
}

/** Applies each chunk in a transaction of its own. */
export function chunkWriter<Value>(
  ctx: Context,
  run: ImportRun<Value>,
  keysOf: KeysOf<Value>,
): ApplyChunk<Value> {
  return (values) =>
    ctx.transaction(async () => {
      const outcomes: Outcome[] = [];
      for (const round of inRounds(values, keysOf)) outcomes.push(await run.apply(round));
      return outcomes;
    });
}

const ROLL_BACK = new Error('A dry run keeps nothing.');

/**
 * Applies each chunk and rolls it back: one long transaction would hold up the embedded database.
 * To count as the real run would, it first replays earlier chunks' values for the same keys, and
 * for that it remembers only the values whose keys are `repeated` in the files.
 */
export function rehearsing<Value>(
  ctx: Context,
  store: ApplyChunk<Value>,
  keysOf: KeysOf<Value>,
  repeated: ReadonlySet<string>,
): ApplyChunk<Value> {
  const earlier = new Map<string, { value: Value; order: number }[]>();
  let order = 0;
  return async (values) => {
    const replay = new Set(values.flatMap(keysOf).flatMap((key) => earlier.get(key) ?? []));
    let outcomes: Outcome[] = [];
    await ctx
      .transaction(async () => {
        await store([...replay].sort((a, b) => a.order - b.order).map(({ value }) => value));
        outcomes = await store(values);
        throw ROLL_BACK;
      })
      .catch((error: unknown) => {
        if (error !== ROLL_BACK) throw error;
      });
    for (const value of values) {
      const entry = { value, order: order++ };
      for (const key of keysOf(value)) {
        if (repeated.has(key)) earlier.set(key, [...(earlier.get(key) ?? []), entry]);
      }
    }
    return outcomes;
  };
}

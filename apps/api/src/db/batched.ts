import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Joins the look-ups of one turn of the event loop into a single read. A look-up never joins a
 * read that has begun, so it sees all that was committed before it. Not for use in a transaction,
 * since the read runs on its first caller's connection.
 */
export function batched<Key, Value>(
  read: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let keys = new Set<Key>();
  let waiting: Promise<Map<Key, Value>> | undefined;
  return async (key) => {
    keys.add(key);
    waiting ??= endOfTurn().then(() => {
      const wanted = [...keys];
      [keys, waiting] = [new Set(), undefined];
      return read(wanted);
    });
    return (await waiting).get(key);
  };
}

type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue whose work runs one piece at a time, in order. A failure holds up nothing after it. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Each call resolves after a whole run that began after it. Calls that wait together share one. */
export function sharedRuns(run: () => Promise<void>): () => Promise<void> {
  const inTurn = oneAtATime();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return run();
    }));
}

interface Switch<State> {
  /** Puts the wanted state on screen. */
  expect(on: boolean): void;
  /** Sets that state on the server. It must be safe to repeat. */
  send(on: boolean): Promise<State>;
  /** Puts the server's last word on screen. */
  settle(state: State): void;
}

const wanted = new Map<string, boolean>();

/**
 * Flips something at once on screen. One request is in flight for a `key` at a time, and however
 * fast the taps come, the server ends at the last. A failure goes back to what the server confirmed.
 */
export async function converge<State>(
  key: string,
  on: boolean,
  before: State,
  { expect, send, settle }: Switch<State>,
): Promise<void> {
  const sending = wanted.has(key);
  wanted.set(key, on);
  expect(on);
  if (sending) return;
  let confirmed = before;
  try {
    for (let sent = !on; sent !== wanted.get(key);) {
      sent = !sent;
      confirmed = await send(sent);
    }
  } finally {
    wanted.delete(key);
    settle(confirmed);
  }
}

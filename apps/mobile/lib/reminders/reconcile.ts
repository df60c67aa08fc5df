import { messageToText, type DeviceMessage } from './message';
import * as system from './system';

export interface Wanted {
  /** Undefined when nobody's records are on the device. */
  accountId: string | undefined;
  upcoming: DeviceMessage[];
  due: DeviceMessage[];
}

const byId = (messages: DeviceMessage[]): Map<string, DeviceMessage> =>
  new Map(messages.map((n) => [n.id, n]));

/**
 * Makes the system's pending list equal the plan, and clears what has been dealt with from the
 * screen. `rewrite` also sets again what looks right already. One failure stops nothing else, but
 * makes the result false.
 */
export async function reconcile(wanted: Wanted, rewrite: boolean): Promise<boolean> {
  const upcoming = byId(wanted.upcoming);
  const due = byId(wanted.due);
  const failures: unknown[] = [];
  const attempt = (step: Promise<void>): Promise<unknown> => step.catch((e) => failures.push(e));
  const isOwn = (message?: DeviceMessage): message is DeviceMessage =>
    message !== undefined && message.accountId === wanted.accountId;
  const isLeftAlone = (message?: DeviceMessage): boolean =>
    isOwn(message) && message.source !== 'plan';

  if (rewrite) await attempt(system.prepare());
  // Removals come first, so that iOS has room for the additions.
  const pending = await system.pending();
  for (const [id, message] of pending) {
    if (isLeftAlone(message) || upcoming.has(id)) continue;
    await attempt(system.cancel(id));
    // The system is late with it, as Android's inexact alarms can be. Removing it would lose it.
    const late = isOwn(message) ? due.get(id) : undefined;
    if (late && Date.now() < late.expiresAt) await attempt(system.schedule(late));
  }
  for (const message of wanted.upcoming) {
    const held = pending.get(message.id);
    const isRight = held && messageToText(held) === messageToText(message);
    if (rewrite || !isRight) await attempt(system.schedule(message));
  }
  for (const [id, message] of await system.shown()) {
    // One that went off while this ran is still among the upcoming.
    const wentOffJustNow = (upcoming.get(id)?.at ?? Infinity) === message?.at;
    const stillWanted = isOwn(message) && (due.has(id) || wentOffJustNow);
    if (!isLeftAlone(message) && !stillWanted) await attempt(system.dismiss(id));
  }
  return failures.length === 0;
}

import { DAY_MS } from '@rare/core/rules/local-time';
import { AppState } from 'react-native';
import { messageToText, ringOf, type DeviceMessage } from './message';
import * as system from './system';

export interface Wanted {
  /** Undefined when nobody's records are on the device. */
  accountId: string | undefined;
  upcoming: DeviceMessage[];
  due: DeviceMessage[];
}

const byId = (messages: DeviceMessage[]): Map<string, DeviceMessage> =>
  new Map(messages.map((n) => [n.id, n]));

/** Equal for two messages that ring alike. A repeating one's first day makes no difference. */
function essenceOf(message: DeviceMessage): string {
  if (!message.repeat) return messageToText(message);
  const doses = message.doses?.map((dose) => ({ ...dose, date: '' }));
  return messageToText({ ...message, at: message.at % DAY_MS, expiresAt: 0, link: '', doses });
}

/** It names a medicine that has since been recorded or stopped, or an amount that has changed. */
const isOutdated = ({ says = [] }: DeviceMessage, current: DeviceMessage): boolean =>
  says.some((fact) => !current.says?.includes(fact));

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
  const isOwn = <Message extends DeviceMessage>(message?: Message): message is Message =>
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
    const isRight = held && essenceOf(held) === essenceOf(message);
    // Set again, a repeating one moves on to its next day, and a ring that is late would be lost.
    const mayBeLate =
      AppState.currentState !== 'active' && held && due.has(ringOf(held, Date.now()).reminderId);
    if (!isRight || (rewrite && !mayBeLate)) await attempt(system.schedule(message));
  }
  for (const [id, message] of await system.shown()) {
    // One that went off while this ran is still among the upcoming.
    const wentOffJustNow = (upcoming.get(id)?.at ?? Infinity) === message?.at;
    const stillWanted = isOwn(message) && (due.has(message.reminderId) || wentOffJustNow);
    if (!isLeftAlone(message) && !stillWanted) await attempt(system.dismiss(id));
    const current = isOwn(message) ? due.get(message.reminderId) : undefined;
    if (!message || !current || !isOutdated(message, current)) continue;
    await attempt(system.dismiss(id));
    // Someone who has the app open sees what is left, and needs no second ring.
    if (AppState.currentState !== 'active' && Date.now() < current.expiresAt)
      await attempt(system.schedule(current));
  }
  if (rewrite && failures.length === 0) await attempt(system.removeOldChannels());
  return failures.length === 0;
}

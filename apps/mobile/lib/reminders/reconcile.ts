import { noticeToText, type Notice } from './notice';
import * as system from './system';

export interface Wanted {
  /** Undefined when nobody's records are on the device. */
  accountId: string | undefined;
  upcoming: Notice[];
  due: Notice[];
}

const byId = (notices: Notice[]): Map<string, Notice> => new Map(notices.map((n) => [n.id, n]));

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
  const isOwn = (notice?: Notice): notice is Notice =>
    notice !== undefined && notice.accountId === wanted.accountId;
  const isLeftAlone = (notice?: Notice): boolean => isOwn(notice) && notice.source !== 'plan';

  if (rewrite) await attempt(system.prepare());
  // Removals come first, so that iOS has room for the additions.
  const pending = await system.pending();
  for (const [id, notice] of pending) {
    if (isLeftAlone(notice) || upcoming.has(id)) continue;
    await attempt(system.cancel(id));
    // The system is late with it, as Android's inexact alarms can be. Removing it would lose it.
    const late = isOwn(notice) ? due.get(id) : undefined;
    if (late && Date.now() < late.expiresAt) await attempt(system.schedule(late));
  }
  for (const notice of wanted.upcoming) {
    const held = pending.get(notice.id);
    const isRight = held && noticeToText(held) === noticeToText(notice);
    if (rewrite || !isRight) await attempt(system.schedule(notice));
  }
  for (const [id, notice] of await system.shown()) {
    // One that went off while this ran is still among the upcoming.
    const wentOffJustNow = (upcoming.get(id)?.at ?? Infinity) === notice?.at;
    const stillWanted = isOwn(notice) && (due.has(id) || wentOffJustNow);
    if (!isLeftAlone(notice) && !stillWanted) await attempt(system.dismiss(id));
  }
  return failures.length === 0;
}

import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { PullReply } from '@rare/core/contract/records/sync';
import { HOUR_MS } from '@rare/core/rules/local-time';
import pLimit from 'p-limit';
import { isoNow, type Context } from '../../context';
import type { Section, SectionsMessage } from './export-sections';
import { pullRecords } from './records.service';

/** `.ts` in the source tree, where Node needs tsx to run it, and `.js` in the bundle. */
const ENDING = path.extname(import.meta.url);
const PROGRAM = new URL(`./export-sections${ENDING}`, import.meta.url);
const LOADER = ENDING === '.ts' ? ['--import', 'tsx'] : [];
/** V8 would let garbage grow to four times what is in use. */
const NODE_FLAGS = [...LOADER, '--heap-growing-percent=20', '--max-semi-space-size=4'];

const RECORDS_AT_A_TIME = 500;
const WIDEST_ZONE_GAP_MS = 26 * HOUR_MS;

/** Ten years of records take a few hundred megabytes to arrange. */
const inTurn = pLimit(1);

async function arrangeInChildProcess(
  ctx: Context,
  userId: string,
): Promise<Record<string, Buffer>> {
  const child = fork(PROGRAM, { execArgv: NODE_FLAGS, serialization: 'advanced' });
  const sections: Record<string, Buffer> = {};
  child.on('message', ({ name, json }: Section) => (sections[name] = json));
  const send = (message: SectionsMessage): Promise<void> =>
    new Promise((resolve, reject) =>
      child.send(message, (error) => (error ? reject(error) : resolve())),
    );
  const sendAll = async (): Promise<void> => {
    for (let cursor: string | null = '0'; cursor !== null;) {
      const page: PullReply = await pullRecords(ctx, userId, { cursor, limit: RECORDS_AT_A_TIME });
      await send({ records: page.items });
      cursor = page.nextCursor;
    }
    // The member's time zone is not known here. A dose this old is missed in every zone.
    await send({ userId, missedBy: isoNow(ctx, -WIDEST_ZONE_GAP_MS) });
  };
  try {
    const [[code, signal]] = await Promise.all([once(child, 'close'), sendAll()]);
    if (code === 0) return sections;
    throw Object.assign(new Error('The records were not arranged.'), { code: signal ?? code });
  } finally {
    child.kill();
  }
}

/**
 * An account's records as the app exports them, each section as JSON text. Deriving years of missed
 * doses takes seconds, so another process does it while this one serves.
 */
export function exportRecords(ctx: Context, userId: string): Promise<Record<string, Buffer>> {
  return inTurn(arrangeInChildProcess, ctx, userId);
}

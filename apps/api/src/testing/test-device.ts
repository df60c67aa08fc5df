import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { errors } from '@rare/core/contract/errors';
import { vi } from 'vitest';
import { createRecordsDatabase } from '../../../mobile/lib/records/database';
import { selectRows, STAMPED_COLUMNS, toStamped } from '../../../mobile/lib/records/rows';
import { applyWrites, writeWith } from '../../../mobile/lib/records/writes';
import { syncDevice } from '../../../mobile/lib/sync/engine';
import { countUnsent, readPosition } from '../../../mobile/lib/sync/ledger';
import { openTestSqlite } from '../../../mobile/testing/sqlite';

// The app's own store and sync code run here as they are, less the two native modules they import.
vi.mock('../../../mobile/lib/records/open', () => ({
  openRecordsFile: () => {
    const methods = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];
    const ofDeviceInHand = (name) => [name, (...given) => inHand.device.file[name](...given)];
    return Object.fromEntries(methods.map(ofDeviceInHand));
  },
}));
vi.mock('../../../mobile/lib/ids', async () => {
  const { createHash } = await import('node:crypto');
  let count = 0;
  // Write ids break ties, so they repeat from run to run.
  const hex = () => createHash('sha256').update(String(count++)).digest('hex');
  return { newId: () => hex().replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5') };
});
vi.mock('node-sqlite3-wasm', () => createRequire(import.meta.url)('node-sqlite3-wasm'));

/** The device whose file the app's own database stands for, in `test-screens.ts`. */
export const inHand = { device: undefined };

let devicesMade = 0;

const SYMPTOM_ID = randomUUID();

/** A symptom entry, as a write. */
export function entry(id, severity = 4, more = {}) {
  const occurredAt = '2027-01-05T00:00:00.000Z';
  const body = { symptomId: SYMPTOM_ID, symptomName: 'Pain', severity, occurredAt, ...more };
  return { kind: 'symptomEntry', id, body };
}

/** A correction of an entry's severity. */
export const severityEdit = (id, from, to) => ({
  kind: 'symptomEntry',
  id,
  from: { severity: from },
  to: { severity: to },
});

export const deletion = (id) => ({ kind: 'symptomEntry', id, body: null });

export function stamped(write, updatedAt = '2027-01-06T03:00:00.000Z') {
  return { ...write, updatedAt, writeId: randomUUID() };
}

/** For `sync`: the server handles each request, and its reply never arrives. */
export async function loseReply(send) {
  await send();
  throw errors.unreachable();
}

/** A phone with a SQLite database of its own, signed in as `member`. Its clock is `skewMs` out. */
export function testDevice(
  api,
  member,
  { skewMs = 0, pageSize = undefined, path = undefined } = {},
) {
  const file = openTestSqlite(path);
  const database = createRecordsDatabase(async () => file);
  const account = member.id;
  const read = (work, ...rest) => database.read((sql) => work(sql, account, ...rest));
  const device = {
    skewMs,
    present: true,
    name: `device${devicesMade++}`,
    account,
    file,
    database,
    now: () => api.clock.now().getTime() + device.skewMs,
    save: (...writes) =>
      database.write((sql) =>
        writeWith(sql, account, device.now(), (writer) => applyWrites(writer, writes)),
      ),
    list: (kind = 'symptomEntry', filter = {}) => read(selectRows, kind, filter),
    unsent: () => read(countUnsent),
    position: () => read(readPosition),
    /** Every record with its stamp, deletions included. */
    dump: () =>
      database.read(async (sql) =>
        (await sql.getAllAsync(`select ${STAMPED_COLUMNS} from records order by id`)).map(
          toStamped,
        ),
      ),
    /** `network(send, route, input)` stands between the device and the server. */
    sync: (network = (send) => send()) =>
      syncDevice({
        account,
        database,
        call: (route, input) => network(() => member.call(route, input), route, input),
        now: device.now,
        isPresent: () => device.present,
        onChange: () => undefined,
        pageSize,
      }),
    close: () => file.closeAsync(),
  };
  return device;
}

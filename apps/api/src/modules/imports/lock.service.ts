import { importErrors } from '@rare/core/contract/imports';
import { perContext, type Context } from '../../context';

// The lock lives exactly as long as its holder, so a crash frees it and a slow import keeps it.

const IMPORT_LOCK = 7_402_702;
const LOCK_NOT_AVAILABLE = '55P03';

/** Only one process can open the embedded database, so there a flag will do. */
const local = perContext(() => ({ held: false }));

/** Makes this the only running import. The returned function gives the lock back. */
export async function takeImportLock(ctx: Context): Promise<() => unknown> {
  const { pool } = ctx.driver;
  if (!pool) {
    if (local(ctx).held) throw importErrors.import_running();
    local(ctx).held = true;
    return () => (local(ctx).held = false);
  }
  const client = await pool.connect();
  const release = (): void => client.release(true);
  try {
    // The wait covers an import that has just ended and whose connection is still closing.
    await client.query(`set lock_timeout = '2s'; select pg_advisory_lock(${IMPORT_LOCK})`);
    return release;
  } catch (error) {
    release();
    const taken = (error as { code?: string }).code === LOCK_NOT_AVAILABLE;
    throw taken ? importErrors.import_running() : error;
  }
}

export async function isImportLockHeld(ctx: Context): Promise<boolean> {
  const { pool } = ctx.driver;
  if (!pool) return local(ctx).held;
  const { rows } = await pool.query(
    `select 1 from pg_locks join pg_database on pg_database.oid = database
     where locktype = 'advisory' and objid = $1 and granted and datname = current_database()`,
    [IMPORT_LOCK],
  );
  return rows.length > 0;
}

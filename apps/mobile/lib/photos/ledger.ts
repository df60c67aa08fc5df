// Which photo records still need something done about their picture. A row's `picture_settled` goes
// back to 0 whenever the record is written, here or by sync, and after the server is restored.
import { recordsDatabase } from '../records/database';
import { readPicture } from './files';

export interface OpenPhoto {
  id: string;
  writeId: string;
  updatedAt: string;
  /** `kept`: deleted, but the member may still choose to keep it. */
  state: 'unpushed' | 'pushed' | 'kept' | 'deleted';
}

export function openPhotos(account: string): Promise<OpenPhoto[]> {
  return recordsDatabase.read((sql) =>
    sql.getAllAsync<OpenPhoto>(
      `select id, write_id as writeId, updated_at as updatedAt,
         case when body is not null then iif(pending, 'unpushed', 'pushed')
           else iif(trace -> 'kept' is null, 'deleted', 'kept') end as state
       from records indexed by records_open_photos
       where account = ? and kind = 'photo' and picture_settled = 0`,
      [account],
    ),
  );
}

/** Leaves alone a record that has been written since it was read. */
export async function settlePhotos(account: string, photos: OpenPhoto[]): Promise<void> {
  await recordsDatabase.write((sql) =>
    sql.runAsync(
      `update records set picture_settled = 1
       where account = ? and (body is null or not pending)
         and (id, write_id) in (select value ->> 'id', value ->> 'writeId' from json_each(?))`,
      [account, JSON.stringify(photos)],
    ),
  );
}

export async function reopenPhotos(account: string, ids: string[]): Promise<void> {
  await recordsDatabase.write((sql) =>
    sql.runAsync(
      `update records set picture_settled = 0
       where account = ? and id in (select value from json_each(?))`,
      [account, JSON.stringify(ids)],
    ),
  );
}

/** Photos whose record the server has, and whose picture is here and may be nowhere else. */
export async function unsentPictures(account: string, open?: OpenPhoto[]): Promise<OpenPhoto[]> {
  const pushed = (open ?? (await openPhotos(account))).filter(({ state }) => state === 'pushed');
  const here = await Promise.all(pushed.map(({ id }) => readPicture(account, id, 'full')));
  return pushed.filter((_, place) => here[place] !== undefined);
}

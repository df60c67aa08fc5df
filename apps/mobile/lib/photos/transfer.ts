// Pictures in an export file. They pass one at a time, so their number has no limit.
import { hasCode } from '@rare/core/contract/errors';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { pictureReader, withPictures } from '@rare/core/rules/records/export-pictures';
import type { ExportedPicture } from '@rare/core/rules/records/export-pictures';
import { readInChunks } from '../files/blob';
import { announceChange, listRecords, requireRecordsAccount } from '../records/store';
import { base64Of, readPicture } from './files';
import { reopenPhotos } from './ledger';
import { keepPicture, loadPicture } from './photos';

/** An export file with its records' pictures. `onLeftOut` hears of each that cannot be had now. */
export function exportWithPictures(
  file: string,
  records: StampedRecord[],
  onLeftOut: () => void,
): string | ReadableStream<Uint8Array<ArrayBuffer>> {
  const account = requireRecordsAccount();
  const ids = records.filter(({ kind }) => kind === 'photo').map(({ id }) => id);
  if (ids.length === 0) return file;
  let offline = false;
  const pictureOf = async (id: string): Promise<string | undefined> => {
    const loading = offline ? readPicture(account, id, 'full') : loadPicture(account, id, 'full');
    const picture = await loading.catch((error: unknown) => {
      offline ||= hasCode(error, 'unreachable');
    });
    return picture ? base64Of(picture) : void onLeftOut();
  };
  const parts = withPictures(file, ids, pictureOf);
  return new ReadableStream({
    async pull(controller) {
      const { value, done } = await parts.next();
      if (done) controller.close();
      else controller.enqueue(new TextEncoder().encode(value));
    },
  });
}

/**
 * After a file's records are in: keeps the pictures that photos here lack, and queues them.
 * False if any was damaged or could not be kept.
 */
export async function importPictures(file: Blob): Promise<boolean> {
  const account = requireRecordsAccount();
  const wanted = new Set((await listRecords('photo')).map(({ id }) => id));
  if (wanted.size === 0) return true;
  const added: string[] = [];
  let whole = true;
  const keep = async ({ photoId, jpegBase64 }: ExportedPicture): Promise<void> => {
    if (!wanted.has(photoId) || (await readPicture(account, photoId, 'full'))) return;
    if (jpegBase64 === null) return void (whole = false);
    await keepPicture(account, photoId, 'full', jpegBase64);
    added.push(photoId);
  };
  const picturesIn = pictureReader();
  await readInChunks(file, async (chunk) => {
    for (const picture of picturesIn(chunk)) await keep(picture);
  }).catch(() => (whole = false));
  await reopenPhotos(account, added);
  announceChange({ source: 'local', kinds: ['photo'] });
  return whole;
}

// Private photos on a record: adding them, listing them and getting at their pictures.
import { authErrors } from '@rare/core/contract/auth';
import { hasCode } from '@rare/core/contract/errors';
import { imageErrors, type ImageSize } from '@rare/core/contract/images';
import type { RecordWrite } from '@rare/core/contract/records/kinds';
import { photoRoutes } from '@rare/core/contract/records/photo-routes';
import type { PhotoParent } from '@rare/core/contract/records/photos';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { currentRecordsAccount, useRecordsAccount } from '../account/session';
import { callAs } from '../api/call';
import type { LocalFile } from '../files/pick-file';
import { newId } from '../ids';
import { useAddressOf, type KeptPhoto } from '../images/kept';
import { recordsDatabase } from '../records/database';
import { heldRecords, type Local } from '../records/rows';
import { storageErrors } from '../records/storage-errors';
import { listRecords, requireRecordsAccount, saveRecords } from '../records/store';
import { useRecords } from '../records/use-records';
import { accountValuesText } from '../storage/stored';
import { erasePictures, listPictures, readPicture, removePictures, writePicture } from './files';
import { unsentPictures } from './ledger';
import { redraw } from './redraw';

/** How often a picture that has not come is asked for again, while it is on screen. */
const ASK_AGAIN_MS = 5000;

export interface PhotoPlace {
  kind: PhotoParent;
  id: string;
}

/** Keeps a picture, unless its account left the device while it was on its way. */
export const keepPicture: typeof writePicture = async (account, ...picture) => {
  await writePicture(account, ...picture).catch(() => {
    throw storageErrors.records_not_saved();
  });
  if (account === currentRecordsAccount()) return;
  await erasePictures(account);
  throw authErrors.session_ended();
};

/** A photo whose picture is on the device, and which has no record yet. A draft can hold it. */
export type NewPhoto = Pick<Local<'photo'>, 'id' | 'addedAt' | 'width' | 'height'>;

/** The pictures that were added since the app started. */
const addedHere = new Set<string>();

export async function newPhoto(file: LocalFile): Promise<NewPhoto> {
  const account = requireRecordsAccount();
  const { bytes, ...size } = await redraw(file).catch(() => {
    throw imageErrors.not_an_image();
  });
  const id = newId();
  addedHere.add(id);
  await keepPicture(account, id, 'full', bytes);
  return { id, addedAt: new Date().toISOString(), ...size };
}

/** For a save that writes their parent too, so that one Undo takes back both. */
export function photoWrites(parent: PhotoPlace, photos: NewPhoto[]): RecordWrite[] {
  const place = { parentKind: parent.kind, parentId: parent.id };
  return photos.map(({ id, ...body }) => ({ kind: 'photo', id, body: { ...place, ...body } }));
}

export async function savePhotos(parent: PhotoPlace, photos: NewPhoto[]): Promise<void> {
  if (photos.length > 0) await saveRecords(photoWrites(parent, photos));
}

/** Erases the pictures that an earlier run left with neither a record nor a draft. */
export async function removeAbandonedPictures(account: string): Promise<void> {
  const ids = (await listPictures(account)).filter((id) => !addedHere.has(id));
  if (ids.length === 0) return;
  // Drafts are read first, since a photo moves from a draft to a record and never back.
  const drafts = accountValuesText(account);
  const held = await recordsDatabase.read((sql) => heldRecords(sql, account, ids));
  const recorded = new Set(held.map(({ id }) => id));
  for (const id of ids)
    if (!recorded.has(id) && !drafts.includes(id)) await removePictures(account, id);
}

/** A record's photos, oldest first. One is `pending` until the server has its picture too. */
export function usePhotosOf(parentId: string): UseQueryResult<Local<'photo'>[]> {
  return useRecords(['photo'], ['photos', parentId], async () => {
    const photos = await listRecords('photo', { subject: parentId });
    if (photos.length === 0) return photos;
    const unsent = new Set((await unsentPictures(requireRecordsAccount())).map(({ id }) => id));
    return photos.map((photo) => (unsent.has(photo.id) ? { ...photo, pending: true } : photo));
  });
}

/** The device's own copy, or else the server's, which is then kept. */
export async function loadPicture(
  account: string,
  id: string,
  size: ImageSize,
): Promise<KeptPhoto> {
  const read = async (): Promise<KeptPhoto | undefined> =>
    (await readPicture(account, id, size)) ?? readPicture(account, id, 'full');
  const kept = await read();
  if (kept) return kept;
  const reply = await callAs(account)(photoRoutes.read, { params: { id }, query: { size } });
  await keepPicture(account, id, size, new Uint8Array(await reply.arrayBuffer()));
  return (await read()) ?? Promise.reject(storageErrors.records_not_saved());
}

export interface Picture {
  uri?: string;
  /** `elsewhere`: the device that added it has yet to send it. */
  problem?: 'elsewhere' | 'failed';
}

export function usePicture(id: string, size: ImageSize, wanted = true): Picture {
  const account = useRecordsAccount() ?? '';
  const { data } = useQuery({
    queryKey: ['picture', account, id, size],
    // A failure is data, so that its words stay on screen while it is tried again.
    queryFn: (): Promise<{ picture?: KeptPhoto; problem?: Picture['problem'] }> =>
      loadPicture(account, id, size).then(
        (picture) => ({ picture }),
        (error: unknown) => ({ problem: hasCode(error, 'not_found') ? 'elsewhere' : 'failed' }),
      ),
    enabled: wanted,
    refetchInterval: ({ state }) => (state.data?.problem ? ASK_AGAIN_MS : false),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { uri: useAddressOf(data?.picture), problem: data?.problem };
}

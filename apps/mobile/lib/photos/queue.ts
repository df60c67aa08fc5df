// Sends pictures one at a time, after a sync and apart from it, and erases those of deleted photos.
import { hasCode } from '@rare/core/contract/errors';
import { MAX_PHOTOS_ASKED, photoRoutes } from '@rare/core/contract/records/photo-routes';
import { PHOTO_GRACE_MS } from '@rare/core/contract/records/photos';
import { MINUTE_MS } from '@rare/core/rules/local-time';
import { create } from 'zustand';
import { currentMember, currentRecordsAccount } from '../account/session';
import { callAs } from '../api/call';
import { uploading } from '../api/upload';
import { announceChange, onRecordsChanged } from '../records/store';
import { useSyncStatus } from '../sync/service';
import { sharedRuns } from '../turns';
import { asLocalFile, readPicture, removePictures } from './files';
import { openPhotos, settlePhotos, unsentPictures, type OpenPhoto } from './ledger';
import { removeAbandonedPictures } from './photos';

/** A refused picture costs its whole size at each try. */
const AFTER_REFUSAL_MS = 10 * MINUTE_MS;

/** Why the server would not take a picture, by its photo's id. */
export const useRefusedPictures = create<Record<string, { error: unknown; at: number }>>(
  () => ({}),
);

let running: AbortController | undefined;

async function settle(account: string, photos: OpenPhoto[]): Promise<void> {
  if (photos.length === 0) return;
  await settlePhotos(account, photos);
  announceChange({ source: 'sync', kinds: ['photo'] });
}

async function eraseDeleted(account: string, open: OpenPhoto[]): Promise<void> {
  const due = open.filter(
    ({ state, updatedAt }) =>
      state === 'deleted' && Date.now() - Date.parse(updatedAt) > PHOTO_GRACE_MS,
  );
  for (const { id } of due) await removePictures(account, id);
  await settle(account, due);
}

async function sendOne(account: string, photo: OpenPhoto, signal: AbortSignal): Promise<void> {
  const { id } = photo;
  const picture = await readPicture(account, id, 'full');
  if (!picture || signal.aborted) return;
  const file = asLocalFile(picture);
  const call = uploading({ file, signal, onProgress: () => undefined });
  try {
    await call(photoRoutes.upload, { params: { id }, file: file.content });
  } catch (error) {
    if (hasCode(error, 'unreachable', 'unavailable')) throw error;
    // Its record's deletion is on its way from another device.
    if (hasCode(error, 'not_found')) return;
    return useRefusedPictures.setState({ [id]: { error, at: Date.now() } });
  }
  await settle(account, [photo]);
}

async function sendMissing(account: string, open: OpenPhoto[], signal: AbortSignal): Promise<void> {
  const here = await unsentPictures(account, open);
  const elsewhere = open.filter((photo) => photo.state === 'pushed' && !here.includes(photo));
  await settle(account, elsewhere);
  const isDue = ({ id }: OpenPhoto): boolean =>
    Date.now() - (useRefusedPictures.getState()[id]?.at ?? 0) >= AFTER_REFUSAL_MS;
  const asked = here.filter(isDue).slice(0, MAX_PHOTOS_ASKED);
  if (asked.length === 0) return;
  const body = { ids: asked.map(({ id }) => id) };
  const missing = new Set((await callAs(account)(photoRoutes.missing, { body })).ids);
  const arrived = asked.filter(({ id }) => !missing.has(id));
  await settle(account, arrived);
  for (const photo of asked.filter(({ id }) => missing.has(id))) {
    await sendOne(account, photo, signal);
    // The next would meet the same refusal.
    const { error, at } = useRefusedPictures.getState()[photo.id] ?? {};
    if (at && !isDue(photo) && hasCode(error, 'account_full', 'server_full', 'rate_limited')) {
      const rest = [...missing].map((id) => [id, { error, at }] as const);
      return useRefusedPictures.setState(Object.fromEntries(rest));
    }
  }
}

/** Resolves after a whole round. What it could not do, the round after the next sync does. */
export const sendPictures = sharedRuns(async () => {
  const account = currentRecordsAccount();
  if (!account) return;
  const { signal } = (running = new AbortController());
  try {
    const open = await openPhotos(account);
    await eraseDeleted(account, open);
    if (currentMember() && !useSyncStatus.getState().problem)
      await sendMissing(account, open, signal);
  } catch {
    // The pictures stay marked as unsent, on screen and at sign-out.
  }
});

/** The same, without the pause after a refusal. */
export function retryPictures(): Promise<void> {
  useRefusedPictures.setState({}, true);
  return sendPictures();
}

export function startSendingPictures(accountId: string): () => void {
  // What fails now is tried at the next start.
  removeAbandonedPictures(accountId).catch(() => undefined);
  const stops = [
    useSyncStatus.subscribe(() => void sendPictures()),
    // A dose gets the whole connection. Its sync starts the next round.
    onRecordsChanged(({ source, kinds }) => {
      if (source === 'local' && kinds.includes('dose')) running?.abort();
    }),
  ];
  void sendPictures();
  return () => {
    for (const stop of stops) stop();
    running?.abort();
    useRefusedPictures.setState({}, true);
  };
}

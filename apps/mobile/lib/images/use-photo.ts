import { hasCode } from '@rare/core/contract/errors';
import { imageRoutes, type ImageSize } from '@rare/core/contract/images';
import { useQuery } from '@tanstack/react-query';
import { currentRecordsAccount } from '../account/session';
import { callAs } from '../api/call';
import { queryClient } from '../queries/client';
import { readPhoto, removePhotos, useAddressOf, writePhoto, type KeptPhoto } from './kept';

const KEY = imageRoutes.read.path;
const nameOf = (id: string, size: ImageSize): string => `${id}-${size}.jpg`;

async function download(id: string, size: ImageSize): Promise<KeptPhoto> {
  const accountId = currentRecordsAccount() ?? '';
  const reply = await callAs(accountId)(imageRoutes.read, { params: { id }, query: { size } });
  const bytes = await reply.arrayBuffer();
  if (accountId !== currentRecordsAccount())
    throw new Error('Signed out while a photo was on its way');
  return writePhoto(nameOf(id, size), bytes);
}

/** A photo never changes, so a kept copy will do. Offline, its thumbnail stands in for it. */
async function load(id: string, size: ImageSize): Promise<KeptPhoto> {
  try {
    return (await readPhoto(nameOf(id, size))) ?? (await download(id, size));
  } catch (error) {
    const thumbnail = hasCode(error, 'unreachable') && (await readPhoto(nameOf(id, 'thumbnail')));
    if (!thumbnail) throw error;
    return thumbnail;
  }
}

export function usePhoto(id: string, size: ImageSize): { uri?: string; failed: boolean } {
  const { data, isError } = useQuery({
    queryKey: [KEY, nameOf(id, size)],
    queryFn: () => load(id, size),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { uri: useAddressOf(data), failed: isError };
}

/** Removes every photo but those on screen, and the thumbnails of those whose ids are in `held`. */
export async function sweepPhotos(held: string): Promise<void> {
  const idOf = (name: string): string => name.slice(0, name.lastIndexOf('-'));
  const isWanted = (name: string): boolean =>
    (name === nameOf(idOf(name), 'thumbnail') && held.includes(idOf(name))) ||
    queryClient.getQueryCache().find({ queryKey: [KEY, name], type: 'active' }) !== undefined;
  // What could not be removed now is tried again at the next contact.
  await removePhotos((name) => !isWanted(name)).catch(() => undefined);
}

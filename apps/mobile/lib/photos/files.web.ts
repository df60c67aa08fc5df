import type { LocalFile } from '../files/pick-file';
import type * as phone from './files';

const cacheName = (account: string): string => `record-photos-${account}`;
const pathOf = (id: string, size: string): string => `/${id}-${size}.jpg`;

export function readPicture(account: string, id: string, size: string): Promise<Blob | undefined> {
  // Opening the cache would make it again for an account that has just been erased.
  const reply = caches.match(pathOf(id, size), { cacheName: cacheName(account) });
  return reply.then((found) => found?.blob());
}

export const writePicture: typeof phone.writePicture = async (account, id, size, content) => {
  const bytes =
    typeof content === 'string'
      ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0))
      : content;
  const picture = new Response(new Blob([bytes], { type: 'image/jpeg' }));
  await (await caches.open(cacheName(account))).put(pathOf(id, size), picture);
};

export const removePictures: typeof phone.removePictures = async (account, id) => {
  if (!(await caches.has(cacheName(account)))) return;
  const cache = await caches.open(cacheName(account));
  for (const size of ['full', 'thumbnail']) await cache.delete(pathOf(id, size));
};

export const listPictures: typeof phone.listPictures = async (account) => {
  if (!(await caches.has(cacheName(account)))) return [];
  const requests = await (await caches.open(cacheName(account))).keys();
  return requests.map(({ url }) => url.replace(/^.*\/|-\w+\.jpg$/g, ''));
};

/** A plain http:// address has no caches, and no records either. */
export const erasePictures: typeof phone.erasePictures = async (account) =>
  void (await globalThis.caches?.delete(cacheName(account)));

export const asLocalFile = (content: Blob): LocalFile => ({ uri: '', content });

export function base64Of(picture: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(picture);
  });
}

import { useEffect, useState } from 'react';
import { PHOTOS } from '../files/cached';

export type KeptPhoto = Blob;

/** A private window or a plain http:// address has no cache, and shows photos from memory. */
const openCache = async (): Promise<Cache | undefined> =>
  globalThis.caches?.open(PHOTOS).catch(() => undefined);

export async function readPhoto(name: string): Promise<KeptPhoto | undefined> {
  const reply = await (await openCache())?.match(`/${name}`);
  return reply?.blob();
}

export async function writePhoto(name: string, bytes: ArrayBuffer): Promise<KeptPhoto> {
  const photo = new Blob([bytes], { type: 'image/jpeg' });
  await (await openCache())?.put(`/${name}`, new Response(photo)).catch(() => undefined);
  return photo;
}

export async function removePhotos(unwanted: (name: string) => boolean): Promise<void> {
  const cache = await openCache();
  for (const request of (await cache?.keys()) ?? []) {
    if (unwanted(new URL(request.url).pathname.slice(1))) await cache?.delete(request);
  }
}

export function useAddressOf(photo: KeptPhoto | undefined): string | undefined {
  const [address, setAddress] = useState<string>();
  useEffect(() => {
    const made = photo && URL.createObjectURL(photo);
    setAddress(made);
    return () => void (made && URL.revokeObjectURL(made));
  }, [photo]);
  return address;
}

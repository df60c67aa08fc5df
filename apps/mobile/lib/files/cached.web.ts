/** The cache that holds the photos of cached posts. */
export const PHOTOS = 'photos';

/** A browser's downloads are the member's own, so only the photos go. */
export function clearCachedFiles(): void {
  globalThis.caches?.delete(PHOTOS).catch(() => undefined);
}

/** A browser's downloads are the member's own, and it keeps no other copies. */
export function clearCachedFiles(): void {}

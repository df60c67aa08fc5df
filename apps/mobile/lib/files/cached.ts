import { Directory, Paths } from 'expo-file-system';

/** Where exports wait for the app that they are handed to, which may read them later. */
export const EXPORTS = 'Exports';

/** Photos of cached posts. */
export const PHOTOS = 'Photos';

/** The pickers and the printer keep their copies under these names. */
const FOLDERS = [EXPORTS, PHOTOS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Removes every copy of a member's files from the cache folder. */
export function clearCachedFiles(): void {
  for (const name of FOLDERS) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    } catch {
      // Signing out goes on, and the system empties the cache in time.
    }
  }
}

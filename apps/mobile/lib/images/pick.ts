import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { blobAt } from '../files/blob';
import type { LocalFile } from '../files/pick-file';

/** Lets the member choose up to `limit` photos. A browser may give more. */
export async function pickImages(limit: number): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: limit,
    orderedSelection: true,
    // These turn HEIC into JPEG: the mode on iOS, and any quality below 1 on Android.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.9,
  });
  return Promise.all(
    (assets ?? []).map(async ({ uri, file }) => ({ uri, content: file ?? (await blobAt(uri)) })),
  );
}

import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { blobAt } from '../files/blob';
import type { LocalFile } from '../files/pick-file';

/** Before Android 10 the camera needs access to all storage, which the app does not ask for. */
export const CAN_TAKE_PHOTOS = Platform.OS !== 'android' || Number(Platform.Version) >= 29;

function filesOf({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  return Promise.all(
    (assets ?? []).map(async ({ uri, file }) => ({ uri, content: file ?? (await blobAt(uri)) })),
  );
}

/** Lets the member choose up to `limit` photos. A browser may give more. */
export async function pickImages(limit: number): Promise<LocalFile[]> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: limit,
    orderedSelection: true,
    // These turn HEIC into JPEG: the mode on iOS, and any quality below 1 on Android.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    quality: 0.9,
  });
  return filesOf(picked);
}

/** Opens the camera, or fails if that is not allowed. The photo stays out of the phone's album. */
export async function takePhoto(): Promise<LocalFile[]> {
  // A browser asks by itself, and opens a picker only straight after a tap.
  if (Platform.OS !== 'web') await requestCameraPermissionsAsync();
  return filesOf(await launchCameraAsync({ mediaTypes: 'images', quality: 1 }));
}

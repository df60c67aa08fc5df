import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareFile } from './share-file';

/** Hands over a picture of a view: the share sheet on a phone, a download in a browser. */
export async function shareView(view: RefObject<View | null>, name: string): Promise<void> {
  // As a file, the library would leave it in a folder that signing out does not clear.
  const picture = atob(await captureRef(view, { format: 'png', result: 'base64' }));
  await shareFile(
    `${name}.png`,
    'image/png',
    Uint8Array.from(picture, (byte) => byte.charCodeAt(0)),
  );
}

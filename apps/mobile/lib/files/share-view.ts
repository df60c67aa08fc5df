import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Hands over a picture of a view: the share sheet on a phone, a download in a browser. */
export async function shareView(view: RefObject<View | null>, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile', fileName: name });
  // iOS gives a bare path, and sharing takes only a file address.
  const uri = path.startsWith('/') ? `file://${path}` : path;
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}

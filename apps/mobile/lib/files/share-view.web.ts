import { shareFile } from './share-file';
import type { shareView as phone } from './share-view';

export const shareView: typeof phone = async (view, name) => {
  // In a browser it brings a whole page renderer with it, so it loads on first use.
  const { captureRef } = await import('react-native-view-shot');
  const image = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  await shareFile(`${name}.png`, 'image/png', new Uint8Array(await image.arrayBuffer()));
};

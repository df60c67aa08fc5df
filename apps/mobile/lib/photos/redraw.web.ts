import type { redraw as phone } from './redraw';
import { scaledToFit, JPEG_QUALITY } from './redrawn';

export const redraw: typeof phone = async ({ uri, content }) => {
  URL.revokeObjectURL(uri);
  const upright = await createImageBitmap(content);
  const { width, height } = scaledToFit(upright);
  const canvas = new OffscreenCanvas(width, height);
  const paper = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG would turn a transparent ground black.
  paper.fillStyle = 'white';
  paper.fillRect(0, 0, width, height);
  paper.imageSmoothingQuality = 'high';
  paper.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { width, height, bytes: new Uint8Array(await jpeg.arrayBuffer()) };
};

export interface Size {
  width: number;
  height: number;
}

/** An upright JPEG made from a photo's pixels alone, which leaves its location behind. */
export interface Redrawn extends Size {
  bytes: Uint8Array<ArrayBuffer>;
}

export const JPEG_QUALITY = 0.85;

/** The server's own box: an A4 sheet at 250 dots an inch, or a long screenshot at its full width. */
const BOX: Size = { width: 2048, height: 6144 };

export function scaledToFit({ width, height }: Size): Size {
  const scale = Math.min(1, BOX.width / width, BOX.height / height);
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

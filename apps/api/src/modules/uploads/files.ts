import { imageSize, type ImageSize } from '@rare/core/contract/images';

interface Stored {
  id: string;
  pdfName: string | null;
}

const ID_IN_KEY = /^(?:image|document)-([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})[-.]/;

/** A PDF has one file, whatever the size. */
export function keyOf({ id, pdfName }: Stored, size: ImageSize = 'full'): string {
  return pdfName === null ? `image-${id}-${size}.jpg` : `document-${id}.pdf`;
}

export function storageKeysOf(upload: Stored): string[] {
  return [...new Set(imageSize.options.map((size) => keyOf(upload, size)))];
}

/** Undefined for a file that is not an upload's. */
export const idInKey = (key: string): string | undefined => ID_IN_KEY.exec(key)?.[1];

import { File, FileMode } from 'expo-file-system';

const CHUNK_BYTES = 2 ** 20;

/** The content behind an address that a picker gave. */
export async function blobAt(uri: string): Promise<Blob> {
  return new File(uri);
}

/** Reads a file of any size a piece at a time. A `File`'s own `slice` loads all of it. */
export async function readInChunks(
  content: Blob,
  take: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  if (!(content instanceof File)) return take(new Uint8Array(await content.arrayBuffer()));
  const handle = content.open(FileMode.ReadOnly);
  try {
    for (let chunk; (chunk = handle.readBytes(CHUNK_BYTES)).length > 0;) {
      await take(chunk);
      // Reading is synchronous, and the screen must go on drawing.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
  }
}

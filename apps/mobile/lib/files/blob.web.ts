const CHUNK_BYTES = 4 * 2 ** 20;

export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readInChunks(
  content: Blob,
  take: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  for (let from = 0; from < content.size; from += CHUNK_BYTES)
    await take(new Uint8Array(await content.slice(from, from + CHUNK_BYTES).arrayBuffer()));
}

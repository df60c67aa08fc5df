import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** Ends a reply with a stream. If that fails, the connection is cut, so no part passes for the whole. */
export async function sendStream(
  res: Response,
  content: AsyncIterable<Buffer | string>,
): Promise<void> {
  await pipeline(content, res).catch((error: NodeJS.ErrnoException) => {
    const readerLeft = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];
    if (!readerLeft.includes(error.code ?? '')) throw error;
  });
}

import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** Less than this fits TCP's first flight, so compressing it would save no round trip. */
const COMPRESS_FROM_BYTES = 14_000;

const compress = promisify(gzip);

/** Ends a reply with JSON, compressed off the main thread if it is large. */
export async function sendJson(req: Request, res: Response, value: unknown): Promise<void> {
  let body: Buffer = Buffer.from(JSON.stringify(value));
  if (body.length >= COMPRESS_FROM_BYTES && req.acceptsEncodings('gzip')) {
    body = await compress(body, { level: constants.Z_BEST_SPEED });
    res.vary('Accept-Encoding').setHeader('Content-Encoding', 'gzip');
  }
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.end(body);
}

import { promisify } from 'node:util';
import { errors } from '@rare/core/contract/errors';
import type { Route } from '@rare/core/contract/route';
import { validated } from '@rare/core/contract/validate';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { isWithinBounds } from './json-bounds';
import { inUploadFolder } from './upload-folders';

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

/** Calls `use` with the body. What it needed on disk is gone once that has ended. */
type BodyReader = (req: Request, res: Response, use: (body: object) => unknown) => Promise<unknown>;

function jsonReader(schema: NonNullable<Route['body']>, limit: number): BodyReader {
  const verify = (_req: unknown, _res: unknown, json: Buffer, charset: string): void => {
    if (charset !== 'utf-8') throw errors.invalid_input();
    if (!isWithinBounds(json, limit)) throw errors.too_large();
  };
  const parse = promisify(express.json({ limit, verify }));
  return async (req, res, use) => {
    await parse(req, res).catch((error: { status?: number }) => {
      throw error.status === 413 ? errors.too_large() : errors.invalid_input({ body: 'not_json' });
    });
    return use({ body: validated(schema, req.body ?? {}) });
  };
}

/** Multer reads `a[99999999]` as an array of that length unless it is told not to. */
const FORM_LIMITS = { files: 1, fields: 10, parts: 11, fieldSize: 1024, fieldNestingDepth: 0 };

async function receive(req: Request, res: Response, maxBytes: number, folder: string) {
  const limits = { ...FORM_LIMITS, fileSize: maxBytes };
  const parse = multer({ dest: folder, limits, defParamCharset: 'utf8' }).single('file');
  await promisify(parse)(req, res).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall) throw error;
    const tooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw tooLarge
      ? errors.too_large({ file: `too_large:${maxBytes}` })
      : errors.invalid_input({ file: 'invalid' });
  });
  if (!req.file) throw errors.invalid_input({ file: 'required' });
  return { path: req.file.path, name: req.file.originalname, size: req.file.size };
}

function uploadReader(maxBytes: number): BodyReader {
  return (req, res, use) =>
    inUploadFolder(async (folder) => {
      // Multer would wait for ever on a request that was cut off before it began to listen.
      if (req.destroyed) throw errors.invalid_input({ file: 'required' });
      return use({ file: await receive(req, res, maxBytes, folder) });
    });
}

/** Reads a route's body, once the caller is known to be allowed. */
export function bodyReader(route: Route): BodyReader {
  if (route.upload) return uploadReader(route.upload.maxBytes);
  if (route.body) return jsonReader(route.body, route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);
  return async (_req, _res, use) => use({});
}

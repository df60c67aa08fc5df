import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { errors } from '@rare/core/contract/errors';
import type { Route } from '@rare/core/contract/route';
import { validated } from '@rare/core/contract/validate';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { isWithinBounds } from './json-bounds';

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

type BodyReader = (req: Request, res: Response) => Promise<object>;

function jsonReader(schema: NonNullable<Route['body']>, limit: number): BodyReader {
  const verify = (_req: unknown, _res: unknown, json: Buffer, charset: string): void => {
    if (charset !== 'utf-8') throw errors.invalid_input();
    if (!isWithinBounds(json, limit)) throw errors.too_large();
  };
  const parse = promisify(express.json({ limit, verify }));
  return async (req, res) => {
    await parse(req, res).catch((error: { status?: number }) => {
      throw error.status === 413 ? errors.too_large() : errors.invalid_input({ body: 'not_json' });
    });
    return { body: validated(schema, req.body ?? {}) };
  };
}

function uploadReader(maxBytes: number): BodyReader {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  const receive = multer({ storage: multer.diskStorage({}), limits, defParamCharset: 'utf8' });
  const parse = promisify(receive.single('file'));
  return async (req, res) => {
    await parse(req, res).catch((error: NodeJS.ErrnoException) => {
      if (error.syscall) throw error;
      const tooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
      throw tooLarge
        ? errors.too_large({ file: `too_large:${maxBytes}` })
        : errors.invalid_input({ file: 'invalid' });
    });
    if (!req.file) throw errors.invalid_input({ file: 'required' });
    const { path, originalname: name, size } = req.file;
    res.once('close', () => void rm(path, { force: true }).catch(() => undefined));
    return { file: { path, name, size } };
  };
}

/** Reads a route's body, once the caller is known to be allowed. */
export function bodyReader(route: Route): BodyReader {
  if (route.upload) return uploadReader(route.upload.maxBytes);
  if (route.body) return jsonReader(route.body, route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES);
  return async () => ({});
}

import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { scratchFolder } from '../testing/backups';
import { webApp } from './web-app';

const root = scratchFolder();
writeFileSync(path.join(root, 'index.html'), '<p>');
writeFileSync(path.join(root, 'index.html.br'), brotliCompressSync('<p>'));
const app = express().use(webApp(root), (_req, res) => res.status(404).json({}));

test.for([
  ['get', { Range: 'bytes=999-' }, 416],
  ['get', { 'If-Match': '"other"' }, 412],
  ['post', {}, 404],
] as const)('%s with %o gets a plain %i', async ([method, headers, status]) => {
  const reply = await supertest(app)[method]('/posts').set('Accept-Encoding', 'br').set(headers);
  expect([reply.status, reply.headers['content-encoding']]).toEqual([status, undefined]);
  expect(reply.type).not.toBe('text/html');
});

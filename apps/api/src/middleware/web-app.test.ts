import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { readConfig } from '../config/env';
import { scratchFolder } from '../testing/backups';
import { appLinks } from './app-links';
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

test('the app-link files come from the settings, and are absent without them', async () => {
  const print = Array(32).fill('ab').join(':');
  const get = (env, name) =>
    supertest(
      express()
        .use(appLinks(readConfig(env)), webApp(root))
        .use((error, _req, res, _next) => res.json(error.code)),
    ).get(`/.well-known/${name}`);
  const env = {
    APP_ID: 'org.example.app',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: `${print}, ${print}`,
  };

  const apple = await get(env, 'apple-app-site-association').expect('Content-Type', /json/);
  expect(apple.body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.org.example.app'],
      components: expect.arrayContaining([{ '/': '/associations/*' }]),
    },
  ]);
  expect((await get(env, 'assetlinks.json')).body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'org.example.app',
    sha256_cert_fingerprints: Array(2).fill(print.toUpperCase()),
  });
  expect((await get({}, 'apple-app-site-association')).body).toBe('not_found');
  expect(() => readConfig({ ANDROID_CERT_SHA256: 'ab:cd' })).toThrow('ANDROID_CERT_SHA256');
});

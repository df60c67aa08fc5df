import { execFileSync, spawnSync } from 'node:child_process';
import { appendFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { postRoutes } from '@rare/core/contract/posts';
import { expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { freeMegabytes } from '../apps/api/src/config/disk';
import { createAccount } from '../e2e/support/accounts';
import { freePort } from '../e2e/support/ports';
import { pushBatch, startLoad, uploadPicture } from './support/load';
import { refusalToStart, scratchFolder, serve, statusOf } from './support/stage';

function fill(file: string) {
  expect(() => {
    for (let piece = 0; piece < 300; piece++) appendFileSync(file, Buffer.alloc(2 ** 20));
  }).toThrow('ENOSPC');
}

test('a full disk stops writes with a 503, until there is room', async ({ skip }) => {
  const DATA_DIR = scratchFolder();
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', DATA_DIR]);
  skip(status !== 0, 'Mounting a small disk needs root on Linux.');
  onTestFinished(() => void execFileSync('umount', ['--lazy', DATA_DIR]));

  const settings = { DATA_DIR, PORT: String(await freePort()) };
  const server = await serve(settings);
  const account = await createAccount(server);
  const load = await startLoad(account);
  const filler = path.join(DATA_DIR, 'filler');
  await load.progress();

  // A disk that fills between two checks may stop the database instead, as in the next test.
  appendFileSync(filler, Buffer.alloc((freeMegabytes(DATA_DIR) - 48) * 2 ** 20));
  await expect.poll(server.output).toContain('is nearly full');
  fill(filler);
  expect(await statusOf(pushBatch(account.call))).toBe(503);
  expect(await statusOf(uploadPicture(account.call))).toBe(503);
  expect(await statusOf(account.call(postRoutes.feed, { query: {} }))).toBe('ok');
  rmSync(filler);
  await expect.poll(server.output).toContain('has room again');
  await load.progress();
  await load.stop();
  expect(Object.keys(load.failures)).toEqual(['503']);

  await server.stop('SIGKILL');
  fill(filler);
  expect(await refusalToStart(settings)).toContain('is nearly full');
  rmSync(filler);
  await serve(settings);
  await load.expectNothingLost('A full disk');
});

test.skipIf(!which.sync('prlimit', { nothrow: true }))(
  'an embedded database that cannot write its log ends the server, and loses nothing',
  async () => {
    const settings = { DATA_DIR: scratchFolder(), PORT: String(await freePort()) };
    const server = await serve(settings);
    const load = await startLoad(await createAccount(server));
    await load.progress();

    execFileSync('prlimit', [`--pid=${server.pid}`, '--fsize=1']);
    expect(await server.exited).toBe(1);
    expect(server.output()).toContain('The embedded database has stopped');

    await serve(settings);
    await load.progress();
    await load.expectNothingLost('A panic of PGlite');
  },
);

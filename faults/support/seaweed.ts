import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'minio';
import { afterAll, vi } from 'vitest';
import which from 'which';
import { packageFile } from '../../apps/api/src/config/paths';
import { freePort } from '../../e2e/support/ports';

const HOST = '127.0.0.1';
const BUCKET = 'images';
// As generated secrets do, this one has characters that a URL must escape.
const CREDENTIALS = { accessKey: 'test', secretKey: 'loop/back+only' };

/** SeaweedFS's program: on the PATH, or installed from conda-forge when micromamba is there. */
export function findWeed() {
  const prefix = packageFile('.cache/seaweedfs');
  const cached = path.join(prefix, 'bin/weed');
  const found = existsSync(cached) ? cached : which.sync('weed', { nothrow: true });
  if (found || !which.sync('micromamba', { nothrow: true })) return found;
  execFileSync('micromamba', ['create', '-qy', '-p', prefix, '-c', 'conda-forge', 'seaweedfs']);
  return cached;
}

/** A real S3-compatible server on loopback, with one bucket, for this test file. */
export async function startSeaweed() {
  const weed = findWeed();
  if (!weed) throw new Error('Put SeaweedFS’s `weed`, or micromamba, on the PATH.');
  const folder = mkdtempSync(path.join(tmpdir(), 'rare-s3-'));
  const identities = [{ name: 'test', credentials: [CREDENTIALS], actions: ['Admin'] }];
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities }));

  const port = await freePort();
  const args = ['server', '-dir=.', `-ip=${HOST}`, `-ip.bind=${HOST}`, '-master.telemetry=false'];
  args.push('-s3', '-s3.config=s3.json', `-s3.ip.bind=${HOST}`, '-s3.port.iceberg=0');
  args.push('-master.volumeSizeLimitMB=64', '-volume.max=32', '-volume.minFreeSpace=100MiB');
  args.push('-master.electionTimeout=1s', '-filer.localSocket=f.sock', '-s3.localSocket=s.sock');
  for (const part of ['master', 'volume', 'filer', 's3']) {
    args.push(`-${part}.port=${part === 's3' ? port : await freePort()}`);
    args.push(`-${part}.port.grpc=${await freePort()}`);
  }

  const client = new Client({ endPoint: HOST, port, useSSL: false, ...CREDENTIALS });
  const child: ChildProcess = spawn(weed, args, { cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  afterAll(async () => {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  });
  const takeAFile = async () => {
    if (!(await client.bucketExists(BUCKET))) await client.makeBucket(BUCKET);
    await client.putObject(BUCKET, 'ready', Buffer.alloc(10_000));
    await client.removeObject(BUCKET, 'ready');
  };
  // The first file makes a volume, and SeaweedFS 4.18 then holds every write until 15 s after its
  // election, which is as long as the app waits for an answer. The second file sits that out.
  for (let file = 0; file < 2; file++)
    await vi.waitFor(takeAFile, { timeout: 180_000, interval: 250 });

  const login = `${CREDENTIALS.accessKey}:${encodeURIComponent(CREDENTIALS.secretKey)}`;
  return {
    url: `http://${login}@${HOST}:${port}/${BUCKET}`,
    /** It keeps its connections open, and answers none. */
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),
  };
}

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { startServer, type Server } from '../../e2e/support/server';

type Settings = Record<string, string>;

/** The size of a run: small with `--quick`, and otherwise in full. */
export const size = (quick: number, full: number) => (process.env.FAULTS_QUICK ? quick : full);

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'rare-faults-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The built server, for the length of the test. */
export async function serve(settings: Settings) {
  const server = await startServer(settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** What a server says as it refuses to start. It must exit with 1, and print no stack. */
export async function refusalToStart(settings: Settings): Promise<string> {
  const { code, output } = await serve(settings).catch((error) => error);
  expect(code).toBe(1);
  expect(output).not.toMatch(/^\s+at /m);
  return output;
}

export const health = async ({ url }: Pick<Server, 'url'>) =>
  (await fetch(`${url}/api/health`)).status;

export const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => error.status ?? error,
  );

/** A member's socket, or a guest's, with the events and the changed subjects that it has heard. */
export async function openSocket({ url }: Pick<Server, 'url'>, token?: string) {
  const options = { transports: ['websocket'], forceNew: true, reconnection: false };
  const socket = io(url, { ...options, path: '/api/socket', auth: { token }, timeout: 60_000 });
  const heard: string[] = [];
  const changed: string[] = [];
  socket.onAny((event, payload) => {
    if (event === 'changes') changed.push(...payload.map(({ subject }) => subject));
    else heard.push(event);
  });
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return Object.assign(socket, { heard, changed });
}

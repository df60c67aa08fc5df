import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const CLI = fileURLToPath(new URL('../../dist/server/cli.js', import.meta.url));

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The built server on a free loopback port, with an empty data folder of its own. */
export async function startServer(settings: Record<string, string> = {}, args: string[] = []) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'rare-e2e-'));
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    DATA_DIR: dataDir,
    GENE_API_URL: 'http://127.0.0.1:9/',
    RATE_LIMIT_SCALE: '1000',
    ...settings,
  };
  const child = spawn(process.execPath, [CLI, 'serve', ...args], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(([code]) => {
    rmSync(dataDir, { recursive: true, force: true });
    return code as number | null;
  });
  let output = '';
  child.stderr.setEncoding('utf8').on('data', (text) => (output += text));
  const url = await new Promise<string>((resolve, reject) => {
    const findAddress = () => {
      const address = / is at (http:\S+)\//.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      child.stderr.on('data', (text) => process.stderr.write(text));
      resolve(address);
    };
    child.stdout
      .setEncoding('utf8')
      .on('data', (text) => (output += text))
      .on('data', findAddress);
    void exited.then((code) =>
      reject(Object.assign(new Error(`The server did not start:\n${output}`), { code, output })),
    );
  });

  return {
    url,
    pid: child.pid,
    /** Everything that it has printed and logged. */
    output: () => output,
    /** Runs a `rare-community` command against it, and gives what that printed. */
    cli: async (...command: string[]) =>
      (await promisify(execFile)(process.execPath, [CLI, ...command], { env })).stdout,
    /** Its exit code, once it has ended. */
    exited,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { ApiError } from '@rare/core/contract/errors';
import { OperatorError } from '../config/env';
import type { Context } from '../context';
import { createProgram } from './program';

// Only one process may open the embedded database. While the server has it, commands run inside
// the server, through a loopback port whose key only the data folder's owner can read.

export interface Invocation {
  args: string[];
  cwd: string;
}

const controlFile = (dataDir: string): string => path.join(dataDir, 'control.json');

async function runInServer(
  ctx: Context,
  req: IncomingMessage,
  send: (message: object) => void,
): Promise<void> {
  try {
    const { args, cwd } = (await json(req)) as Invocation;
    const program = createProgram({
      context: async () => ctx,
      print: (line) => send({ line }),
      resolve: (file) => path.resolve(cwd, file),
    });
    await program.parseAsync(args, { from: 'user' });
  } catch (err) {
    const expected = err instanceof OperatorError || err instanceof ApiError;
    if (!expected) ctx.log.error({ err }, 'command failed');
    send({ failure: expected ? err.message : 'The command failed. See the server’s log.' });
  }
}

export async function acceptCommands(ctx: Context): Promise<() => Promise<void>> {
  const key = randomUUID();
  const server = createServer(async (req, res) => {
    if (req.headers.authorization !== key) res.statusCode = 403;
    else {
      res.flushHeaders();
      await runInServer(ctx, req, (message) => res.write(`${JSON.stringify(message)}\n`));
    }
    res.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const file = controlFile(ctx.config.DATA_DIR);
  await writeFile(file, JSON.stringify({ port, key }), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await new Promise((resolve) => server.close(resolve));
  };
}

/** Runs a command in the server that holds `dataDir`. False when no server answers. */
export async function sendCommand(
  dataDir: string,
  invocation: Invocation,
  print: (line: string) => void,
): Promise<boolean> {
  let reply: IncomingMessage;
  try {
    const { port, key } = JSON.parse(await readFile(controlFile(dataDir), 'utf8'));
    const headers = { authorization: key, connection: 'close' };
    const sent = request({ host: '127.0.0.1', port, method: 'POST', headers });
    [reply] = await once(sent.end(JSON.stringify(invocation)), 'response');
  } catch {
    return false;
  }
  if (reply.statusCode !== 200) return false;
  try {
    for await (const text of createInterface({ input: reply })) {
      const { line, failure } = JSON.parse(text);
      if (failure) throw new OperatorError(failure);
      print(line);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ECONNRESET') throw error;
  }
  if (!reply.complete)
    throw new OperatorError('The server stopped before the command had finished.');
  return true;
}

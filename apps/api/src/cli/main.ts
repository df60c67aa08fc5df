// First, so that every schema is compiled to a plain function on its first use.
import 'zod/compile';
import path from 'node:path';
import { ApiError } from '@rare/core/contract/errors';
import { CommanderError } from 'commander';
import { OperatorError, readConfig } from '../config/env';
import { outageOf } from '../config/outage';
import type { Context } from '../context';
import { FolderInUse } from '../db/lock';
import { sendChanges } from '../modules/changes/changes.service';
import { openContext } from '../open-context';
import { startSending } from '../services/relay';
import { sendCommand } from './control';
import { createProgram } from './program';
import { addRestoreCommand } from './restore';
import { serve } from './serve';
import type { Terminal } from './terminal';

async function main(args: string[]): Promise<void> {
  const config = readConfig(process.env);
  const cwd = process.cwd();
  let ctx: Context | undefined;
  let stopSending: (() => Promise<void>) | undefined;
  const open = async (serving = false): Promise<Context> =>
    (ctx ??= await openContext(config, { serving }));
  const terminal: Terminal = {
    async context() {
      const opened = await open();
      stopSending ??= opened.driver.pool && startSending(opened, opened.driver.pool);
      return opened;
    },
    print: (line) => void process.stdout.write(`${line}\n`),
    resolve: (file) => path.resolve(cwd, file),
  };
  const program = createProgram(terminal);
  addRestoreCommand(program, terminal, config);
  program
    .command('serve')
    .description('run the API and the web app')
    .option('--demo', 'fill an empty database with sample accounts and content')
    .action(async (options) => serve(await open(true), options, terminal.print));

  try {
    await program.parseAsync(args, { from: 'user' });
  } catch (error) {
    const serverMayRunIt = error instanceof FolderInUse && args[0] !== 'serve';
    const ran =
      serverMayRunIt && (await sendCommand(config.DATA_DIR, { args, cwd }, terminal.print));
    if (!ran) throw error;
  } finally {
    if (ctx) sendChanges(ctx);
    await stopSending?.();
    await ctx?.driver.close();
  }
}

function report(error: unknown): number {
  if (error instanceof CommanderError) return error.exitCode;
  const expected = error instanceof OperatorError || error instanceof ApiError;
  const message = expected ? error.message : outageOf(error);
  if (!message) throw error;
  process.stderr.write(`${message}\n`);
  return 1;
}

process.exitCode = await main(process.argv.slice(2)).then(() => 0, report);

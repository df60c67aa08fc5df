import { once } from 'node:events';
import { publicLink } from '../config/env';
import type { Context } from '../context';
import { firstEditorLink } from '../modules/accounts/editors.service';
import { listen } from '../server';
import { startWorker } from '../services/tasks';
import { acceptCommands } from './control';
import { prepareDemo } from './demo';

/** Serves until the process is told to stop, then finishes what is running. */
export async function serve(
  ctx: Context,
  { demo }: { demo?: boolean },
  print: (line: string) => void,
): Promise<void> {
  const demoNotes = demo ? await prepareDemo(ctx) : [];
  const stops = [await listen(ctx), startWorker(ctx)];
  if (!ctx.driver.pool) stops.push(await acceptCommands(ctx));
  const stopping = Promise.race(['SIGINT', 'SIGTERM'].map((signal) => once(process, signal)));

  const editorLink = await firstEditorLink(ctx);
  print(`Rare Disease Patient Community is at ${publicLink(ctx.config, '/')}`);
  if (editorLink) print(`There is no editor yet. Open this link to become one:\n  ${editorLink}`);
  demoNotes.forEach(print);

  await stopping;
  await Promise.all(stops.map((stop) => stop()));
}

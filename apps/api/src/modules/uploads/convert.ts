import { fork } from 'node:child_process';
import { once } from 'node:events';
import { imageErrors, type ImageSize } from '@rare/core/contract/images';
import pLimit from 'p-limit';

const PROGRAM = new URL('./draw.js', import.meta.url);
const TIME_OUT_MS = 120_000;

/** Decoding a large photo takes hundreds of megabytes. */
const inTurn = pLimit(1);

interface Converted {
  width: number;
  height: number;
  files: Record<ImageSize, Buffer>;
}

export type Drawn = Converted | { refusal: 'not_an_image' | 'heic_image' | 'too_many_pixels' };

/** A process that has decoded photos keeps much of that memory, so each gets one of its own. */
async function convertInChildProcess(path: string): Promise<Drawn> {
  const child = fork(PROGRAM, [path], {
    execArgv: [],
    serialization: 'advanced',
    timeout: TIME_OUT_MS,
  });
  let drawn: Drawn | undefined;
  child.once('message', (message: Drawn) => (drawn = message));
  const [code, signal] = await once(child, 'close');
  if (!drawn) throw Object.assign(new Error('No image was drawn.'), { code: signal ?? code });
  return drawn;
}

/** Draws an upload again from its pixels alone, which leaves every kind of metadata behind. */
export async function convertImage(path: string): Promise<Converted> {
  const drawn = await inTurn(convertInChildProcess, path);
  if ('refusal' in drawn) throw imageErrors[drawn.refusal]({ file: drawn.refusal });
  return drawn;
}

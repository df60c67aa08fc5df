// A backup is a gzipped tar file. It opens with manifest.json, and closes with the SHA-256 of the
// names, sizes and contents of all that came before.
import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { Header, Parser, type ReadEntry } from 'tar';
import { OperatorError } from '../config/env';

export interface Entry {
  name: string;
  content: Buffer;
}

export const MANIFEST = 'manifest.json';
const CHECKSUM = 'sha256';
const BLOCK = 512;
/** An entry is held in memory. It is one image or a chunk of rows, so far below this. */
const MAX_ENTRY_BYTES = 256 * 1024 * 1024;

export const notABackup = (file: string): OperatorError =>
  new OperatorError(`${file} is not a backup of this app.`);

export const damaged = (file: string, sign: string): OperatorError =>
  new OperatorError(`${file} is damaged: ${sign}.`);

function addTo(hash: Hash, { name, content }: Entry): void {
  hash.update(`${name}\n${content.length}\n`).update(content);
}

function* blocksOf({ name, content }: Entry, mtime: Date): Generator<Buffer> {
  const header = Buffer.alloc(BLOCK);
  const fields = { path: name, size: content.length, mode: 0o600, mtime };
  const overflows = new Header({ ...fields, type: 'File' }).encode(header);
  if (overflows || content.length > MAX_ENTRY_BYTES)
    throw new OperatorError(`${name} has too long a name, or is too large, for a backup.`);
  yield* [header, content, Buffer.alloc(-content.length & (BLOCK - 1))];
}

async function* pack(entries: AsyncIterable<Entry>, mtime: Date): AsyncGenerator<Buffer> {
  const hash = createHash('sha256');
  for await (const entry of entries) {
    addTo(hash, entry);
    yield* blocksOf(entry, mtime);
  }
  yield* blocksOf({ name: CHECKSUM, content: Buffer.from(hash.digest('hex')) }, mtime);
  yield Buffer.alloc(2 * BLOCK);
}

/** Writes a new file that only its owner can read. */
export async function writeArchive(
  file: string,
  entries: AsyncIterable<Entry>,
  mtime: Date,
): Promise<void> {
  // Made first, so that a failure cannot come before the file that the caller must remove.
  await writeFile(file, '', { flag: 'wx', mode: 0o600 });
  const output = createWriteStream(file, { flags: 'r+', flush: true });
  // Most of the bytes are photos, which no higher level shrinks.
  await pipeline(pack(entries, mtime), createGzip({ level: 3 }), output);
}

async function* unpack(file: string): AsyncGenerator<Entry> {
  const whole: Entry[] = [];
  let problem: unknown;
  const collect = (entry: ReadEntry): void => {
    if (entry.size > MAX_ENTRY_BYTES) return void (problem ??= new RangeError());
    const parts: Buffer[] = [];
    entry.on('end', () => whole.push({ name: entry.path, content: Buffer.concat(parts) }));
    entry.on('data', (part) => parts.push(part));
  };
  const parser = new Parser({ strict: true, onReadEntry: collect });
  parser.on('error', (error) => (problem ??= error));

  // Safari unzips what it downloads, and leaves the tar file.
  const plain = (await startsAsGzip(file)) ? createGunzip() : new PassThrough();
  const input = createReadStream(file);
  input.on('error', (error) => plain.destroy(error));
  try {
    for await (const chunk of input.pipe(plain)) {
      parser.write(chunk);
      yield* whole.splice(0);
      if (problem) throw problem;
    }
  } finally {
    input.destroy();
  }
}

async function startsAsGzip(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(2), 0, 2, 0).finally(() => handle.close());
  return buffer.readUInt16BE() === 0x1f8b;
}

/** The manifest, then every other entry. Only a reading that ends proves the file whole. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const hash = createHash('sha256');
  let begun = false;
  let checksum = '';
  try {
    for await (const entry of unpack(file)) {
      if (!begun && entry.name !== MANIFEST) throw notABackup(file);
      begun = true;
      if (entry.name === CHECKSUM) checksum = entry.content.toString();
      else {
        addTo(hash, entry);
        yield entry;
      }
    }
  } catch (error) {
    const { code = '', syscall } = error as NodeJS.ErrnoException;
    if (error instanceof OperatorError || syscall) throw error;
    if (code === 'Z_BUF_ERROR') throw damaged(file, 'it is cut short');
    throw begun || code.startsWith('Z_') ? damaged(file, 'it does not unpack') : notABackup(file);
  }
  if (!begun) throw notABackup(file);
  if (checksum !== hash.digest('hex')) throw damaged(file, 'its checksum does not match');
}

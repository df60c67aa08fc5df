import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { FileRefused } from './importer';

const SAMPLE_BYTES = 64 * 1024;

/** chardet's names for what people here save, most trusted first, and how each is decoded. */
const ENCODINGS = [
  ['UTF-16LE', 'utf-16le'],
  ['UTF-16BE', 'utf-16be'],
  ['UTF-8', 'utf-8'],
  ['EUC-KR', 'cp949'],
] as const;

/** A file's first bytes, by which formats are told apart. */
export function readHead(path: string, bytes: number): Promise<Buffer> {
  return buffer(createReadStream(path, { end: bytes - 1 }));
}

async function* decode(path: string): AsyncGenerator<string> {
  const matches = chardet.analyse(await readHead(path, SAMPLE_BYTES));
  const known = ENCODINGS.find(([name]) => matches.some((match) => match.name === name));
  const decoder = iconv.getDecoder(known?.[1] ?? 'windows-1252', { fatal: true });
  try {
    for await (const bytes of createReadStream(path)) yield decoder.write(bytes);
    yield decoder.end() ?? '';
  } catch (error) {
    throw error instanceof Error && 'syscall' in error ? error : new FileRefused('not_text');
  }
}

/** A text file as a stream of strings, with no BOM. Bytes that are not text raise `FileRefused`. */
export function readText(path: string): Readable {
  return Readable.from(decode(path), { objectMode: false, encoding: 'utf8' });
}

interface RecordLimit {
  /** The source, which raises `FileRefused` once the limit has passed with no call of `next`. */
  stream: Readable;
  next(): void;
}

/** Parsers gather a record whole before they give it out, so its size is watched as it goes in. */
export function limitRecords(source: Readable, megabytes: number): RecordLimit {
  let size = 0;
  async function* watched(): AsyncGenerator<string | Buffer> {
    for await (const chunk of source as AsyncIterable<string | Buffer>) {
      size += chunk.length;
      if (size > megabytes * 1024 * 1024)
        throw new FileRefused('too_large', { limit: `${megabytes} MB` });
      yield chunk;
    }
  }
  return { stream: Readable.from(watched(), { highWaterMark: 1 }), next: () => void (size = 0) };
}

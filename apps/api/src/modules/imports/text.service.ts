import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { FileRefused } from './importer';

const SAMPLE_BYTES = 64 * 1024;

/** chardet's names for what people here save, and how each is decoded. */
const DECODED_AS: Record<string, string> = {
  'UTF-8': 'utf-8',
  'UTF-16LE': 'utf-16le',
  'UTF-16BE': 'utf-16be',
  'EUC-KR': 'cp949',
  'windows-1252': 'windows-1252',
  'ISO-8859-1': 'windows-1252',
};

/** From here up, chardet has recognised the bytes themselves, and is not guessing at a language. */
const SURE = 80;

/** A guess stands only if chardet does not also find that the bytes fit one of these. */
const RIVALS: Record<string, string[]> = {
  // It names this one for bytes 0x80 to 0x9F, which everyday Korean does not use.
  'windows-1252': ['UTF-8'],
  'ISO-8859-1': ['UTF-8', 'EUC-KR'],
};

function encodingOf(sample: Buffer): string {
  // It reads the same in each of them, so there is nothing to tell apart.
  if (isAscii(sample)) return 'utf-8';
  const matches = chardet.analyse(sample);
  const recognised = matches.find((match) => match.confidence >= SURE && !RIVALS[match.name]);
  const name = (recognised ?? matches[0])?.name ?? '';
  const rivals = RIVALS[name];
  const sure = rivals ? !matches.some((match) => rivals.includes(match.name)) : recognised;
  const encoding = DECODED_AS[name];
  if (!encoding || !sure)
    throw new FileRefused(sample.includes(0) ? 'not_text' : 'unknown_encoding');
  return encoding;
}

/** A file's first bytes, by which formats are told apart. */
export function readHead(path: string, bytes: number): Promise<Buffer> {
  return buffer(createReadStream(path, { end: bytes - 1 }));
}

async function* decode(path: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encodingOf(await readHead(path, SAMPLE_BYTES)), { fatal: true });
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

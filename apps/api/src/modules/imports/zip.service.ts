import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import type { Entry, ZipFile } from 'yauzl';

/** One file of a zip. It fails at its end if its checksum is wrong, which yauzl does not look at. */
export function unzipped(zip: ZipFile, entry: Entry): Readable {
  async function* checked(): AsyncGenerator<Buffer> {
    let sum = 0;
    for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      sum = crc32(chunk, sum);
      yield chunk;
    }
    if (sum !== entry.crc32) throw new Error('The checksum does not match.');
  }
  return Readable.from(checked(), { objectMode: false });
}

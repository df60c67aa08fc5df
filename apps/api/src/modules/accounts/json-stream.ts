import { Readable } from 'node:stream';

const PIECE_LENGTH = 64 * 1024;

const isList = (value: unknown): value is unknown[] | AsyncIterable<unknown> =>
  Array.isArray(value) || Symbol.asyncIterator in Object(value);

async function* pieces(sections: object): AsyncGenerator<string | Buffer> {
  let text = '{';
  const given = Object.entries(sections).filter(([, value]) => value !== undefined);
  for (const [at, [name, value]] of given.entries()) {
    text += `${at > 0 ? ',' : ''}${JSON.stringify(name)}:`;
    if (Buffer.isBuffer(value)) {
      yield* [text, value];
      text = '';
      continue;
    }
    if (!isList(value)) {
      text += JSON.stringify(value);
      continue;
    }
    let separator = '';
    text += '[';
    for await (const item of value) {
      text += separator + JSON.stringify(item);
      separator = ',';
      if (text.length < PIECE_LENGTH) continue;
      yield text;
      text = '';
    }
    text += ']';
  }
  yield `${text}}`;
}

/**
 * An object as JSON, with its lists written an item at a time: no string has to hold all of it.
 * A value that is a Buffer is JSON text already.
 */
export function jsonStream(sections: object): Readable {
  return Readable.from(pieces(sections), { objectMode: false });
}

// Cuts one large JSON object into its members and their list items, a chunk of bytes at a time.
// Streaming parsers look at every byte in JavaScript, which on a phone takes minutes for a file of
// photos. This leaps over strings with `indexOf`, and leaves the parsing to `JSON.parse`.

const QUOTE = '"'.charCodeAt(0);
const ESCAPE = '\\'.charCodeAt(0);
const COLON = ':'.charCodeAt(0);
const COMMA = ','.charCodeAt(0);
const OPEN_LIST = '['.charCodeAt(0);
const CLOSE_LIST = ']'.charCodeAt(0);
const OPEN_OBJECT = '{'.charCodeAt(0);
const CLOSE_OBJECT = '}'.charCodeAt(0);

/** What a piece is: a member's name, its whole value, or one item where the value is a list. */
export type Part = 'name' | 'value' | 'item';

export interface PieceListener {
  /** Whether to keep the piece that begins now. One that is not kept costs no memory. */
  wants(part: Part): boolean;
  /** The piece's bytes. They are blank around a list, and for the item of an empty one. */
  piece(part: Part, bytes: Uint8Array): void;
}

export interface JsonCutter {
  write(chunk: Uint8Array): void;
  /** Whether the object has been closed. */
  isWhole(): boolean;
  /** The size of the piece that is being kept. */
  keptBytes(): number;
}

function joined(parts: Uint8Array[], length: number): Uint8Array {
  const whole = new Uint8Array(length);
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** Whether an odd number of backslashes stands before `end`, counting back no further than `from`. */
function isEscaped(chunk: Uint8Array, from: number, end: number): boolean {
  let at = end;
  while (at > from && chunk[at - 1] === ESCAPE) at--;
  return (end - at) % 2 === 1;
}

export function cutJson({ wants, piece }: PieceListener): JsonCutter {
  let depth = 0;
  let closed = false;
  let inString = false;
  /** The last chunk ended on a backslash. */
  let skipsFirst = false;
  let part: Part | undefined;
  let kept: Uint8Array[] | undefined;
  let size = 0;

  const keep = (bytes: Uint8Array): void => {
    if (!kept) return;
    kept.push(bytes);
    size += bytes.length;
  };

  /** The part that begins after this byte, if the byte ends one. Null: the object is over. */
  const partAfter = (byte: number | undefined): Part | null | undefined => {
    if (byte === OPEN_OBJECT) return ++depth === 1 ? 'name' : undefined;
    if (byte === OPEN_LIST) return ++depth === 2 ? 'item' : undefined;
    if (byte === CLOSE_OBJECT) return --depth === 0 ? null : undefined;
    if (byte === CLOSE_LIST) return --depth === 1 ? 'value' : undefined;
    if (byte === COLON) return depth === 1 ? 'value' : undefined;
    if (byte !== COMMA) return undefined;
    if (depth === 1) return 'name';
    return depth === 2 && part === 'item' ? 'item' : undefined;
  };

  const write = (chunk: Uint8Array): void => {
    if (chunk.length === 0) return;
    let start = 0;
    let at = skipsFirst ? 1 : 0;
    skipsFirst = false;
    while (at < chunk.length) {
      if (inString) {
        const quote = chunk.indexOf(QUOTE, at);
        if (quote < 0) {
          skipsFirst = isEscaped(chunk, at, chunk.length);
          break;
        }
        inString = isEscaped(chunk, at, quote);
        at = quote + 1;
        continue;
      }
      const byte = chunk[at++];
      inString = byte === QUOTE;
      const next = partAfter(byte);
      if (next === undefined) continue;
      keep(chunk.subarray(start, at - 1));
      if (part && kept) piece(part, joined(kept, size));
      closed = next === null;
      part = next ?? undefined;
      kept = part && wants(part) ? [] : undefined;
      size = 0;
      start = at;
    }
    keep(chunk.subarray(start));
  };

  return { write, isWhole: () => closed, keptBytes: () => size };
}

export const MAX_JSON_DEPTH = 16;
/** A route takes one value for each this many bytes of its size limit. */
export const BYTES_PER_VALUE = 32;

const [QUOTE, ESCAPE, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/**
 * Whether UTF-8 JSON is shallow and short enough to parse. A size limit alone lets in millions of
 * tiny values, and each costs an object to parse and several more to refuse.
 */
export function isWithinBounds(json: Buffer, maxBytes: number): boolean {
  let valuesLeft = maxBytes / BYTES_PER_VALUE;
  let depth = 0;
  let quoted = false;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) quoted = !quoted;
    else if (quoted) at += byte === ESCAPE ? 1 : 0;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (byte !== COMMA) depth++;
      if (depth > MAX_JSON_DEPTH || --valuesLeft < 0) return false;
    }
  }
  return true;
}

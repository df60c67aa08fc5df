const BUCKETS = 2 ** 15;
const FIRST_SYLLABLE = 0xac00;

/** Visits the hash of each piece of a text: three characters, or fewer that end in a syllable. */
function eachPiece(text: string, visit: (bucket: number) => void): void {
  for (let at = 0; at < text.length; at++) {
    const first = text.charCodeAt(at);
    const second = text.charCodeAt(at + 1);
    const pair = first * 131 + second;
    if (first >= FIRST_SYLLABLE) visit(first % BUCKETS);
    else if (second >= FIRST_SYLLABLE) visit(pair % BUCKETS);
    else if (at + 2 < text.length) visit((pair * 131 + text.charCodeAt(at + 2)) % BUCKETS);
  }
}

/** Names in a fixed order, with the means to visit just those that could hold some text. */
export interface NameIndex {
  /** The positions, ascending, of at least every name that holds `part`. */
  candidates(part: string): Uint32Array;
}

/** One flat array of positions, grouped by piece: four bytes for each character of the names. */
export function indexNames(names: readonly string[]): NameIndex {
  const starts = new Uint32Array(BUCKETS + 1);
  const sizes = new Uint32Array(BUCKETS);
  const size = (bucket: number): number => sizes[bucket] ?? 0;
  const start = (bucket: number): number => starts[bucket] ?? 0;
  for (const name of names) eachPiece(name, (bucket) => (sizes[bucket] = size(bucket) + 1));
  sizes.forEach((count, bucket) => (starts[bucket + 1] = start(bucket) + count));

  const positions = new Uint32Array(start(BUCKETS));
  sizes.fill(0);
  names.forEach((name, position) =>
    eachPiece(name, (bucket) => {
      positions[start(bucket) + size(bucket)] = position;
      sizes[bucket] = size(bucket) + 1;
    }),
  );
  const everyPosition = Uint32Array.from(names.keys());

  return {
    candidates(part) {
      let rarest: number | undefined;
      eachPiece(part, (bucket) => {
        if (rarest === undefined || size(bucket) < size(rarest)) rarest = bucket;
      });
      return rarest === undefined
        ? everyPosition
        : positions.subarray(start(rarest), start(rarest + 1));
    },
  };
}

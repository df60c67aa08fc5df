/** The paths of the files in the phone's folders. */
export const disk = new Set();
/** The bytes that were streamed to any of them. */
export const streamed = [];

class Entry {
  constructor(...parts) {
    this.uri = parts.join('/');
    this.name = this.uri.split('/').at(-1);
  }
  paths = () => [...disk].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
  get exists() {
    return this.paths().length > 0;
  }
  size = 1;
  create() {}
  write = () => disk.add(this.uri);
  writableStream = () => new WritableStream({ write: (chunk) => void streamed.push(...chunk) });
  list = () => this.paths().map((path) => new Entry(path));
  delete = () => this.paths().forEach((path) => disk.delete(path));
}

/** Stands in for expo-file-system. */
export const fileSystem = { Paths: { cache: 'cache' }, File: Entry, Directory: Entry };

beforeEach(() => disk.clear());

// A backup's unfinished file holds health data, and a kill leaves it wherever it was being written.
// So the data folder has a note of its name, locked for as long as the writer lives.
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';

const ENDING = '.partial';

const notesFolder = (dataDir: string): string => path.join(dataDir, 'unfinished-backups');

/** Gives `write` a name beside `file`. Whatever it leaves under that name is removed. */
export async function withPartialFile<T>(
  dataDir: string,
  file: string,
  write: (partial: string) => Promise<T>,
): Promise<T> {
  const id = randomUUID().slice(0, 8);
  const partial = path.resolve(`${file}.${id}${ENDING}`);
  const noteFile = path.join(notesFolder(dataDir), id);
  await mkdir(notesFolder(dataDir), { recursive: true, mode: 0o700 });
  const note = await open(noteFile, 'wx', 0o600);
  try {
    tryLock(note.fd);
    await note.writeFile(partial);
    return await write(partial);
  } finally {
    await rm(partial, { force: true }).finally(() => note.close());
    await rm(noteFile, { force: true });
  }
}

async function removeIfKilled(noteFile: string): Promise<void> {
  const note = await open(noteFile, 'r+');
  try {
    if (!tryLock(note.fd)) return;
    const partial = await note.readFile('utf8');
    if (partial.endsWith(ENDING)) await rm(partial, { force: true });
  } finally {
    await note.close();
  }
  await rm(noteFile);
}

/** Removes the files of backups that were killed. One that cannot be removed is tried next time. */
export async function removeKilledBackups(dataDir: string): Promise<void> {
  const folder = notesFolder(dataDir);
  const notes = await readdir(folder).catch(() => []);
  await Promise.allSettled(notes.map((name) => removeIfKilled(path.join(folder, name))));
}

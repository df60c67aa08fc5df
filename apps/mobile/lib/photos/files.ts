// The pictures of an account's photo records, kept for as long as the records are.
import type { ImageSize } from '@rare/core/contract/images';
import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '../files/pick-file';
import type { KeptPhoto } from '../images/kept';

/** Beside the database, because that is the folder which iOS leaves out of its backups. */
const folderOf = (account: string): Directory =>
  new Directory(Paths.document, 'SQLite', `photos-${account}`);

const fileOf = (account: string, name: string): File =>
  new File(folderOf(account), `${name.replace(/[^\w-]/g, '_')}.jpg`);

export async function readPicture(
  account: string,
  id: string,
  size: ImageSize,
): Promise<KeptPhoto | undefined> {
  const file = fileOf(account, `${id}-${size}`);
  return file.exists ? file.uri : undefined;
}

/** The picture is there whole, or not at all. Text is base64. */
export async function writePicture(
  account: string,
  id: string,
  size: ImageSize,
  content: Uint8Array<ArrayBuffer> | string,
): Promise<void> {
  const part = fileOf(account, `${id}-part`);
  part.create({ overwrite: true, intermediates: true });
  if (typeof content === 'string') part.write(content, { encoding: 'base64' });
  else part.write(content);
  part.moveSync(fileOf(account, `${id}-${size}`), { overwrite: true });
}

export async function removePictures(account: string, id: string): Promise<void> {
  for (const ending of ['full', 'thumbnail', 'part']) {
    const file = fileOf(account, `${id}-${ending}`);
    if (file.exists) file.delete();
  }
}

/** The ids that have a picture here. */
export async function listPictures(account: string): Promise<string[]> {
  const folder = folderOf(account);
  return (folder.exists ? folder.list() : []).map(({ name }) => name.replace(/-\w+\.jpg$/, ''));
}

export async function erasePictures(account: string): Promise<void> {
  const folder = folderOf(account);
  if (folder.exists) folder.delete();
}

export function asLocalFile(picture: KeptPhoto): LocalFile {
  return { uri: picture, content: new File(picture) };
}

export const base64Of = (picture: KeptPhoto): Promise<string> => new File(picture).base64();

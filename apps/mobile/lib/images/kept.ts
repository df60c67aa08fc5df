import { Directory, File, Paths } from 'expo-file-system';
import { PHOTOS } from '../files/cached';

/** A file's address. */
export type KeptPhoto = string;

const fileOf = (name: string): File => new File(Paths.cache, PHOTOS, name);

export async function readPhoto(name: string): Promise<KeptPhoto | undefined> {
  const file = fileOf(name);
  return file.exists && file.size > 0 ? file.uri : undefined;
}

export async function writePhoto(name: string, bytes: ArrayBuffer): Promise<KeptPhoto> {
  const file = fileOf(name);
  file.create({ overwrite: true, intermediates: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export async function removePhotos(unwanted: (name: string) => boolean): Promise<void> {
  const folder = new Directory(Paths.cache, PHOTOS);
  for (const file of folder.exists ? folder.list() : []) if (unwanted(file.name)) file.delete();
}

export const useAddressOf = (photo: KeptPhoto | undefined): string | undefined => photo;

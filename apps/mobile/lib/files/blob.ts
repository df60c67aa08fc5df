import { File } from 'expo-file-system';

/** The content behind an address that a picker gave. */
export async function blobAt(uri: string): Promise<Blob> {
  return new File(uri);
}

import { getDocumentAsync } from 'expo-document-picker';
import { blobAt } from './blob';

export interface LocalFile {
  uri: string;
  content: Blob;
}

export interface PickedFile extends LocalFile {
  name: string;
}

/** Lets the member choose a file. Undefined when they cancel. */
export async function pickFile(type = '*/*'): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false, type })).assets?.[0];
  if (!asset) return undefined;
  const { name, uri, file } = asset;
  return { name, uri, content: file ?? (await blobAt(uri)) };
}

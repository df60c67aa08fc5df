import { getDocumentAsync } from 'expo-document-picker';
import { blobAt } from './blob';

export interface PickedFile {
  name: string;
  content: Blob;
}

/** Lets the member choose a file. Undefined when they cancel. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset && { name: asset.name, content: asset.file ?? (await blobAt(asset.uri)) };
}

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORTS } from './cached';

/** Hands a file to the member: the share sheet on a phone, a download in a browser. */
export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array<ArrayBuffer>>,
): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ overwrite: true, intermediates: true });
  if (typeof content === 'object' && 'pipeTo' in content)
    await content.pipeTo(file.writableStream());
  else file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

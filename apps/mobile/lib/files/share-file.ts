import { errors } from '@rare/core/contract/errors';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TIMEOUT_MS } from '../api/connection';
import { EXPORTS } from './cached';

type Bytes = Uint8Array<ArrayBuffer>;

/** A phone waits for ever on a reply that stops halfway. */
async function receive(content: ReadableStream<Bytes>, file: File): Promise<void> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), FILE_TIMEOUT_MS);
  try {
    await content.pipeTo(file.writableStream(), { signal: abort.signal });
  } catch (error) {
    throw abort.signal.aborted ? errors.unreachable() : error;
  } finally {
    clearTimeout(timer);
  }
}

/** Hands a file to the member: the share sheet on a phone, a download in a browser. */
export async function shareFile(
  name: string,
  mimeType: string,
  content: string | Bytes | ReadableStream<Bytes>,
): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ overwrite: true, intermediates: true });
  if (typeof content === 'object' && 'pipeTo' in content) await receive(content, file);
  else file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

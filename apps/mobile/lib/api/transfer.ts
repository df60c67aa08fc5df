import { File, UploadType } from 'expo-file-system';
import type { Sent, Transfer } from './transfer-types';

/** React Native's XMLHttpRequest cannot send a `File`, and `fetch` reports no progress. */
export function sendFile({ url, headers, file, signal, onProgress }: Transfer): Promise<Sent> {
  return new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

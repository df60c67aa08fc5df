import type { Sent, Transfer } from './transfer-types';

/** XMLHttpRequest, because `fetch` reports no progress. */
export function sendFile({ url, headers, file, signal, onProgress }: Transfer): Promise<Sent> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = reject;
    signal?.addEventListener('abort', () => request.abort());
    const body = new FormData();
    body.append('file', file.content, 'upload');
    request.send(body);
  });
}

import { errors } from '@rare/core/contract/errors';
import type { Call } from '@rare/core/contract/route';
import { loadCodeWords } from '../i18n/problems';
import { API_ORIGIN } from './address';
import { callThrough } from './call';
import { FILE_TIMEOUT_MS } from './connection';
import { sendFile } from './transfer';
import type { Sent, Transfer } from './transfer-types';

/** Gives up once nothing has moved for a long time, since a phone by itself never does. */
function sendWhileMoving(transfer: Transfer): Promise<Sent> {
  const abort = new AbortController();
  const stop = (): void => abort.abort();
  let timer = setTimeout(stop, FILE_TIMEOUT_MS);
  if (transfer.signal?.aborted) stop();
  transfer.signal?.addEventListener('abort', stop);
  const onProgress = (share: number): void => {
    clearTimeout(timer);
    timer = setTimeout(stop, FILE_TIMEOUT_MS);
    transfer.onProgress(share);
  };
  return sendFile({ ...transfer, signal: abort.signal, onProgress }).finally(() =>
    clearTimeout(timer),
  );
}

/** A client for one upload, which reports its progress and sends nothing over the route's limit. */
export function uploading(transfer: Omit<Transfer, 'url' | 'headers'>): Call {
  return callThrough(async ({ route, url, headers }) => {
    if (route.upload && transfer.file.content.size > route.upload.maxBytes)
      throw errors.too_large();
    const sent = await sendWhileMoving({ ...transfer, url: API_ORIGIN + url, headers }).catch(
      () => {
        throw errors.unreachable();
      },
    );
    if (sent.status >= 400) await loadCodeWords();
    return new Response(sent.body, { status: sent.status });
  });
}

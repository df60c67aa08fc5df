import { errors } from '@rare/core/contract/errors';
import type { Call } from '@rare/core/contract/route';
import { API_ORIGIN } from './address';
import { callThrough } from './call';
import { sendFile } from './transfer';
import type { Transfer } from './transfer-types';

/** A client for one upload, which reports its progress and sends nothing over the route's limit. */
export function uploading(transfer: Omit<Transfer, 'url' | 'headers'>): Call {
  return callThrough(async ({ route, url, headers }) => {
    if (route.upload && transfer.file.content.size > route.upload.maxBytes)
      throw errors.too_large();
    const sent = await sendFile({ ...transfer, url: API_ORIGIN + url, headers }).catch(() => {
      throw errors.unreachable();
    });
    return new Response(sent.body, { status: sent.status });
  });
}

import { errors } from '@rare/core/contract/errors';
import { imageRoutes, MAX_IMAGE_BYTES, type Image } from '@rare/core/contract/images';
import { API_ORIGIN } from '../api/address';
import { callThrough } from '../api/call';
import { sendImage } from './transfer';
import type { Transfer } from './transfer-types';

export async function uploadImage(transfer: Omit<Transfer, 'url' | 'headers'>): Promise<Image> {
  const file = transfer.image.content;
  if (file.size > MAX_IMAGE_BYTES) throw errors.too_large();
  const call = callThrough(async ({ url, headers }) => {
    const sent = await sendImage({ ...transfer, url: API_ORIGIN + url, headers }).catch(() => {
      throw errors.unreachable();
    });
    return new Response(sent.body, { status: sent.status });
  });
  return call(imageRoutes.upload, { file });
}

import { documentRoutes } from '@rare/core/contract/uploads';
import { call } from '../api/call';
import { shareFile } from '../files/share-file';

export async function openPdf(id: string, name: string): Promise<void> {
  const reply = await call(documentRoutes.read, { params: { id } });
  await shareFile(name, 'application/pdf', new Uint8Array(await reply.arrayBuffer()));
}

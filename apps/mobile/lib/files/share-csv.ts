import { shareFile } from './share-file';

/** Hands over a CSV reply as its bytes. Reading it as text would drop the mark that Excel needs. */
export async function shareCsv(name: string, reply: Response): Promise<void> {
  await shareFile(name, 'text/csv', new Uint8Array(await reply.arrayBuffer()));
}

import { randomUUID } from 'node:crypto';
import { MAX_PUSH_RECORDS, syncRoutes } from '@rare/core/contract/records/sync';
import type { Account } from './accounts';

/** Stores writes on the server, as another device of the account would. */
export async function pushWrites(account: Pick<Account, 'call'>, writes: object[]) {
  const stamp = { updatedAt: new Date().toISOString(), writeId: randomUUID() };
  for (let start = 0; start < writes.length; start += MAX_PUSH_RECORDS) {
    const batch = writes.slice(start, start + MAX_PUSH_RECORDS);
    const records = batch.map((write) => ({ ...write, ...stamp }));
    const { results } = await account.call(syncRoutes.push, { body: { records } });
    const refused = results.find(({ fields }) => fields);
    if (refused) throw new Error(JSON.stringify(refused));
  }
}

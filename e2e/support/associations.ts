import { randomUUID } from 'node:crypto';
import { associationRequestRoutes } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { createAccount } from './accounts';
import type { Server } from './server';

/** An approved association and its manager, made through the API. */
export async function createAssociation(server: Pick<Server, 'url' | 'cli'>) {
  const manager = await createAccount(server, { editor: true });
  const name = `Fabry Families ${randomUUID().slice(0, 4)}`;
  const body = { name, diseaseIds: manager.diseaseIds, description: 'Together.', note: 'Chair' };
  const { id } = await manager.call(associationRequestRoutes.ask, { body });
  await manager.call(associationRequestRoutes.approve, { params: { id } });
  await server.cli('editor', 'revoke', manager.nickname);
  return { id, name, manager };
}

export async function createMemberOf(server: Server, id: string) {
  const account = await createAccount(server);
  await account.call(membershipRoutes.join, { params: { id } });
  return account;
}

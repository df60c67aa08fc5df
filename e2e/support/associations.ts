import { randomUUID } from 'node:crypto';
import { associationRequestRoutes } from '@rare/core/contract/associations';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { surveyRoutes } from '@rare/core/contract/surveys';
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

/** An open survey, "Daily life", of one scale question. Gives its id. */
export async function openSurvey({ id, manager }: Awaited<ReturnType<typeof createAssociation>>) {
  const body = {
    title: 'Daily life',
    purpose: 'To know how members are.',
    opensAt: new Date().toISOString(),
    closesAt: new Date(Date.now() + 86_400_000).toISOString(),
    questions: [{ id: 'sleep', type: 'scale' as const, title: 'How well do you sleep?' }],
  };
  const draft = await manager.call(surveyRoutes.create, { params: { id }, body });
  return (await manager.call(surveyRoutes.publish, { params: { id: draft.id } })).id;
}

import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { setRole } from '../../modules/accounts/editors.service';
import { ALS, FABRY, type TestApi } from '../test-api';

export const PASSWORD = 'paper and sage 27';
/** Only the owner has it, and they post under another, so nobody else may learn that they do. */
export const PRIVATE_DISEASE = ALS;

/**
 * `owner` holds every personal thing and belongs to the association that `manager` runs. `peer`
 * belongs to it too, `former` was removed from it, and `rival` manages another. `unconsented` has
 * signed up and no more.
 */
export const EVERYONE = [
  'guest',
  'unconsented',
  'stranger',
  'owner',
  'peer',
  'former',
  'manager',
  'rival',
  'editor',
] as const;
export type Role = (typeof EVERYONE)[number];

export const allBut = (roles: readonly Role[], ...left: Role[]) =>
  roles.filter((role) => !left.includes(role));

export async function signUp(api: TestApi, name: string, phone?: string) {
  const email = `${name}-address@test.example`;
  const body = { email, phone, password: PASSWORD, locale: 'en' as const };
  const secrets = await api.guest.call(authRoutes.signUp, { body });
  const caller = api.withToken(secrets.accessToken);
  const { id } = await caller.call(accountRoutes.me);
  const nickname = `${name}-nick`;
  if (name !== 'unconsented') {
    const diseaseIds = name === 'owner' ? [FABRY, PRIVATE_DISEASE] : [FABRY];
    await caller.call(accountRoutes.onboard, { body: { consent: true, diseaseIds, nickname } });
  }
  if (name === 'editor') await setRole(api.ctx, nickname, 'editor');
  return { ...caller, ...secrets, id, email, phone, nickname };
}

export type Person = Awaited<ReturnType<typeof signUp>>;

export async function gatherPeople(api: TestApi) {
  const accounts = await Promise.all(
    allBut(EVERYONE, 'guest').map(async (role, at) => [
      role,
      await signUp(api, role, `+82 10 5550 010${at}`),
    ]),
  );
  return { guest: api.guest, ...Object.fromEntries(accounts) } as Record<Role, Person>;
}

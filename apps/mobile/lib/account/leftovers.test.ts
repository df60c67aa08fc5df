import { authErrors, authRoutes } from '@rare/core/contract/auth';
import { accountRoutes } from '@rare/core/contract/account';
import { answer, signIn } from '../../testing/app';
import { recordsDatabase } from '../records/database';
import { storageErrors } from '../records/storage-errors';
import { saveRecords } from '../records/store';
import { accountKey, readStored, writeStored } from '../storage/stored';
import { eraseLeftovers } from './leftovers';
import { setSession, useSession } from './session';
import { prepareEntry } from './sign-in';
import { removeFromDevice } from './sign-out';

const recordsOf = ({ id }) =>
  recordsDatabase.read((sql) => sql.getAllAsync('select id from records where account = ?', [id]));

async function memberWithRecords() {
  const profile = await signIn();
  await saveRecords([{ kind: 'person', id: 'p', body: { name: '하늘' } }]);
  writeStored(accountKey(profile.id, 'draft:note'), 'half written');
  return profile;
}

function serverHasDeleted(...accounts) {
  return answer(authRoutes.refresh, ({ body }) => {
    const deleted = accounts.some(({ id }) => id === body.accountId);
    throw deleted ? authErrors.account_deleted() : authErrors.session_ended();
  });
}

async function leaveWhileDatabaseIsBusy({ id }) {
  jest.spyOn(recordsDatabase, 'write').mockRejectedValueOnce(storageErrors.records_elsewhere());
  await removeFromDevice(id);
}

test('a phone whose session had ended still learns that the account was deleted', async () => {
  const profile = await memberWithRecords();
  setSession({ profile, expired: true });
  serverHasDeleted();
  await eraseLeftovers();
  expect(await recordsOf(profile)).toHaveLength(1);

  serverHasDeleted(profile);
  await eraseLeftovers();
  expect([useSession.getState().profile, await recordsOf(profile)]).toEqual([null, []]);
});

test('a deleted account’s records go while another member is signed in, who keeps theirs', async () => {
  const gone = await memberWithRecords();
  const staying = await memberWithRecords();
  const asked = serverHasDeleted(gone);
  await eraseLeftovers();
  expect(await recordsOf(gone)).toEqual([]);
  expect(readStored(accountKey(gone.id, 'draft:note'))).toBeUndefined();
  expect(await recordsOf(staying)).toHaveLength(1);
  expect(useSession.getState().profile).toEqual(staying);
  expect(asked.mock.calls.map(([{ body }]) => body.accountId)).not.toContain(staying.id);
});

test('an erasure that failed is finished later', async () => {
  const profile = await memberWithRecords();
  await leaveWhileDatabaseIsBusy(profile);
  expect(await recordsOf(profile)).toHaveLength(1);
  await eraseLeftovers();
  expect(await recordsOf(profile)).toEqual([]);
});

test('signing in again calls off an unfinished erasure', async () => {
  const profile = await memberWithRecords();
  await leaveWhileDatabaseIsBusy(profile);
  answer(accountRoutes.me, profile);
  await (await prepareEntry({ accessToken: 'access' })).open();
  await signIn();
  await eraseLeftovers();
  expect(await recordsOf(profile)).toHaveLength(1);
});

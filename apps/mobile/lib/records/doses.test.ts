import { at, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { signIn } from '../../testing/app';
import { loadDoses, markDoses } from './doses';
import { listRecords, saveRecords } from './store';

it('takes a second answer about a dose that was shown unlogged as a correction', async () => {
  await signIn();
  await saveRecords(writesOf(regimenOf('2027-04-10')));
  const now = at('2027-04-10 08:05');
  const shown = await loadDoses({ from: '2027-04-10', to: '2027-04-10' }, now);
  await markDoses(shown, { state: 'taken', at: now });
  const undo = await markDoses(shown, { state: 'skipped', at: now });
  expect(await listRecords('dose')).toMatchObject([{ state: 'skipped' }]);
  await undo();
  expect(await listRecords('dose')).toMatchObject([{ state: 'taken' }]);
});

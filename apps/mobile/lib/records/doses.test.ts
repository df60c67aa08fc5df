import { at, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { signIn } from '../../testing/app';
import { loadDoses, markDoses, newUnplannedDose, removeLog, retimeUnplannedDose } from './doses';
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

const NOW = at('2027-04-10 12:00');
const loadToday = () => loadDoses({ from: '2027-04-10', to: '2027-04-10' }, NOW);

it('saves a correction whose log was cleared while it was being typed', async () => {
  await signIn();
  await saveRecords(writesOf(regimenOf('2027-04-10')));
  await markDoses(await loadToday(), { state: 'taken', at: NOW });
  const shown = await loadToday();
  await removeLog(shown[0].log);
  await markDoses(shown, { state: 'taken', at: NOW, details: { note: 'Spat some out' } });
  expect(await listRecords('dose')).toMatchObject([{ state: 'taken', note: 'Spat some out' }]);
});

it('moves an as-needed dose to another day once, also from a screen that is behind', async () => {
  await signIn();
  const regimen = regimenOf('2027-04-01', { rhythm: { type: 'asNeeded' } });
  await saveRecords(writesOf(regimen));
  await markDoses([newUnplannedDose(regimen, NOW)], { state: 'taken', at: NOW });
  const [shown] = await loadToday();
  await retimeUnplannedDose(shown, at('2027-04-09 22:00'));
  await retimeUnplannedDose(shown, at('2027-04-09 23:00'));
  expect(await listRecords('dose')).toMatchObject([{ date: '2027-04-09', time: '23:00' }]);
});

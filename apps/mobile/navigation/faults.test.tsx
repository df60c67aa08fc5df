import { NavigationContext } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { recordsDatabase } from '../lib/records/database';
import { MIGRATIONS } from '../lib/records/migrations';
import { listRecords } from '../lib/records/store';
import { SyncBanner } from '../screens/records/SyncBanner';
import SymptomFormScreen from '../screens/symptoms/form';
import { press, show, signIn, type } from '../testing/app';
import { addSymptom, at } from '../testing/care-records';
import { guard } from './guard';

beforeEach(() => signIn());

// The database opens once in a test file, so this comes first.
test('a failed migration is shown, and Retry opens the records', async () => {
  MIGRATIONS.push('select * from nowhere');
  show(<SyncBanner />);
  await screen.findByText(/could not be opened. Nothing was erased/);
  MIGRATIONS.pop();
  await press('Retry');
  expect(await listRecords('symptomEntry')).toEqual([]);
  await waitFor(() => expect(screen.queryAllByText(/could not be opened/).length).toBe(0));
});

test('a save on a full phone says so, and keeps earlier records and what was typed', async () => {
  const limitPages = (count) =>
    recordsDatabase.read((sql) => sql.execAsync(`pragma max_page_count = ${count}`));
  const symptom = await addSymptom('Hand pain', [[at(-1), 4]]);
  const note = '손'.repeat(2000);
  show(<SymptomFormScreen symptom={symptom} />);
  await press('6', 'radio');
  await type(/^Note/, note);

  await limitPages(1);
  await press('Save');
  await screen.findByText(/This was not saved. Your earlier records are safe/);
  expect(await listRecords('symptomEntry')).toMatchObject([{ severity: 4 }]);

  await limitPages(1_000_000);
  await press('Save');
  await screen.findByText('Hand pain logged');
  expect(await listRecords('symptomEntry')).toMatchObject([{ severity: 4 }, { severity: 6, note }]);
});

test.each(['crashes', 'does not load'])(
  'a screen that %s leaves the others working, and can be tried again',
  async (fault) => {
    const reported = jest.spyOn(console, 'error').mockImplementation();
    let broken = true;
    const failIf = (when) => {
      if (broken && fault === when) throw new Error(when);
    };
    const screenOf = (load) => guard({ path: '', access: 'public', load });
    const Sound = screenOf(async () => ({ default: () => <Text>Sound</Text> }));
    const Faulty = screenOf(async () => {
      failIf('does not load');
      return { default: () => failIf('crashes') ?? <Text>Mended</Text> };
    });
    const navigation = { isFocused: () => true, addListener: () => jest.fn() };
    show(
      <NavigationContext value={navigation}>
        <Sound route={{}} />
        <Faulty route={{}} />
      </NavigationContext>,
    );

    await screen.findByText('This part could not be shown');
    await screen.findByText('Sound');
    broken = false;
    await press('Retry');
    await screen.findByText('Mended');
    reported.mockRestore();
  },
);

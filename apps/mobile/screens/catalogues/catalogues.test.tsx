import { catalogueRoutes } from '@rare/core/contract/catalogues';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { setOnline } from '../../lib/api/connection';
import { answer, FABRY, navigated, pageOf, press, show, signIn, type } from '../../testing/app';
import DiseaseDeskScreen from './desk';
import DiseaseDoubtsScreen from './doubts';
import DiseaseEditorScreen from './editor';
import { HospitalField } from './HospitalField';
import { MedicineField } from './MedicineField';
import SourcesScreen from './sources';

/** Shows a field that holds its value, and gives a function that reads that. */
function showField(Field, initial) {
  const onChange = jest.fn();
  function Holder() {
    const [value, setValue] = useState(initial);
    return <Field label="Name" value={value} onChange={onChange.mockImplementation(setValue)} />;
  }
  show(<Holder />);
  return () => onChange.mock.lastCall[0];
}

it('fills in a suggested medicine, which becomes free text when changed', async () => {
  const names = {
    nameKo: '갈라폴드',
    nameEn: 'Galafold',
    ingredientKo: '',
    ingredientEn: 'migalastat',
  };
  answer(
    catalogueRoutes.medicines,
    pageOf({ id: 'STARTER:galafold', ...names, pack: '', maker: '' }),
  );
  const value = showField(MedicineField, { name: '', catalogueId: null });
  await type('Name', 'miga');
  await press('Galafold, migalastat · 갈라폴드');
  expect(value()).toEqual({ name: 'Galafold', catalogueId: 'STARTER:galafold' });
  expect(screen.queryByText('migalastat · 갈라폴드')).toBeNull();
  await type('Name', 'Galafold 123');
  await press('Use “Galafold 123” as typed');
  expect(value()).toEqual({ name: 'Galafold 123', catalogueId: null });
});

it('fills in a suggested hospital', async () => {
  answer(
    catalogueRoutes.hospitals,
    pageOf({ id: '1', nameKo: '예시병원', nameEn: '', address: '서울' }),
  );
  const value = showField(HospitalField, '');
  await type('Name', '예시');
  await press('예시병원, 서울');
  expect(value()).toBe('예시병원');
});

it('takes any hospital name offline, without asking the server', async () => {
  setOnline(false);
  const search = answer(catalogueRoutes.hospitals, pageOf());
  const value = showField(HospitalField, '');
  await type('Name', '동네 의원');
  await screen.findByText('No suggestions right now. It is saved as you typed it.');
  expect(value()).toBe('동네 의원');
  expect(search).not.toHaveBeenCalled();
});

it('credits the lists that are loaded, and no others', async () => {
  const loadedAt = '2027-01-06T03:00:00.000Z';
  answer(
    catalogueRoutes.sources,
    pageOf({ catalogue: 'diseases', publisher: 'orphanet', loadedAt }),
  );
  show(<SourcesScreen />);
  await screen.findByText(/^Orphadata: free access data/);
  expect(screen.queryByText('The drug benefit list.')).toBeNull();
});

it('lets an editor find a disease and change its aliases', async () => {
  await signIn({ role: 'editor' });
  answer(diseaseRoutes.search, pageOf(FABRY));
  answer(diseaseRoutes.doubts, pageOf());
  const desk = show(<DiseaseDeskScreen />);
  await press(/^Fabry disease/);
  desk.unmount();

  const lists = {
    aliases: ['Fabry'],
    synonyms: [],
    codes: [],
    genes: ['GLA'],
    subtypes: [],
    version: 1,
  };
  const facts = { ...FABRY, ...lists, orphaCode: '324', parent: null };
  answer(diseaseRoutes.facts, facts);
  answer(diseaseRoutes.save, () =>
    Promise.reject(errors.invalid_input({ orphaCode: 'disease_exists' })),
  );
  show(<DiseaseEditorScreen {...navigated()[0].params} />);
  await type('Aliases', 'Fabry\n\nDisease, Fabry ');
  await press('Save');
  await screen.findByText('Another disease in the catalogue has this');
  const save = answer(diseaseRoutes.save, facts);
  await press('Save');
  await screen.findByText('Saved');
  expect(save.mock.lastCall[0]).toMatchObject({
    params: { id: FABRY.id },
    body: { aliases: ['Fabry', 'Disease, Fabry'], efoId: 'MONDO_0010526', genes: ['GLA'] },
  });
});

it('links a possible duplicate with Undo, and asks before merging it', async () => {
  await signIn({ role: 'editor' });
  const twin = {
    id: '0b0e7c0c-5a55-4d0e-9d3b-0c6f1f6f7a11',
    nameKo: '',
    nameEn: 'Late Fabry',
    codes: [],
  };
  answer(diseaseRoutes.doubts, pageOf({ ...twin, other: { ...FABRY, codes: [] }, reason: 'part' }));
  const decide = answer(diseaseRoutes.decide, undefined);
  const decisions = () => decide.mock.calls.map(([{ body }]) => body.decision);
  show(<DiseaseDoubtsScreen />);
  await press('Make it a subtype: Late Fabry');
  await press('Undo');
  await press('Merge: Late Fabry');
  await screen.findByText('Merge into “Fabry disease”?');
  expect(decisions()).toEqual(['subtype', 'undo']);
  await press('Merge');
  await screen.findByText('Merged');
  expect(decide.mock.lastCall[0]).toMatchObject({
    params: { id: twin.id },
    body: { decision: 'merge', otherId: FABRY.id },
  });
});

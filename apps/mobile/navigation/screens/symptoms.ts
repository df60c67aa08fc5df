import { screen } from '../screen';

export const symptomsScreens = {
  /** `symptom` is a list item's id, a starter's key, or `new`. */
  LogSymptom: screen<{ symptom?: string }>({
    path: 'symptoms/log',
    access: 'records',
    load: () => import('../../screens/symptoms/form'),
  }),
  SymptomEntry: screen<{ entryId: string }>({
    path: 'symptoms/entries/:entryId',
    access: 'records',
    load: () => import('../../screens/symptoms/form'),
  }),
  SymptomHistory: screen({
    path: 'symptoms/entries',
    access: 'records',
    load: () => import('../../screens/symptoms/history'),
  }),
  SymptomList: screen({
    path: 'symptoms/list',
    access: 'records',
    load: () => import('../../screens/symptoms/list'),
  }),
  Pattern: screen({
    path: 'symptoms/pattern',
    access: 'records',
    load: () => import('../../screens/symptoms/pattern'),
  }),
};

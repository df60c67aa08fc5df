import { screen } from '../screen';

export const recordsScreens = {
  People: screen({
    path: 'people',
    access: 'records',
    load: () => import('../../screens/records/people'),
  }),
  RefusedRecords: screen({
    path: 'my-data/not-synced',
    access: 'records',
    load: () => import('../../screens/records/refused'),
  }),
};

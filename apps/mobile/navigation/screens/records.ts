import { screen } from '../screen';

export const recordsScreens = {
  Timeline: screen({
    path: 'timeline',
    access: 'records',
    load: () => import('../../screens/timeline'),
  }),
  People: screen({
    path: 'people',
    access: 'records',
    load: () => import('../../screens/records/people'),
  }),
  MyData: screen({
    path: 'my-data',
    access: 'records',
    load: () => import('../../screens/records/my-data'),
  }),
  MyShares: screen({
    path: 'shares',
    access: 'member',
    load: () => import('../../screens/shares/list'),
  }),
  NewShare: screen({
    path: 'shares/new',
    access: 'member',
    load: () => import('../../screens/shares/new'),
  }),
  RecordReview: screen({
    path: 'my-data/changes',
    access: 'records',
    load: () => import('../../screens/records/review'),
  }),
  RefusedRecords: screen({
    path: 'my-data/not-synced',
    access: 'records',
    load: () => import('../../screens/records/refused'),
  }),
};

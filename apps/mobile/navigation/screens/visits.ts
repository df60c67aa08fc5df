import { screen } from '../screen';

export const visitsScreens = {
  /** `after` is the visit that this one follows. */
  NewVisit: screen<{ after?: string }>({
    path: 'visits/new',
    access: 'records',
    load: () => import('../../screens/visits/form'),
  }),
  PastVisits: screen({
    path: 'visits/past',
    access: 'records',
    load: () => import('../../screens/visits/past'),
  }),
  Visit: screen<{ visitId: string }>({
    path: 'visits/:visitId',
    access: 'records',
    load: () => import('../../screens/visits/detail'),
  }),
  EditVisit: screen<{ visitId: string }>({
    path: 'visits/:visitId/edit',
    access: 'records',
    load: () => import('../../screens/visits/form'),
  }),
};

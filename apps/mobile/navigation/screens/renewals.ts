import { screen } from '../screen';

export const renewalsScreens = {
  Renewals: screen({
    path: 'renewals',
    access: 'records',
    load: () => import('../../screens/renewals/list'),
  }),
  NewRenewal: screen({
    path: 'renewals/new',
    access: 'records',
    load: () => import('../../screens/renewals/form'),
  }),
  EditRenewal: screen<{ renewalId: string }>({
    path: 'renewals/:renewalId',
    access: 'records',
    load: () => import('../../screens/renewals/form'),
  }),
};

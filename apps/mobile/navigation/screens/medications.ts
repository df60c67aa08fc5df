import { screen } from '../screen';

export const medicationsScreens = {
  Doses: screen<{ date?: string; person?: string }>({
    path: 'doses',
    access: 'records',
    load: () => import('../../screens/doses/day'),
  }),
  Adherence: screen({
    path: 'adherence',
    access: 'records',
    load: () => import('../../screens/doses/adherence'),
  }),
  NewMedication: screen({
    path: 'medications/new',
    access: 'records',
    load: () => import('../../screens/medications/new'),
  }),
  PastMedications: screen({
    path: 'medications/past',
    access: 'records',
    load: () => import('../../screens/medications/archive'),
  }),
  Medication: screen<{ medicationId: string }>({
    path: 'medications/:medicationId',
    access: 'records',
    load: () => import('../../screens/medications/detail'),
  }),
  EditMedication: screen<{ medicationId: string }>({
    path: 'medications/:medicationId/edit',
    access: 'records',
    load: () => import('../../screens/medications/edit'),
  }),
};

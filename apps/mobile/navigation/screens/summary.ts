import { screen } from '../screen';

export const summaryScreens = {
  /** `visitId` is the visit to prepare for. Without it, the next one. */
  DoctorSummary: screen<{ visitId?: string }>({
    path: 'summary',
    access: 'records',
    load: () => import('../../screens/summary/doctor'),
  }),
  EmergencyCard: screen({
    path: 'emergency',
    access: 'records',
    load: () => import('../../screens/summary/emergency'),
  }),
  EditEmergencyCard: screen({
    path: 'emergency/edit',
    access: 'records',
    load: () => import('../../screens/summary/emergency-form'),
  }),
};

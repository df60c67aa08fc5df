import { screen } from '../screen';

export const programmesScreens = {
  Programme: screen<{ programmeId: string }>({
    path: 'programmes/:programmeId',
    access: 'public',
    load: () => import('../../screens/programmes/programme'),
  }),
  Apply: screen<{ programmeId: string }>({
    path: 'programmes/:programmeId/apply',
    access: 'member',
    load: () => import('../../screens/programmes/apply'),
  }),
  ReviewApplications: screen<{ programmeId: string }>({
    path: 'programmes/:programmeId/applications',
    access: 'member',
    load: () => import('../../screens/programmes/review'),
  }),
  NewProgramme: screen<{ associationId: string }>({
    path: 'associations/:associationId/programmes/new',
    access: 'member',
    load: () => import('../../screens/programmes/form/New'),
  }),
  EditProgramme: screen<{ programmeId: string }>({
    path: 'programmes/:programmeId/edit',
    access: 'member',
    load: () => import('../../screens/programmes/form/Edit'),
  }),
  MyApplications: screen({
    path: 'my-applications',
    access: 'member',
    load: () => import('../../screens/programmes/mine'),
  }),
};

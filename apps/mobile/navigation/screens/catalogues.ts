import { screen } from '../screen';

export const cataloguesScreens = {
  Sources: screen({
    path: 'sources',
    access: 'public',
    load: () => import('../../screens/catalogues/sources'),
  }),
  DiseaseDesk: screen({
    path: 'console/diseases',
    access: 'editor',
    load: () => import('../../screens/catalogues/desk'),
  }),
  DiseaseDoubts: screen({
    path: 'console/possible-duplicates',
    access: 'editor',
    load: () => import('../../screens/catalogues/doubts'),
  }),
  NewDisease: screen({
    path: 'console/new-disease',
    access: 'editor',
    load: () => import('../../screens/catalogues/editor'),
  }),
  EditDisease: screen<{ diseaseId: string }>({
    path: 'console/diseases/:diseaseId',
    access: 'editor',
    load: () => import('../../screens/catalogues/editor'),
  }),
};

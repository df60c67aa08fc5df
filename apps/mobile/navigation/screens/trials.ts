import { screen } from '../screen';

export const trialsScreens = {
  Trial: screen<{ trialId: string }>({
    path: 'trials/:trialId',
    access: 'public',
    load: () => import('../../screens/trials/detail'),
  }),
  TrialDesk: screen({
    path: 'console/trials',
    access: 'editor',
    load: () => import('../../screens/trials/desk'),
  }),
  TrialForm: screen<{ trialId?: string }>({
    path: 'console/trials/edit',
    access: 'editor',
    load: () => import('../../screens/trials/form'),
  }),
  LinkedConditions: screen({
    path: 'console/trials/links',
    access: 'editor',
    load: () => import('../../screens/trials/links'),
  }),
  UnlinkedConditions: screen({
    path: 'console/trials/conditions',
    access: 'editor',
    load: () => import('../../screens/trials/conditions'),
  }),
};

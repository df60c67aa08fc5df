import { screen } from '../screen';

export const settingsScreens = {
  Settings: screen({
    path: 'settings',
    access: 'public',
    load: () => import('../../screens/settings/menu'),
  }),
};

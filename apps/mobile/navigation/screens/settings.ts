import { screen } from '../screen';

export const settingsScreens = {
  Settings: screen({
    path: 'settings',
    access: 'public',
    load: () => import('../../screens/settings/menu'),
  }),
  Profile: screen({
    path: 'settings/profile',
    access: 'member',
    load: () => import('../../screens/settings/profile'),
  }),
  ContactDetails: screen({
    path: 'settings/contact',
    access: 'member',
    load: () => import('../../screens/settings/contact'),
  }),
  Password: screen({
    path: 'settings/password',
    access: 'member',
    load: () => import('../../screens/settings/password'),
  }),
  Devices: screen({
    path: 'settings/devices',
    access: 'member',
    load: () => import('../../screens/settings/devices'),
  }),
  Consents: screen({
    path: 'settings/consents',
    access: 'member',
    load: () => import('../../screens/settings/consents'),
  }),
  DeleteAccount: screen({
    path: 'settings/delete-account',
    access: 'public',
    load: () => import('../../screens/settings/delete-account'),
  }),
  About: screen({
    path: 'about',
    access: 'public',
    load: () => import('../../screens/settings/about'),
  }),
  Help: screen({
    path: 'help',
    access: 'public',
    load: () => import('../../screens/help/list'),
  }),
  Guide: screen<{ guideId: string }>({
    path: 'help/:guideId',
    access: 'public',
    load: () => import('../../screens/help/guide'),
  }),
  Console: screen({
    path: 'console',
    access: 'editor',
    load: () => import('../../screens/settings/console'),
  }),
};

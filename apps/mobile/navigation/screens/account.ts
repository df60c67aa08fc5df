import { screen } from '../screen';

export const accountScreens = {
  SignIn: screen<{ mode?: string }>({
    path: 'sign-in',
    access: 'public',
    load: () => import('../../screens/account/sign-in'),
  }),
  Reset: screen<{ token: string }>({
    path: 'reset/:token',
    access: 'public',
    load: () => import('../../screens/account/reset'),
  }),
  ConfirmEmail: screen<{ token: string }>({
    path: 'confirm-email/:token',
    access: 'public',
    load: () => import('../../screens/account/confirm-email'),
  }),
  FirstEditor: screen<{ token: string }>({
    path: 'first-editor/:token',
    access: 'public',
    load: () => import('../../screens/account/first-editor'),
  }),
};

import { screen } from '../screen';

export const accountScreens = {
  SignIn: screen({
    path: 'sign-in',
    access: 'public',
    load: () => import('../../screens/account/sign-in'),
  }),
};

import { screen } from '../screen';

export const remindersScreens = {
  CheckReminders: screen({
    path: 'reminders',
    access: 'records',
    load: () => import('../../screens/reminders/check'),
  }),
};

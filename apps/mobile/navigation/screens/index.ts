import { screen } from '../screen';
import { accountScreens } from './account';
import { associationsScreens } from './associations';
import { cataloguesScreens } from './catalogues';
import { communityScreens } from './community';
import { contentScreens } from './content';
import { importsScreens } from './imports';
import { measurementsScreens } from './measurements';
import { medicationsScreens } from './medications';
import { newsScreens } from './news';
import { notificationsScreens } from './notifications';
import { programmesScreens } from './programmes';
import { recordsScreens } from './records';
import { remindersScreens } from './reminders';
import { renewalsScreens } from './renewals';
import { settingsScreens } from './settings';
import { summaryScreens } from './summary';
import { surveysScreens } from './surveys';
import { symptomsScreens } from './symptoms';
import { trialsScreens } from './trials';
import { visitsScreens } from './visits';

/** Every screen above the tabs. Each feature lists its own. */
export const SCREENS = {
  ...accountScreens,
  ...settingsScreens,
  ...recordsScreens,
  ...medicationsScreens,
  ...visitsScreens,
  ...symptomsScreens,
  ...measurementsScreens,
  ...renewalsScreens,
  ...summaryScreens,
  ...remindersScreens,
  ...notificationsScreens,
  ...communityScreens,
  ...associationsScreens,
  ...surveysScreens,
  ...programmesScreens,
  ...newsScreens,
  ...contentScreens,
  ...importsScreens,
  ...trialsScreens,
  ...cataloguesScreens,
  NotFound: screen({ path: '*', access: 'public', load: () => import('../../screens/not-found') }),
};

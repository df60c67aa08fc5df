import { articleRoutes } from '@rare/core/contract/articles';
import { associationRoutes } from '@rare/core/contract/associations';
import { errors } from '@rare/core/contract/errors';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { trialRoutes } from '@rare/core/contract/trials';
import { screen } from '@testing-library/react-native';
import AssociationsScreen from './associations/list';
import ContentScreen from './content/list';
import NotificationsScreen from './notifications/center';
import TrialsScreen from './trials/list';
import { answer, pageOf, show, signIn } from '../testing/app';
import { keepTabsOffline } from '../lib/queries/offline-copies';

test.each([
  ['Content', ContentScreen, articleRoutes.list, /^No articles/],
  ['Associations', AssociationsScreen, associationRoutes.list, /^No associations/],
  ['Trials', TrialsScreen, trialRoutes.list, /^No trials/],
  ['Notifications', NotificationsScreen, notificationRoutes.list, /^No notifications/],
])('%s finds the copy that was fetched ahead of it', async (_, Screen, route, emptyList) => {
  const { id } = await signIn();
  answer(route, pageOf());
  await keepTabsOffline(id);
  answer(route, () => Promise.reject(errors.unreachable()));
  show(<Screen />);
  await screen.findByText('Offline');
  await screen.findByText(emptyList);
});

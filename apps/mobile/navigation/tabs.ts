import type { IconName } from '../screens/common/basics/Icon';
import { alreadyLoaded } from '../screens/common/loading/OnDemand';
import HomeScreen from '../screens/home';
import { screen } from './screen';

export const TABS = {
  // The first screen comes with the app, which saves a round trip.
  Home: screen({ path: '', access: 'public', load: alreadyLoaded(HomeScreen) }),
  Records: screen<{ view?: 'medications' | 'visits' | 'symptoms' }>({
    path: 'records',
    access: 'records',
    load: () => import('../screens/records'),
  }),
  Community: screen<{ diseaseId?: string; kind?: 'question' | 'peer'; board?: 'shared' }>({
    path: 'community',
    access: 'member',
    load: () => import('../screens/community/feed'),
  }),
  Content: screen<{ diseaseId?: string }>({
    path: 'content',
    access: 'public',
    load: () => import('../screens/content/list'),
  }),
  Associations: screen<{ diseaseId?: string }>({
    path: 'associations',
    access: 'public',
    load: () => import('../screens/associations/list'),
  }),
  Trials: screen<{ diseaseId?: string; newSince?: string }>({
    path: 'trials',
    access: 'public',
    load: () => import('../screens/trials/list'),
  }),
};

export type TabName = keyof typeof TABS;

export const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'house',
  Records: 'notes-medical',
  Community: 'comments',
  Content: 'book-open',
  Associations: 'people-group',
  Trials: 'flask',
};

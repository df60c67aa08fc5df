import { screen } from '../screen';

export const newsScreens = {
  NewsList: screen<{ diseaseId?: string }>({
    path: 'news',
    access: 'public',
    load: () => import('../../screens/news/list'),
  }),
  News: screen<{ newsId: string }>({
    path: 'news/:newsId',
    access: 'public',
    load: () => import('../../screens/news/summary'),
  }),
  NewsDesk: screen<{ view?: string }>({
    path: 'console/news',
    access: 'editor',
    load: () => import('../../screens/news/desk'),
  }),
  NewsEditor: screen<{ newsId: string; blank?: string; view?: string }>({
    path: 'console/news/:newsId',
    access: 'editor',
    load: () => import('../../screens/news/editor'),
  }),
};

import { screen } from '../screen';

export const contentScreens = {
  Article: screen<{ articleId: string }>({
    path: 'articles/:articleId',
    access: 'public',
    load: () => import('../../screens/content/article'),
  }),
  DiseaseFacts: screen<{ diseaseId: string }>({
    path: 'diseases/:diseaseId',
    access: 'public',
    load: () => import('../../screens/content/facts'),
  }),
  ArticleDesk: screen({
    path: 'console/articles',
    access: 'editor',
    load: () => import('../../screens/content/desk'),
  }),
  IntroductionDesk: screen({
    path: 'console/introductions',
    access: 'editor',
    load: () => import('../../screens/content/introductions'),
  }),
  CheckIntroduction: screen<{ diseaseId: string }>({
    path: 'console/introductions/:diseaseId',
    access: 'editor',
    load: () => import('../../screens/content/introduction-form'),
  }),
  NewArticle: screen({
    path: 'console/new-article',
    access: 'editor',
    load: () => import('../../screens/content/editor'),
  }),
  EditArticle: screen<{ articleId: string }>({
    path: 'console/articles/:articleId',
    access: 'editor',
    load: () => import('../../screens/content/editor'),
  }),
};

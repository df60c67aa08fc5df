import { screen } from '../screen';

export const surveysScreens = {
  Survey: screen<{ surveyId: string }>({
    path: 'surveys/:surveyId',
    access: 'public',
    load: () => import('../../screens/surveys/survey'),
  }),
  AnswerSurvey: screen<{ surveyId: string }>({
    path: 'surveys/:surveyId/answer',
    access: 'member',
    load: () => import('../../screens/surveys/answer'),
  }),
  MyAnswers: screen<{ surveyId: string }>({
    path: 'surveys/:surveyId/my-answers',
    access: 'member',
    load: () => import('../../screens/surveys/my-answers'),
  }),
  SurveyResults: screen<{ surveyId: string }>({
    path: 'surveys/:surveyId/results',
    access: 'member',
    load: () => import('../../screens/surveys/results'),
  }),
  NewSurvey: screen<{ associationId: string }>({
    path: 'associations/:associationId/surveys/new',
    access: 'member',
    load: () => import('../../screens/surveys/builder/New'),
  }),
  EditSurvey: screen<{ surveyId: string }>({
    path: 'surveys/:surveyId/edit',
    access: 'member',
    load: () => import('../../screens/surveys/builder/Edit'),
  }),
  CopySurvey: screen<{ surveyId: string; as?: 'round' }>({
    path: 'surveys/:surveyId/copy',
    access: 'member',
    load: () => import('../../screens/surveys/builder/Copy'),
  }),
};

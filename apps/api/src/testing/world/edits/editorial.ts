import { finishedNews } from '../../news';
import { FABRY, POMPE } from '../../test-api';
import * as input from '../inputs';
import type { World } from '../world';
import { creates, edits, exempt, SETS_A_STATE, type EditRow } from './rows';

const DESK = '/news-desk/summaries';

export default ({ things: { draftArticle, trial, news, draftNews, scheduledNews } }: World) => {
  const names = {
    nameKo: '새 질환',
    nameEn: 'New disease',
    aliases: [],
    genes: [],
    parentId: null,
  };
  const disease = { body: names, change: { genes: ['GAA'] } };
  const article = { body: input.article('Done.', 'draft'), change: { title: 'Another' } };
  const summary = { body: finishedNews([FABRY], { titleEn: 'One' }), change: { titleEn: 'Two' } };
  const note = { noteKo: '고쳤어요', noteEn: 'Mended' };
  const onSummary = (step: string, id: string, body: object, meanwhile: EditRow['meanwhile']) =>
    edits(`POST ${DESK}/:id/${step}`, 'editor', { id, read: `${DESK}/${id}`, body, meanwhile });
  const corrected: EditRow['meanwhile'] = [
    'editor',
    `POST ${DESK}/${news}/correct`,
    { ...summary.body, ...summary.change, ...note },
  ];
  return [
    creates('PUT /diseases/:id', 'editor', { idInPath: true, ...disease }),
    edits('PUT /diseases/:id', 'editor', { id: POMPE, ...disease }),
    edits('PUT /editor/introductions/:id', 'editor', {
      id: POMPE,
      body: { textKo: '소개', textEn: 'One', status: 'draft' },
      change: { textEn: 'Two' },
    }),
    creates('PUT /editor/articles/:id', 'editor', { idInPath: true, ...article }),
    edits('PUT /editor/articles/:id', 'editor', { id: draftArticle, ...article }),
    creates('POST /trials', 'editor', {
      body: input.trial('KCT0000002'),
      change: { title: 'Another' },
    }),
    edits('PUT /trials/:id', 'editor', {
      id: trial,
      body: { ...input.trial('KCT0000001'), status: 'completed' },
      change: { status: 'recruiting' },
    }),
    creates(`PUT ${DESK}/:id`, 'editor', { idInPath: true, ...summary }),
    edits(`PUT ${DESK}/:id`, 'editor', { id: draftNews, ...summary }),
    onSummary('publish', draftNews, summary.body, [
      'editor',
      `PUT ${DESK}/${draftNews}`,
      summary.body,
    ]),
    onSummary('unschedule', scheduledNews, {}, [
      'editor',
      `POST ${DESK}/${scheduledNews}/publish`,
      { ...summary.body, publishAt: '2199-01-01T00:00:00Z' },
    ]),
    creates(`POST ${DESK}/:id/review`, 'editor', {
      id: draftNews,
      body: { action: 'commented', note: 'See table 2.' },
      change: { note: 'See table 3.' },
    }),
    onSummary('correct', news, { ...summary.body, ...note }, corrected),
    onSummary('retract', news, note, corrected),
    ...exempt(
      SETS_A_STATE,
      'PUT /trials/:id/follow',
      'POST /trial-conditions',
      'PUT /news/:id/read',
      'PUT /news/:id/bookmark',
      'PUT /news/requests/:id',
      'PUT /news-desk/leads/:id/dismissed',
      'PUT /news-desk/diseases/:id',
    ),
    ...exempt(
      'A lead has one summary, which a repeat returns.',
      'POST /news-desk/leads/:id/summary',
    ),
    ...exempt(
      'The first decision stands, and a repeat changes nothing.',
      'PUT /disease-doubts/:id',
    ),
    ...exempt('Importing a file again adds nothing.', 'POST /imports'),
  ];
};

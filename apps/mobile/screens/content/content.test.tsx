import { articleRoutes } from '@rare/core/contract/articles';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { outdate } from '../../lib/queries/outdate';
import {
  answer,
  FABRY,
  navigated,
  pageOf,
  press,
  sentTo,
  show,
  signIn,
  type,
} from '../../testing/app';
import ArticleScreen from './article';
import ArticleDeskScreen from './desk';
import ArticleEditorScreen from './editor';
import DiseaseFactsScreen from './facts';
import ContentScreen from './list';
import { Markdown } from './Markdown';
import { MyContent } from './MyContent';

const ARTICLE = {
  id: '5d1f0c9e-2b7a-4c3d-8e1f-0a4c1f6f2a02',
  title: 'Reading a gene report',
  category: 'gene',
  status: 'published',
  diseaseIds: [FABRY.id],
  diseases: [FABRY],
  reviewerCredential: 'a clinical geneticist',
  publishedAt: '2026-03-04T12:00:00.000Z',
  updatedAt: '2026-03-04T12:00:00.000Z',
  body: 'The **first** step',
  geneSymbols: ['GLA'],
  version: 1,
};

it('lists the member’s diseases’ articles, by category', async () => {
  await signIn();
  const list = answer(articleRoutes.list, ({ query }) =>
    query.category ? pageOf() : pageOf(ARTICLE),
  );
  show(<ContentScreen />);
  await press(/^Reading a gene report/);
  await press(/^News summaries/);
  expect(navigated()).toMatchObject([
    { name: 'Article', params: { articleId: ARTICLE.id } },
    { name: 'NewsList' },
  ]);
  await press('Category: All categories');
  await press('Treatment', 'radio');
  await screen.findByText('No articles here yet');
  expect(sentTo(list).query).toMatchObject({ diseaseId: FABRY.id, category: 'treatment' });
});

it('narrows the articles to a disease that is searched for, and looks one up', async () => {
  answer(articleRoutes.list, pageOf());
  answer(diseaseRoutes.search, pageOf(FABRY));
  show(<ContentScreen />);
  for (const opener of ['Disease: All diseases', 'Look up a disease']) {
    await press(opener);
    await press(/^Fabry disease, 파/);
  }
  const params = { diseaseId: FABRY.id };
  expect(navigated()).toMatchObject([{ params }, { name: 'DiseaseFacts', params }]);
});

it('gives Home the facts page even when no article can be loaded', async () => {
  await signIn();
  show(<MyContent />);
  await press(/^Fabry disease/);
  expect(navigated()).toMatchObject([{ name: 'DiseaseFacts', params: { diseaseId: FABRY.id } }]);
});

it('shows an article before its scores, and says when they are missing or old', async () => {
  answer(articleRoutes.get, ARTICLE);
  let finish;
  const pending = new Promise((resolve) => (finish = resolve));
  answer(articleRoutes.genes, () => pending);
  show(<ArticleScreen articleId={ARTICLE.id} />);
  await screen.findByText('Reviewed by a clinical geneticist');
  expect(screen.getByText(/^Published [45] Mar 2026$/)).toBeTruthy();
  finish(pageOf({ disease: FABRY, data: null, retryInSeconds: 1 }));
  await screen.findByText('Association data unavailable');
  screen.getByText('You can try again within a minute.');
  expect(screen.queryByText('Retry')).toBeNull();

  const scores = [
    { symbol: 'GLA', name: 'galactosidase alpha', score: 0.876 },
    { symbol: 'GLAA', name: null, score: null, known: false },
  ];
  const data = { scores, fetchedAt: ARTICLE.updatedAt, stale: true };
  answer(articleRoutes.genes, pageOf({ disease: FABRY, data }));
  await press('Retry');
  await screen.findByText('0.88');
  screen.getByText('Symbol not recognised');
  expect(screen.getByText(/this is the copy from [45] Mar 2026/)).toBeTruthy();
  expect(screen.getByText(/not your personal risk/)).toBeTruthy();

  answer(articleRoutes.get, () => Promise.reject(errors.not_found()));
  await act(() => outdate({ subject: 'articles', id: ARTICLE.id, withdrawn: true }));
  await screen.findByText('This is no longer available.');
  expect(screen.queryByText(ARTICLE.title)).toBeNull();
});

it('runs no HTML, loads no image, and opens web links only', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const body =
    '<b>raw</b>\n\n![scan](https://a.example/x.png) [bad](tel:119)\n\n**희귀질환(RD)**은';
  show(<Markdown>{body}</Markdown>);
  expect(screen.getByText('<b>raw</b>')).toBeTruthy();
  expect(screen.getByText('희귀질환(RD)')).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/Image|"!"/);
  expect(screen.getAllByRole('link')).toHaveLength(1);
  await press('scan', 'link');
  expect(open).toHaveBeenCalledWith('https://a.example/x.png');
});

it('shows a disease’s facts, with the ways to its trials and subtypes', async () => {
  const subtypes = [{ id: 'subtype', nameKo: '', nameEn: 'Classic form' }];
  const lists = { aliases: ['Anderson-Fabry'], synonyms: [], codes: ['KCD E75.2'], genes: ['GLA'] };
  answer(diseaseRoutes.facts, {
    ...FABRY,
    ...lists,
    orphaCode: '324',
    parent: null,
    subtypes,
    version: 1,
  });
  show(<DiseaseFactsScreen diseaseId={FABRY.id} />);
  await screen.findByText('ORPHA:324 MONDO:0010526 KCD E75.2');
  await press('Trials');
  await press('Classic form');
  expect(navigated()).toMatchObject([
    { params: { screen: 'Trials', params: { diseaseId: FABRY.id } } },
    { name: 'DiseaseFacts', params: { diseaseId: 'subtype' } },
  ]);
});

describe('an editor', () => {
  beforeEach(() => signIn({ role: 'editor' }));

  it('previews an article, and cannot publish it without a credential', async () => {
    const save = answer(articleRoutes.save, ARTICLE);
    show(<ArticleEditorScreen />);
    await type('Title', 'New title');
    await type('Body', '## A heading');
    await press('Preview', 'tab');
    await screen.findByText('A heading');
    await press('Publish');
    await screen.findByText('Name the reviewer before publishing');
    expect(save).not.toHaveBeenCalled();
    await press('Save draft');
    await screen.findByText('Saved as a draft');
    expect(sentTo(save).body).toMatchObject({ title: 'New title', status: 'draft' });
  });

  it('is shown another editor’s save, and replaces it only by choosing to', async () => {
    const theirs = { ...ARTICLE, body: 'Their text', version: 2 };
    answer(articleRoutes.open, ARTICLE);
    const save = answer(articleRoutes.save, ({ body }) => {
      if (body.version !== theirs.version) throw errors.edit_conflict();
      return theirs;
    });
    show(<ArticleEditorScreen articleId={ARTICLE.id} />);
    await screen.findByText('Unpublish');
    await type('Body', 'My text');
    answer(articleRoutes.open, theirs);
    await press('Save');
    await press('See theirs');
    await screen.findByText('Their text');
    await press('Close');
    await press('Keep mine');
    await press('Save');
    await screen.findByText('The article is published');
    expect(sentTo(save).body.body).toBe('My text');
  });

  it('is told that an article was deleted meanwhile, and can save it anew', async () => {
    answer(articleRoutes.open, ARTICLE);
    const save = answer(articleRoutes.save, ({ body }) =>
      body.version ? Promise.reject(errors.not_found()) : ARTICLE,
    );
    show(<ArticleEditorScreen articleId={ARTICLE.id} />);
    await screen.findByText('Unpublish');
    await type('Body', 'My text');
    await press('Save');
    await screen.findByText(/^Another editor has deleted this article/);
    await press('Save');
    await screen.findByText('The article is published');
    expect(sentTo(save).body.body).toBe('My text');
  });

  it('opens a published article from the desk, and withdraws or deletes it', async () => {
    answer(articleRoutes.desk, ({ query }) =>
      query.status === 'draft' ? pageOf() : pageOf(ARTICLE),
    );
    const desk = show(<ArticleDeskScreen />);
    await press('Published', 'tab');
    await press(/^Reading a gene report/);
    desk.unmount();

    answer(articleRoutes.open, ARTICLE);
    const save = answer(articleRoutes.save, ARTICLE);
    const remove = answer(articleRoutes.remove, {});
    show(<ArticleEditorScreen {...navigated()[0].params} />);
    await press('Unpublish');
    await screen.findByText('Saved as a draft');
    expect(sentTo(save).body).toMatchObject({ status: 'draft', geneSymbols: ['GLA'] });
    await press('Delete');
    await screen.findByText('Delete this article?');
    await press('Delete');
    await waitFor(() => expect(remove).toHaveBeenCalled());
  });
});

import { diseaseRoutes } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import { newsErrors, newsRoutes } from '@rare/core/contract/news';
import { EMPTY_DRAFT } from '@rare/core/contract/news-content';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { newsReviewRoutes as reviews } from '@rare/core/contract/news-review';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { draftKeyOf } from '../../lib/forms/drafts';
import { setPreferences } from '../../lib/preferences';
import { outdate } from '../../lib/queries/outdate';
import { writeStored, readStored } from '../../lib/storage/stored';
import {
  answer,
  FABRY,
  navigated,
  pageOf,
  pickWhen,
  press,
  sentTo,
  show,
  signIn,
  type,
} from '../../testing/app';
import NewsDeskScreen from './desk';
import NewsEditorScreen from './editor';
import { LatestNews } from './LatestNews';
import NewsListScreen from './list';
import NewsScreen from './summary';

const ID = '7d0f3b4e-1c53-4a0e-9d55-0a4c1f6f2a09';
const AT = '2026-12-04T12:00:00.000Z';
const FACTS = {
  sourceRegion: 'international',
  evidence: 'phase_3',
  sourceName: 'Test Journal',
  sourceDate: '2026-11',
  sourceLink: 'https://journal.example/1',
  reviewerCredential: 'Test reviewer',
};
const COMMON = { id: ID, version: 1, diseases: [FABRY], trials: [], corrections: [] };

const summary = (overrides = {}) => ({
  ...COMMON,
  ...FACTS,
  texts: { ko: null, en: { title: 'A study', summary: 'Forty took part.', meaning: 'No change.' } },
  publishedAt: AT,
  retraction: null,
  unread: true,
  bookmarked: false,
  ...overrides,
});

const CONTENT = {
  ...EMPTY_DRAFT,
  ...FACTS,
  titleEn: 'A study',
  summaryEn: 'Forty took part.',
  meaningEn: 'No change.',
  diseaseIds: [FABRY.id],
};
const stored = (overrides = {}) => ({
  ...COMMON,
  status: 'draft',
  content: CONTENT,
  editor: 'colleague',
  savedAt: AT,
  publishedAt: null,
  retraction: null,
  lead: null,
  review: null,
  reads: 0,
  bookmarks: 0,
  ...overrides,
});
const echo = ({ body: { version, ...content } }) =>
  stored({
    content,
    version: version + 1,
    ...(content.diseaseIds.length === 0 && { diseases: [] }),
  });

const unreachable = () => {
  throw errors.unreachable();
};

describe('readers', () => {
  test('Home says that a disease has no summaries, and takes a request', async () => {
    await signIn();
    let requested = false;
    answer(newsRoutes.list, pageOf());
    answer(newsRoutes.coverage, () => ({ items: [{ disease: FABRY, covered: false, requested }] }));
    answer(newsRoutes.request, ({ body }) => void ({ requested } = body));
    show(<LatestNews />);
    await screen.findByText('No summaries for this disease yet');
    await press('Ask for news on Fabry disease');
    await screen.findByLabelText('Take back my request');
  });

  test('what Home has loaded opens offline, labelled when it is in the other language', async () => {
    await signIn();
    setPreferences({ language: 'ko' });
    answer(newsRoutes.list, pageOf(summary()));
    const home = show(<LatestNews />);
    await press(/^A study, 해외 · 임상 3상 .*안 읽음, 영어$/);
    expect(navigated()).toMatchObject([{ name: 'News', params: { newsId: ID } }]);
    home.unmount();

    global.fetch = jest.fn(async () => unreachable());
    show(<NewsScreen newsId={ID} />);
    await screen.findByText('오프라인');
    screen.getByText('Forty took part.');
    screen.getByText('이 요약은 영어로만 제공돼요.');
  });

  test('opening marks it read, and it can be bookmarked, shared and discussed', async () => {
    await signIn();
    const marks = {};
    const corrections = [{ at: AT, ko: '', en: 'Forty, not fifty.' }];
    answer(newsRoutes.get, () => summary({ corrections, ...marks }));
    const read = answer(newsRoutes.markRead, () => void (marks.unread = false));
    answer(newsRoutes.bookmark, ({ body }) => void Object.assign(marks, body));
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    show(<NewsScreen newsId={ID} />);
    await screen.findByText(/^Correction, \d Dec 2026: Forty, not fifty\.$/);
    screen.getByText('Test Journal · November 2026');
    await waitFor(() => expect(sentTo(read).body).toEqual({ version: 1 }));

    await press('Bookmark', 'switch');
    await screen.findByRole('switch', { name: 'Bookmark', checked: true });
    await press('Share');
    expect(share.mock.calls[0][0].message).toMatch(`/news/${ID}`);
    await press('Discuss in the community');
    expect(navigated()).toMatchObject([
      {
        name: 'Compose',
        params: { diseaseId: FABRY.id, kind: 'question', title: 'A study', newsId: ID },
      },
    ]);
  });

  test('the list filters by region and search, and shows bookmarks', async () => {
    await signIn();
    const list = answer(newsRoutes.list, ({ query }) => (query.q ? pageOf() : pageOf(summary())));
    answer(newsRoutes.bookmarks, pageOf(summary({ retraction: { at: AT, ko: '', en: 'x' } })));
    show(<NewsListScreen />);
    await screen.findByText('Unread');
    await press('Region: All regions');
    await press('Domestic', 'radio');
    await type('Search news', 'gene');
    await screen.findByText('No summaries match');
    expect(sentTo(list).query).toEqual({
      diseaseId: FABRY.id,
      sourceRegion: 'domestic',
      q: 'gene',
    });
    await press('Bookmarks', 'tab');
    await screen.findByText('Retracted');
  });
});

describe('editors', () => {
  beforeEach(async () => {
    await signIn({ role: 'editor' });
    answer(desk.coverage, { enabled: [], requested: [{ disease: FABRY, requests: 2 }] });
    answer(reviews.team, {
      colleagues: [{ id: ID, nickname: 'Dr Kim' }],
      credential: 'Neurologist',
    });
  });

  test('the desk lists drafts, starts from a lead and switches a disease on', async () => {
    const source = { sourceName: null, sourceDate: '2026', link: null, abstract: '<b>Raw</b>' };
    const lead = { ...COMMON, ...source, status: 'new', title: 'A lead', newsId: null };
    answer(desk.list, pageOf(stored()));
    answer(desk.leads, pageOf(lead));
    answer(desk.startFromLead, stored());
    const enable = answer(desk.setEnabled, {});
    show(<NewsDeskScreen />);
    await screen.findByText('A study');
    await press('Inbox', 'tab');
    await press('Abstract');
    screen.getByText('<b>Raw</b>');
    await press('Start a summary');
    expect(navigated()).toMatchObject([{ name: 'NewsEditor', params: { newsId: ID } }]);
    await press('Diseases', 'tab');
    await screen.findByText('2 requests');
    await press('Fabry disease', 'switch');
    expect(sentTo(enable).body).toEqual({ newsEnabled: true });
  });

  test('a disease is switched on from a search, and off only after a question', async () => {
    let enabled = [];
    answer(desk.coverage, () => ({ enabled, requested: [] }));
    answer(desk.setEnabled, ({ body }) => {
      enabled = body.newsEnabled ? [{ disease: FABRY, lastPublishedAt: null }] : [];
    });
    answer(diseaseRoutes.search, pageOf(FABRY));
    show(<NewsDeskScreen />);
    await press('Diseases', 'tab');
    await press('Switch on a disease');
    await press('Fabry disease', 'checkbox');
    await screen.findByText('News is on for Fabry disease');
    await press('Fabry disease', 'switch');
    expect(enabled).toHaveLength(1);
    await press('Switch off');
    await waitFor(() => expect(screen.queryByRole('switch')).toBeNull());
  });

  test('a new draft saves itself, and publishing it names what is missing', async () => {
    const save = answer(desk.saveDraft, echo);
    show(<NewsEditorScreen newsId={ID} blank="1" />);
    await type('Title (Korean)', '가'.repeat(121));
    await screen.findByText('Use at most 120 characters');
    await type('Title (Korean)', '제목 ');
    await screen.findByText('Draft saved');
    expect(sentTo(save).body).toMatchObject({
      version: 0,
      titleKo: '제목',
      reviewerCredential: 'Neurologist',
    });
    await press('Publish');
    await screen.findByText('Check the marked fields.');
  });

  test('work that was not saved comes back, and never overwrites another’s unasked', async () => {
    answer(desk.get, stored());
    answer(desk.saveDraft, unreachable);
    const first = show(<NewsEditorScreen newsId={ID} />);
    await type('Title (English)', 'Mine');
    await screen.findByText(/^Not saved yet/);
    first.unmount();

    answer(desk.get, stored({ version: 2, content: { ...CONTENT, titleEn: 'Theirs' } }));
    const save = answer(desk.saveDraft, (request) =>
      request.body.version === 2 ? echo(request) : Promise.reject(newsErrors.news_conflict()),
    );
    show(<NewsEditorScreen newsId={ID} />);
    await screen.findByText(/^colleague changed this summary/);
    screen.getByDisplayValue('Mine');
    expect(save.mock.calls.map(([{ body }]) => body.version)).not.toContain(2);
    await press('Keep mine');
    await screen.findByText('Draft saved');
    expect(sentTo(save).body).toMatchObject({ version: 2, titleEn: 'Mine' });
  });

  test('work that was saved on closing does not come back over a colleague’s later change', async () => {
    answer(desk.get, stored());
    const save = answer(desk.saveDraft, async (request) => {
      await closed;
      return echo(request);
    });
    let close;
    const closed = new Promise((resolve) => (close = resolve));
    const first = show(<NewsEditorScreen newsId={ID} />);
    await type('Title (English)', 'Mine');
    first.unmount();
    close();
    await waitFor(() => expect(readStored(draftKeyOf(`news:${ID}`))).toBeUndefined());
    expect(sentTo(save).body.titleEn).toBe('Mine');
  });

  test('a draft that a colleague deleted is saved anew', async () => {
    answer(desk.get, stored());
    const save = answer(desk.saveDraft, (request) =>
      request.body.version === 0 ? echo(request) : Promise.reject(errors.not_found()),
    );
    show(<NewsEditorScreen newsId={ID} />);
    await type('Title (English)', 'Mine');
    await screen.findByText(/^Another editor had deleted this draft/);
    expect(sentTo(save).body).toEqual({ ...CONTENT, titleEn: 'Mine', version: 0 });
  });

  test('unsaved work of format 1 is saved, and an automatic save keeps the choice to schedule', async () => {
    writeStored(draftKeyOf(`news:${ID}`), {
      values: { titleEn: 'Mine', when: 'later' },
      version: 1,
    });
    answer(desk.get, stored());
    const save = answer(desk.saveDraft, echo);
    show(<NewsEditorScreen newsId={ID} />);
    await screen.findByText('Draft saved');
    expect(sentTo(save).body).toMatchObject({ titleEn: 'Mine', version: 1 });
    screen.getByRole('button', { name: /^Schedule/ });
  });

  test('a refused save offers the other editor’s version', async () => {
    answer(desk.get, stored());
    answer(desk.saveDraft, () => {
      answer(desk.get, stored({ version: 2, content: { ...CONTENT, titleEn: 'Theirs' } }));
      throw newsErrors.news_conflict();
    });
    show(<NewsEditorScreen newsId={ID} />);
    await type('Title (English)', 'Mine');
    await press('Use theirs');
    await screen.findByDisplayValue('Theirs');
  });

  test('publishing asks first, and warns of a disease whose news is off', async () => {
    answer(desk.get, stored());
    const publish = answer(desk.publish, stored({ status: 'published', version: 2 }));
    show(<NewsEditorScreen newsId={ID} />);
    await screen.findByText(/^News is off for Fabry disease/);
    await press('Preview', 'tab');
    screen.getByText('Reviewed by Test reviewer');
    await press('Publish');
    await screen.findByText(/nobody is notified/);
    expect(publish).not.toHaveBeenCalled();
    await press('Publish now');
    await waitFor(() => expect(sentTo(publish).body).toEqual({ ...CONTENT, version: 1 }));
  });

  test('policy news needs no disease, and a date is read as it was typed', async () => {
    answer(desk.coverage, { enabled: [{ disease: FABRY, lastPublishedAt: null }], requested: [] });
    answer(desk.get, stored({ content: { ...CONTENT, diseaseIds: [] }, diseases: [] }));
    answer(desk.saveDraft, echo);
    const publish = answer(desk.publish, stored({ status: 'published', version: 3 }));
    show(<NewsEditorScreen newsId={ID} />);
    await press('Every disease that has news', 'checkbox');
    await type('Source date', '2027.01.05');
    await screen.findByText('5 Jan 2027');
    await press('Publish');
    await screen.findByText(/^Members of every disease that has news/);
    await press('Publish now');
    await waitFor(() =>
      expect(sentTo(publish).body).toMatchObject({ allDiseases: true, sourceDate: '2027-01-05' }),
    );
  });

  test('a fix to a scheduled summary saves itself, and one that is too late is no conflict', async () => {
    const scheduled = { status: 'scheduled', publishedAt: '2199-01-01T00:00:00.000Z' };
    answer(desk.get, stored(scheduled));
    const save = answer(desk.saveDraft, (request) => ({ ...echo(request), ...scheduled }));
    show(<NewsEditorScreen newsId={ID} />);
    await type('Title (English)', '');
    await screen.findByText(/the earlier text is the one that goes out/);
    await type('Title (English)', 'Fixed');
    await screen.findByText(/^Saved\. This text goes out/);
    expect(save.mock.calls).toMatchObject([[{ body: { titleEn: 'Fixed', version: 1 } }]]);

    await pickWhen('Publish at: date', '2198-06-01');
    await screen.findByText(/^The earlier time holds/);
    const content = { ...CONTENT, titleEn: 'Fixed' };
    answer(desk.get, stored({ status: 'published', publishedAt: AT, version: 3, content }));
    answer(desk.saveDraft, () => Promise.reject(newsErrors.news_wrong_status()));
    await type('In brief (English)', 'Too late.');
    await act(() => outdate({ subject: 'newsDesk' }));
    await screen.findByText(/^It was published before your latest changes/);
    screen.getByDisplayValue('Too late.');
    await screen.findByRole('button', { name: 'Publish correction' });
  });

  test('a review is asked for, and a colleague’s request is approved as it was read', async () => {
    const asked = {
      id: ID,
      action: 'requested',
      editorId: ID,
      editor: 'Dr Kim',
      reviewer: 'Dr Lee',
      note: 'See table 2.',
      createdAt: AT,
    };
    answer(desk.get, stored());
    answer(reviews.steps, pageOf());
    const step = answer(reviews.addStep, ({ body }) => {
      answer(desk.get, stored({ version: 2, review: { ...asked, state: 'waiting' } }));
      answer(reviews.steps, pageOf(asked));
      return { ...asked, action: body.action };
    });
    show(<NewsEditorScreen newsId={ID} view="review" />);
    await type('Comment', 'See table 2.');
    await press('Send for review');
    await screen.findByText('Waiting for Dr Lee');
    const { id, ...request } = sentTo(step).body;
    expect(request).toEqual({
      action: 'requested',
      reviewerId: ID,
      note: 'See table 2.',
      version: 1,
    });

    await press('Ask for changes');
    await screen.findByText('Check the marked fields.');
    await press('Approve');
    await waitFor(() =>
      expect(sentTo(step).body).toMatchObject({ action: 'approved', note: '', version: 2 }),
    );
    expect(sentTo(step).body.id).not.toBe(id);
  });

  test('the desk counts readers, and dates a retraction by itself', async () => {
    const retraction = { at: '2026-12-20T12:00:00.000Z', ko: '', en: 'x' };
    answer(
      desk.list,
      pageOf(
        stored({ status: 'retracted', publishedAt: AT, retraction, reads: 1200, bookmarks: 7 }),
      ),
    );
    show(<NewsDeskScreen />);
    await screen.findByText('Read by 1,200 · saved by 7');
    screen.getByText(/2[01] Dec/);
  });

  test('a revision can be brought back, and a retraction needs its reason', async () => {
    const published = { status: 'published', publishedAt: AT };
    const earlier = stored({ action: 'saved', content: { ...CONTENT, titleEn: 'Earlier' } });
    answer(desk.get, stored(published));
    answer(desk.revisions, pageOf(earlier));
    answer(desk.retract, ({ body }) =>
      stored({ status: 'retracted', version: 2, retraction: { at: AT, ko: '', en: body.noteEn } }),
    );
    show(<NewsEditorScreen newsId={ID} />);
    for (const name of ['More actions', 'Revisions', /^Draft saved, /, /^Copy this version/]) {
      await press(name);
    }
    screen.getByDisplayValue('Earlier');

    await press('More actions');
    await press('Retract');
    await press('Retract');
    await screen.findAllByText('Write this in at least one language');
    await type('Reason (English)', 'Withdrawn.');
    await press('Retract');
    await screen.findByText(/was retracted on .* Withdrawn\.$/);
  });
});

import { importRoutes } from '@rare/core/contract/imports';
import { act, screen } from '@testing-library/react-native';
import { setPreferences } from '../../lib/preferences';
import { sendFile } from '../../lib/api/transfer';
import { outdate } from '../../lib/queries/outdate';
import { answer, pageOf, press, show, signIn } from '../../testing/app';
import ImportScreen from './run';

jest.mock('../../lib/files/pick-file', () => ({
  pickFile: async () => ({ name: 'search.ris', content: new Blob(['TY  - JOUR']) }),
}));

jest.mock('../../lib/api/transfer', () => ({ sendFile: jest.fn() }));

const report = (overrides = {}) => ({
  id: 'one',
  kind: 'news',
  fileNames: ['search.ris'],
  dryRun: true,
  status: 'applying',
  total: 1200,
  counts: { added: 500, changed: 0, unchanged: 0, refused: 0 },
  refusals: [],
  failure: null,
  startedAt: '2026-12-04T12:00:00.000Z',
  ...overrides,
});

beforeEach(() => signIn({ role: 'editor' }));

test('a dry run shows its upload and its progress, then its counts and reasons', async () => {
  let reports = [];
  answer(importRoutes.list, () => pageOf(...reports));
  let arrive;
  sendFile.mockImplementation(({ onProgress }) => {
    onProgress(0.4);
    return new Promise((resolve) => (arrive = resolve));
  });
  show(<ImportScreen kind="news" />);
  await press('Choose a file');
  await press('Dry run');
  await screen.findByText(/^Uploading: 40%/);
  reports = [report()];
  await act(async () => arrive({ status: 202, body: JSON.stringify(report()) }));
  await screen.findByText('500 of 1,200 rows');
  expect(sendFile.mock.lastCall[0].url).toMatch(/\?kind=news&dryRun=true&name=search\.ris$/);

  const counts = { added: 1197, changed: 0, unchanged: 0, refused: 3 };
  const refusals = [{ code: 'missing_value', details: { field: 'title' }, line: 7 }];
  reports = [report({ status: 'done', counts, refusals })];
  await act(() => outdate({ subject: 'imports' }));
  await screen.findByText('Dry run: nothing was changed');
  await press('Why rows were refused');
  screen.getByText('line 7: It has no title.');
  screen.getByText('And 2 more.');
});

test('a refused file and a refused upload are worded in Korean, and the file stays chosen', async () => {
  setPreferences({ language: 'ko' });
  const failure = { code: 'cut_short', file: 'old.ris', line: 40 };
  answer(importRoutes.list, pageOf(report({ status: 'failed', failure })));
  const error = { code: 'import_running', message: '' };
  sendFile.mockResolvedValue({ status: 409, body: JSON.stringify({ error }) });
  show(<ImportScreen kind="news" />);
  await screen.findByText(/^40행: 파일이 중간에서 끊겼어요/);
  await press('파일 선택');
  await press('가져오기');
  await screen.findByText(/^다른 가져오기가 진행 중이에요/);
  screen.getByText('search.ris');
});

import path from 'node:path';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test } from 'vitest';
import { saveFile } from '../../testing/imports';
import { FABRY, POMPE, refusal, startTestApi } from '../../testing/test-api';
import { readDate } from '@rare/core/rules/text/dates';
import { importFiles } from '../imports/imports.service';
import { leads } from './news.tables';

const api = await startTestApi();
const editor = await api.editor();

const NBIB = `PMID- 101
DP  - 2026 Nov 3
TI  - Kidney outcomes in Fabry disease: a
      ten-year follow-up.
LID - 10.1000/ABC.1 [doi]
AB  - Unlike Pompe disease, <i>this</i> one.
JT  - Test Journal
SO  - Test J. 2026.

PMID- 102
DP  - 2026 Winter
TI  - Walking distance.
MH  - *Pompe Disease/therapy
SO  - Test J. 2026.
`;
const ris = (...records) => records.map((tags) => `TY  - JOUR\r\n${tags}\r\nER  - \r\n`).join('');
const rss = (...items) =>
  `<?xml version="1.0"?>\n<rss version="2.0"><channel><title>시험 소식</title>\n${items
    .map((item) => `<item>${item}</item>\n`)
    .join('')}</channel></rss>`;

const load = (...contents) =>
  importFiles(
    api.ctx,
    'news',
    contents.map((content) => saveFile(api.ctx, 'export.txt', content)),
  );
const inbox = async (status = 'new') =>
  (await editor.call(desk.leads, { query: { status, limit: 100 } })).items.reverse();

beforeEach(() => api.ctx.db.delete(leads));

test('colour codes on a tag line lose no field', async () => {
  const coloured = ris('TI  - Title\r\nAB  - Abstract.').replace(/^.+/gm, '\x1b[32m$&\x1b[0m');
  await load(coloured);
  expect(await inbox()).toMatchObject([{ title: 'Title', abstract: 'Abstract.' }]);
});

test('PubMed records become leads with suggested diseases, and markup stays text', async () => {
  await load(NBIB);
  expect(await inbox()).toMatchObject([
    {
      title: 'Kidney outcomes in Fabry disease: a ten-year follow-up.',
      sourceName: 'Test Journal',
      sourceDate: '2026-11-03',
      link: 'https://doi.org/10.1000/abc.1',
      abstract: 'Unlike Pompe disease, <i>this</i> one.',
      diseases: [{ id: FABRY }],
    },
    { sourceDate: '2026', link: 'https://pubmed.ncbi.nlm.nih.gov/102/', diseases: [{ id: POMPE }] },
  ]);
});

test('a DOI, a PMID or a link makes a record the same lead, in any format', async () => {
  const files = [
    NBIB,
    ris('TI  - By DOI\r\nDO  - https://dx.doi.org/10.1000/abc.1\r\nUR  - http://www.j.example/1/'),
    ris('TI  - By PMID\r\nAN  - 102\r\nDB  - MEDLINE\r\nAB  - Now with\r\nan abstract.'),
    rss('<title>By link</title><link>https://j.example/1?utm_source=rss</link>'),
    ris('TI  - Another article\r\nDO  - 10.1000/other\r\nUR  - https://j.example/1'),
  ];
  expect((await load(...files)).counts).toEqual({ added: 3, changed: 1, unchanged: 2, refused: 0 });
  expect((await inbox())[1]).toMatchObject({ abstract: 'Now with an abstract.' });
  expect((await load(...files)).counts).toMatchObject({ added: 0, changed: 0, unchanged: 6 });
});

test('feeds are read in CP949 and as Atom, and keep only http(s) links', async () => {
  const korean = rss(
    '<title>파브리병 치료제 급여 확대</title><link>javascript:alert(1)</link><pubDate>Thu, 1 Oct 2026 00:30:00+0900</pubDate>',
    '<link>https://j.example/untitled</link>',
  );
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Agency</title><entry>
    <title>&lt;script&gt;x&lt;/script&gt;</title><link rel="self" href="https://a.example/feed"/>
    <link href="https://a.example/1"/><updated>2026-05-04T23:00:00-05:00</updated></entry></feed>`;
  const { refusals } = await load(iconv.encode(korean, 'cp949'), atom);
  expect(refusals).toMatchObject([{ code: 'missing_value', line: 4 }]);
  expect(await inbox()).toMatchObject([
    { sourceName: '시험 소식', sourceDate: '2026-10-01', link: null, diseases: [{ id: FABRY }] },
    { title: '<script>x</script>', sourceDate: '2026-05-04', link: 'https://a.example/1' },
  ]);
});

test.each([
  ['wrong_format', 'title,link\nA,https://a.example'],
  ['wrong_format', '<!doctype html><html><body>Sign in</body></html>'],
  ['not_text', Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n\0\x01', 'latin1')],
  ['cut_short', NBIB.slice(0, -30)],
  ['cut_short', `${ris('TI  - Whole')}TY  - JOUR\nTI  - Hal`],
  ['cut_short', rss('<title>One</title>', '<title>Two</title>').slice(0, -30)],
  ['damaged', `TY  - JOUR\nTI  - No end\n${ris('TI  - Whole')}`],
  ['damaged', rss('<title>One', '<title>Two</title>')],
  ['no_records', rss()],
])('a bad file is refused as %s, and changes nothing (%#)', async (code, content) => {
  expect((await load(NBIB, content)).failure?.code).toBe(code);
  expect(await inbox()).toEqual([]);
});

test.each([
  ['2025 Nov-Dec', '2025-11'],
  ['2025 Dec 10-16', '2025-12-10'],
  ['Mon, 26 Sept 2005 21:46:23+0900', '2005-09-26'],
  ['March 5, 2024', '2024-03-05'],
  ['2016/01/15/', '2016-01-15'],
  ['2016///', '2016'],
  ['2026. 3. 9. 14:00', '2026-03-09'],
  ['2026년 3월 9일', '2026-03-09'],
  ['20251112', '2025-11-12'],
  ['2027-02-30', '2027-02'],
  ['01/02/2024', '2024'],
  ['Aug 15', undefined],
])('the date %s is %s', (written, date) => expect(readDate(written)?.date).toBe(date));

test('a lead starts one draft without its abstract, or is dismissed for good', async () => {
  await load(NBIB);
  const [first, second] = (await inbox()).map(({ id }) => ({ params: { id } }));
  const start = () => editor.call(desk.startFromLead, first);
  const [draft, again] = await Promise.all([start(), start()]);
  expect(again.id).toBe(draft.id);
  expect(draft.content).toMatchObject({ diseaseIds: [FABRY], sourceDate: '2026-11-03' });
  expect(JSON.stringify(draft.content)).not.toContain('Unlike');

  await editor.call(desk.dismissLead, { ...second, body: { dismissed: true } });
  await load(NBIB);
  expect(await inbox()).toEqual([]);
  await editor.call(desk.deleteDraft, { params: { id: draft.id }, body: { version: 1 } });
  expect(await inbox()).toMatchObject([first.params]);
  expect((await refusal((await api.member()).call(desk.leads, { query: {} }))).status).toBe(403);
});

describe.skipIf(!process.env.REAL_DATA_DIR)('publishers’ own files', () => {
  test.each([
    ['pubmed-single.nbib', 1, /^Impact of balloon guide .* meta-analysis\.$/, '2018-04'],
    ['pubmed-10-records.nbib', 10, /^Efficacy of Musculoskeletal .* Meta-Analysis\.$/, '2025-11'],
    ['embase-export.ris', 10, /^Cellular structure of dinosaur scales/, '2024'],
    ['scopus-export.ris', 10, /^Global latitudinal gradients .* and mammals$/, '2024'],
    ['wilson-disease-endnote-26.ris', 26, /^Concomitant immune-related .* therapy$/, '2016-01'],
    ['acn-newswire-korean-2005.euc-kr.rss.xml', 8, /^JCB가 China UnionPay와 ATM/, '2005-12-27'],
  ])('%s gives %i leads', async (name, count, title, sourceDate) => {
    const files = [path.join(process.env.REAL_DATA_DIR, 'news', name)];
    const { counts } = await importFiles(api.ctx, 'news', files);
    expect(counts).toEqual({ added: count, changed: 0, unchanged: 0, refused: 0 });
    const found = await inbox();
    expect(found[0]).toMatchObject({ title: expect.stringMatching(title), sourceDate });
    expect(found.filter((lead) => !(lead.sourceName && lead.sourceDate && lead.link))).toEqual([]);
    expect((await importFiles(api.ctx, 'news', files)).counts.unchanged).toBe(count);
  });
});

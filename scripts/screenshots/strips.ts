// Makes the README's pictures from the demo: `npm run screenshots`.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { RECORD_FORMAT } from '@rare/core/contract/records/kinds';
import sharp from 'sharp';
import { clientOf } from '../../e2e/support/accounts';
import { demoApi, onDemo, signInToDemo } from '../../e2e/support/demo';
import { watchNotifications } from '../../e2e/support/notifications';
import { pushWrites } from '../../e2e/support/records';
import type { Server } from '../../e2e/support/server';
import { openInPlace, watchWork } from '../../e2e/support/settle';
import { button, test } from '../../e2e/support/test';

const FOLDER = fileURLToPath(new URL('../../docs/images', import.meta.url));
const SCALE = 1.5;
const WIDTH = 390 * SCALE;
const HEIGHT = 800 * SCALE;
const GAP = 24;

/** The demo's records and posts are written in Korean, as a member would type them. */
const IN_ENGLISH = {
  '예시 병원 (Sample Hospital)': 'Sample Hospital',
  '카르바마제핀 (예시)': 'Carbamazepine',
  '라미프릴 (예시)': 'Ramipril',
  '아갈시다제 베타 (예시)': 'Agalsidase beta',
  '손발 통증': 'Hand pain',
  피로: 'Fatigue',
  어지럼: 'Dizziness',
  신장내과: 'Nephrology',
  '예시 학술지 (Sample Journal)': 'Sample Journal',
  '예시 검토자 (Sample reviewer)': 'Sample reviewer',
  '예시: 진단받은 첫 달에 해 두길 잘한 일': 'Sample: what helped in the first month',
  '예시: 이번 달은 한결 편했어요. 저녁 산책을 조금 앞당긴 게 저한테는 맞나 봐요.':
    'Sample: a calmer month. An earlier evening walk seems to suit me.',
};

/** A text is known by its first line. */
const inEnglish = (json: string) =>
  JSON.parse(
    json,
    (_, value) => (typeof value === 'string' && IN_ENGLISH[value.split('\n')[0]]) || value,
  );

async function renameInEnglish(server: Server) {
  const api = await demoApi(server, 'member');
  const { items } = await api(`/records/pull?format=${RECORD_FORMAT}&limit=500`);
  const writes = items.map(({ id, kind, body }) => ({
    id,
    kind,
    body: inEnglish(JSON.stringify(body)),
  }));
  await pushWrites({ call: clientOf(server, api.token) }, writes);
}

function framed(picture: Buffer) {
  const shape = (paint: string) =>
    Buffer.from(
      `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="40" ${paint}/></svg>`,
    );
  const outline = shape('fill="none" stroke="#9aa5a8" stroke-width="2"');
  return sharp(picture)
    .composite([{ input: shape(''), blend: 'dest-in' }, { input: outline }])
    .toBuffer();
}

test.use({ ...onDemo(), viewport: { width: 390, height: 800 }, deviceScaleFactor: SCALE });

for (const language of ['ko', 'en']) {
  test(`screens-${language}.webp`, async ({ server, device }, { title }) => {
    if (language === 'en') await renameInEnglish(server);
    const locale = language === 'ko' ? 'ko-KR' : 'en-GB';
    const page = await device(undefined, { locale });
    if (language === 'en')
      await page.route(/\/api\/(posts|news)/, async (route) =>
        route.fulfill({ json: inEnglish(await (await route.fetch()).text()) }),
      );
    // A headless browser always refuses notifications, which the app would warn of.
    await watchNotifications(page, { permission: 'granted' });
    await watchWork(page);
    await signInToDemo(page, 'member');
    await page.goto('/');
    await page.getByRole('button', { name: /Ramipril|라미프릴/ }).waitFor();
    await button(page, /^(Got it|확인)$/).click();
    await page.waitForFunction(() =>
      [...document.fonts].some(
        ({ family, status }) => family.includes('Pretendard') && status === 'loaded',
      ),
    );

    const [news] = (await (await page.request.get('/api/news')).json()).items;
    const paths = [
      '/',
      '/records',
      '/symptoms/pattern',
      '/community?kind=peer',
      `/news/${news.id}`,
    ];
    const screens = [];
    for (const [place, path] of paths.entries()) {
      await openInPlace(page, path);
      const input = await framed(await page.screenshot());
      screens.push({ input, top: 0, left: place * (WIDTH + GAP) });
    }
    const width = screens.length * (WIDTH + GAP) - GAP;
    await mkdir(FOLDER, { recursive: true });
    await sharp({ create: { width, height: HEIGHT, channels: 4, background: '#0000' } })
      .composite(screens)
      .webp({ quality: 85 })
      .toFile(`${FOLDER}/${title}`);
  });
}

import { randomUUID } from 'node:crypto';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { finishedNews } from '../../apps/api/src/testing/news';
import { createAccount } from '../support/accounts';
import { expect, shown, test } from '../support/test';

test('check 12: a disease without newsEnabled says so on Home', async ({
  server,
  page,
  member,
}) => {
  const editor = await createAccount(server, { editor: true });
  const switchNews = (newsEnabled: boolean) =>
    editor.call(desk.setEnabled, { params: { id: member.diseaseIds[0] }, body: { newsEnabled } });
  const params = { id: randomUUID() };
  const body = finishedNews(member.diseaseIds);
  await switchNews(false);
  await editor.call(desk.publish, { params, body });

  await page.goto('/');
  await expect(shown(page, 'No summaries for this disease yet')).toBeVisible();
  await expect(shown(page, body.titleEn)).toHaveCount(0);
  await page.goto(`/news/${params.id}`);
  await expect(shown(page, 'This is no longer available.')).toBeVisible();

  await switchNews(true);
  await page.goto('/');
  await expect(shown(page, body.titleEn)).toBeVisible();
  await expect(shown(page, 'No summaries for this disease yet')).toHaveCount(0);
});

import { randomUUID } from 'node:crypto';
import { articleRoutes } from '@rare/core/contract/articles';
import { geneRow, startGeneServer } from '../../apps/api/src/testing/gene-server';
import { createAccount, findDisease, signIn } from '../support/accounts';
import { button, expect, field, shown, test as base } from '../support/test';

const test = base.extend<object, { provider: Awaited<ReturnType<typeof startGeneServer>> }>({
  provider: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this
    async ({}, use) => {
      const provider = await startGeneServer({ MONDO_0010526: [geneRow('GLA', 0.91)] });
      await use(provider);
      provider.stop();
    },
    { scope: 'worker' },
  ],
  serverSettings: ({ provider }, use) => use({ GENE_API_URL: provider.url }),
});

test('an editor drafts, previews and publishes, and a guest reads it with its gene scores', async ({
  page,
  server,
  device,
}) => {
  await signIn(page, await createAccount(server, { editor: true }));
  await page.goto('/console/articles');
  await button(page, 'New article').click();
  await field(page, 'Title').fill('Understanding GLA');
  await page.getByRole('radio', { name: 'Genes' }).click();
  await button(page, 'Add a disease').click();
  await field(page, 'Search diseases').fill('ㅍㅂㄹ');
  await page.getByRole('checkbox', { name: /^Fabry disease/ }).click();
  const body = '## Basics\n\n**효소(GLA)**는 <img src=x> ![scan](http://127.0.0.1:9/scan.png)';
  await field(page, 'Body').fill(body);
  await field(page, 'Gene symbols').fill('GLA');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(page.getByRole('heading', { name: 'Basics' })).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Name the reviewer before publishing')).toBeVisible();
  await button(page, 'Save draft').click();
  await button(page, /^Understanding GLA/).click();
  await field(page, 'Reviewer’s credential').fill('a clinical geneticist');
  await button(page, 'Publish').click();
  await expect(shown(page, 'No drafts')).toBeVisible();

  const guest = await device();
  const elsewhere: string[] = [];
  guest.on('request', (request) => {
    if (!request.url().startsWith(server.url)) elsewhere.push(request.url());
  });
  await guest.goto('/content');
  await button(guest, /^Understanding GLA/).click();
  await expect(shown(guest, 'Reviewed by a clinical geneticist')).toBeVisible();
  await expect(shown(guest, '효소(GLA)는 <img src=x>')).toBeVisible();
  await expect(shown(guest, '0.91')).toBeVisible();
  expect(elsewhere).toEqual([]);
});

test('an article stands without its scores, and is kept for reading offline', async ({
  page,
  server,
  member,
}) => {
  const editor = await createAccount(server, { editor: true });
  const pompe = await findDisease(server, '폼페병');
  const text = { title: 'About GAA', body: 'Plain words.', reviewerCredential: 'a neurologist' };
  await editor.call(articleRoutes.save, {
    params: { id: randomUUID() },
    body: {
      ...text,
      category: 'gene',
      status: 'published',
      diseaseIds: [pompe.id],
      geneSymbols: ['GLA'],
    },
  });
  await page.goto('/content');
  await expect(button(page, new RegExp(`^${member.diseases[0].nameEn}`))).toBeVisible();
  await button(page, 'Disease: My diseases').click();
  await page.getByRole('radio', { name: 'All diseases' }).click();
  await button(page, /^About GAA/).click();
  await expect(shown(page, 'Association data unavailable')).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, /^About GAA/).click();
  await expect(shown(page, 'Plain words.')).toBeVisible();
  await expect(shown(page, /^Offline$/)).toBeVisible();
});

test('a new alias finds a disease’s facts page, which leads to its subtypes', async ({
  page,
  server,
}) => {
  await signIn(page, await createAccount(server, { editor: true }));
  await page.goto('/console/diseases');
  await field(page, 'Search diseases').fill('SMA');
  await button(page, /^Spinal muscular atrophy, /).click();
  await field(page, 'Aliases').fill('SMA\n에스엠에이');
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved')).toBeVisible();

  await page.goto('/content');
  await button(page, 'Look up a disease').click();
  await field(page, 'Search diseases').fill('에스엠에이');
  await page
    .getByRole('button', { name: /^Spinal muscular atrophy/ })
    .and(page.locator(':not([aria-label*="type"])'))
    .click();
  await expect(shown(page, 'SMN1')).toBeVisible();
  await button(page, 'Spinal muscular atrophy type 1').click();
  await expect(shown(page, /ORPHA:83330/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Data sources').click();
  await expect(shown(page, 'Starter catalogues')).toBeVisible();
});

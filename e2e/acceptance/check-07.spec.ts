import { postRoutes } from '@rare/core/contract/posts';
import { createAccount } from '../support/accounts';
import { ask } from '../support/community';
import { expect, shown, test } from '../support/test';

test('check 7: a cheer raises the count by 1, and a second tap removes it', async ({
  page,
  member,
  server,
  device,
}) => {
  const asker = await createAccount(server);
  const { id } = await ask(asker, 'How do you keep cool in summer?');
  const stored = async () => (await member.call(postRoutes.read, { params: { id } })).cheerCount;
  const cheer = (count: number) => page.getByRole('switch', { name: `Cheer, ${count}` });
  await page.goto('/community');
  await shown(page, 'How do you keep cool in summer?').click();
  await expect(page.getByRole('heading', { name: 'How do you keep cool' })).toBeVisible();

  await cheer(0).click();
  await expect(cheer(1)).toBeChecked();
  await expect.poll(stored).toBe(1);
  const theirs = await device(asker);
  await theirs.goto(`/posts/${id}`);
  await expect(shown(theirs, '1 cheer')).toBeVisible();
  await expect(theirs.getByRole('switch', { name: /Cheer/ })).toHaveCount(0);

  await cheer(1).click();
  await expect(cheer(0)).not.toBeChecked();
  await expect.poll(stored).toBe(0);
  await theirs.reload();
  await expect(shown(theirs, '0 cheers')).toBeVisible();
});

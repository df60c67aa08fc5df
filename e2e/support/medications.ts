import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { writesOf } from '@rare/core/testing/regimens';
import type { Account } from './accounts';
import { button, expect, field } from './test';

/** A wall-clock time in Seoul, where the test browsers are. */
export const inSeoul = (when: string) => new Date(`${when.replace(' ', 'T')}:00+09:00`);

/** Puts regimens, and any other record writes, on the server for the account's devices to pull. */
export async function seedRegimens(account: Account, regimens: object[], others: object[] = []) {
  const records = [...regimens.flatMap(writesOf), ...others].map((write) => ({
    ...write,
    updatedAt: new Date().toISOString(),
    writeId: randomUUID(),
  }));
  const { results } = await account.call(syncRoutes.push, { body: { records } });
  expect(results.filter(({ status }) => status !== 'stored')).toEqual([]);
}

/** Opens the form from Home or Records and fills it in, without saving. */
export async function fillMedication(page: Page, name: string, dose: string, times = ['08:00']) {
  await button(page, 'Add medication').click();
  await field(page, 'Medicine').fill(name);
  await field(page, 'Dose').fill(dose);
  for (const [index, time] of times.entries()) {
    if (index > 0) await button(page, 'Add a time').click();
    await field(page, `Time ${index + 1}`).fill(time);
  }
}

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { PASSWORD } from './accounts';
import { button, field, shown } from './test';

/** Signs up and onboards by the screens, starting from the sign-in form. */
export async function signUpOnScreen(page: Page, search = '파브리', disease = 'Fabry disease') {
  const email = `${randomUUID()}@test.example`;
  await page.getByRole('tab', { name: 'Sign up' }).click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  const recoveryCode = await shown(page, /^(\w{4}-){3}\w{4}$/).innerText();
  await button(page, 'I have kept it').click();
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await page.getByRole('checkbox', { name: 'I am 14 or over' }).click();
  await button(page, 'Next').click();
  await field(page, 'Search diseases').fill(search);
  await page.getByRole('checkbox', { name: disease, exact: true }).click();
  await button(page, 'Next').click();
  await field(page, 'Nickname').fill(`n${email.slice(0, 8)}`);
  await button(page, 'Get started').click();
  return { email, recoveryCode };
}

import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from './test';

/** Presses a button, and gives the file that it downloads. */
export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

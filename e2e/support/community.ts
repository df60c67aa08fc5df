import type { Page } from '@playwright/test';
import { postRoutes } from '@rare/core/contract/posts';
import sharp from 'sharp';
import type { Account } from './accounts';
import { button } from './test';

export function ask(author: Account, title: string, more = {}) {
  const body = {
    diseaseId: author.diseaseIds[0],
    kind: 'question' as const,
    title,
    body: 'Details.',
  };
  return author.call(postRoutes.create, { body: { ...body, ...more } });
}

export async function photo(background = '#7a9e8f') {
  const buffer = await sharp({ create: { width: 900, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: '사진.jpg', mimeType: 'image/jpeg', buffer };
}

export async function addPhotos(page: Page, files: Awaited<ReturnType<typeof photo>>[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Add photos|사진 추가/).click();
  await (await chooser).setFiles(files);
}

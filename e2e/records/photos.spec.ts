import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { history } from '../support/care-records';
import { download } from '../support/download';
import { untilOfflineCopy } from '../support/offline-copy';
import { button, expect, shown, test } from '../support/test';

test.use({ serviceWorkers: 'allow' });

/** The size and metadata of the picture in front. */
async function shownPicture(page: Page) {
  const image = page.locator('img[src^="blob:"]').last();
  await expect(image).toBeVisible();
  const base64 = await image.evaluate(async ({ src }: HTMLImageElement) => {
    const bytes = new Uint8Array(await (await fetch(src)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  });
  return sharp(Buffer.from(base64, 'base64')).metadata();
}

test('a photo added offline loses its location, is exported, and reaches a second device', async ({
  page,
  context,
  member,
  device,
}) => {
  const past = history(member);
  const address = `/visits/${past.visit(-1)}`;
  await past.send();
  const buffer = await sharp('data/samples/prescription.png')
    .rotate(-90)
    .resize(4000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '37/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
  await page.goto(address);
  await expect(button(page, 'Choose photos')).toBeVisible();
  await untilOfflineCopy(page);
  await context.setOffline(true);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles({ name: '처방전.jpg', mimeType: 'image/jpeg', buffer });
  await expect(shown(page, /1 photo is on this device only/)).toBeVisible();

  await page.goto('/my-data');
  const exported = JSON.parse(String((await download(page, /^Export my records/)).content));
  expect(exported.images).toMatchObject([{ photoId: exported.photos[0].id }]);
  await page.goto(address);
  const kept = await shownPicture(page);
  expect([kept.width, kept.height > kept.width, kept.exif]).toEqual([2048, true, undefined]);

  const second = await device(member);
  await second.goto(address);
  await context.setOffline(false);
  await button(second, /^Photo 1 of 1/).click();
  await expect.poll(async () => (await shownPicture(second)).width).toBe(2048);
  await expect(shown(page, /on this device only/)).toBeHidden();
});

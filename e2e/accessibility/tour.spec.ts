import type { Page } from '@playwright/test';
import { onDemo, signInToDemo } from '../support/demo';
import { listenForFaults } from '../support/faults';
import { openInPlace, settle, watchWork } from '../support/settle';
import { button, expect, shown, test } from '../support/test';
import { inspect } from './inspect';
import { TAB_PATHS, tourStops, type Visitor } from './stops';

const VISITORS: Visitor[] = ['guest', 'member', 'caregiver', 'manager', 'editor'];
/** Language changes the layout and the theme only colours, so two rounds cover both of each. */
const ROUNDS = [
  { locale: 'ko-KR', colorScheme: 'light' },
  { locale: 'en-GB', colorScheme: 'dark' },
] as const;

const CRASHED =
  /could not be shown|열지 못했어요|is for editors|편집자만 볼 수|no longer available|볼 수 없는 내용|Not saved on this|이 기기에 저장되지/;

test.use(onDemo());
test.describe.configure({ timeout: 900_000 });

let stops: Awaited<ReturnType<typeof tourStops>>;

async function arrive(page: Page, visitor: Visitor) {
  await watchWork(page);
  if (visitor !== 'guest') await signInToDemo(page, visitor);
  await page.goto('/');
  await settle(page);
}

test('the tour has every tab, and its checks notice each kind of fault', async ({ page }) => {
  await arrive(page, 'guest');
  await expect(page.getByRole('navigation').getByRole('tab')).toHaveCount(TAB_PATHS.length);
  await page.getByRole('main').evaluate((main) =>
    main.insertAdjacentHTML(
      'afterbegin',
      `<div style="width: 350px">Wide</div><div>{{name}}</div><div style="color: #ddd">Faint</div>
       <div style="height: 8px; overflow: hidden"><div>Cut</div></div><button>Small</button>`,
    ),
  );
  const found = (await inspect(page)).join('\n');
  const kinds = ['too wide: Wide', 'not worded', 'color-contrast', 'too tall: Cut', '44 px: Small'];
  for (const kind of kinds) expect(found).toContain(kind);
});

for (const round of ROUNDS) {
  for (const visitor of VISITORS) {
    const title = `the ${visitor}'s screens fit and are accessible (${Object.values(round)})`;
    test(title, async ({ server, device }) => {
      stops ??= await tourStops(server);
      const page = await device(undefined, round);
      const errors = listenForFaults(page, server.url);
      await arrive(page, visitor);

      const faults: string[] = [];
      for (const { name, path, press } of stops.filter((stop) => stop.visitor === visitor)) {
        await openInPlace(page, path);
        // A screen that shows only a failure would pass every other check.
        const broken = page.getByRole('alert').or(shown(page, CRASHED));
        const failures = await broken.allInnerTexts();
        if (press) await button(page, press).first().click();
        const found = [...failures, ...(await inspect(page)), ...errors.splice(0)];
        faults.push(...found.map((fault) => `${name}: ${fault}`));
        if (press) await page.keyboard.press('Escape');
      }
      expect(faults).toEqual([]);
    });
  }
}

test('the tabs fit and are accessible when the server is out of reach', async ({ page }) => {
  await arrive(page, 'member');
  await page.route('**/api/**', (route) => route.abort());
  for (const path of TAB_PATHS) {
    await openInPlace(page, path);
    expect(await inspect(page), path).toEqual([]);
  }
  await expect(shown(page, /^Offline$/)).toBeVisible();
});

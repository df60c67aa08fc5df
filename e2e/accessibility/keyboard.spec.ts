import type { Locator, Page } from '@playwright/test';
import { createAccount, PASSWORD } from '../support/accounts';
import { startToday } from '../support/care-records';
import { button, expect, field, test } from '../support/test';

const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });
const announced = (page: Page) => page.getByRole('status');

/** Presses Tab until the control has the focus. Every stop on the way must show a focus ring. */
async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 80; presses++) {
    const { arrived, ringless } = await control.evaluate((wanted) => {
      const focused = document.activeElement;
      const ring = getComputedStyle(focused).outlineStyle !== 'none' && focused.checkVisibility();
      // A date input draws its own ring round the part that has the focus.
      const exempt = focused.matches('body, h1, [type=date], [type=time]');
      return { arrived: focused === wanted, ringless: ring || exempt ? '' : focused.outerHTML };
    });
    expect(ringless).toBe('');
    if (arrived) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${control}`);
}

async function press(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(control: Locator, text: string) {
  await tabTo(control);
  await control.page().keyboard.type(text);
}

test('the main job is done by keyboard alone, and each save is announced', async ({
  page,
  server,
}) => {
  const { email } = await createAccount(server);
  await startToday(page, '07:55');
  await page.goto('/sign-in');
  await type(field(page, 'E-mail'), email);
  await type(field(page, 'Password'), PASSWORD);
  await press(button(page, 'Sign in'));

  await press(button(page, 'Add medication'));
  await type(field(page, 'Medicine'), 'Sample tablet');
  await type(field(page, 'Dose'), '5 mg');
  await press(button(page, 'Save'));
  await expect(announced(page)).toContainText(/saved/i);

  await press(button(page, /^Taken/));
  await expect(announced(page)).toContainText('Sample tablet');

  await press(button(page, 'Log Fatigue'));
  await press(page.getByRole('radio', { name: '6', exact: true }), 'Space');
  await press(button(page, 'Save'));
  await expect(announced(page)).toContainText('Fatigue');
});

test('a new screen takes the focus, and going back returns it', async ({ page, member }) => {
  await page.goto('/');
  await press(button(page, 'Settings'));
  await expect(title(page, 'Settings')).toBeFocused();
  const profile = button(page, new RegExp(`^${member.nickname}`));
  await press(profile);
  await expect(field(page, 'Nickname')).toBeVisible();
  await press(button(page, 'Back'));
  await expect(profile).toBeFocused();
});

test('a dialog holds the focus, closes on Escape and gives the focus back', async ({
  page,
  member: _,
}) => {
  // The second has a field that takes the focus as it opens.
  for (const [path, name] of [
    ['/settings', 'Sign out'],
    ['/people', 'Add a person'],
  ]) {
    await page.goto(path);
    const opener = button(page, name).first();
    await press(opener);
    const focusInside = page.getByRole('dialog').locator(':focus');
    for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
      await expect(focusInside).toHaveCount(1);
      await page.keyboard.press(key);
    }
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(opener).toBeFocused();
  }
});

test('a refused submit announces its errors and leads to the first wrong field', async ({
  page,
  member: _,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/medications/new');
  await press(button(page, 'Save'));
  await expect(field(page, 'Medicine')).toBeFocused();
  await expect(page.getByRole('alert').first()).toBeInViewport();

  await page.keyboard.type('Sample tablet');
  await press(button(page, 'Save'));
  await expect(field(page, 'Dose')).toBeFocused();
  await expect(field(page, 'Dose')).toBeInViewport();
});

test('on a desktop the rail stays beside an open screen', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/about');
  await press(page.getByRole('tab', { name: 'Trials' }));
  await expect(title(page, 'Trials')).toBeFocused();
  await expect(page).toHaveURL(/\/trials$/);
});

import { signUpOnScreen } from '../support/onboarding';
import { button, expect, shown, test } from '../support/test';

test('check 1: onboarding ends on a Home with no medications and the disease’s content', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, /sign up/i).click();
  await signUpOnScreen(page, '파브리병');
  await expect(shown(page, 'No medications yet')).toBeVisible();
  await button(page, /^Fabry disease/).click();
  await expect(shown(page, 'GLA')).toBeVisible();
});

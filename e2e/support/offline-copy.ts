import type { Page } from '@playwright/test';

/** Waits for the service worker's copy. It begins late and is large, so only the test's limit applies. */
export function untilOfflineCopy(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 0 });
}

import type { Page } from '@playwright/test';

/** The longest work that `settle` meets is a new device's first sync, on a loaded machine. */
const FIRST_SYNC_MS = 120_000;

/** Lets `settle` see unanswered requests, code and local queries. Call it before the app loads. */
export function watchWork(page: Page) {
  return page.addInitScript(() => {
    window.work = new Set();
    const send = window.fetch;
    window.fetch = (...request) => {
      window.work.add(request);
      return send(...request).finally(() => window.work.delete(request));
    };
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      window.work.add(this);
      this.addEventListener('message', () => window.work.delete(this), { once: true });
      post.apply(this, message);
    };
    const changes = { subtree: true, childList: true, attributes: true, characterData: true };
    new MutationObserver((records) => {
      window.stillFrames = 0;
      for (const node of records.flatMap(({ addedNodes }) => [...addedNodes])) {
        if (node.nodeName !== 'SCRIPT' || !node.async || !node.src) continue;
        window.work.add(node);
        for (const end of ['load', 'error'])
          node.addEventListener(end, () => window.work.delete(node));
      }
    }).observe(document, changes);
  });
}

/** Waits until a screen is up, nothing is loading, and the page has stood still for some frames. */
export async function settle(page: Page, frames = 4) {
  await page.evaluate(() => (window.stillFrames = 0));
  await page.waitForFunction(
    (needed) => {
      const showing = (selector: string) =>
        [...document.querySelectorAll(selector)].some((element) =>
          element.checkVisibility({ visibilityProperty: true }),
        );
      const busy =
        window.work.size > 0 ||
        document.fonts.status === 'loading' ||
        !showing('h1') ||
        showing('[role=progressbar]:not([aria-valuenow])');
      window.stillFrames = busy ? 0 : window.stillFrames + 1;
      return window.stillFrames >= needed;
    },
    frames,
    { timeout: FIRST_SYNC_MS },
  );
}

/** Opens a path of the app as the browser's Back does, which is far cheaper than loading it. */
export async function openInPlace(page: Page, path: string) {
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await settle(page);
}

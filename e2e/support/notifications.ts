import type { Page } from '@playwright/test';

/**
 * Replaces the browser's notifications, which a test can neither see nor click. Asking for the
 * permission grants it. `refuseConstructor` is how a phone's browser behaves.
 */
export async function watchNotifications(
  page: Page,
  { permission = 'default', refuseConstructor = false } = {},
) {
  await page.addInitScript(
    (given) => {
      window.raised = [];
      window.Notification = class {
        static permission = sessionStorage.getItem('permission') ?? given.permission;
        static async requestPermission() {
          sessionStorage.setItem('permission', (Notification.permission = 'granted'));
        }
        constructor(title, options) {
          if (given.refuseConstructor) throw new TypeError('Illegal constructor');
          window.raised.push(Object.assign(this, { title, ...options }));
        }
        close() {
          window.raised = window.raised.filter((other) => other !== this);
        }
      };
      ServiceWorkerRegistration.prototype.showNotification = async (title, options) =>
        void window.raised.push({ title, ...options });
    },
    { permission, refuseConstructor },
  );
  return {
    /** What is on the screen, as `title: body`. */
    texts: () => page.evaluate(() => window.raised.map(({ title, body }) => `${title}: ${body}`)),
    clickLatest: () => page.evaluate(() => window.raised.at(-1).onclick()),
  };
}

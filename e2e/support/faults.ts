import type { Page } from '@playwright/test';

/** Collects uncaught errors, content-policy violations and requests to any host but `origin`. */
export function listenForFaults(page: Page, origin: string) {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(String(error.stack ?? error)));
  page.on('console', (message) => {
    if (/Content Security Policy/i.test(message.text())) faults.push(message.text());
  });
  page.on('request', (request) => {
    const address = request.url();
    if (address.startsWith('http') && !address.startsWith(origin)) faults.push(address);
  });
  return faults;
}

import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createAccount, signIn, type Account } from './accounts';
import { startCluster } from './cluster';
import { strayOutput, watchForLeaks } from './leaks';
import { startServer, type Server } from './server';

export { expect };

const start = process.env.E2E_CLUSTER ? startCluster : startServer;

interface Fixtures {
  /** Settings for this file's server: `test.use({ serverSettings })`. */
  serverSettings: Record<string, string>;
  /** Options of its `serve` command, such as `--demo`. */
  serverArgs: string[];
  /** Each test file has a server and database of its own. */
  server: Server;
  /** A new member with Fabry disease, signed in on `page`. */
  member: Account;
  /** Another browser, as another device is: signed in to the account, or a guest's. */
  device(account?: Account, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { running: { file?: string; server?: Server } }>({
  serverSettings: [{}, { option: true }],
  serverArgs: [[], { option: true }],
  running: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this
    async ({}, use) => {
      const running: { server?: Server } = {};
      await use(running);
      await running.server?.stop();
    },
    { scope: 'worker' },
  ],
  async server({ running, serverSettings, serverArgs }, use, { file }) {
    if (running.file !== file) {
      await running.server?.stop();
      Object.assign(running, { file, server: await start(serverSettings, serverArgs) });
    }
    await use(running.server!);
    expect(strayOutput(running.server!.output()), 'in the server’s log').toEqual([]);
  },
  baseURL: ({ server }, use) => use(server.url),
  async context({ context, server }, use) {
    const leaks: string[] = [];
    watchForLeaks(context, server.url, leaks);
    await use(context);
    expect(leaks, 'leaks from the browser').toEqual([]);
  },
  async member({ server, page }, use) {
    const account = await createAccount(server);
    await signIn(page, account);
    await use(account);
  },
  async device({ browser, server }, use) {
    const pages: Page[] = [];
    const leaks: string[] = [];
    await use(async (account, options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      watchForLeaks(context, server.url, leaks);
      const page = await context.newPage();
      pages.push(page);
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(leaks, 'leaks from the browser').toEqual([]);
  },
});

/** Text on the screen in front. The screens under it stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, label: string | RegExp) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

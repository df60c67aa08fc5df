import { createAccount } from '../support/accounts';
import { strayOutput, watchForLeaks } from '../support/leaks';
import { expect, test } from '../support/test';

test('a one-time link’s token is in no later request and no log line', async ({ server, page }) => {
  const { email } = await createAccount(server);
  const reset = /\/reset\/\S+/.exec(await server.cli('reset-link', email))![0];
  const invitation = /\/first-editor\/\S+/.exec(server.output())![0];
  for (const link of [reset, invitation]) {
    const token = link.split('/').at(-1)!;
    const reply = await page.goto(link);
    expect(reply!.headers()['referrer-policy']).toBe('no-referrer');
    await expect(page.getByRole('button').first()).toBeVisible();
    await page.waitForFunction(() =>
      [...document.fonts].some((face) => face.family === 'Pretendard' && face.status === 'loaded'),
    );
    const later = page.waitForRequest('**/api/health');
    await page.evaluate(() => fetch('/api/health').then(({ ok }) => ok));
    expect(JSON.stringify(await (await later).allHeaders())).not.toContain(token);
    const logged = server
      .output()
      .split('\n')
      .filter((line) => line.startsWith('{'));
    expect(logged.join()).not.toContain(token);
  }
  expect(strayOutput(server.output())).toEqual([]);
});

test('the checks that follow every test do notice a leak', async ({ server, browser }) => {
  const lines = [
    '{"level":30,"msg":"request","email":"a@test.example"}',
    '{"level":30,"msg":"Took 2 tablets"}',
    '{"level":30,"msg":"request","route":"/posts/1"}',
    '{"level":50,"err":{"type":"Error","cause":{"stack":["Key (email) exists"]}}}',
    'Took 2 tablets',
  ];
  expect(strayOutput(`${lines.join('\n')}\n`)).toEqual(lines);

  const leaks: string[] = [];
  const context = await browser.newContext();
  // Told to expect another port, it takes the server for another host.
  watchForLeaks(context, 'http://127.0.0.1:9', leaks);
  const page = await context.newPage();
  await page.goto(`${server.url}/reset/unknown`);
  await page.evaluate(() =>
    document.body.append(Object.assign(document.createElement('script'), { text: '1' })),
  );
  await page.evaluate(() =>
    fetch('/api/health', { referrerPolicy: 'unsafe-url' }).then(({ ok }) => ok),
  );
  for (const leak of [/^http:/, /Content.Security.Policy/i, /^Referer/]) {
    await expect.poll(() => leaks).toContainEqual(expect.stringMatching(leak));
  }
  await context.close();
});

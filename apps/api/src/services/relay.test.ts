import { expect, test, vi } from 'vitest';
import { setRole } from '../modules/accounts/editors.service';
import { openContext } from '../open-context';
import { startTestApi } from '../testing/test-api';
import { POSTGRES_URL } from '../testing/test-database';
import { startSending } from './relay';

const api = POSTGRES_URL && (await startTestApi());

/** As the command line runs one: a context of its own, closed as soon as the work is done. */
async function asCommand(work) {
  const ctx = await openContext(api.ctx.config, { log: api.ctx.log });
  const stopSending = startSending(ctx, ctx.driver.pool);
  await work(ctx);
  await stopSending();
  await ctx.driver.close();
}

test.skipIf(!api)('a role taken by a command closes the editor’s sockets', async () => {
  const editor = await api.editor();
  const socket = await editor.socket();
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  await asCommand((ctx) => setRole(ctx, editor.nickname, 'member'));
  expect(await closed).toBe('io server disconnect');
});

test.skipIf(!api)('events of every size around NOTIFY’s limit arrive', async () => {
  const member = await api.member();
  const heard = [];
  (await member.socket()).on('probe', ({ text }) => heard.push(text.length));
  const sizes = Array.from({ length: 150 }, (_, at) => 7720 + at);
  await asCommand(({ realtime }) => {
    for (const size of sizes)
      realtime.emit([`user:${member.id}`], 'probe', { text: 'x'.repeat(size) });
  });
  await vi.waitFor(() => expect(heard.toSorted()).toEqual(sizes), 60_000);
});

test.skipIf(!api)('of a frequent event, another process passes on the latest', async () => {
  const member = await api.member();
  const heard = [];
  (await member.socket()).on('probe', ({ version }) => heard.push(version));
  await asCommand(async ({ realtime }) => {
    for (const version of [1, 2, 3]) realtime.emitOften(`user:${member.id}`, 'probe', { version });
    await vi.waitFor(() => expect(heard).toEqual([3]), 60_000);
  });
});

import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { expect, test } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import { moderationModule } from '../moderation/moderation.routes';
import { postsModule } from './posts.routes';
import { several } from './testing/scene';

const api = await startTestApi();

test('the demo’s posts are marked as samples, and a member’s own are exported', async () => {
  const [member, peer, caregiver, manager] = await several(api, 4);
  const editor = await api.editor();
  const parts = Object.entries({ member, peer, caregiver, manager, editor });
  const cast = Object.fromEntries(parts.map(([part, { viewer }]) => [part, viewer]));
  const held = {};
  for (const module of [postsModule, moderationModule]) {
    await api.ctx.transaction(() => module.addSamples?.(api.ctx, cast));
    Object.assign(held, await module.exportAccount(api.ctx, member.id));
  }

  const { items } = await member.call(postRoutes.feed, { query: {} });
  expect(items.filter(({ title, body }) => /^(예시|Sample):/.test(title ?? body))).toHaveLength(6);
  expect((await editor.call(moderationRoutes.queue, { query: {} })).items).toHaveLength(1);
  const counts = Object.entries(held).map(([name, rows]) => [name, rows?.length]);
  expect(Object.fromEntries(counts)).toMatchObject({
    posts: 1,
    comments: 1,
    cheers: 2,
    reports: 1,
    followedPosts: 1,
  });
});

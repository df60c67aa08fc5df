import type { Profile } from '@rare/core/contract/account';
import { authErrors } from '@rare/core/contract/auth';
import { nameKey } from '@rare/core/rules/text';
import { eq } from 'drizzle-orm';
import { OperatorError } from '../../config/env';
import type { Context, Viewer } from '../../context';
import { enqueue, type Task } from '../../services/tasks';
import { profileOf } from './accounts.service';
import { users } from './accounts.tables';
import { issueLink, redeemLink } from './links.service';

async function hasEditor(ctx: Context): Promise<boolean> {
  return (await ctx.db.$count(users, eq(users.role, 'editor'))) > 0;
}

/** Sockets reconnect by themselves, and are admitted again under the new role. */
export const closeSockets: Task<{ userId: string }> = {
  name: 'close-sockets',
  run: async (ctx, { userId }) => ctx.realtime.disconnect([`user:${userId}`]),
};

export async function setRole(ctx: Context, nickname: string, role: Viewer['role']): Promise<void> {
  const [user] = await ctx.db
    .update(users)
    .set({ role })
    .where(eq(users.nicknameKey, nameKey(nickname)))
    .returning({ id: users.id });
  if (!user) throw new OperatorError(`No member has the nickname "${nickname}".`);
  // On PostgreSQL the command has a process of its own, so it leaves this to a server.
  if (ctx.realtime.isServing()) await closeSockets.run(ctx, { userId: user.id });
  else await enqueue(ctx, closeSockets, { userId: user.id });
}

/** A link that makes its opener an editor, while there is none. */
export async function firstEditorLink(ctx: Context): Promise<string | undefined> {
  return (await hasEditor(ctx)) ? undefined : issueLink(ctx, 'first-editor');
}

export async function claimEditor(ctx: Context, viewer: Viewer, token: string): Promise<Profile> {
  await ctx.transaction(async () => {
    await redeemLink(ctx, 'first-editor', token);
    if (await hasEditor(ctx)) throw authErrors.link_expired();
    await ctx.db.update(users).set({ role: 'editor' }).where(eq(users.id, viewer.id));
  });
  return profileOf(ctx, viewer.id);
}

import type { Profile } from '@rare/core/contract/account';
import { authErrors } from '@rare/core/contract/auth';
import { nameKey } from '@rare/core/rules/text/text';
import { eq } from 'drizzle-orm';
import { OperatorError } from '../../config/env';
import type { Context, Viewer } from '../../context';
import { journalChanges } from '../../services/journal';
import { profileOf } from './accounts.service';
import { users } from './accounts.tables';
import { issueLink, redeemLink } from './links.service';

async function hasEditor(ctx: Context): Promise<boolean> {
  return (await ctx.db.$count(users, eq(users.role, 'editor'))) > 0;
}

export async function editorIds(ctx: Context): Promise<string[]> {
  const editors = await ctx.db.select({ id: users.id }).from(users).where(eq(users.role, 'editor'));
  return editors.map(({ id }) => id);
}

export async function setRole(ctx: Context, nickname: string, role: Viewer['role']): Promise<void> {
  const [user] = await ctx.db
    .update(users)
    .set({ role })
    .where(eq(users.nicknameKey, nameKey(nickname)))
    .returning({ id: users.id });
  if (!user) throw new OperatorError(`No member has the nickname "${nickname}".`);
  await journalChanges(ctx);
  // Sockets reconnect by themselves, and are admitted again under the new role.
  ctx.realtime.disconnect([`user:${user.id}`]);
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

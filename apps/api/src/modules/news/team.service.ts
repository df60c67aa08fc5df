import type { Team } from '@rare/core/contract/news-review';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { nicknameOf } from '../accounts/accounts.service';
import { editorIds } from '../accounts/editors.service';
import { credentials } from './news.tables';
import { uuidArray } from './names';

export async function colleagueIds(ctx: Context, editorId: string): Promise<string[]> {
  return (await editorIds(ctx)).filter((id) => id !== editorId);
}

export async function credentialOf(ctx: Context, editorId: string): Promise<string> {
  const [row] = await ctx.db.select().from(credentials).where(eq(credentials.editorId, editorId));
  return row?.credential ?? '';
}

export async function rememberCredential(
  ctx: Context,
  editorId: string,
  credential: string,
): Promise<void> {
  await ctx.db
    .insert(credentials)
    .values({ editorId, credential })
    .onConflictDoUpdate({ target: credentials.editorId, set: { credential } });
}

export async function teamOf(ctx: Context, editorId: string): Promise<Team> {
  const id = sql<string>`colleague.id`;
  const nickname = sql<string>`coalesce(${nicknameOf(id)}, '')`;
  const colleagues = await ctx.db
    .select({ id, nickname })
    .from(sql`unnest(${uuidArray(await colleagueIds(ctx, editorId))}) colleague (id)`)
    .orderBy(nickname);
  return { colleagues, credential: await credentialOf(ctx, editorId) };
}

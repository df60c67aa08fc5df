import { randomBytes, randomUUID } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import { joiningErrors, MAX_INVITATIONS } from '@rare/core/contract/joining';
import type { Invitation, newInvitation } from '@rare/core/contract/joining';
import type { Page, PageQuery } from '@rare/core/contract/page';
import { DAY_MS } from '@rare/core/rules/local-time';
import { and, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { isoNow, type Context, type Viewer } from '../../context';
import { keyset } from '../../db/keyset';
import { found } from '../../db/results';
import { requireRetry } from '../../db/versions';
import { requireNeverDeleted } from '../../services/journal';
import { lockAssociation, requireManager } from './access.service';
import { invitations } from './associations.tables';

function workingIn(ctx: Context, associationId: string, code?: string): SQL | undefined {
  return and(
    eq(invitations.associationId, associationId),
    or(isNull(invitations.expiresAt), gt(invitations.expiresAt, isoNow(ctx))),
    code === undefined ? undefined : eq(invitations.code, code),
  );
}

export async function listInvitations(
  ctx: Context,
  viewer: Viewer,
  associationId: string,
  query: PageQuery,
): Promise<Page<Invitation>> {
  await requireManager(ctx, viewer, associationId);
  const paging = keyset([invitations.createdAt, invitations.id], query);
  const rows = await paging.rows(ctx.db.select().from(invitations), workingIn(ctx, associationId));
  return paging.page(rows, (row) => [row.createdAt, row.id]);
}

export function createInvitation(
  ctx: Context,
  viewer: Viewer,
  associationId: string,
  { id = randomUUID(), ...input }: z.output<typeof newInvitation>,
): Promise<Invitation> {
  return ctx.transaction(async () => {
    await lockAssociation(ctx, associationId);
    await requireManager(ctx, viewer, associationId);
    const [stored] = await ctx.db.select().from(invitations).where(eq(invitations.id, id));
    if (stored) {
      requireRetry(stored, { ...input, associationId });
      return stored;
    }
    const its = eq(invitations.associationId, associationId);
    await ctx.db.delete(invitations).where(and(its, lte(invitations.expiresAt, isoNow(ctx))));
    if ((await ctx.db.$count(invitations, its)) >= MAX_INVITATIONS) {
      throw joiningErrors.too_many_invitations();
    }
    // Hexadecimal, since messengers cut a link short at a closing dash.
    const code = randomBytes(16).toString('hex');
    const expiresAt = input.days === null ? null : isoNow(ctx, input.days * DAY_MS);
    const [created] = await ctx.db
      .insert(invitations)
      .values({ ...input, id, associationId, code, expiresAt, createdAt: isoNow(ctx) })
      .onConflictDoNothing()
      .returning();
    if (!created) throw errors.id_taken();
    await requireNeverDeleted(ctx, invitations, id);
    return created;
  });
}

export async function revokeInvitation(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const it = eq(invitations.id, id);
  const { associationId } = found(await ctx.db.select().from(invitations).where(it));
  await requireManager(ctx, viewer, associationId);
  await ctx.db.delete(invitations).where(it);
}

export async function invitationWorks(ctx: Context, id: string, code: string): Promise<boolean> {
  return (await ctx.db.$count(invitations, workingIn(ctx, id, code))) > 0;
}

/** Counts a join by an invitation. False if it no longer works. */
export async function redeemInvitation(ctx: Context, id: string, code: string): Promise<boolean> {
  const used = await ctx.db
    .update(invitations)
    .set({ joinedCount: sql`${invitations.joinedCount} + 1` })
    .where(workingIn(ctx, id, code))
    .returning({ id: invitations.id });
  return used.length > 0;
}

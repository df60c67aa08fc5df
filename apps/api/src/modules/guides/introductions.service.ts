import type { DiseaseName } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import type { DiseaseIntroduction, DiseaseIntroductionInput } from '@rare/core/contract/guides';
import type { ListedIntroduction, OpenIntroduction } from '@rare/core/contract/guides';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Replacement } from '../../db/replace-id';
import { found } from '../../db/results';
import { versionsOver } from '../../db/versions';
import { chosenDiseaseIds } from '../accounts/accounts.service';
import { outdate } from '../changes/changes.service';
import { diseasesByIds } from '../diseases/diseases.service';
import { shippedGuides } from './guide-file';
import { diseaseIntroductions as introductions } from './guides.tables';
import { lineagesOf } from './lineage';

type Row = typeof introductions.$inferSelect;

const versions = versionsOver('textKo', 'textEn', 'status', 'reviewerCredential');
const isPublished = eq(introductions.status, 'published');

/** What a disease has until an editor saves something. */
function unsaved(id: string): Row {
  const draft = shippedGuides().get(id)?.draft ?? { textKo: '', textEn: '' };
  return { id, ...draft, status: 'draft', reviewerCredential: null, checkedAt: null };
}

function present(row: Row, disease: DiseaseName): DiseaseIntroduction {
  const draft = shippedGuides().get(row.id)?.draft;
  const modelWritten = row.textKo === draft?.textKo || row.textEn === draft?.textEn;
  return { ...versions.stamp(row), disease, modelWritten };
}

/** The nearest published introduction: the disease's own, or that of a disease above it. */
export async function readIntroduction(
  ctx: Context,
  id: string,
): Promise<DiseaseIntroduction | null> {
  const [lineage = []] = await lineagesOf(ctx, [id]);
  if (lineage.length === 0) throw errors.not_found();
  const ids = lineage.map((disease) => disease.id);
  const rows = await ctx.db
    .select()
    .from(introductions)
    .where(and(isPublished, inArray(introductions.id, ids)));
  for (const disease of lineage) {
    const row = rows.find((one) => one.id === disease.id);
    if (row) return present(row, disease);
  }
  return null;
}

/** All of them, since there are only the shipped drafts and what editors wrote by hand. */
export async function listIntroductions(ctx: Context): Promise<ListedIntroduction[]> {
  const statuses = new Map<string, Row['status']>();
  for (const [id, { draft }] of shippedGuides()) if (draft) statuses.set(id, 'draft');
  const saved = await ctx.db
    .select({ id: introductions.id, status: introductions.status })
    .from(introductions)
    .orderBy(introductions.id);
  for (const { id, status } of saved) statuses.set(id, status);
  const chosen = await lineagesOf(ctx, await chosenDiseaseIds(ctx));
  const wanted = new Set(chosen.map((lineage) => lineage.find(({ id }) => statuses.has(id))?.id));
  return (await diseasesByIds(ctx, [...statuses.keys()]))
    .map(({ id, nameKo, nameEn }) => ({
      id,
      nameKo,
      nameEn,
      status: statuses.get(id) ?? 'draft',
      wanted: wanted.has(id),
    }))
    .sort((a, b) => Number(b.wanted) - Number(a.wanted));
}

export async function openIntroduction(ctx: Context, id: string): Promise<OpenIntroduction> {
  const disease = found(await diseasesByIds(ctx, [id]));
  const [row = unsaved(id)] = await ctx.db
    .select()
    .from(introductions)
    .where(eq(introductions.id, id));
  const [last] = await ctx.db
    .select()
    .from(introductions)
    .where(isPublished)
    .orderBy(desc(introductions.checkedAt))
    .limit(1);
  return { ...present(row, disease), lastCredential: last?.reviewerCredential ?? null };
}

export function saveIntroduction(
  ctx: Context,
  id: string,
  { version, ...content }: DiseaseIntroductionInput,
): Promise<OpenIntroduction> {
  return ctx.transaction(async () => {
    found(await diseasesByIds(ctx, [id]));
    // Two first saves need a row to take turns on.
    await ctx.db.insert(introductions).values(unsaved(id)).onConflictDoNothing();
    const thisOne = eq(introductions.id, id);
    const before = found(await ctx.db.select().from(introductions).where(thisOne).for('update'));
    if (versions.isChange(before, content, version)) {
      const checkedAt = content.status === 'published' ? ctx.now().toISOString() : null;
      await ctx.db
        .update(introductions)
        .set({ ...content, checkedAt })
        .where(thisOne);
      if (before.status === 'published' && content.status === 'draft')
        await outdate(ctx, { subject: 'guides', id, withdrawn: true });
    }
    return openIntroduction(ctx, id);
  });
}

/** The disease that is kept takes its duplicate's introduction, unless editors saved it one. */
export async function moveIntroduction(ctx: Context, { from, into }: Replacement): Promise<void> {
  if ((await ctx.db.$count(introductions, eq(introductions.id, into))) > 0) return;
  await ctx.db.update(introductions).set({ id: into }).where(eq(introductions.id, from));
}

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { CatalogueKind } from '@rare/core/contract/catalogues';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { packageFile } from '../../config/paths';
import type { Context } from '../../context';
import { catalogues } from './catalogues.tables';
import { changeCatalogue } from './editions.service';

const starterFile = (kind: CatalogueKind): Buffer => readFileSync(packageFile(`data/${kind}.csv`));

export function starterIds(kind: CatalogueKind): string[] {
  return parse<{ id: string }>(starterFile(kind), { columns: true }).map(({ id }) => id);
}

/** Hands the rows of `data/<kind>.csv` to `load`, unless this very file was loaded before. */
export async function loadStarter<Column extends string>(
  ctx: Context,
  kind: CatalogueKind,
  load: (rows: Record<Column, string>[]) => Promise<void>,
): Promise<void> {
  const file = starterFile(kind);
  const starterHash = createHash('sha256').update(file).digest('hex');
  const thisOne = eq(catalogues.kind, kind);
  const [state] = await ctx.db.select().from(catalogues).where(thisOne);
  if (state?.starterHash === starterHash) return;
  await ctx.db.insert(catalogues).values({ kind }).onConflictDoNothing();
  await changeCatalogue(ctx, kind, async () => {
    await load(parse(file, { columns: true }));
    await ctx.db.update(catalogues).set({ starterHash }).where(thisOne);
  });
}

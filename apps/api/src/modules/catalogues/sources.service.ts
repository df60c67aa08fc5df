import type { CatalogueKind, CatalogueSource, Publisher } from '@rare/core/contract/catalogues';
import type { Page } from '@rare/core/contract/page';
import { isoNow, type Context } from '../../context';
import { catalogueSources } from './catalogues.tables';

export async function creditSources(
  ctx: Context,
  catalogue: CatalogueKind,
  publishers: Publisher[],
): Promise<void> {
  const loadedAt = isoNow(ctx);
  const rows = [...new Set(publishers)].map((publisher) => ({ catalogue, publisher, loadedAt }));
  if (rows.length === 0) return;
  const target = [catalogueSources.catalogue, catalogueSources.publisher];
  await ctx.db
    .insert(catalogueSources)
    .values(rows)
    .onConflictDoUpdate({ target, set: { loadedAt } });
}

/** There is at most a row for each catalogue and publisher, so one page holds them all. */
export async function listSources(ctx: Context): Promise<Page<CatalogueSource>> {
  const items = await ctx.db
    .select()
    .from(catalogueSources)
    .orderBy(catalogueSources.catalogue, catalogueSources.publisher);
  return { items, nextCursor: null };
}

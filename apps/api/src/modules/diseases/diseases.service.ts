import type { DiseaseName } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import { widerCodes } from '@rare/core/rules/search/wider';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import type { Context } from '../../context';
import { jsonRows } from '../../db/prepared';
import { catalogueSearch } from '../catalogues/search.service';
import { diseases } from './diseases.tables';

export type DiseaseRow = typeof diseases.$inferSelect;

/** A catalogue disease has the same id on every install. */
export function diseaseIdOf(orphaCode: string): string {
  return uuidFromName(`http://www.orpha.net/ORDO/Orphanet_${orphaCode}`, uuidFromName.URL);
}

/** The same for one with no ORPHA code, from the id that its list gives it: `MONDO:0005301`. */
export function listedDiseaseId(listId: string): string {
  const [system, code = ''] = listId.split(':');
  return system === 'ORPHA' ? diseaseIdOf(code) : uuidFromName(listId, uuidFromName.URL);
}

export const UNDIAGNOSED = listedDiseaseId('UNDIAGNOSED');

/** The diseases with these ids, in their order. Unknown ids are left out. */
export async function diseasesByIds(ctx: Context, ids: string[]): Promise<DiseaseRow[]> {
  const rows = await ctx.db.select().from(diseases).where(inArray(diseases.id, ids));
  return [...new Set(ids)].flatMap((id) => rows.filter((row) => row.id === id));
}

/** The ids without repeats, or a refusal on `field` if one is unknown. */
export async function requireDiseases(
  ctx: Context,
  ids: string[],
  field = 'diseaseIds',
): Promise<string[]> {
  const known = (await diseasesByIds(ctx, ids)).map(({ id }) => id);
  if (known.length < new Set(ids).size) throw errors.invalid_input({ [field]: 'unknown_disease' });
  return known;
}

/**
 * The diseases themselves, those that they are subtypes of, and their subtypes. It runs both
 * ways: what a member of these sees, and whose members see a thing filed under these.
 */
export async function withRelatives(ctx: Context, ids: string[]): Promise<string[]> {
  const own = inArray(diseases.id, ids);
  const { rows } = await ctx.db.execute<{ id: string }>(sql`
    with recursive above as (
      select id, parent_id from diseases where ${own}
      union select d.id, d.parent_id from diseases d join above on d.id = above.parent_id
    ), below as (
      select id from diseases where ${own}
      union select d.id from diseases d join below on d.parent_id = below.id
    )
    select id from above union select id from below`);
  return rows.map(({ id }) => id);
}

export async function setNewsEnabled(ctx: Context, id: string, enabled: boolean): Promise<void> {
  await ctx.db.update(diseases).set({ newsEnabled: enabled }).where(eq(diseases.id, id));
}

export async function newsEnabledDiseases(ctx: Context): Promise<DiseaseRow[]> {
  return ctx.db.select().from(diseases).where(eq(diseases.newsEnabled, true));
}

/** For another module's select list: the names of those of a set of ids that have news enabled. */
export function newsEnabledNames(ids: SQL): SQL<DiseaseName[]> {
  const { id, nameKo, nameEn } = diseases;
  return jsonRows(
    { id, nameKo, nameEn },
    sql`from ${ids} with ordinality chosen(id, place),
          lateral (select * from diseases where diseases.id = chosen.id::uuid limit 1) diseases
        where news_enabled order by place`,
  );
}

/** Its KCD and ICD-10 codes as a certificate has them: `E75.2`. */
export function diagnosisCodes({ codes }: { codes: string[] }): string[] {
  return codes.flatMap((code) => /^(?:KCD|ICD-10) (.+)/.exec(code)?.[1] ?? []);
}

export const searchDiseases = catalogueSearch(
  'diseases',
  diseases,
  (row) => ({
    id: row.id,
    rank: row.rank,
    names: [row.nameKo, row.nameEn],
    aliases: [...row.aliases, ...row.searchTerms, ...row.synonyms],
    codes: [
      ...(row.orphaCode ? [row.orphaCode, `ORPHA${row.orphaCode}`] : []),
      ...[row.efoId ?? '', ...row.codes, ...row.genes],
      ...diagnosisCodes(row),
    ],
  }),
  widerCodes,
);

/** Adds each row's diseases to it, with one query for them all. */
export async function withDiseases<Row extends { diseaseIds: string[] }>(
  ctx: Context,
  rows: Row[],
): Promise<(Row & { diseases: DiseaseRow[] })[]> {
  const known = await diseasesByIds(
    ctx,
    rows.flatMap(({ diseaseIds }) => diseaseIds),
  );
  const byId = new Map(known.map((disease) => [disease.id, disease]));
  return rows.map((row) => ({
    ...row,
    diseases: row.diseaseIds.flatMap((id) => byId.get(id) ?? []),
  }));
}

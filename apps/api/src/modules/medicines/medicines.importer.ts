import type { Publisher } from '@rare/core/contract/catalogues';
import { searchKey } from '@rare/core/rules/search/keys';
import type { Context } from '../../context';
import { changeCatalogue } from '../catalogues/editions.service';
import { Changes, MAX_CELL_LENGTH } from '../catalogues/merge.service';
import { listIn, putRows, rowsById } from '../catalogues/rows.service';
import { creditSources } from '../catalogues/sources.service';
import { refuseRow, type Importer, type Outcome } from '../imports/importer';
import { defineLayout, readTable, type Layout } from '../imports/table.service';
import { medicines } from './medicines.tables';

type MedicineRow = typeof medicines.$inferSelect;
type ListedMedicine = Partial<MedicineRow> & { id: string; publisher: Publisher };

/** A medication record keeps the id, and allows it this length. */
const MAX_ID_LENGTH = 60;
const PRODUCT_CODE_DIGITS = 9;
const PUBLISHER_BY_PREFIX: Record<string, Publisher> = { EDI: 'hira', FDA: 'fda' };

const plainList = defineLayout({
  required: ['id', 'ingredient_en'],
  optional: [
    ...(['name_ko', 'name_en', 'ingredient_ko', 'pack', 'maker', 'aliases'] as const),
    'us_orphan_brands_same_ingredient',
  ],
  maxCellLength: MAX_CELL_LENGTH,
  read({ id, ...cells }, line) {
    if (!id) return refuseRow(line, 'missing_value', { field: 'id' });
    if (id.length > MAX_ID_LENGTH) {
      return refuseRow(line, 'too_long', { field: 'id', max: MAX_ID_LENGTH });
    }
    if (!cells.name_ko && !cells.name_en) {
      return refuseRow(line, 'missing_value', { field: 'name_ko / name_en' });
    }
    const value: ListedMedicine = {
      id,
      nameKo: cells.name_ko,
      nameEn: cells.name_en,
      ingredientKo: cells.ingredient_ko,
      ingredientEn: cells.ingredient_en,
      pack: cells.pack,
      maker: cells.maker,
      aliases: [...listIn(cells.aliases), ...listIn(cells.us_orphan_brands_same_ingredient)],
      publisher: PUBLISHER_BY_PREFIX[id.slice(0, 3)] ?? 'other',
    };
    return { value };
  },
});

/** HIRA's benefit list. A heading row gives the ingredient, in the product code's column. */
function benefitList(): Layout<ListedMedicine> {
  const ingredients = new Map<string, string>();
  return defineLayout({
    required: ['주성분코드', '제품코드', '제품명', '상한금액'],
    optional: ['업체명'],
    maxCellLength: MAX_CELL_LENGTH,
    read({ 주성분코드: ingredientCode, 제품코드: code, 제품명: product, 업체명: maker }, line) {
      const digits = /^(\d{1,9})(?:\.0+)?$/.exec(code)?.[1];
      if (!product && digits) return refuseRow(line, 'missing_value', { field: '제품명' });
      if (!product) return void ingredients.set(ingredientCode, code.replace(/\s+/g, ' '));
      if (!digits) return refuseRow(line, 'invalid_value', { field: '제품코드', value: code });
      const [nameKo = '', pack = ''] = product.split('_(');
      const value: ListedMedicine = {
        // A spreadsheet drops the zeros that a code begins with.
        id: `EDI:${digits.padStart(PRODUCT_CODE_DIGITS, '0')}`,
        nameKo: nameKo.trim(),
        pack: pack.replace(/\)$/, ''),
        ingredientEn: ingredients.get(ingredientCode),
        maker,
        publisher: 'hira',
      };
      return { value };
    },
  });
}

/** A newer list corrects a product, a thinner one blanks nothing, and none renames a starter. */
function merged(row: MedicineRow | undefined, listed: ListedMedicine): MedicineRow {
  if (row && row.rank !== null) return row;
  const aliases = [...(row?.aliases ?? []), ...(listed.aliases ?? [])];
  return {
    id: listed.id,
    nameKo: listed.nameKo || (row?.nameKo ?? ''),
    nameEn: listed.nameEn || (row?.nameEn ?? ''),
    ingredientKo: listed.ingredientKo || (row?.ingredientKo ?? ''),
    ingredientEn: listed.ingredientEn || (row?.ingredientEn ?? ''),
    pack: listed.pack || (row?.pack ?? ''),
    maker: listed.maker || (row?.maker ?? ''),
    aliases: [...new Map(aliases.map((alias) => [searchKey(alias), alias])).values()],
    rank: null,
  };
}

async function apply(ctx: Context, values: ListedMedicine[]): Promise<Outcome> {
  const ids = values.map(({ id }) => id);
  const stored = await rowsById(ctx, medicines, ids);
  const changes = new Changes<MedicineRow>();
  for (const listed of values) {
    changes.record(stored.get(listed.id), merged(stored.get(listed.id), listed));
  }
  await putRows(ctx, medicines, [...changes.rows.values()]);
  const publishers = values.map(({ publisher }) => publisher);
  await creditSources(ctx, 'medicines', publishers);
  return changes.outcome;
}

export const medicineImporter: Importer<ListedMedicine> = {
  kind: 'medicines',
  read: ({ path }) => readTable(path, [plainList, benefitList()]),
  keysOf: ({ id }) => [id],
  start: (ctx) => ({
    apply: (values) => changeCatalogue(ctx, 'medicines', () => apply(ctx, values)),
  }),
};

import type { Publisher } from '@rare/core/contract/catalogues';
import { searchKey } from '@rare/core/rules/search/keys';
import type { Context } from '../../context';
import { changeCatalogue, eachRow } from '../catalogues/editions.service';
import { Changes, MAX_CELL_LENGTH } from '../catalogues/merge.service';
import { putRows, rowsById } from '../catalogues/rows.service';
import { creditSources } from '../catalogues/sources.service';
import { problem, refuseRow } from '../imports/importer';
import type { Importer, ImportRow, ImportRun, Outcome } from '../imports/importer';
import { defineLayout, readTable } from '../imports/table.service';
import { districtOf } from './hospitals.service';
import { hospitals } from './hospitals.tables';

type HospitalRow = typeof hospitals.$inferSelect;

interface ListedHospital {
  line: number;
  id: string;
  name: string;
  nameEn?: string;
  address: string;
  closed: boolean;
  publisher: Publisher;
}

/** A visit record keeps the name, and allows it this length. */
const MAX_NAME_LENGTH = 100;
const REGISTER_NUMBER = /^(PHM\w{22}|\d{18})$/;

function listed(
  value: ListedHospital,
  idField: string,
  nameField: string,
): ImportRow<ListedHospital> {
  const { line, id, name } = value;
  if (!id) return refuseRow(line, 'missing_value', { field: idField });
  // A spreadsheet turns an 18-digit number into 1.99664E+17, which many hospitals would share.
  if (!/^[\w:-]{1,60}$/.test(id)) {
    const code = /^[\d.,]+E\+\d+$/i.test(id) ? 'rounded_number' : 'invalid_value';
    return refuseRow(line, code, { field: idField, value: id });
  }
  if (!name) return refuseRow(line, 'missing_value', { field: nameField });
  if (name.length > MAX_NAME_LENGTH) {
    return refuseRow(line, 'too_long', { field: nameField, max: MAX_NAME_LENGTH });
  }
  return { value };
}

const plainList = defineLayout({
  required: ['id', 'name'],
  optional: ['name_en', 'address'],
  maxCellLength: MAX_CELL_LENGTH,
  read({ id, name, name_en: nameEn, address = '' }, line) {
    const publisher = REGISTER_NUMBER.test(id) ? 'mois' : 'other';
    return listed({ line, id, name, nameEn, address, closed: false, publisher }, 'id', 'name');
  },
});

const licenceRegister = defineLayout({
  required: ['관리번호', '사업장명', '영업상태명'],
  optional: ['도로명주소', '도로명전체주소', '지번주소', '소재지전체주소'],
  maxCellLength: MAX_CELL_LENGTH,
  read({ 관리번호: id, 사업장명: name, 영업상태명: status, ...places }, line) {
    if (!status) return refuseRow(line, 'missing_value', { field: '영업상태명' });
    const address = Object.values(places).find(Boolean) ?? '';
    const closed = !/^(영업|정상)/.test(status);
    return listed({ line, id, name, address, closed, publisher: 'mois' }, '관리번호', '사업장명');
  },
});

/** The register lists many hospitals twice, under the district's number and the province's. */
function placeKey(name: string, address: string): string {
  return searchKey(name + districtOf(address));
}

function merged(row: HospitalRow | undefined, listed: ListedHospital): HospitalRow {
  const { id, name, closed } = listed;
  if (row && closed) return { ...row, closed };
  if (row && row.rank !== null) return { ...row, licensedName: name, closed };
  const nameEn = listed.nameEn || (row?.nameEn ?? '');
  const address = listed.address || (row?.address ?? '');
  return { id, nameKo: name, nameEn, licensedName: name, aliases: [], address, closed, rank: null };
}

async function startRun(ctx: Context): Promise<ImportRun<ListedHospital>> {
  const idByPlace = new Map<string, string>();
  const remember = ({ id, nameKo, licensedName, address, closed }: HospitalRow): void => {
    for (const place of [placeKey(nameKo, address), placeKey(licensedName || nameKo, address)]) {
      if (!closed) idByPlace.set(place, id);
      else if (idByPlace.get(place) === id) idByPlace.delete(place);
    }
  };
  await eachRow(ctx, hospitals, remember);

  const apply = async (values: ListedHospital[]): Promise<Outcome> => {
    const ids = values.map(({ id }) => id);
    const stored = await rowsById(ctx, hospitals, ids);
    const changes = new Changes<HospitalRow>();
    for (const value of values) {
      const before = stored.get(value.id);
      const twin = idByPlace.get(placeKey(value.name, value.address)) ?? value.id;
      if (value.closed && (before?.closed ?? true)) {
        changes.outcome.refusals.push({
          ...problem('closed', undefined, value.line),
          routine: true,
        });
      } else if (!before && twin !== value.id) {
        changes.outcome.unchanged += 1;
      } else {
        const after = merged(before, value);
        changes.record(before, after);
        remember(after);
      }
    }
    await putRows(ctx, hospitals, [...changes.rows.values()]);
    const publishers = values.map(({ publisher }) => publisher);
    await creditSources(ctx, 'hospitals', publishers);
    return changes.outcome;
  };
  return { apply: (values) => changeCatalogue(ctx, 'hospitals', () => apply(values)) };
}

export const hospitalImporter: Importer<ListedHospital> = {
  kind: 'hospitals',
  read: ({ path }) => readTable(path, [plainList, licenceRegister]),
  keysOf: ({ id }) => [id],
  start: startRun,
};

import { createHash } from 'node:crypto';
import type { Publisher } from '@rare/core/contract/catalogues';
import { searchKey } from '@rare/core/rules/search/keys';
import { normalized } from '@rare/core/rules/text/text';
import { MAX_CELL_LENGTH } from '../catalogues/merge.service';
import { listIn } from '../catalogues/rows.service';
import { FileRefused, refuseRow, type ImportFile, type ImportRow } from '../imports/importer';
import { defineLayout, readTable } from '../imports/table.service';

/** A list is held whole, to gather each disease's rows and to put subtypes after their disease. */
const MAX_ROWS = 200_000;
const MAX_NAME_LENGTH = 300;
const LEVELS = ['', 'disorder', 'subtype', 'group', 'mondo', 'kdca'];

/** A disease as one list has it. */
export interface ListedDisease {
  line: number;
  /** `ORPHA:324`, `MONDO:0005301`, `KDCA:` and a hash of its name, or a plain CSV's own id. */
  listId: string;
  level: string;
  nameKo: string;
  nameEn: string;
  synonyms: string[];
  orphaCode: string | null;
  mondoId: string | null;
  codes: string[];
  genes: string[];
  /** Every parent that the list names. */
  parents: string[];
  /** Those of them that the list shows to be one disease, and no broad group. */
  diseaseParents: string[];
  publishers: Publisher[];
}

export const isFromKdca = (listId: string): boolean => listId.startsWith('KDCA:');

type Given = Partial<ListedDisease> & Pick<ListedDisease, 'listId' | 'publishers'>;

function listed(line: number, given: Given): ImportRow<ListedDisease> {
  const { nameKo = '', nameEn = '' } = given;
  if (Math.max(nameKo.length, nameEn.length) > MAX_NAME_LENGTH) {
    return refuseRow(line, 'too_long', { field: 'name', max: MAX_NAME_LENGTH });
  }
  const lists = { synonyms: [], codes: [], genes: [], parents: [], diseaseParents: [] };
  const blank = { ...lists, level: '', orphaCode: null, mondoId: null };
  return { value: { ...blank, ...given, nameKo, nameEn, line } };
}

const orphaCodeIn = (cell: string): string | null =>
  /^(?:ORPHA\w*?[:_ ]?)?0*(\d{1,9})(?:\.0+)?$/i.exec(cell)?.[1] ?? null;

function mondoIdIn(cell: string): string | null {
  const digits = /^MONDO[:_](\d{7})$/i.exec(cell)?.[1];
  return digits ? `MONDO_${digits}` : null;
}

const hashOf = (name: string): string => createHash('sha1').update(name).digest('hex').slice(0, 8);

export const codesIn = (system: string, cell = ''): string[] =>
  listIn(cell.replaceAll(',', '|')).map((code) => `${system} ${code}`);

/** OMIM numbers have six digits, which a spreadsheet may have written as 301,500 or 301500.0. */
const omimCodesIn = (cell = ''): string[] =>
  [...normalized(cell, 'NFKC').matchAll(/(\d{3})[,.\s]?(\d{3})(?!\d*E)/gi)].map(
    ([, high, low]) => `OMIM ${high}${low}`,
  );

const plainList = defineLayout({
  required: ['name_en', 'orpha_code'],
  optional: [
    ...(['id', 'level', 'name_ko', 'synonyms_en', 'synonyms_ko'] as const),
    ...(['mondo_id', 'icd10', 'kcd', 'omim', 'genes', 'subtype_genes', 'parent_ids'] as const),
    'kdca_name_en',
  ],
  maxCellLength: MAX_CELL_LENGTH,
  read(cells, line) {
    const { id = '', name_en: nameEn, name_ko: nameKo = '' } = cells;
    if (!nameEn && !nameKo) return refuseRow(line, 'missing_value', { field: 'name_en' });
    const orpha = cells.orpha_code || (/^ORPHA/i.test(id) ? id : '');
    const mondo = cells.mondo_id || (/^MONDO/i.test(id) ? id : '');
    const orphaCode = orphaCodeIn(orpha);
    const mondoId = mondoIdIn(mondo);
    if (orpha && !orphaCode) {
      return refuseRow(line, 'invalid_value', { field: 'orpha_code', value: orpha });
    }
    if (mondo && !mondoId) {
      return refuseRow(line, 'invalid_value', { field: 'mondo_id', value: mondo });
    }
    const level = searchKey(cells.level ?? '');
    if (!LEVELS.includes(level)) {
      return refuseRow(line, 'invalid_value', { field: 'level', value: level });
    }
    const credits = { orphanet: orphaCode, mondo: mondoId, kdca: cells.kdca_name_en || cells.kcd };
    const publishers = (['orphanet', 'mondo', 'kdca'] as const).filter((name) => credits[name]);
    const codedId = orphaCode ? `ORPHA:${orphaCode}` : mondoId?.replace('_', ':');
    return listed(line, {
      listId: codedId ?? (id || `NAME:${hashOf(nameEn || nameKo)}`),
      level,
      nameKo,
      nameEn,
      orphaCode,
      mondoId,
      synonyms: [...listIn(cells.synonyms_ko), ...listIn(cells.synonyms_en)],
      codes: [
        ...codesIn('ICD-10', cells.icd10),
        ...codesIn('KCD', cells.kcd),
        ...omimCodesIn(cells.omim),
      ],
      genes: listIn(cells.genes || cells.subtype_genes),
      parents: listIn(cells.parent_ids),
      publishers: publishers.length > 0 ? publishers : ['other'],
    });
  },
});

function fromOrphanet(
  line: number,
  code: string,
  given: Partial<ListedDisease>,
): ImportRow<ListedDisease> {
  const orphaCode = orphaCodeIn(code);
  if (!orphaCode) return refuseRow(line, 'invalid_value', { field: 'ORPHAcode', value: code });
  const listId = `ORPHA:${orphaCode}`;
  return listed(line, { ...given, listId, orphaCode, publishers: ['orphanet'] });
}

/** "List of rare diseases": a row for each name and each synonym. */
const orphanetList = defineLayout({
  required: ['ORPHAcode', 'Label', 'Type of label'],
  optional: [],
  maxCellLength: MAX_CELL_LENGTH,
  read: ({ ORPHAcode, Label, 'Type of label': type }, line) =>
    fromOrphanet(
      line,
      ORPHAcode,
      /synonym/i.test(type) ? { synonyms: [Label] } : { nameEn: Label },
    ),
});

/** The nomenclature pack's master file: a row for each code and each synonym. */
const orphanetMasterFile = defineLayout({
  required: ['ORPHAcode', 'PreferredTerm'],
  optional: ['Synonyms', 'ICDcodes'],
  maxCellLength: MAX_CELL_LENGTH,
  read: (cells, line) =>
    fromOrphanet(line, cells.ORPHAcode, {
      nameEn: cells.PreferredTerm,
      synonyms: listIn(cells.Synonyms),
      codes: codesIn('ICD-10', cells.ICDcodes),
    }),
});

const kdcaList = defineLayout({
  required: ['질환명(한글)', '질환명(영문)'],
  optional: ['KCD코드'],
  maxCellLength: MAX_CELL_LENGTH,
  read({ '질환명(한글)': nameKo, '질환명(영문)': nameEn, KCD코드: kcd }, line) {
    if (!nameKo) return refuseRow(line, 'missing_value', { field: '질환명(한글)' });
    const codes = codesIn('KCD', kcd).filter((code) => /\d/.test(code));
    const listId = `KDCA:${hashOf(nameKo)}`;
    return listed(line, { listId, nameKo, nameEn, codes, publishers: ['kdca'] });
  },
});

function gathered(first: ListedDisease, next: ListedDisease): ListedDisease {
  return {
    ...first,
    nameKo: first.nameKo || next.nameKo,
    nameEn: first.nameEn || next.nameEn,
    synonyms: [...new Set([...first.synonyms, ...next.synonyms, next.nameKo, next.nameEn])],
    codes: [...new Set([...first.codes, ...next.codes])],
  };
}

/** Gives each disease its `diseaseParents`, and puts those before it. */
function parentsFirst(list: Map<string, ListedDisease>): ListedDisease[] {
  const ordered: ListedDisease[] = [];
  const seen = new Set<ListedDisease>();
  const isOneDisease = (id: string): boolean =>
    ['disorder', 'subtype', ''].includes(list.get(id)?.level ?? 'absent');
  // KDCA's "X" comes before its "X (other name)" and "X type I", which can then find it.
  const place = ({ listId, nameEn }: ListedDisease): number =>
    isFromKdca(listId) ? nameEn.length : 0;
  const stack = [...list.values()].sort((a, b) => place(a) - place(b)).reverse();
  for (let disease = stack.pop(); disease; disease = stack.pop()) {
    if (seen.has(disease)) {
      ordered.push(disease);
      continue;
    }
    seen.add(disease);
    if (disease.level !== 'disorder') disease.diseaseParents = disease.parents.filter(isOneDisease);
    const parents = disease.diseaseParents.flatMap((id) => list.get(id) ?? []);
    stack.push(disease, ...parents.filter((parent) => !seen.has(parent)));
  }
  return [...new Set(ordered)];
}

export async function* readDiseaseList({
  path,
}: ImportFile): AsyncGenerator<ImportRow<ListedDisease>> {
  const list = new Map<string, ListedDisease>();
  let rows = 0;
  for await (const row of readTable(path, [
    plainList,
    orphanetList,
    orphanetMasterFile,
    kdcaList,
  ])) {
    if (++rows > MAX_ROWS) throw new FileRefused('too_large', { limit: `${MAX_ROWS} rows` });
    if ('refusal' in row) yield row;
    else {
      const first = list.get(row.value.listId);
      list.set(row.value.listId, first ? gathered(first, row.value) : row.value);
    }
  }
  for (const value of parentsFirst(list)) yield { value };
}

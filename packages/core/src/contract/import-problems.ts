import * as z from 'zod';
import type { Language } from './fields';

/** Why a file or one of its rows is refused. The command line and the app share this wording. */
const WORDING = {
  unreadable_file: {
    ko: '파일을 열 수 없어요. 경로와 권한을 확인해 주세요.',
    en: 'The file cannot be opened. Check its path and permissions.',
  },
  empty_file: { ko: '파일이 비어 있어요.', en: 'The file is empty.' },
  not_text: {
    ko: '글자로 읽을 수 없는 내용이 있어요. 올바른 파일인지 확인하고 UTF-8로 저장해 주세요.',
    en: 'Part of the file cannot be read as text. Check that it is the right file, and save it as UTF-8.',
  },
  unknown_encoding: {
    ko: '파일의 문자 인코딩을 확실히 알 수 없어요. UTF-8로 저장해 주세요(엑셀에서는 ‘CSV UTF-8’).',
    en: 'The file’s text encoding cannot be told for sure. Save it as UTF-8 (in Excel, “CSV UTF-8”).',
  },
  wrong_format: {
    ko: '가져올 수 없는 형식이에요. 가능한 형식: {expected}',
    en: 'The file is not in a format that this import reads: {expected}.',
  },
  damaged: {
    ko: '{format} 파일이 손상되었어요. 다시 내려받아 주세요.',
    en: 'The {format} file is damaged. Download it again.',
  },
  cut_short: {
    ko: '파일이 중간에서 끊겼어요. 다시 내려받아 주세요.',
    en: 'The file stops part of the way through. Download it again.',
  },
  missing_columns: {
    ko: '필요한 열이 없어요: {columns}. 가져올 종류에 맞는 파일인지 확인해 주세요.',
    en: 'These columns are missing: {columns}. Check that the file is for this kind of import.',
  },
  no_records: { ko: '파일에 가져올 항목이 없어요.', en: 'The file holds no records.' },
  too_large: {
    ko: '파일이나 항목 하나가 {limit}보다 커요. 나누어서 가져와 주세요.',
    en: 'The file, or one record in it, is larger than {limit}. Import it in parts.',
  },
  too_many_cells: {
    ko: '시트의 범위가 {max}칸을 넘어요. 표에서 멀리 떨어진 칸을 지우거나 CSV로 저장해 주세요.',
    en: 'The sheets span more than {max} cells. Clear any cell far from the table, or save it as CSV.',
  },
  internal: {
    ko: '서버 문제로 가져오기가 멈췄어요. 다시 실행하면 나머지를 가져와요.',
    en: 'A fault on the server stopped the import. Run it again to finish it.',
  },

  missing_value: { ko: '{field} 값이 없어요.', en: 'It has no {field}.' },
  invalid_value: {
    ko: '{field} 값을 읽을 수 없어요: {value}',
    en: 'Its {field} cannot be read: {value}',
  },
  unclear_date: {
    ko: '{field} 날짜가 분명하지 않아요: {value}. YYYY-MM-DD 형식으로 쓰거나, 내려받은 파일을 그대로 가져와 주세요.',
    en: 'Its {field} is not a clear date: {value}. Write it as YYYY-MM-DD, or import the download as it came.',
  },
  rounded_number: {
    ko: '스프레드시트가 {field} 값을 반올림했어요: {value}. 내려받은 파일을 그대로 가져와 주세요.',
    en: 'A spreadsheet has rounded its {field} to {value}. Import the download as it came.',
  },
  uneven_row: {
    ko: '열은 {columns}개인데 이 행의 칸은 {cells}개예요. 구분자가 든 값에 따옴표가 없거나 행이 끊겼어요.',
    en: 'It has {cells} cells where the header has {columns}. A separator lacks quotes, or the row was cut.',
  },
  too_long: { ko: '{field} 값이 {max}자를 넘어요.', en: 'Its {field} is over {max} characters.' },
  unknown_reference: {
    ko: '{field} 값과 맞는 항목이 없어요: {value}',
    en: 'Its {field} matches nothing known: {value}',
  },
  closed: { ko: '폐업했거나 쉬고 있어 제외했어요.', en: 'It is closed, so it is left out.' },
} satisfies Record<string, Record<Language, string>>;

export type ImportProblemCode = keyof typeof WORDING;

export const importProblem = z.object({
  code: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  file: z.string().optional(),
  /** The line or row. In a file that has none, the record's number. */
  line: z.number().optional(),
});
export type ImportProblem = z.infer<typeof importProblem>;

/** "list.csv, line 7: It has no name." */
export function describeImportProblem(problem: ImportProblem, language: Language): string {
  const { code, details, file, line } = problem;
  const wording = WORDING[code as ImportProblemCode]?.[language] ?? code;
  const reason = wording.replace(/\{(\w+)\}/g, (_, name: string) => String(details?.[name] ?? ''));
  const place = [file, line && (language === 'ko' ? `${line}행` : `line ${line}`)].filter(Boolean);
  return place.length > 0 ? `${place.join(', ')}: ${reason}` : reason;
}

import type { ImportProblem, ImportProblemCode } from '@rare/core/contract/import-problems';
import type { ImportCounts, ImportKind } from '@rare/core/contract/imports';
import { excerpt } from '@rare/core/rules/text/text';
import type { Context } from '../../context';

const MAX_DETAIL_LENGTH = 200;

export interface ImportFile {
  /** An upload's path has no extension, so tell formats apart by their content. */
  path: string;
  name: string;
}

export interface Refusal extends ImportProblem {
  /** Nothing needs mending, so a full report may leave it unlisted. It is still counted. */
  routine?: boolean;
}

export type ImportRow<Value> = { value: Value } | { refusal: Refusal };

/** What became of a chunk's values. A count that is left out is 0. */
export interface Outcome extends Partial<Omit<ImportCounts, 'refused'>> {
  /** Values that only the stored data shows to be unusable. Make each with `problem`. */
  refusals?: Refusal[];
}

/** One run over all of an import's files. Whatever it must remember lives in its closure. */
export interface ImportRun<Value> {
  /**
   * Stores one chunk, set-based, inside a transaction. No two of its values share a key. A dry run
   * rolls the transaction back, so anything outside the database belongs in `ctx.afterCommit`.
   */
  apply(values: Value[]): Promise<Outcome>;
  /** Runs in a transaction of its own after the last chunk. A dry run leaves it out. */
  finish?(): Promise<void>;
}

/** One kind of import. List it in its module's `importers`. */
export interface Importer<Value> {
  kind: ImportKind;
  /** The most values in one transaction, 500 unless given. */
  chunkSize?: number;
  /**
   * Streams a file's rows, and throws `FileRefused` if the file as a whole is wrong. It is called
   * twice for each file, to check it and to apply it, and so changes nothing itself.
   */
  read(file: ImportFile): AsyncIterable<ImportRow<Value>>;
  /** What identifies a value. Values that share any key are applied in the files' order. */
  keysOf(value: Value): string[];
  start(ctx: Context): ImportRun<Value> | Promise<ImportRun<Value>>;
}

type Details = ImportProblem['details'];

export function problem(code: ImportProblemCode, details?: Details, line?: number): ImportProblem {
  // Details quote the file, which may hold anything at any length.
  const quoted = Object.entries(details ?? {}).map(([name, value]) => [
    name,
    typeof value === 'string' ? printable(value) : value,
  ]);
  return { code, line, details: details && Object.fromEntries(quoted) };
}

/** Safe to store, and to print in a terminal. */
export function printable(text: string): string {
  return excerpt(text, MAX_DETAIL_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '\ufffd');
}

/** A row that is left out, while the rest of its file is imported. */
export function refuseRow(
  line: number,
  code: ImportProblemCode,
  details?: Details,
): ImportRow<never> {
  return { refusal: problem(code, details, line) };
}

/** The whole file is unusable, so nothing is imported. */
export class FileRefused extends Error {
  readonly problem: ImportProblem;

  constructor(code: ImportProblemCode, details?: Details, line?: number) {
    super(code);
    this.problem = problem(code, details, line);
  }
}

import * as z from 'zod';
import { OperatorError } from '../config/env';
import { damaged, notABackup, readArchive } from './archive';
import { knownMigrations } from './schema';

export const FORMAT = { format: 'rare-community-backup', version: 1 } as const;

const heading = z.object({ format: z.literal(FORMAT.format), version: z.int() });

const manifestSchema = heading.extend({
  createdAt: z.iso.datetime(),
  /** The hashes of the migrations that had run, oldest first. */
  migrations: z.array(z.string()).min(1),
  /** Each table's columns, in the order of a row's values. */
  tables: z.record(z.string(), z.array(z.string())),
  sequences: z.record(z.string(), z.string().regex(/^-?\d+$/)),
});

export type Manifest = z.infer<typeof manifestSchema>;

export interface Contents {
  accounts: number;
  files: number;
}

export const rowsEntry = (table: string, part: number): string =>
  `tables/${encodeURIComponent(table)}/${part}.json`;

export const fileEntry = (key: string): string => `files/${key}`;

export function tableOfEntry(name: string): string | undefined {
  const table = /^tables\/([^/]+)\/\d+\.json$/.exec(name)?.[1];
  return table && decodeURIComponent(table);
}

/** Only a plain name passes, so a file cannot land outside the store. */
export const keyOfEntry = (name: string): string | undefined =>
  /^files\/(\w[\w.-]*)$/.exec(name)?.[1];

function parseManifest(file: string, content: Buffer): Manifest {
  let given: unknown;
  try {
    given = JSON.parse(content.toString());
  } catch {
    throw notABackup(file);
  }
  const version = heading.safeParse(given).data?.version;
  if (version === undefined) throw notABackup(file);
  const tooNew = new OperatorError(
    `${file} was made by a release that this one does not know. ` +
      'Restore it with that release, or a later one.',
  );
  if (version > FORMAT.version) throw tooNew;
  const { data: manifest } = manifestSchema.safeParse(given);
  if (!manifest) throw damaged(file, 'its manifest is not valid');
  const known = knownMigrations();
  if (manifest.migrations.some((hash, place) => hash !== known[place]?.hash)) throw tooNew;
  return manifest;
}

/** Reads the whole file, and gives its manifest if this release can restore it. */
export async function checkBackup(file: string): Promise<Manifest> {
  let manifest: Manifest | undefined;
  for await (const { name, content } of readArchive(file)) {
    if (!manifest) manifest = parseManifest(file, content);
    else if (!keyOfEntry(name) && !Object.hasOwn(manifest.tables, tableOfEntry(name) ?? ''))
      throw damaged(file, `${JSON.stringify(name)} does not belong in it`);
  }
  if (!manifest) throw notABackup(file);
  return manifest;
}

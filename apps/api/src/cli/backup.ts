import { stat } from 'node:fs/promises';
import { createBackup, type BackupOptions } from '../backup/create';
import type { Contents } from '../backup/manifest';
import { OperatorError } from '../config/env';
import { outageOf } from '../config/outage';
import { noteGoodBackup } from '../modules/system/status.service';
import type { AddCommand } from './terminal';

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  EACCES: 'permission is denied',
  EISDIR: 'it is a folder',
  EROFS: 'the disk is read-only',
};

/** For `.catch`: words a failure of the system, such as a full disk, for the operator. */
export function explainAs(what: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const outage = outageOf(error);
    if (outage) throw new OperatorError(`${what}. ${outage}`);
    if (!error.syscall) throw error;
    throw new OperatorError(`${what}: ${CAUSES[error.code ?? ''] ?? error.code}.`);
  };
}

export const counted = (count: number, thing: string): string =>
  `${count.toLocaleString('en')} ${thing}${count === 1 ? '' : 's'}`;

export const summary = ({ accounts, files }: Contents): string =>
  `${counted(accounts, 'account')} and ${counted(files, 'stored file')}`;

export const addBackupCommand: AddCommand = (program, terminal) => {
  program
    .command('backup <file>')
    .description('write the database and stored files to one file')
    .option('--overwrite', 'replace the file if it exists')
    .option('--allow-incomplete', 'save what can be read of a damaged database or store')
    .action(async (name: string, options: BackupOptions & { overwrite?: boolean }) => {
      const file = terminal.resolve(name);
      const existing = await stat(file).catch(() => undefined);
      if (existing && !existing.isFile())
        throw new OperatorError(`${file} is not a file. Give the backup a file name.`);
      // `backup` typed for `restore`, on a new machine, would wipe the only copy.
      if (existing?.size && !options.overwrite)
        throw new OperatorError(`${file} exists. Choose another name, or add --overwrite.`);
      const ctx = await terminal.context();
      const { missingFiles, ...backup } = await createBackup(ctx, file, options).catch(
        explainAs(`Cannot back up to ${file}`),
      );
      terminal.print(`Backed up ${summary(backup)} to ${file}.`);
      if (missingFiles > 0)
        terminal.print(
          `Warning: it lacks ${counted(missingFiles, 'stored file')} that the database names. ` +
            'Check that this command has the server’s S3_URL and DATA_DIR.',
        );
      else if (options.allowIncomplete) terminal.print('Warning: it may be incomplete.');
      else await noteGoodBackup(ctx, { ...backup, file });
    });
};

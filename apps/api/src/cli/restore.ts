import type { Command } from 'commander';
import { checkBackup } from '../backup/manifest';
import { restoreBackup, type RestoreOptions } from '../backup/restore';
import { withTarget } from '../backup/target';
import type { Config } from '../config/env';
import { counted, explainAs, summary } from './backup';
import type { Terminal } from './terminal';

type Options = RestoreOptions & { dryRun?: boolean };

async function restore(
  config: Config,
  file: string,
  options: Options,
  print: Terminal['print'],
): Promise<void> {
  const manifest = await checkBackup(file).catch(explainAs(`Cannot read ${file}`));
  print(`${file} is a whole backup, made at ${manifest.createdAt}.`);
  if (options.dryRun) return print('This was a dry run: nothing was changed.');

  const restored = await withTarget(config, options.overwrite ?? false, (target) => {
    if (target.setAside) print(`The database did not open. It is now in ${target.setAside}.`);
    return restoreBackup(target, { file, manifest }, options);
  }).catch(explainAs('The restore stopped'));

  const { erasedAccounts, revokedShares, skippedTables } = restored;
  print(`Restored ${summary(restored)}.`);
  if (erasedAccounts + revokedShares > 0)
    print(
      `Repeated ${counted(erasedAccounts, 'account deletion')} and ` +
        `${counted(revokedShares, 'share revocation')} from after the backup.`,
    );
  if (skippedTables.length > 0)
    print(`Left out tables that are not the app’s: ${skippedTables.join(', ')}.`);
  if (!options.keepSessions)
    print('Members sign in again, and their phones then send the records that the backup lacks.');
}

/** Unlike the other commands, it never runs inside a server. */
export function addRestoreCommand(program: Command, terminal: Terminal, config: Config): void {
  program
    .command('restore <file>')
    .description('replace the database and stored files with a backup, while no server runs')
    .option('--dry-run', 'check the file, and change nothing')
    .option('--overwrite', 'replace a database that has accounts or does not open')
    .option('--keep-sessions', 'keep members signed in, when the backup is a server’s last state')
    .action((name: string, options: Options) =>
      restore(config, terminal.resolve(name), options, terminal.print),
    );
}

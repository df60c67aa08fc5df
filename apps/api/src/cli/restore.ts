import type { Command } from 'commander';
import { checkBackup, type Manifest } from '../backup/manifest';
import { restoreBackup, type Restored, type RestoreOptions } from '../backup/restore';
import { withTarget } from '../backup/target';
import type { Config } from '../config/env';
import { explainAs, summary } from './backup';
import type { Terminal } from './terminal';

type Options = RestoreOptions & { dryRun?: boolean };

function listed(heading: string, counts: Record<string, number>): string[] {
  const lines = Object.entries(counts).map(([name, count]) => `  ${name}: ${count}`);
  return lines.length > 0 ? [heading, ...lines] : [];
}

/** What the restore did again, and what is back as it was. */
export function replayLines(restored: Restored, { tables }: Manifest): string[] {
  const warnings = [
    !restored.logFound &&
      !restored.replacedAccounts &&
      'Neither erasures.log nor an earlier database was here, so whatever was deleted, withdrawn ' +
        'or revoked after the backup is back. If the log survives, put it in the data folder and restore again.',
    !('sealed_changes' in tables) &&
      'The backup is from release 0.1.0. Of what happened while that release ran, only account ' +
        'deletions and share revocations are known: check the editors, and tell the members.',
  ];
  return [
    ...listed('Repeated from after the backup:', restored.repeated),
    ...listed('Could not be repeated, and back as in the backup:', restored.notRepeated),
    ...warnings.filter((warning) => warning !== false),
  ];
}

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

  const { skippedTables } = restored;
  print(`Restored ${summary(restored)}.`);
  replayLines(restored, manifest).forEach((line) => print(line));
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

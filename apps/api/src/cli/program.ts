import { Command } from 'commander';
import { resetLinkFor } from '../modules/accounts/auth.service';
import { setRole } from '../modules/accounts/editors.service';
import { labelOf, mergeDiseases } from '../modules/diseases/merging.service';
import { addBackupCommand } from './backup';
import { addImportCommand } from './import';
import { addStatusCommand } from './status';
import type { AddCommand, Terminal } from './terminal';

const addDiseaseCommand: AddCommand = (program, terminal) => {
  program
    .command('disease')
    .description('mend the disease catalogue')
    .command('merge <duplicate> <kept>')
    .description('move everything from one disease to another, each given by its name or id')
    .option('--dry-run', 'name the two, and change nothing')
    .action(async (duplicate: string, kept: string, options: { dryRun?: boolean }) => {
      const { from, into } = await mergeDiseases(
        await terminal.context(),
        duplicate,
        kept,
        options,
      );
      terminal.print(
        `${options.dryRun ? 'Would merge' : 'Merged'} ${labelOf(from)} into ${labelOf(into)}.`,
      );
    });
};

const addResetLinkCommand: AddCommand = (program, terminal) => {
  program
    .command('reset-link <email>')
    .description('print a link that sets a new password, once, within two hours')
    .action(async (email: string) => {
      terminal.print(await resetLinkFor(await terminal.context(), email));
    });
};

const addEditorCommand: AddCommand = (program, terminal) => {
  const editor = program.command('editor').description('give or take the editor role');
  editor.command('grant <nickname>').action(async (nickname: string) => {
    await setRole(await terminal.context(), nickname, 'editor');
    terminal.print(`${nickname} is now an editor.`);
  });
  editor.command('revoke <nickname>').action(async (nickname: string) => {
    await setRole(await terminal.context(), nickname, 'member');
    terminal.print(`${nickname} is no longer an editor.`);
  });
};

const COMMANDS: AddCommand[] = [
  addImportCommand,
  addDiseaseCommand,
  addEditorCommand,
  addResetLinkCommand,
  addBackupCommand,
  addStatusCommand,
];

/** The commands that also work while the server runs. */
export function createProgram(terminal: Terminal): Command {
  const program = new Command('rare-community').exitOverride();
  for (const addCommand of COMMANDS) addCommand(program, terminal);
  return program;
}

import { Command } from 'commander';
import { addBackupCommand } from './backup';
import { addDiseaseCommand } from './disease';
import { addEditorCommand } from './editor';
import { addImportCommand } from './import';
import { addResetLinkCommand } from './reset-link';
import { addStatusCommand } from './status';
import type { AddCommand, Terminal } from './terminal';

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

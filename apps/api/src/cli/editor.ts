import { setRole } from '../modules/accounts/editors.service';
import type { AddCommand } from './terminal';

export const addEditorCommand: AddCommand = (program, terminal) => {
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

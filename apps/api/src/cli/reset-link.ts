import { resetLinkFor } from '../modules/accounts/auth.service';
import type { AddCommand } from './terminal';

export const addResetLinkCommand: AddCommand = (program, terminal) => {
  program
    .command('reset-link <email>')
    .description('print a link that sets a new password, once, within two hours')
    .action(async (email: string) => {
      terminal.print(await resetLinkFor(await terminal.context(), email));
    });
};

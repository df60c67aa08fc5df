import { labelOf, mergeDiseases } from '../modules/diseases/merging.service';
import type { AddCommand } from './terminal';

export const addDiseaseCommand: AddCommand = (program, terminal) => {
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

import { describeImportProblem } from '@rare/core/contract/import-problems';
import { importKind, rowsDone } from '@rare/core/contract/imports';
import type { ImportKind, ImportReport } from '@rare/core/contract/imports';
import { Argument } from 'commander';
import { OperatorError } from '../config/env';
import { importFiles } from '../modules/imports/imports.service';
import type { AddCommand } from './terminal';

const PRINT_EVERY_MS = 1000;

const figure = (count: number): string => count.toLocaleString('en');

function progressLine({ status, total, counts }: ImportReport): string {
  return status === 'checking'
    ? `Checking: ${figure(total)} rows`
    : `Working: ${figure(rowsDone(counts))} of ${figure(total)} rows`;
}

function reportLines({ counts, refusals, dryRun }: ImportReport): string[] {
  const unlisted = counts.refused - refusals.length;
  const figures = Object.entries(counts).map(([name, count]) => `${figure(count)} ${name}`);
  return [
    ...refusals.map((refusal) => `Refused ${describeImportProblem(refusal, 'en')}`),
    ...(unlisted > 0 ? [`Refused ${figure(unlisted)} more.`] : []),
    `${figures.join(', ')}.`,
    ...(dryRun ? ['This was a dry run: nothing was changed.'] : []),
  ];
}

export const addImportCommand: AddCommand = (program, terminal) => {
  program
    .command('import')
    .description('import catalogues, trials or news sources from files')
    .addArgument(new Argument('<kind>').choices(importKind.options))
    .argument('<files...>')
    .option('--dry-run', 'report what would change, and change nothing')
    .action(async (kind: ImportKind, files: string[], { dryRun }: { dryRun?: boolean }) => {
      let printedAt = performance.now();
      const onProgress = (progress: ImportReport): void => {
        if (performance.now() - printedAt < PRINT_EVERY_MS) return;
        printedAt = performance.now();
        terminal.print(progressLine(progress));
      };
      const ctx = await terminal.context();
      const paths = files.map((file) => terminal.resolve(file));
      const report = await importFiles(ctx, kind, paths, { dryRun, onProgress });
      if (report.failure) {
        const untouched = report.dryRun || rowsDone(report.counts) === 0;
        const reason = describeImportProblem(report.failure, 'en');
        throw new OperatorError(untouched ? `${reason}\nNothing was changed.` : reason);
      }
      for (const line of reportLines(report)) terminal.print(line);
    });
};

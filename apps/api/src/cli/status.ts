import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { serverStatus, type FailingTask, type GoodBackup } from '../modules/system/status.service';
import { counted, summary } from './backup';
import type { AddCommand } from './terminal';

function backupLine(backup: GoodBackup | null, now: Date): string {
  if (!backup) return 'Last good backup: none. Make one with `rare-community backup FILE`.';
  const age = formatDistanceStrict(backup.createdAt, now, { addSuffix: true });
  return `Last good backup: ${backup.createdAt} (${age}), ${summary(backup)}, to ${backup.file}.`;
}

const taskLine = ({ name, waiting, failures, nextTryAt }: FailingTask): string =>
  `  ${name}: ${waiting} waiting, after ${counted(failures, 'failure')}. Next try at ${nextTryAt}.`;

export const addStatusCommand: AddCommand = (program, terminal) => {
  program
    .command('status')
    .description('show the last good backup, the free disk and any failing task')
    .action(async () => {
      const ctx = await terminal.context();
      const { lastBackup, freeMegabytes, failingTasks } = await serverStatus(ctx);
      const lines = [
        backupLine(lastBackup, ctx.now()),
        `Free disk: ${freeMegabytes.toLocaleString('en')} MB, for ${ctx.config.DATA_DIR}.`,
        failingTasks.length > 0
          ? 'Failing tasks (the server’s log says why):'
          : 'Failing tasks: none.',
        ...failingTasks.map(taskLine),
      ];
      for (const line of lines) terminal.print(line);
    });
};

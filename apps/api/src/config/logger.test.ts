import { existsSync, openSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { readConfig } from './env';
import { createLogger, logOutput } from './logger';

test.skipIf(!existsSync('/dev/full'))('a log on a full disk does not end the process', async () => {
  const output = logOutput(openSync('/dev/full', 'w'));
  const log = createLogger(readConfig({}), output);
  // The first failure has this test as a listener. The second has only the logger's own.
  log.info('first');
  const failure = () => new Promise((resolve) => output.once('error', resolve));
  expect((await failure()).code).toBe('ENOSPC');
  // A line that finds no room in memory is dropped, and what waits is tried again.
  const dropped = vi.fn();
  output.on('drop', dropped);
  log.info('x'.repeat(17_000_000));
  expect(dropped).toHaveBeenCalledOnce();
  expect((await failure()).code).toBe('ENOSPC');
  expect(() => output.emit('error', new Error())).not.toThrow();
  output.flushSync = () => undefined;
  output.destroy();
});

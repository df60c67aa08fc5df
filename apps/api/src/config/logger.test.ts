import { existsSync, openSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readConfig } from './env';
import { createLogger, logOutput } from './logger';

test.skipIf(!existsSync('/dev/full'))('a log on a full disk does not end the process', async () => {
  const output = logOutput(openSync('/dev/full', 'w'));
  const log = createLogger(readConfig({}), output);
  // The first failure has this test as a listener. The second has only the logger's own.
  log.info('first');
  expect((await new Promise((resolve) => output.once('error', resolve))).code).toBe('ENOSPC');
  expect(() => output.emit('error', new Error())).not.toThrow();
  output.flushSync = () => undefined;
  output.destroy();
});

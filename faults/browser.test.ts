import { expect, test } from 'vitest';
import { bin, run } from '../scripts/lib/shell.js';
import { startPostgres } from './support/postgres';
import { startSeaweed } from './support/seaweed';

const [s3, postgres] = await Promise.all([startSeaweed(), startPostgres()]);

test('the browser tests pass on two processes, with images in S3', async () => {
  const env = { E2E_CLUSTER: '1', TEST_DATABASE_URL: postgres.url, TEST_S3_URL: s3.url };
  await expect(run(...bin('playwright', ['test']), { env })).resolves.toBeUndefined();
});

import { randomUUID } from 'node:crypto';
import { createPostgresDatabase } from '../../apps/api/src/testing/test-database';
import { freePort } from './ports';
import { startProxy } from './proxy';
import { startServer } from './server';

function splitAtFirstRequest(output: string) {
  const at = output.search(/^.*"msg":"request"/m);
  return at < 0 ? [output, ''] : [output.slice(0, at), output.slice(at)];
}

/**
 * Two servers behind a round-robin proxy, in the shape of one. They share a new database at
 * TEST_DATABASE_URL and the bucket at TEST_S3_URL, and no folder.
 */
export async function startCluster(settings: Record<string, string> = {}, args: string[] = []) {
  const database = await createPostgresDatabase();
  const ports = [await freePort(), await freePort()];
  const proxy = await startProxy(ports);
  const shared = {
    DATABASE_URL: database.url,
    S3_URL: process.env.TEST_S3_URL!,
    TOKEN_SECRET: randomUUID(),
    PUBLIC_URL: proxy.url,
    TRUST_PROXY: '1',
    ...settings,
  };
  const first = await startServer({ ...shared, PORT: String(ports[0]) }, args);
  const second = await startServer({ ...shared, PORT: String(ports[1]) });
  return {
    ...second,
    // As one server prints: greetings, then requests. The later first-editor link is the live one.
    output() {
      const halves = [second, first].map((server) => splitAtFirstRequest(server.output()));
      return [0, 1].flatMap((half) => halves.map((output) => output[half])).join('');
    },
    async stop() {
      proxy.stop();
      await Promise.all([first.stop(), second.stop()]);
      await database.drop();
    },
  };
}

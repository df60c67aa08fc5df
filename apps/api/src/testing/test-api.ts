import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createClient } from '@rare/core/contract/client';
import { ApiError } from '@rare/core/contract/errors';
import { nameKey } from '@rare/core/rules/text/text';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { readConfig, type Config } from '../config/env';
import { createLogger } from '../config/logger';
import { isoNow } from '../context';
import type { Driver } from '../db/driver';
import { openPostgres } from '../db/postgres';
import { users } from '../modules/accounts/accounts.tables';
import { accessTokenFor, startSession, viewerOfToken } from '../modules/accounts/sessions.service';
import { diseaseIdOf } from '../modules/diseases/diseases.service';
import { openContext } from '../open-context';
import { listen } from '../server';
import { runDueTasks } from '../services/tasks';
import { createPostgresDatabase, openScratchDriver, POSTGRES_URL } from './test-database';

export const FABRY = diseaseIdOf('324');
export const POMPE = diseaseIdOf('365');
export const ALS = diseaseIdOf('803');
export const DUCHENNE = diseaseIdOf('98896');
export const SMA = diseaseIdOf('70');
export const SMA_TYPE_1 = diseaseIdOf('83330');

/** The refusal that a call ends in, as `{status, code, fields}`. */
export async function refusal(call: Promise<unknown>) {
  const error = await call.then(
    () => new Error('The call succeeded.'),
    (reason) => reason,
  );
  if (!(error instanceof ApiError)) throw error;
  return { status: error.status, code: error.code, fields: error.fields };
}

function createClock() {
  let time = Date.parse('2027-01-06T03:00:00Z');
  return {
    now: () => new Date(time),
    set: (iso: string) => void (time = Date.parse(iso)),
    advance: (ms: number) => void (time += ms),
  };
}

/**
 * A real server on real SQL for one test file: `const api = await startTestApi()` at its top.
 * Its clock stands still, and queued tasks run only on `runTasks()`.
 */
export async function startTestApi(
  env: Record<string, string> = {},
  beforeStart?: (config: Config, driver: Driver) => Promise<unknown>,
) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'rare-test-'));
  const database = POSTGRES_URL ? await createPostgresDatabase() : undefined;
  const config = readConfig({
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    GENE_API_URL: 'http://127.0.0.1:9/',
    RATE_LIMIT_SCALE: '1000',
    ...env,
  });
  const clock = createClock();
  const logs: string[] = [];
  const write = (line: string) => {
    logs.push(line);
    if (JSON.parse(line).level >= 50) process.stderr.write(line);
  };
  const log = createLogger(config, { write });
  const driver = database ? openPostgres(database.url, log) : await openScratchDriver();
  await beforeStart?.(config, driver);
  const ctx = await openContext(config, { driver, log, now: clock.now });
  const stop = await listen(ctx);
  const url = `http://127.0.0.1:${config.PORT}`;
  const sockets: ReturnType<typeof io>[] = [];

  afterAll(async () => {
    for (const socket of sockets) socket.close();
    await stop();
    await ctx.driver.close();
    await database?.drop();
    rmSync(dataDir, { recursive: true, force: true });
  });

  /** `call` is the typed client; `http()` is supertest, for requests that break the contract. */
  function caller(token: () => string | undefined) {
    const authorization = (): Record<string, string> =>
      token() ? { Authorization: `Bearer ${token()}` } : {};
    return {
      token,
      call: createClient(({ route, url: address, headers, body }) =>
        fetch(url + address, {
          method: route.method,
          headers: { ...headers, ...authorization() },
          body,
        }),
      ),
      http: () => supertest.agent(url).set(authorization()),
      socket: () =>
        new Promise<ReturnType<typeof io>>((resolve, reject) => {
          const options = { auth: { token: token() }, transports: ['websocket'], forceNew: true };
          const socket = io(url, { ...options, path: '/api/socket', reconnection: false });
          sockets.push(socket);
          socket.once('connect', () => resolve(socket)).once('connect_error', reject);
        }),
    };
  }

  /** A signed-in member with Fabry disease, unless told otherwise. Their token never expires. */
  async function member(overrides: Partial<typeof users.$inferInsert> = {}) {
    const { id = randomUUID(), nickname = `m${id.slice(0, 13)}` } = overrides;
    await ctx.db.insert(users).values({
      id,
      email: `${id}@test.example`,
      passwordHash: '',
      recoveryHash: '',
      nickname,
      nicknameKey: nickname && nameKey(nickname),
      diseaseIds: [FABRY],
      consentAt: isoNow(ctx),
      locale: 'en',
      createdAt: isoNow(ctx),
      ...overrides,
    });
    const viewer = await viewerOfToken(ctx, (await startSession(ctx, id, '')).accessToken);
    return { id, nickname, viewer, ...caller(() => accessTokenFor(ctx, viewer.sessionId)) };
  }

  return {
    ctx,
    url,
    clock,
    logs,
    guest: caller(() => undefined),
    withToken: (token: string) => caller(() => token),
    member,
    editor: () => member({ role: 'editor' }),
    runTasks: () => runDueTasks(ctx),
  };
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;
export type TestMember = Awaited<ReturnType<TestApi['member']>>;

import { readdirSync } from 'node:fs';
import { systemRoutes } from '@rare/core/contract/system';
import { expect, test } from 'vitest';
import { packageFile } from '../../config/paths';
import { startTestApi } from '../../testing/test-api';

const api = await startTestApi();
const served = api.ctx.modules.flatMap(({ handlers }) => handlers.map(({ route }) => route));
const nameOf = (route) => `${route.method} ${route.path}`;

test('every route of the contract is served, once', async () => {
  const folder = packageFile('packages/core/src/contract');
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const sources = files.filter((file) => /(?<!\.test)\.ts$/.test(file));
  const contracts = await Promise.all(sources.map((file) => import(`${folder}/${file}`)));
  const declared = contracts
    .flatMap((contract) => Object.entries(contract))
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes));
  expect(served.map(nameOf).sort()).toEqual([...new Set(declared.map(nameOf))].sort());
});

test('OpenAPI describes every route with its access rule', async () => {
  const { paths } = await api.guest.call(systemRoutes.openApi);
  for (const route of served) {
    const operation = paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
    expect(operation['x-access']).toBe(route.access);
  }
});

test('an unknown route is a JSON 404, and its address is not logged', async () => {
  const reply = await api.guest.http().get('/api/nothing?q=secret');
  expect([reply.status, reply.body.error.code]).toEqual([404, 'not_found']);
  expect((await api.guest.call(systemRoutes.health)).status).toBe('ok');
  expect(api.logs.join('')).not.toContain('secret');
});

test('only a large reply is compressed, and only for a client that accepts it', async () => {
  const get = (path: string, accepted: string) =>
    api.guest.http().get(path).set('Accept-Encoding', accepted).expect(200);
  const packed = await get('/api/openapi.json', 'gzip');
  const plain = await get('/api/openapi.json', 'identity');
  expect(packed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(packed.body).toEqual(plain.body);
  expect((await get('/api/health', 'gzip')).headers['content-encoding']).toBeUndefined();
});

test('a browser may neither run, frame nor store a reply', async () => {
  expect((await api.guest.http().get('/api/health')).headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

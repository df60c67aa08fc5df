import { readdirSync, readFileSync } from 'node:fs';
import type { BrowserContext } from '@playwright/test';

const SERVER = new URL('../../dist/server/', import.meta.url);
const GREETING =
  /^(Rare Disease Patient Community is at \S+|There is no editor yet\. .*| {2}\S+\/first-editor\/\S+)$/;

const ONE_TIME_LINK = /\/(reset|confirm-email|first-editor)\//;

let source: string | undefined;
const verdicts = new Map<unknown, boolean>();

/** Whether the server's code spells this text out, so that no request can have supplied it. */
function isInSource(value: unknown) {
  source ??= readdirSync(SERVER)
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(new URL(name, SERVER), 'utf8'))
    .join('');
  if (!verdicts.has(value)) verdicts.set(value, source.includes(JSON.stringify(value)));
  return verdicts.get(value);
}

const isName = (value: unknown) => /^\w{1,63}$/.test(String(value));

/** Every field that a log line may have, with what it may hold. */
const FIELDS: Record<string, (value: never) => boolean | undefined> = {
  ...Object.fromEntries(['level', 'time', 'status', 'ms'].map((name) => [name, Number.isInteger])),
  ...Object.fromEntries(
    ['msg', 'method', 'route', 'task', 'kind'].map((name) => [name, isInSource]),
  ),
  ...Object.fromEntries(['type', 'code', 'constraint'].map((name) => [name, isName])),
  stack: (lines: string[] | null) => (lines ?? []).every((line) => /^ +at /.test(line)),
  err: isAllowed,
  cause: isAllowed,
};

function isAllowed(entry: object): boolean {
  return Object.entries(entry).every(([name, value]) => FIELDS[name]?.(value as never));
}

/** The whole lines of a server's output that are not on the allow-list. */
export function strayOutput(output: string) {
  const lines = output.split('\n').slice(0, -1);
  // What is printed before any request, such as the demo's accounts, is for the operator.
  const busyFrom = lines.findIndex((line) => line.includes('"msg":"request"'));
  return lines.filter((line, at) => {
    if (line.startsWith('{')) return !isAllowed(JSON.parse(line));
    return busyFrom >= 0 && at > busyFrom && !GREETING.test(line);
  });
}

/** Adds to `leaks` any request to another host, token in a Referer or content-policy violation. */
export function watchForLeaks(context: BrowserContext, origin: string, leaks: string[]) {
  const { host } = new URL(origin);
  const check = (address: string) => {
    if (/^(http|ws)/.test(address) && new URL(address).host !== host) leaks.push(address);
  };
  context.on('request', (request) => {
    check(request.url());
    const { referer } = request.headers();
    if (ONE_TIME_LINK.test(referer ?? '')) leaks.push(`Referer ${referer} on ${request.url()}`);
  });
  context.on('page', (page) => page.on('websocket', (socket) => check(socket.url())));
  context.on('console', (message) => {
    if (/Content.Security.Policy/i.test(message.text())) leaks.push(message.text());
  });
}

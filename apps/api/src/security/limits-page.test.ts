import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { packageFile } from '../config/paths';
import { BYTES_PER_VALUE, MAX_JSON_DEPTH } from '../middleware/json-bounds';
import { DEFAULT_MAX_BODY_BYTES } from '../middleware/read-body';
import { modules } from '../modules';
import { GUESSES } from '../modules/accounts/passwords.service';
import { GUESTS_LIMIT, OVERALL_LIMIT } from '../services/rate-limit';

const PERIODS = { 60: 'a minute', 600: 'in 10 minutes', 3600: 'an hour', 86_400: 'a day' };
const count = (number: number) => number.toLocaleString('en');
const rate = ({ requests, seconds }) => `${count(requests)} ${PERIODS[seconds]}`;
const size = (bytes: number) =>
  bytes % 2 ** 20 ? `${count(bytes)} bytes` : `${bytes / 2 ** 20} MB`;

const routes = modules.flatMap(({ handlers }) => handlers.map(({ route }) => route));

/** A row for each value that some routes have. */
function rowsBy(limit: string, valueOf: (route) => string | undefined) {
  const values = [...new Set(routes.map(valueOf))].filter(Boolean);
  const namesWith = (value) =>
    routes
      .filter((route) => valueOf(route) === value)
      .map(({ method, path }) => `\`${method} ${path}\``);
  return values.map((value) => `${limit} | ${value} | ${namesWith(value).sort().join(', ')}`);
}

test('the privacy page gives the sizes and rates that the code has', () => {
  const rows = [
    `JSON body | ${count(DEFAULT_MAX_BODY_BYTES)} bytes | Routes with no other limit`,
    ...rowsBy('JSON body', ({ maxBodyBytes }) => maxBodyBytes && size(maxBodyBytes)),
    `JSON nesting | ${MAX_JSON_DEPTH} levels | Every body`,
    `JSON values | 1 for each ${BYTES_PER_VALUE} bytes allowed | Every body`,
    ...rowsBy('Upload', ({ upload }) => upload && size(upload.maxBytes)),
    `Rate | ${rate(OVERALL_LIMIT)} | Overall: every request and room join of an account`,
    `Rate | ${rate(GUESTS_LIMIT)} | Overall, for the guests at one address`,
    `Rate | ${rate(GUESSES)} | Passwords tried for one e-mail from one address`,
    ...rowsBy('Rate', ({ rateLimit }) => rateLimit && rate(rateLimit)),
  ];
  const page = readFileSync(packageFile('docs/privacy-and-security.md'), 'utf8');
  const written = [...page.replace(/ +/g, ' ').matchAll(/^\| ((?:JSON|Upload|Rate).*) \|$/gm)];
  expect(written.map(([, row]) => row).sort()).toEqual(rows.sort());
});

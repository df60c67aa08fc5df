import { BYTES_PER_VALUE, MAX_JSON_DEPTH } from '../../apps/api/src/middleware/json-bounds';
import { DEFAULT_MAX_BODY_BYTES } from '../../apps/api/src/middleware/read-body';
import { modules } from '../../apps/api/src/modules';
import { GUESSES } from '../../apps/api/src/modules/accounts/passwords.service';
import { GUESTS_LIMIT, OVERALL_LIMIT } from '../../apps/api/src/services/rate-limit';

const PERIODS = { 60: 'a minute', 600: 'in 10 minutes', 3600: 'an hour', 86_400: 'a day' };
const count = (number) => number.toLocaleString('en');
const rate = ({ requests, seconds }) => `${count(requests)} ${PERIODS[seconds]}`;
const size = (bytes) => (bytes % 2 ** 20 ? `${count(bytes)} bytes` : `${bytes / 2 ** 20} MB`);

const figureOf = (value) => parseInt(value.replaceAll(',', ''), 10);
const byFigure = (a, b) => figureOf(a) - figureOf(b) || a.localeCompare(b, 'en');

const routes = modules.flatMap(({ handlers }) => handlers.map(({ route }) => route));

/** A row for each value that some routes have. */
function rowsBy(limit, valueOf) {
  const values = [...new Set(routes.map(valueOf))].filter(Boolean).sort(byFigure);
  const namesWith = (value) =>
    routes
      .filter((route) => valueOf(route) === value)
      .map(({ method, path }) => `\`${method} ${path}\``);
  return values.map((value) => `${limit} | ${value} | ${namesWith(value).sort().join(', ')}`);
}

/** The page of request sizes and rates, from the routes' own declarations. */
export function limitsPage() {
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
  return [
    '# Request limits',
    'A request past one of these is refused at once. [Privacy and security](privacy-and-security.md) says how they are counted.',
    ['Limit | Value | Applies to', '- | - | -', ...rows].map((row) => `| ${row} |`).join('\n'),
  ];
}

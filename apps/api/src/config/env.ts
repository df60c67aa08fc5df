import { homedir } from 'node:os';
import path from 'node:path';
import * as z from 'zod';

export const MIN_SECRET_LENGTH = 32;

const S3_FORM = /^https?:\/\/[^:/@]+:([^/@%]|%[0-7][\da-f])+@[^/]+\/[\w.-]+\/?(\?region=[\w-]+)?$/i;
const S3_HINT =
  'Write it as https://KEY:SECRET@host/bucket, with / @ % in the secret as %2F %40 %25';

const settings = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default(path.join(homedir(), '.rare-community'))
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  /** The address at which members reach the app, for links in mail and on the command line. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** How many reverse proxies stand in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  TOKEN_SECRET: z.string().min(MIN_SECRET_LENGTH).optional(),
  GENE_API_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://api.platform.opentargets.org/api/v4/graphql'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'Write it as an address, or as Name <address>').optional(),
  /** `https://KEY:SECRET@host/bucket`. Without it, files are kept in DATA_DIR. */
  S3_URL: z.url({ error: S3_HINT, abort: true }).regex(S3_FORM, S3_HINT).optional(),
  /** What one account may hold in photos, posts, comments and shares. */
  ACCOUNT_QUOTA_MB: z.coerce.number().positive().default(1024),
  /** The phone app that this site's links may open, and who signs it. */
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'Write it as org.example.community')
    .default('org.rarecommunity.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'It is 10 capital letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .split(',')
        .map((one) => one.trim()),
    )
    .refine(
      (all) => all.every((one) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(one)),
      'Write each as 32 pairs such as 14:6D:…, with commas between several',
    )
    .optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof settings>;

/** A problem that the operator can fix. It is printed as its message alone, with no stack. */
export class OperatorError extends Error {}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new OperatorError(`These settings are not valid:\n${lines.join('\n')}`);
}

/** The full address of an app path. */
export function publicLink(config: Config, appPath: string): string {
  return new URL(appPath, config.PUBLIC_URL ?? `http://localhost:${config.PORT}`).href;
}

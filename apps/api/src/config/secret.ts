import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Config } from './env';

/** The key that signs tokens: from TOKEN_SECRET, or made at first start and kept in DATA_DIR. */
export function loadTokenKey(config: Config): KeyObject {
  if (config.TOKEN_SECRET) return createSecretKey(config.TOKEN_SECRET, 'utf8');
  const file = path.join(config.DATA_DIR, 'token-secret');
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
  }
  return createSecretKey(readFileSync(file));
}

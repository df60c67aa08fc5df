import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import path from 'node:path';
import { readOrCreate } from './disk';
import { MIN_SECRET_LENGTH, OperatorError, type Config } from './env';

/** The key that signs tokens: from TOKEN_SECRET, or made at first start and kept in DATA_DIR. */
export function loadTokenKey(config: Config): KeyObject {
  const file = path.join(config.DATA_DIR, 'token-secret');
  const secret = config.TOKEN_SECRET ?? readOrCreate(file, randomBytes(48).toString('base64url'));
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new OperatorError(`${file} is cut short. Remove it, and a new secret is made.`);
  }
  return createSecretKey(secret, 'utf8');
}

import { createHash, randomBytes, randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import { errors } from '@rare/core/contract/errors';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';

/** Hashing runs off the main thread, and leaves cores free for other requests. */
const hashing = pLimit(Math.max(1, Math.min(2, Math.floor(availableParallelism() / 4))));

/** Without the letters that are mistaken for digits. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const COMMON_PASSWORDS = new Set(dictionary.passwords);

let decoyHash: Promise<string> | undefined;

function isCommon(password: string): boolean {
  const lower = password.toLowerCase();
  const withoutTail = lower.replace(/(1|12|123|1234|12345|123456)?[!.]*$/, '');
  return (
    new Set(lower).size < 4 || COMMON_PASSWORDS.has(lower) || COMMON_PASSWORDS.has(withoutTail)
  );
}

/** Hashes with argon2id, refusing a password that guessers try first. */
export async function hashNewPassword(password: string): Promise<string> {
  if (isCommon(password)) throw errors.invalid_input({ password: 'common_password' });
  return hashing(() => hash(password));
}

/** Takes as long when there is no account, so that timing reveals none. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  const against = stored ?? (await (decoyHash ??= hash(randomSecret())));
  return hashing(() => verify(against, password));
}

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For secrets that are random, and so need no slow hash. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function newRecoveryCode(): string {
  const letter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: 4 }, () => Array.from({ length: 4 }, letter).join('')).join('-');
}

/** The code may be typed in any case, with or without its dashes. */
export function recoveryDigest(code: string): string {
  return digest(code.toUpperCase().replace(/[^0-9A-Z]/g, ''));
}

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

function isCommon(password: string): boolean {
  const lower = password.toLowerCase();
  const withoutTail = lower.replace(/(1|12|123|1234|12345|123456)?[!.]*$/, '');
  return (
    new Set(lower).size < 4 || COMMON_PASSWORDS.has(lower) || COMMON_PASSWORDS.has(withoutTail)
  );
}

/** Refuses a password that guessers try first. */
export function requireUncommon(password: string): void {
  if (isCommon(password)) throw errors.invalid_input({ password: 'common_password' });
}

/** Sign-in compares whole hashes, so these stay as they are whatever the library's defaults become. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Hashes with argon2id, under a random salt unless it is given one. */
export function hashPassword(password: string, salt?: Buffer): Promise<string> {
  return hashing(() => hash(password, { ...COST, salt }));
}

export function passwordMatches(stored: string, password: string): Promise<boolean> {
  return hashing(() => verify(stored, password));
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

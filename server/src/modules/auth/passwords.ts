import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { createFieldError } from '../../errors.js';

const commonPasswords = new Set(dictionary['passwords-common']);

/** Uses argon2id. Normalizing makes a password match whichever keyboard composed its accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

/** Hashes a password that a user has just chosen, refusing a common or trivial one. */
export async function hashNewPassword(password: string, email: string): Promise<string> {
  const foldedPassword = password.normalize('NFKC').toLowerCase();
  const isOneCharacter = new Set(foldedPassword).size === 1;
  if (commonPasswords.has(foldedPassword) || isOneCharacter || foldedPassword === email) {
    throw createFieldError('password', 'password_too_common', 'password is easy to guess');
  }
  return hashPassword(password);
}

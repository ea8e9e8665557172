import { hash, verify } from '@node-rs/argon2';

/** Uses argon2id. Normalizing makes a password match whichever keyboard composed its accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}

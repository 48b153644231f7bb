import { hash, randomBytes } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For tokens and codes, which are random. Passwords use argon2id. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

import { hash, randomBytes, randomInt } from 'node:crypto';

const SECRET_BYTES = 32;

export function randomSecret(): string {
  return randomBytes(SECRET_BYTES).toString('base64url');
}

export function randomCode(alphabet: string, length: number): string {
  const pick = (): string => alphabet.charAt(randomInt(alphabet.length));
  return Array.from({ length }, pick).join('');
}

/** What is stored in place of a random secret. Passwords need a slower hash. */
export function fingerprint(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

import { hash, verify } from '@node-rs/argon2';

/** Keyboards spell an accented letter in more than one way. */
const normalise = (password: string): string => password.normalize('NFKC');

/** Argon2id, at the library's default cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalise(password));
}

/** Takes as long without a hash, so that the time taken reveals no account. */
export async function isRightPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalise(password));
  await hashPassword(password);
  return false;
}

import { resolve } from 'node:path';
import { InvalidArgumentError } from 'commander';

/** npm runs scripts in the project's root, but paths are typed where the user is. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function typedNumber(text: string): number {
  const number = Number(text);
  if (text.trim() && Number.isFinite(number)) return number;
  throw new InvalidArgumentError('Give a number.');
}

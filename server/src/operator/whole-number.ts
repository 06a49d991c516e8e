import { InvalidArgumentError } from 'commander';

export function wholeNumber(argument: string): number {
  if (/^[1-9]\d{0,8}$/.test(argument)) return Number(argument);
  throw new InvalidArgumentError('Give a whole number above zero.');
}

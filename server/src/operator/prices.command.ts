import { Command } from 'commander';

export function pricesCommand(): Command {
  return new Command('prices').description('day-ahead prices');
}

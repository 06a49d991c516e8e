import { Command } from 'commander';
import { gatewaysCommand } from './gateways.command.ts';
import { postcodesCommand } from './postcodes.command.ts';
import { pricesCommand } from './prices.command.ts';
import { ticketsCommand } from './tickets.command.ts';

export function operatorCommand(): Command {
  return new Command('npm run operator --')
    .description("Noonwatt's command line. It needs DATABASE_URL.")
    .addCommand(gatewaysCommand())
    .addCommand(pricesCommand())
    .addCommand(postcodesCommand())
    .addCommand(ticketsCommand());
}

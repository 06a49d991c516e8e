import { Command } from 'commander';
import { explainFailure } from '../logging/explain-failure.ts';
import { gatewaysCommand } from './gateways.command.ts';
import { postcodesCommand } from './postcodes.command.ts';
import { pricesCommand } from './prices.command.ts';
import { ticketsCommand } from './tickets.command.ts';

// npm runs scripts in the project's root, but paths are typed where the user is.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  await new Command('npm run operator --')
    .description("Noonwatt's command line. It needs DATABASE_URL.")
    .addCommand(gatewaysCommand())
    .addCommand(pricesCommand())
    .addCommand(postcodesCommand())
    .addCommand(ticketsCommand())
    .parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exitCode = 1;
}

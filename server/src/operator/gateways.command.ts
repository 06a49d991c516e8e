import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import { GatewayFleet, type GatewayLabel } from '../gateways/gateway-fleet.ts';
import { GatewaysModule } from '../gateways/gateways.module.ts';
import { svgLabel, terminalLabel } from './gateway-label.ts';
import { wholeNumber } from './whole-number.ts';
import { withServices } from './with-services.ts';

interface Output {
  json?: boolean;
  labels?: string;
}

const JSON_OPTION = ['--json', 'print JSON'] as const;
const LABELS_OPTION = [
  '--labels <folder>',
  'also save labels to print, as SVG',
] as const;

async function withFleet(
  { labels }: Output,
  work: (fleet: GatewayFleet) => Promise<void>,
): Promise<void> {
  if (labels) await mkdir(labels, { recursive: true });
  await withServices({ imports: [GatewaysModule] }, services =>
    work(services.get(GatewayFleet)),
  );
}

async function show(
  gateway: GatewayLabel,
  { json, labels }: Output,
): Promise<void> {
  if (json) {
    console.log(JSON.stringify(gateway));
  } else {
    for (const [field, value] of Object.entries(gateway)) {
      console.log(`${field.padEnd(12)} ${value}`);
    }
    console.log(await terminalLabel(gateway));
  }
  if (labels) {
    await writeFile(
      join(labels, `${gateway.serial}.svg`),
      await svgLabel(gateway),
    );
  }
}

function add(options: Output & { count: number }): Promise<void> {
  return withFleet(options, async fleet => {
    for (let added = 0; added < options.count; added++) {
      await show(await fleet.add(), options);
    }
  });
}

function list(output: Output): Promise<void> {
  return withFleet(output, async fleet => {
    const gateways = await fleet.list();
    if (output.json) console.log(JSON.stringify(gateways));
    else if (gateways.length === 0) console.log('There are no gateways yet.');
    else console.table(gateways);
  });
}

function release(serial: string, output: Output): Promise<void> {
  return withFleet(output, async fleet =>
    show(await fleet.release(serial), output),
  );
}

function replaceSecret(serial: string, output: Output): Promise<void> {
  return withFleet(output, async fleet =>
    show(await fleet.replaceSecret(serial), output),
  );
}

export function gatewaysCommand(): Command {
  const gateways = new Command('gateways').description('the stock of gateways');
  gateways
    .command('add')
    .description('register a gateway; its secret is shown only now')
    .option('--count <number>', 'how many', wholeNumber, 1)
    .option(...JSON_OPTION)
    .option(...LABELS_OPTION)
    .action(add);
  gateways
    .command('list')
    .description('show every gateway and its state')
    .option(...JSON_OPTION)
    .action(list);
  gateways
    .command('release <serial>')
    .description('free a gateway under a new code; its site keeps its history')
    .option(...JSON_OPTION)
    .option(...LABELS_OPTION)
    .action(release);
  gateways
    .command('replace-secret <serial>')
    .description("revoke a gateway's secret and give it a new one")
    .option(...JSON_OPTION)
    .action(replaceSecret);
  return gateways;
}

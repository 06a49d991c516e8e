import { Command } from 'commander';
import { createServer } from 'vite';
import { typedNumber, typedPath } from '../command-line.ts';
import { LOGINS } from '../demo/sample-data.ts';
import { fromRoot } from '../project-root.ts';
import { panelPlugin } from './panel-plugin.ts';
import { checkPort, openDatabase, readRecording } from './preflight.ts';
import { runDemo } from './run-demo.ts';

interface Options {
  replay?: string;
  reset: boolean;
  port: number;
  apiPort: number;
  database: string;
}

const { replay, reset, port, apiPort, database } = new Command('npm run dev --')
  .description('Runs the server, simulated sites and the app in a browser.')
  .option('--replay <file>', 'add a site that plays this CSV file', typedPath)
  .option('--reset', 'throw the kept demo data away first', false)
  .option('--port <number>', "the browser app's port", typedNumber, 5173)
  .option('--api-port <number>', "the server's port", typedNumber, 3000)
  .option('--database <name>', 'where the demo data is kept', 'noonwatt_dev')
  .parse()
  .opts<Options>();

// Gateways, mail and Vite live in this process, and its exit ends the server's.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

await checkPort(port, '--port');
await checkPort(apiPort, '--api-port');
const recording = replay ? await readRecording(replay) : undefined;
const databaseUrl = await openDatabase(database, reset);

console.log('Bringing the demo up to date…');
const starting = runDemo({ databaseUrl, apiPort, recording });
const web = await createServer({
  configFile: fromRoot('dev/vite.config.ts'),
  plugins: [panelPlugin(starting)],
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '/v1': `http://127.0.0.1:${apiPort}` },
    warmup: { clientFiles: ['./main.tsx', './BrowserApp.tsx'] },
  },
});
await starting;
await web.listen();

const logins = Object.values(LOGINS).map(
  ({ role, email, password }) =>
    `  ${role.padEnd(18)}${email.padEnd(22)}${password}`,
);
console.log(`
Noonwatt is ready. Ctrl-C stops it.

  App               http://localhost:${port}
  Server            http://localhost:${apiPort}

${logins.join('\n')}
`);

import { createReadStream } from 'node:fs';
import { access } from 'node:fs/promises';
import { basename } from 'node:path';
import { readEnergyFile } from '@noonwatt/server/tables/index';
import type { Recording } from '../demo/open-demo.ts';
import {
  createDatabase,
  databaseUrl,
  dropDatabase,
} from '../harness/databases.ts';
import { isPortFree } from '../server-process.ts';

// Each check gets what the demo needs, or ends it with one sentence of advice.

function giveUp(advice: string): never {
  console.error(advice);
  process.exit(1);
}

export async function checkPort(port: number, option: string): Promise<void> {
  if (await isPortFree(port)) return;
  giveUp(
    `Port ${port} is not free: stop what uses it, or run \`npm run dev -- ${option} ${port + 1}\`.`,
  );
}

export function openDatabase(name: string, reset: boolean): Promise<string> {
  const { host } = new URL(databaseUrl(name));
  return (reset ? dropDatabase(name) : Promise.resolve())
    .then(() => createDatabase(name))
    .catch((error: NodeJS.ErrnoException) =>
      giveUp(
        error.code === 'ECONNREFUSED'
          ? `PostgreSQL does not answer at ${host}: start it, or set DATABASE_URL to one that runs.`
          : `PostgreSQL at ${host} cannot be used (${error.message}): set DATABASE_URL to postgres://USER:PASSWORD@${host}, for a user who may create databases.`,
      ),
    );
}

export async function readRecording(path: string): Promise<Recording> {
  await access(path).catch(() =>
    giveUp(`There is no file ${path}: check the path after --replay.`),
  );
  const fileName = basename(path);
  const { readings } = await readEnergyFile(createReadStream(path), {
    timezone: 'UTC',
  }).catch((error: Error) =>
    giveUp(`${fileName} cannot be replayed. ${error.message}`),
  );
  return { fileName, readings };
}

import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromRoot } from './project-root.ts';

const HOST = '127.0.0.1';
const HEALTH_POLL_MS = 50;
/** The system hands out none of these, so one stays free while a server starts. */
const UNASSIGNED_PORTS = [20_000, 32_000] as const;

/** Node's arguments for each way to run the server. */
export const BUILT_SERVER = ['server/dist/main.js'];
export const SERVER_FROM_SOURCE = [
  '--conditions=source',
  '--import=@swc-node/register/esm-register',
  'server/src/main.ts',
];

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Resolves once the process is gone. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function isPortFree(port: number): Promise<boolean> {
  const probe = createServer();
  try {
    await once(probe.listen(port, HOST), 'listening');
  } catch {
    return false;
  }
  await once(probe.close(), 'close');
  return true;
}

export async function freePort(): Promise<number> {
  const port = randomInt(...UNASSIGNED_PORTS);
  return (await isPortFree(port)) ? port : freePort();
}

/** Runs the server as a child that ends with this process, and waits for it. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
  wantedPort?: number,
): Promise<ServerProcess> {
  const port = wantedPort ?? (await freePort());
  if (!(await isPortFree(port))) throw new Error(`Port ${port} is not free.`);
  const url = `http://${HOST}:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: fromRoot(),
    env: { ...process.env, ...environment, HOST, PORT: String(port) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const kill = (): boolean => child.kill();
  process.on('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));

  const { pid = NaN } = child;
  while (!(await isHealthy(url))) {
    if ((child.exitCode ?? child.signalCode) !== null) {
      throw new Error('The server did not start.');
    }
    await sleep(HEALTH_POLL_MS);
  }
  return {
    url,
    port,
    pid,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`, { method: 'HEAD' }).then(
    response => response.ok,
    () => false,
  );
}

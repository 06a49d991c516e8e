import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromRoot } from './project-root.ts';

const HOST = '127.0.0.1';
const HEALTH_POLL_MS = 50;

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

/** Any free port, or the one asked for. Rejects if that one is taken. */
export async function freePort(wanted = 0): Promise<number> {
  const probe = createServer().listen(wanted, HOST);
  await once(probe, 'listening');
  // A TCP listener's address is never a pipe's name.
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs the server as a child that ends with this process, and waits for it. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
  wantedPort?: number,
): Promise<ServerProcess> {
  const port = await freePort(wantedPort);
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

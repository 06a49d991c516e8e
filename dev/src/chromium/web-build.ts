import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Plugin, preview } from 'vite';
import { fingerprintOf } from '../fingerprint.ts';
import { fromRoot } from '../project-root.ts';

const OUT_DIR = fromRoot('dev/.cache/web');
const SOURCES = [
  'app/src',
  'core/src',
  'dev/src/browser',
  'dev/src/push',
  'dev/vite.config.ts',
  'package-lock.json',
];

/** Makes the production web build, unless the last one is still current. */
export function buildWebApp(): void {
  const stamp = join(OUT_DIR, fingerprintOf(SOURCES));
  if (existsSync(stamp)) return;

  const vite = fromRoot('node_modules/vite/bin/vite.js');
  // In a process of its own, because a test runner has set NODE_ENV in this one.
  execFileSync(
    process.execPath,
    [vite, 'build', '--outDir', OUT_DIR, '--emptyOutDir'],
    {
      cwd: fromRoot('dev'),
      env: { ...process.env, NODE_ENV: 'production' },
      stdio: 'inherit',
    },
  );
  writeFileSync(stamp, '');
}

/** Over loopback, compressing the bundle for each launch only costs time. */
const uncompressed: Plugin = {
  name: 'noonwatt-uncompressed',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

export interface WebApp {
  url: string;
  close(): Promise<void>;
}

/** Serves the production web build on a free port, in front of a server. */
export async function serveWebApp(serverUrl: string): Promise<WebApp> {
  buildWebApp();
  const site = await preview({
    configFile: false,
    logLevel: 'silent',
    plugins: [uncompressed],
    build: { outDir: OUT_DIR },
    preview: { host: '127.0.0.1', port: 0, proxy: { '/v1': serverUrl } },
  });
  return { url: site.resolvedUrls?.local[0] ?? '', close: () => site.close() };
}

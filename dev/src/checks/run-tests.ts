// Runs Vitest and the app's Jest side by side, and adds up their results.
// Arguments narrow both down to the test files whose paths hold them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { sum } from 'd3-array';
import { fromRoot } from '../project-root.ts';

interface Runner {
  script: string;
  folder: string;
  options: string[];
  /** The other's output is held back until the end, so that the two do not mix. */
  showsProgress: boolean;
}

interface Result {
  passed: number;
  failed: number;
  heldOutput: Buffer;
}

/** Each worker runs servers, and PostgreSQL allows 100 connections by default. */
const MAX_WORKERS = 4;

const RUNNERS: Runner[] = [
  {
    script: 'vitest/vitest.mjs',
    folder: '.',
    options: [
      'run',
      '--reporter=default',
      '--reporter=json',
      // Left alone, it uses only one of two cores.
      `--maxWorkers=${Math.min(availableParallelism(), MAX_WORKERS)}`,
    ],
    showsProgress: true,
  },
  {
    script: 'jest/bin/jest.js',
    folder: 'app',
    // Compiling the app is most of its work, which each further worker would repeat.
    options: ['--json', '--runInBand'],
    showsProgress: false,
  },
];

const filters = process.argv.slice(2);

async function run(runner: Runner): Promise<Result> {
  const { script, folder, options, showsProgress } = runner;
  const reports = mkdtempSync(join(tmpdir(), 'noonwatt-tests-'));
  const report = join(reports, 'report.json');
  const child = spawn(
    process.execPath,
    [
      fromRoot('node_modules', script),
      ...options,
      ...(filters.length > 0 ? ['--passWithNoTests'] : []),
      `--outputFile=${report}`,
      ...filters,
    ],
    { cwd: fromRoot(folder), stdio: showsProgress ? 'inherit' : 'pipe' },
  );
  const held: Buffer[] = [];
  for (const output of [child.stdout, child.stderr]) {
    output?.on('data', (chunk: Buffer) => held.push(chunk));
  }
  const [status] = await once(child, 'close');
  const { numPassedTests = 0, numFailedTests = 0 } = existsSync(report)
    ? JSON.parse(readFileSync(report, 'utf8'))
    : {};
  rmSync(reports, { recursive: true });

  // A file that cannot load fails the run without failing any test.
  const leastFailed = status === 0 ? 0 : 1;
  return {
    passed: numPassedTests,
    failed: Math.max(numFailedTests, leastFailed),
    heldOutput: Buffer.concat(held),
  };
}

const results = await Promise.all(RUNNERS.map(run));
for (const { heldOutput } of results) process.stdout.write(heldOutput);
const passed = sum(results, result => result.passed);
const failed = sum(results, result => result.failed);
console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 && passed > 0 ? 0 : 1;

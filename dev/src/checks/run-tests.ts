// Runs Vitest and the app's Jest, and adds up their results. Arguments narrow
// both down to the test files whose paths hold them.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { sum } from 'd3-array';
import { fromRoot } from '../project-root.ts';

interface Runner {
  script: string;
  folder: string;
  options: string[];
}

const RUNNERS: Runner[] = [
  {
    script: 'vitest/vitest.mjs',
    folder: '.',
    options: ['run', '--reporter=default', '--reporter=json'],
  },
  { script: 'jest/bin/jest.js', folder: 'app', options: ['--json'] },
];

/** Each worker runs servers, and PostgreSQL allows 100 connections by default. */
const MAX_WORKERS = 4;

const filters = process.argv.slice(2);

function run({ script, folder, options }: Runner): {
  passed: number;
  failed: number;
} {
  const reports = mkdtempSync(join(tmpdir(), 'noonwatt-tests-'));
  const report = join(reports, 'report.json');
  const { status } = spawnSync(
    process.execPath,
    [
      fromRoot('node_modules', script),
      ...options,
      // Left alone, both runners use only one of two cores.
      `--maxWorkers=${Math.min(availableParallelism(), MAX_WORKERS)}`,
      ...(filters.length > 0 ? ['--passWithNoTests'] : []),
      `--outputFile=${report}`,
      ...filters,
    ],
    { cwd: fromRoot(folder), stdio: 'inherit' },
  );
  const { numPassedTests = 0, numFailedTests = 0 } = existsSync(report)
    ? JSON.parse(readFileSync(report, 'utf8'))
    : {};
  rmSync(reports, { recursive: true });

  // A file that cannot load fails the run without failing any test.
  const leastFailed = status === 0 ? 0 : 1;
  return {
    passed: numPassedTests,
    failed: Math.max(numFailedTests, leastFailed),
  };
}

const results = RUNNERS.map(run);
const passed = sum(results, result => result.passed);
const failed = sum(results, result => result.failed);
console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 && passed > 0 ? 0 : 1;

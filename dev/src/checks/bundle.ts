// Makes both release bundles as Gradle and Xcode would, without either.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fromRoot } from '../project-root.ts';

const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_MACHINE: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const NOT_FOR_RELEASE = /^(dev|e2e|server)[\\/]|__tests__|\.fixture\./;

function run(program: string, args: string[]): void {
  execFileSync(program, args, { cwd: fromRoot('app'), stdio: 'inherit' });
}

function makeBundle(platform: string): string {
  const folder = fromRoot('app/build', platform);
  const bundle = join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    fromRoot('node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);
  return bundle;
}

function checkSources(bundle: string): void {
  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const strays = map.sources
    .map(source => relative(fromRoot(), source))
    .filter(source => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) {
    throw new Error(`A release must not hold ${strays.join(', ')}`);
  }
}

function compile(bundle: string): string {
  const hermesc = HERMESC_BY_MACHINE[`${process.platform}-${process.arch}`];
  if (!hermesc) return 'not compiled, as hermesc does not run on this machine';

  const bytecode = `${bundle}.hbc`;
  run(fromRoot('node_modules/hermes-compiler/hermesc', hermesc), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecode}`,
    bundle,
  ]);
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

for (const platform of PLATFORMS) {
  const bundle = makeBundle(platform);
  checkSources(bundle);
  console.log(`${platform}: nothing from dev/ inside; ${compile(bundle)}`);
}

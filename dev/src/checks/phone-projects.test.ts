import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { APP_SIGN_IN_LINK } from '@noonwatt/core/contract';
import { expect, test } from 'vitest';
import { fromRoot } from '../project-root.ts';

// No SDK builds these projects here, so this holds them to the rest of the code.

const read = (path: string) => readFileSync(fromRoot('app', path), 'utf8');
const runNode = (args: string[], env = {}) =>
  execFileSync(process.execPath, args, {
    cwd: fromRoot('app'),
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
const { version, dependencies } = JSON.parse(read('package.json'));

test('both platforms open the sign-in link', () => {
  const [scheme, host] = APP_SIGN_IN_LINK.split('://');
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    `<data android:host="${host}" android:scheme="${scheme}" />`,
  );
  expect(read('ios/Noonwatt/Info.plist')).toContain(
    `<string>${scheme}</string>`,
  );
});

test("the Xcode project has the app's version", () => {
  const project = read('ios/Noonwatt.xcodeproj/project.pbxproj');
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('Xcode compiles every Swift file, the scene delegate among them', () => {
  const project = read('ios/Noonwatt.xcodeproj/project.pbxproj');
  const compiled = project.match(/\w+\.swift(?= in Sources \*\/,)/g);
  const written = readdirSync(fromRoot('app/ios/Noonwatt')).filter(name =>
    name.endsWith('.swift'),
  );
  const sceneDelegate = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(
    read('ios/Noonwatt/Info.plist'),
  )?.[1];

  expect(compiled?.sort()).toEqual(written.sort());
  expect(compiled).toContain(`${sceneDelegate}.swift`);
});

test('every library with native code is linked on both platforms', () => {
  const config = JSON.parse(
    runNode([fromRoot('node_modules/react-native/cli.js'), 'config']),
  );
  const linked = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);
  const native = Object.keys(dependencies).filter(name =>
    existsSync(fromRoot('node_modules', name, 'android/src')),
  );

  expect(linked.sort()).toEqual(native.sort());
  expect(linked).toContain('@bugsnag/react-native');
});

test('the native builds read the crash report key from the environment', () => {
  const args = ['build-settings.js', 'production', 'BUGSNAG_API_KEY'];
  expect(runNode(args, { BUGSNAG_API_KEY: 'abc123' })).toBe('abc123');
});

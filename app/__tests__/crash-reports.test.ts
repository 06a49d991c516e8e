import { ApiError } from '@noonwatt/core/contract';
import { NativeModules } from 'react-native';

// Bugsnag's real JavaScript runs; only its native half is stood in for.
const sent = [];
const nativeHalf = {
  configure: () => ({
    apiKey: '0'.repeat(32),
    autoDetectErrors: false,
    logger: null,
  }),
  getPayloadInfo: () => ({
    breadcrumbs: [{ message: 'GET /v1/postcodes?postcode=9000' }],
  }),
  dispatch: report => sent.push(JSON.parse(JSON.stringify(report))),
};
NativeModules.BugsnagReactNative = new Proxy(nativeHalf, {
  get: (known, name) => known[name] ?? jest.fn(),
});
NativeModules.BugsnagReactNativeEmitter = NativeModules.BugsnagReactNative;
globalThis.RN$Bridgeless = true;

test("a report holds the user's id, and no reading, address or token", async () => {
  const {
    startCrashReports,
  } = require('../src/infrastructure/crash-reports.service');
  const token = 'kJhGfDsAqWeRtYuIoPlMnBvCxZ_aSdFgHjKlQwErTyU';
  const reporter = startCrashReports();
  reporter.setUserId('the-user-id');
  reporter.report(
    new ApiError(
      409,
      'already_invited',
      'Linden House has invited guest@example.com.',
    ),
  );
  reporter.report(
    new TypeError(
      `Cannot draw {"gridW":4321.5} for guest@example.com with Bearer ${token}`,
    ),
  );
  await jest.advanceTimersByTimeAsync(0);

  expect(sent.map(({ errors }) => errors[0].errorMessage)).toEqual([
    '409 already_invited',
    'Cannot draw … for … with Bearer …',
  ]);
  expect(sent.map(({ user }) => user)).toEqual(
    Array(2).fill({ id: 'the-user-id' }),
  );
  expect(JSON.stringify(sent)).not.toMatch(
    new RegExp(`4321\\.5|guest@|Linden|postcode=|${token}`),
  );
});

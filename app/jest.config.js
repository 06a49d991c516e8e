/** Packages that are published only as ES modules or with JSX. */
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bugsnag',
  '@dr.pogodin',
  'd3-[^/]+',
  'internmap',
  'suncalc',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './__tests__/support/setup.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  fakeTimers: { enableGlobally: true, now: Date.parse('2026-06-15T10:00:00Z') },
  // The first test of a file also compiles the whole app.
  testTimeout: 300_000,
};

const { join } = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { path: join(__dirname, '.env'), quiet: true },
    ],
    // zod is written with `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: { production: { plugins: ['transform-remove-console'] } },
};

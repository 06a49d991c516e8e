import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = [
  '**/*.test.*',
  '**/*.fixture.ts',
  '**/__tests__/**',
  'server/test/**',
  'e2e/**',
];

const workspace = name => ({
  regex: `^@noonwatt/${name}(/|$)|^(\\.\\./)+${name}/(src|test)/`,
  message: 'Imports point one way: dev, e2e → app, server → core.',
});
const layer = name => ({
  regex: `^(\\.\\./)+${name}/`,
  message: 'Screens and stores reach services only through src/domain.',
});
const PURE_CORE = {
  regex: '^(node:|react|@nestjs|typeorm|pg$)',
  message: 'Core is pure: no I/O, no React, no Nest.',
};
const OUTSIDE_APP = ['server', 'dev', 'e2e'].map(workspace);

const forbidImports = (folder, patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/.cache', 'app/android', 'app/ios']),
  {
    files: ['app/**/*.{js,ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactNative],
    rules: { 'no-void': 'off', 'react/react-in-jsx-scope': 'off' },
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'off',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-extraneous-class': [
        'error',
        { allowWithDecorator: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/**/*.js', '**/*.cjs', '**/__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'max-lines': ['error', 350],
      'max-depth': ['error', 3],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['core/src/**', 'server/src/**'],
    ignores: [...TESTS, 'server/src/clock/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Time comes from the injected clock.',
        },
      ],
    },
  },
  forbidImports('core/src', [
    ...['app', 'server', 'dev', 'e2e'].map(workspace),
    PURE_CORE,
  ]),
  forbidImports('server/src', ['app', 'dev', 'e2e'].map(workspace)),
  forbidImports('app', OUTSIDE_APP),
  forbidImports('app/src/domain', [
    ...OUTSIDE_APP,
    ...['data', 'infrastructure', 'presentation'].map(layer),
  ]),
  forbidImports('app/src/{data,infrastructure}', [
    ...OUTSIDE_APP,
    layer('presentation'),
  ]),
  forbidImports('app/src/presentation', [
    ...OUTSIDE_APP,
    ...['data', 'infrastructure'].map(layer),
  ]),
);

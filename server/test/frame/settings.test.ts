import { localEnvironment } from '@noonwatt/dev/harness/local-settings';
import { expect, it } from 'vitest';
import { readSettings } from '../../src/settings/settings.ts';

const complete = localEnvironment(
  'postgres://localhost/noonwatt',
  'smtp://localhost',
);

it('listens on loopback and trusts no proxy unless told otherwise', () => {
  expect(
    readSettings({ ...complete, HOST: '', PORT: undefined }),
  ).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

it('takes a database on a Unix socket', () => {
  const databaseUrl = 'postgresql:///noonwatt?host=/var/run/postgresql';
  expect(
    readSettings({ ...complete, DATABASE_URL: databaseUrl }),
  ).toMatchObject({ databaseUrl });
});

it('names every setting at fault, and repeats no value', () => {
  const read = () =>
    readSettings({
      ...complete,
      DATABASE_URL: 'mysql://u:hunter2@db',
      PORT: 'http',
      MAIL_FROM: '',
      TRUST_PROXY: 'everyone',
    });
  expect(read).toThrow(
    /DATABASE_URL .*\n.*PORT .*\n.*MAIL_FROM .*\n.*TRUST_PROXY /,
  );
  expect(read).not.toThrow('hunter2');
});

import { expect, test } from 'vitest';

import { readSettings } from './settings';

test('by default the server is on loopback, trusts no proxy and is not the stand-in', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    standIn: false,
    trustedProxies: undefined,
  });
});

test("an option wins over the environment, and an env file's blanks and line ends do not count", () => {
  const settings = readSettings(
    { PORT: '1', DATABASE_URL: '', TRUST_PROXY: '::1, 10.0.0.0/8\r' },
    { port: '0' },
  );
  expect(settings).toMatchObject({
    port: 0,
    databaseUrl: undefined,
    trustedProxies: ['::1', '10.0.0.0/8'],
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ DATABASE_URL: 'mysql://user:secret@db' }, /^DATABASE_URL must start with postgres:\/\/\.$/],
  [{ PUBLIC_URL: 'photos.example' }, 'PUBLIC_URL must be an http'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
  [{ S3_ENDPOINT: 'http://store' }, 'S3_BUCKET is needed with S3_ENDPOINT'],
  [{ LARGER_MODEL_URL: 'http://model' }, 'LARGER_MODEL_NAME is needed'],
  [{ PLAY_PACKAGE_NAME: 'app' }, 'PLAY_SERVICE_ACCOUNT is needed'],
])('%j is named as wrong', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

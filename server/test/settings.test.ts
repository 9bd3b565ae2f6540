import { expect, it } from 'vitest';

import { readSettings } from '../src/settings';

const environment = {
  DATABASE_URL: 'postgres:///scheduling',
  APP_SECRET: '0123456789abcdef'.repeat(2),
  PUBLIC_URL: 'http://localhost/',
  FILES_DIR: 'files',
};

it('treats an empty variable as unset', () => {
  expect(readSettings({ ...environment, PORT: '' }).PORT).toBe(3000);
});

it.each([
  ['DATABASE_URL', ''],
  ['APP_SECRET', 'a'.repeat(40)],
  ['PUBLIC_URL', 'localhost'],
  ['PORT', '70000'],
  ['MAP_TILE_URL', 'https://example.test/'],
  ['TLS_CERT_FILE', 'missing.pem'],
  ['TRUST_PROXY', 'yes'],
  ['SMTP_URL', 'localhost'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readSettings({ ...environment, [name]: value })).toThrow(name);
});

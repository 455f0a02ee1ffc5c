import { resolve } from 'node:path';

import { readSettings } from '..';

const provider = {
  OIDC_CLUB_ISSUER: 'https://id.example.com',
  OIDC_CLUB_CLIENT_ID: 'beats',
  OIDC_CLUB_CLIENT_SECRET: 'hunter2'
};

it('serves on loopback by default, and reads an empty setting as none', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toEqual({
    port: 8080,
    host: '127.0.0.1',
    dataDir: resolve('data'),
    proxyHops: 0,
    providers: []
  });
});

it('reads providers and the public address', () => {
  const env = {
    ...provider,
    OIDC_CLUB_NAME: 'The Club',
    PUBLIC_URL: 'https://beats.example.com/'
  };
  expect(readSettings(env)).toMatchObject({
    publicUrl: 'https://beats.example.com',
    providers: [{ id: 'club', name: 'The Club', clientId: 'beats' }]
  });
});

it.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://me:hunter2@host/beats' }],
  ['SMTP_URL', { SMTP_URL: 'me:hunter2@host' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'beats.example.com' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.com/beats' }],
  ['PUBLIC_URL', { ...provider, HOST: '0.0.0.0' }],
  [
    'OIDC_CLUB_ISSUER',
    { ...provider, OIDC_CLUB_ISSUER: 'http://id.example.com' }
  ],
  ['OIDC_CLUB_CLIENT_SECRET', { ...provider, OIDC_CLUB_CLIENT_SECRET: '' }]
])('names %s in one line, without its value, given %j', (name, env) => {
  expect(() => readSettings(env)).toThrow(
    new RegExp(`^${name} must (?!.*hunter2).*$`)
  );
});

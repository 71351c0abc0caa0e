import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';

const environment = {
  DATABASE_URL: 'postgres://127.0.0.1/taproot',
  GOOGLE_CLIENT_ID: 'client-id',
  JWT_SECRET: 'x'.repeat(32),
};

describe('loadConfig', () => {
  it('defaults to port 3000 and trusts no proxy', () => {
    expect(loadConfig(environment)).toMatchObject({ port: 3000, trustedProxyCount: 0 });
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ ...environment, PORT: '' }).port).toBe(3000);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/taproot'],
    ['GOOGLE_CLIENT_ID', ''],
    ['JWT_SECRET', 'x'.repeat(31)],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['ACCOUNT_REQUESTS_PER_MINUTE', '0'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => loadConfig({ ...environment, [name]: value })).toThrow(name);
  });
});

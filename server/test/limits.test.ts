import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MEGABYTE } from '../src/limits.js';
import { postSignIn } from './support/apiClient.js';
import { expectProblem } from './support/assertions.js';
import { createEvents, createJpeg, createTombstone } from './support/factories.js';
import { startPurgeScenario } from './support/purgeScenario.js';
import { startServerWithClient, startTestServer, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

describe('rate limits', () => {
  it('limits one account without affecting another', async () => {
    const environment = { ACCOUNT_REQUESTS_PER_MINUTE: '1' };
    const { server, client } = await startServerWithClient(databaseUrl, { environment });
    await client.sync();
    const response = await client.postSync();
    expectProblem(response, 429, 'rate_limited');
    expect(response.get('Retry-After')).toMatch(/^\d+$/);
    expect((await (await server.signIn()).postSync()).status).toBe(200);
  });

  it('limits sign-ins by the address that the trusted proxy reports', async () => {
    const environment = { AUTH_REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' };
    const { baseUrl } = await startTestServer(databaseUrl, { environment });
    const signInFrom = (address: string) =>
      postSignIn(baseUrl, 'dev:user@example.com').set('X-Forwarded-For', address);
    await signInFrom('192.0.2.1').expect(200);
    expectProblem(await signInFrom('192.0.2.1'), 429, 'rate_limited');
    expect((await signInFrom('192.0.2.2')).status).toBe(200);
  });
});

describe('row storage limit', () => {
  const options = { environment: { ACCOUNT_ROW_STORAGE_MB: '1' } };
  const createLargeBatch = () => createEvents(500, { note: 'a'.repeat(1000) });

  it('rejects the whole request that would exceed it', async () => {
    const { client } = await startServerWithClient(databaseUrl, options);
    await client.sync({ events: createLargeBatch() });
    const response = await client.postSync({ events: createLargeBatch() });
    expectProblem(response, 413, 'storage_limit_exceeded');
    expect((await client.pullFromStart()).changes.events).toHaveLength(500);
  });

  it('lets an account over the limit delete rows', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const events = createLargeBatch();
    await client.sync({ events });
    await client.sync({ events: createLargeBatch() });
    const { baseUrl } = await startTestServer(databaseUrl, options);
    const response = await client
      .createSecondDevice(baseUrl)
      .postSync({ events: events.map(createTombstone) });
    expect(response.status).toBe(200);
  });

  it('is freed by the purge', async () => {
    const { client, purgeAfterDays } = await startPurgeScenario(databaseUrl, options);
    await client.sync({ events: createLargeBatch().map(createTombstone) });
    await purgeAfterDays(31);
    expect((await client.postSync({ events: createLargeBatch() })).status).toBe(200);
  });
});

describe('photo storage limit', () => {
  const key = randomUUID();

  async function startWithFullStorage() {
    const environment = { ACCOUNT_PHOTO_STORAGE_MB: '1' };
    const scenario = await startPurgeScenario(databaseUrl, { environment });
    await scenario.client.putPhoto(key, createJpeg(MEGABYTE)).expect(204);
    return scenario;
  }

  it('rejects another photo', async () => {
    const { client } = await startWithFullStorage();
    expectProblem(await client.putPhoto(randomUUID(), createJpeg()), 413, 'storage_limit_exceeded');
  });

  it('does not count a repeated upload twice', async () => {
    const { client } = await startWithFullStorage();
    expect((await client.putPhoto(key, createJpeg(MEGABYTE))).status).toBe(204);
  });

  it('is freed by the purge', async () => {
    const { client, purgeAfterDays } = await startWithFullStorage();
    await purgeAfterDays(31);
    expect((await client.putPhoto(randomUUID(), createJpeg(MEGABYTE))).status).toBe(204);
  });
});

import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { refreshResponseSchema } from '../src/auth/schemas.js';
import { refreshTokens } from '../src/database/tables.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time.js';
import { ApiClient } from './support/apiClient.js';
import { expectProblem } from './support/assertions.js';
import { startServerWithClient, startTestServer, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

function postLogout(client: ApiClient) {
  return client.request('post', '/auth/logout').send({ refreshToken: client.session.refreshToken });
}

describe('access token', () => {
  it.each([
    ['post', '/sync'],
    ['get', '/photos/00000000-0000-4000-8000-000000000000'],
    ['put', '/photos/00000000-0000-4000-8000-000000000000'],
    ['delete', '/account'],
  ] as const)('is required by %s %s', async (method, path) => {
    const agent = supertest((await startTestServer(databaseUrl)).baseUrl);
    expectProblem(await agent[method](path), 401, 'invalid_access_token');
  });

  it('expires after one hour', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    server.clock.advance(59 * MINUTE_MS);
    await client.postSync().expect(200);
    server.clock.advance(MINUTE_MS);
    expectProblem(await client.postSync(), 401, 'invalid_access_token');
  });

  it('is rejected when another secret signed it', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const environment = { JWT_SECRET: 'x'.repeat(32) };
    const { baseUrl } = await startTestServer(databaseUrl, { environment });
    expectProblem(await client.createSecondDevice(baseUrl).postSync(), 401, 'invalid_access_token');
  });
});

describe('refresh token', () => {
  it('yields a working access token', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    server.clock.advance(2 * HOUR_MS);
    const { accessToken } = refreshResponseSchema.parse((await client.refresh()).body);
    const refreshedClient = new ApiClient(server.baseUrl, { ...client.session, accessToken });
    expect((await refreshedClient.postSync()).status).toBe(200);
  });

  it('expires after 180 days without use', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    server.clock.advance(180 * DAY_MS);
    expectProblem(await client.refresh(), 401, 'invalid_refresh_token');
  });

  it('restarts its lifetime on each use', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    server.clock.advance(179 * DAY_MS);
    await client.refresh().expect(200);
    server.clock.advance(179 * DAY_MS);
    expect((await client.refresh()).status).toBe(200);
  });

  it('is revoked by logout on that device only', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const otherDevice = await server.signIn(client.session.user.email);
    await postLogout(client).expect(204);
    expectProblem(await client.refresh(), 401, 'invalid_refresh_token');
    expect((await otherDevice.refresh()).status).toBe(200);
  });

  it('can be revoked twice', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await postLogout(client);
    expect((await postLogout(client)).status).toBe(204);
  });

  it.each(['', 'malformed', '\0', '00000000-0000-4000-8000-000000000000.unknown'])(
    'is rejected when it is %j',
    async (refreshToken) => {
      const { baseUrl } = await startTestServer(databaseUrl);
      const response = await supertest(baseUrl).post('/auth/refresh').send({ refreshToken });
      expectProblem(response, 401, 'invalid_refresh_token');
    },
  );

  it('is stored only as a hash', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const storedText = JSON.stringify(await server.database.select().from(refreshTokens));
    const [userId, secret] = client.session.refreshToken.split('.');
    expect(storedText).toContain(userId);
    expect(storedText).not.toContain(secret);
  });
});

import { describe, expect, it } from 'vitest';
import { expectProblem } from './support/assertions.js';
import { createRecord } from './support/factories.js';
import { startServerWithClient, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

describe('responses', () => {
  it('carry security headers and forbid caching', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const response = await client.postSync();
    expect(response.get('X-Content-Type-Options')).toBe('nosniff');
    expect(response.get('Strict-Transport-Security')).toContain('max-age=');
    expect(response.get('Cache-Control')).toBe('no-store');
    expect(response.get('X-Powered-By')).toBeUndefined();
  });

  it('describe an unknown route as a problem', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    expectProblem(await client.request('get', '/unknown'), 404, 'not_found');
  });
});

describe('logs', () => {
  it('record requests without tokens, emails or notes', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const { accessToken, refreshToken, user } = client.session;
    await client.refresh();
    await client.sync({ records: [createRecord({ note: 'Private note' })] });
    await client.request('post', '/sync').type('json').send('{"note": Private');
    await client.request('post', '/auth/google/callback?a=Private').send('id_token=Private');

    const log = server.logLines.join('');
    expect(log).toContain('"path":"/auth/google/callback"');
    for (const secret of [accessToken, refreshToken, user.email, 'Private']) {
      expect(log).not.toContain(secret);
    }
  });

  it('record a failed query without its row, which the response omits too', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    await server.database.execute(
      "alter table sync_rows add constraint forced_failure check (content->>'note' <> 'Secret')",
    );
    const response = await client.postSync({ records: [createRecord({ note: 'Secret' })] });

    expectProblem(response, 500, 'internal_error');
    expect(response.text).not.toContain('forced_failure');
    expect(server.logLines.join('')).toContain('forced_failure');
    expect(server.logLines.join('')).not.toContain('Secret');
  });
});

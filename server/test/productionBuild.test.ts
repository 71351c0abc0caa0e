import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { postSignIn } from './support/apiClient.js';
import { expectProblem } from './support/assertions.js';
import { SERVER_DIRECTORY, spawnNode, startServerProcess } from './support/serverProcess.js';
import { useTestDatabase } from './support/testServer.js';

const environment = {
  DATABASE_URL: useTestDatabase(),
  GOOGLE_CLIENT_ID: 'client-id',
  JWT_SECRET: 'x'.repeat(32),
};

beforeAll(() => promisify(execFile)('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY }));

async function startProductionServer() {
  const server = await startServerProcess(environment, ['dist/index.js']);
  onTestFinished(server.stop);
  return server;
}

describe('production build', () => {
  it('contains no development code', async () => {
    const outputDirectory = join(SERVER_DIRECTORY, 'dist');
    const paths = await readdir(outputDirectory, { recursive: true });
    const scriptPaths = paths.filter((path) => path.endsWith('.js'));
    expect(scriptPaths).toContain('index.js');
    for (const path of scriptPaths) {
      const source = await readFile(join(outputDirectory, path), 'utf8');
      expect(source, path).not.toMatch(/Stub|dev:|\/dev\/|taproot_dev|development-only|cors/);
    }
  });

  it('rejects a test login', async () => {
    const { baseUrl } = await startProductionServer();
    expectProblem(await postSignIn(baseUrl, 'dev:user@example.com'), 401, 'invalid_id_token');
  });

  it('refuses to start without its required variables', async () => {
    const { exitCode, stderr } = await spawnNode(['dist/index.js'], {}).exit;
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^[^\n]*DATABASE_URL.*GOOGLE_CLIENT_ID.*JWT_SECRET.*\n$/);
  });

  it('runs its migration command', async () => {
    const result = await spawnNode(['dist/migrate.js'], environment).exit;
    expect(result).toEqual({ exitCode: 0, stderr: '' });
  });

  it('finishes a request in progress after SIGTERM, then exits with 0', async () => {
    const server = await startProductionServer();
    const pendingRequest = request(`${server.baseUrl}/auth/logout`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(pendingRequest, 'continue');
    void server.stop();
    await server.waitForLog('server stopping');

    pendingRequest.end(JSON.stringify({ refreshToken: '00000000-0000-4000-8000-000000000000.a' }));
    const [response] = (await once(pendingRequest, 'response')) as [IncomingMessage];

    expect(response.statusCode).toBe(204);
    expect((await server.exit).exitCode).toBe(0);
  });
});

import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { loadDevConfig } from '../../dev/config.js';
import { dropDatabase, generateDatabaseUrl, prepareDatabase } from '../../dev/databaseAdmin.js';
import { StubIdTokenVerifier } from '../../dev/stubIdTokenVerifier.js';
import { createApp } from '../../src/app.js';
import type { IdTokenVerifier } from '../../src/auth/idTokenVerifier.js';
import type { Environment } from '../../src/config.js';
import { openDatabase, runWithClient } from '../../src/database/connection.js';
import { createLogger } from '../../src/logger.js';
import { signIn } from './apiClient.js';
import { FakeClock } from './fakeClock.js';
import { listenDuringTest } from './loopback.js';

/** Creates a migrated database for the current test file. Each test starts with no accounts. */
export function useTestDatabase(): string {
  const databaseUrl = generateDatabaseUrl('taproot_test');
  beforeAll(() => prepareDatabase(databaseUrl));
  beforeEach(() => runWithClient(databaseUrl, (client) => client.query('delete from users')));
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** The URL of a database that does not exist yet, and is dropped when the current test ends. */
export function reserveDatabaseUrl(): string {
  const databaseUrl = generateDatabaseUrl('taproot_test');
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

interface TestServerOptions {
  environment?: Environment;
  idTokenVerifier?: IdTokenVerifier;
}

/** Serves the app in this process, on a fake clock, until the current test ends. */
export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}) {
  const { environment, idTokenVerifier = new StubIdTokenVerifier() } = options;
  const config = loadDevConfig({ ...environment, DATABASE_URL: databaseUrl });
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const database = openDatabase(config.database, logger);
  onTestFinished(() => database.$client.end());

  const dependencies = { config, logger, database, idTokenVerifier, clock: new FakeClock() };
  const port = await listenDuringTest(createServer(createApp(dependencies)));
  const baseUrl = `http://127.0.0.1:${port}`;
  return { ...dependencies, baseUrl, logLines, signIn: (email?: string) => signIn(baseUrl, email) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function startServerWithClient(databaseUrl: string, options?: TestServerOptions) {
  const server = await startTestServer(databaseUrl, options);
  return { server, client: await server.signIn() };
}

import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

// Playwright imports this file too, so it must not use Jest's globals.

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/taproot_dev';
const NODE_ARGUMENTS = ['--import', 'tsx'];
const STARTUP_TIMEOUT_MS = 50_000;
const REQUESTS_PER_MINUTE = '1000000';

interface RealServer {
  baseUrl: string;
  /** Runs the purge job for every account, as if each retention period had ended. */
  purge(): Promise<void>;
  /** Stops the process and drops its database. */
  stop(): Promise<void>;
}

function generateDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `taproot_integration_${randomBytes(6).toString('hex')}`;
  return url.href;
}

async function readPort(log: Readable): Promise<number> {
  const lines = createInterface(log);
  const timer = setTimeout(() => lines.close(), STARTUP_TIMEOUT_MS);
  try {
    for await (const line of lines) {
      const { msg, port } = JSON.parse(line) as { msg: string; port: number };
      if (msg === 'server listening') return port;
    }
  } finally {
    clearTimeout(timer);
    lines.close();
    // The server logs each request, and a full pipe would block it.
    log.resume();
  }
  throw new Error(
    `The server exited, or did not listen within ${STARTUP_TIMEOUT_MS} ms. ` +
      'It needs `npm ci --prefix server` and PostgreSQL at DATABASE_URL.',
  );
}

/** Starts the dev server on a free loopback port, with a new database beside `DATABASE_URL`'s. */
export async function startRealServer(): Promise<RealServer> {
  const env = {
    ...process.env,
    DATABASE_URL: generateDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    AUTH_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
    ACCOUNT_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
  };
  const options = { cwd: SERVER_DIRECTORY, env };
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, 'dev/index.ts'], {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function runScript(...scriptArguments: string[]): Promise<void> {
    await promisify(execFile)(process.execPath, [...NODE_ARGUMENTS, ...scriptArguments], options);
  }

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
    await runScript('dev/drop.ts');
  }

  try {
    const baseUrl = `http://127.0.0.1:${await readPort(child.stdout)}`;
    const { status } = await fetch(`${baseUrl}/health`);
    if (status !== 200) throw new Error(`GET ${baseUrl}/health returned status ${status}`);
    return { baseUrl, stop, purge: () => runScript('dev/purge.ts', '--days', '30') };
  } catch (error) {
    // Without PostgreSQL the drop fails too, which must not mask `error`.
    await Promise.allSettled([stop()]);
    throw error;
  }
}

import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from './dependencies.js';
import { schedulePurge } from './purge/schedule.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
// Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Stops accepting connections, and resolves when the requests in progress have finished. */
async function closeServer(server: Server): Promise<void> {
  server.close();
  // `close` ends only the connections that are idle at the time of the call.
  const interval = setInterval(() => {
    server.closeIdleConnections();
  }, IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(server, 'close');
  clearInterval(interval);
}

/** Serves `app` and runs the purge job until SIGINT or SIGTERM, then shuts down gracefully. */
export async function runServer(app: RequestListener, dependencies: Dependencies): Promise<void> {
  const { config, database, logger } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(config.port, config.host), 'listening');

  const shutdownSignal = new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const stopPurge = schedulePurge(dependencies);
  const { address, port } = server.address() as AddressInfo;
  logger.info({ address, port }, 'server listening');

  logger.info({ signal: await shutdownSignal }, 'server stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([closeServer(server), stopPurge()]);
  await database.$client.end();
}

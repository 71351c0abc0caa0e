import { connect, createServer, type Socket } from 'node:net';
import { listenDuringTest } from './loopback.js';

/** A TCP proxy in front of PostgreSQL, which simulates an outage without stopping the server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let disconnectTrigger: string | undefined;

  function disconnectAll(): void {
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  const server = createServer((downstream) => {
    if (!isAvailable) {
      downstream.destroy();
      return;
    }
    const upstream = connect(target);
    for (const socket of [downstream, upstream]) sockets.add(socket.on('error', disconnectAll));
    downstream.on('data', (data) => {
      if (disconnectTrigger && data.includes(disconnectTrigger)) disconnectAll();
    });
    downstream.pipe(upstream).pipe(downstream);
  });
  url.host = `127.0.0.1:${await listenDuringTest(server)}`;

  return {
    databaseUrl: url.href,
    startOutage: () => {
      isAvailable = false;
      disconnectAll();
    },
    /** Drops the connection instead of forwarding a statement that contains `sqlText`. */
    disconnectOnStatement: (sqlText: string) => {
      disconnectTrigger = sqlText;
    },
    recover: () => {
      isAvailable = true;
      disconnectTrigger = undefined;
    },
  };
}

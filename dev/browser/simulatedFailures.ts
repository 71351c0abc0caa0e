import { MIGRATIONS, NewerSchemaError } from '@Database/migrate';
import type { Services } from '@Services/services';

import { getPreviewOption } from './previewOptions';

interface SimulatedFailures {
  services: Services;
  /** Starts the `read` or `write` failure. Call it once the seed has been applied. */
  startFailures: () => void;
}

/** Fails the database per the `failure` option: `open`, `newerVersion`, `read` or `write`. */
export function simulateFailures(services: Services): SimulatedFailures {
  const failure = getPreviewOption('failure');
  if (failure === null) return { services, startFailures: () => undefined };
  const error = new Error(`simulated failure: ${failure}`);
  let isStarted = false;

  const openSqlite: Services['openSqlite'] = async () => {
    if (failure === 'open') throw error;
    if (failure === 'newerVersion')
      throw new NewerSchemaError(MIGRATIONS.length + 1, MIGRATIONS.length);
    const connection = await services.openSqlite();
    return {
      ...connection,
      query(sql, parameters) {
        const operation = /^(select|with)/i.test(sql) ? 'read' : 'write';
        return isStarted && operation === failure
          ? Promise.reject(error)
          : connection.query(sql, parameters);
      },
    };
  };

  return {
    // The failures are expected, so they are not logged as errors.
    services: { ...services, openSqlite, reportError: console.info },
    startFailures: () => (isStarted = true),
  };
}

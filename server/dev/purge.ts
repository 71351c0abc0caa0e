import { parseArgs } from 'node:util';
import { runCommand } from '../src/command.js';
import { openDatabase } from '../src/database/connection.js';
import { createLogger } from '../src/logger.js';
import { purgeExpiredData, RETENTION_MS } from '../src/purge/job.js';
import { DAY_MS, systemClock } from '../src/time.js';
import { loadDevConfig } from './config.js';

// Runs the purge job once, as if `--days` days had passed. It shortens the retention period
// instead of advancing the clock, which would move the accounts' cursors into the future.
await runCommand(async () => {
  const { days } = parseArgs({ options: { days: { type: 'string', default: '0' } } }).values;
  if (!/^\d+$/.test(days)) throw new Error(`--days must be a non-negative integer, got ${days}`);

  const config = loadDevConfig();
  const logger = createLogger(config.logLevel);
  const database = openDatabase(config.database, logger);
  const summary = await purgeExpiredData(
    { database, logger, clock: systemClock },
    { retentionMs: RETENTION_MS - Number(days) * DAY_MS },
  );
  await database.$client.end();
  console.log(JSON.stringify(summary));
});

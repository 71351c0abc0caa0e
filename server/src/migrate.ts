import { describeError, runCommand } from './command.js';
import { loadDatabaseUrl } from './config.js';
import { migrateDatabase } from './database/migrations.js';

await runCommand(async () => {
  await migrateDatabase(loadDatabaseUrl(process.env)).catch((error: unknown) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${describeError(error)}`);
  });
  console.log('The database is up to date.');
});

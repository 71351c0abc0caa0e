import { runCommand } from '../src/command.js';
import { loadDatabaseUrl } from '../src/config.js';
import { dropDatabase } from './databaseAdmin.js';

// DATABASE_URL has no default here, so that a missing variable cannot drop the dev database.
await runCommand(() => dropDatabase(loadDatabaseUrl(process.env)));

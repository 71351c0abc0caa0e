import type { Logger } from 'pino';
import type { IdTokenVerifier } from './auth/idTokenVerifier.js';
import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import type { Clock } from './time.js';

export interface Dependencies {
  config: Config;
  database: Database;
  idTokenVerifier: IdTokenVerifier;
  clock: Clock;
  logger: Logger;
}

import { createApp } from './app.js';
import { GoogleIdTokenVerifier } from './auth/googleIdTokenVerifier.js';
import { runCommand } from './command.js';
import { loadConfig } from './config.js';
import { openDatabase } from './database/connection.js';
import { createLogger } from './logger.js';
import { runServer } from './server.js';
import { systemClock } from './time.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const dependencies = {
    config,
    logger,
    clock: systemClock,
    database: openDatabase(config.database, logger),
    idTokenVerifier: new GoogleIdTokenVerifier(config.googleClientId),
  };
  await runServer(createApp(dependencies), dependencies);
});

import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { GoogleIdTokenVerifier } from '../src/auth/googleIdTokenVerifier.js';
import { describeError, runCommand } from '../src/command.js';
import { openDatabase } from '../src/database/connection.js';
import { createLogger } from '../src/logger.js';
import { runServer } from '../src/server.js';
import { systemClock } from '../src/time.js';
import { loadDevConfig } from './config.js';
import { prepareDatabase } from './databaseAdmin.js';
import { StubIdTokenVerifier } from './stubIdTokenVerifier.js';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

await runCommand(async () => {
  const config = loadDevConfig();
  await prepareDatabase(config.database.url).catch((error: unknown) => {
    throw new Error(
      `The sync server cannot use PostgreSQL (${describeError(error)}). ` +
        'Start PostgreSQL or set DATABASE_URL; the app works in local mode without it.',
    );
  });

  const logger = createLogger(config.logLevel);
  const googleVerifier = process.env.GOOGLE_CLIENT_ID
    ? new GoogleIdTokenVerifier(config.googleClientId)
    : undefined;
  const dependencies = {
    config,
    logger,
    clock: systemClock,
    database: openDatabase(config.database, logger),
    idTokenVerifier: new StubIdTokenVerifier(googleVerifier),
  };
  const app = express()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Retry-After'] }))
    .use(createApp(dependencies));
  await runServer(app, dependencies);
});

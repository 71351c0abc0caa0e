import { loadConfig, type Config, type Environment } from '../src/config.js';

const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/taproot_dev',
  HOST: '127.0.0.1',
  GOOGLE_CLIENT_ID: 'unconfigured',
  JWT_SECRET: 'development-only-jwt-secret-0123456789',
};

/** Loads the production configuration, with a local default for each required variable. */
export function loadDevConfig(environment: Environment = process.env): Config {
  const entries = Object.entries(environment).filter(([, value]) => value);
  return loadConfig({ ...DEV_ENVIRONMENT, ...Object.fromEntries(entries) });
}

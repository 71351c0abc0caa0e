import { z } from 'zod';
import type { DatabaseOptions } from './database/connection.js';
import { MEGABYTE, type Limits } from './limits.js';

const MIN_JWT_SECRET_BYTES = 32;

const requiredStringSchema = z.string('is required');
const positiveIntegerSchema = z.coerce.number().int().positive();

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredStringSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  GOOGLE_CLIENT_ID: requiredStringSchema,
  JWT_SECRET: requiredStringSchema.refine(
    (secret) => Buffer.byteLength(secret) >= MIN_JWT_SECRET_BYTES,
    `must have at least ${MIN_JWT_SECRET_BYTES} bytes`,
  ),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  AUTH_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(300),
  ACCOUNT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(3000),
  ACCOUNT_ROW_STORAGE_MB: positiveIntegerSchema.default(500),
  ACCOUNT_PHOTO_STORAGE_MB: positiveIntegerSchema.default(25_000),
});

export type Environment = Record<string, string | undefined>;

/** Empty variables count as unset. The error names each variable, and never its value. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid configuration. ${messages.join('; ')}`);
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadConfig(environment: Environment) {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    googleClientId: values.GOOGLE_CLIENT_ID,
    jwtSecret: values.JWT_SECRET,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    database: {
      url: values.DATABASE_URL,
      poolSize: values.DATABASE_POOL_SIZE,
    } satisfies DatabaseOptions,
    limits: {
      authRequestsPerMinute: values.AUTH_REQUESTS_PER_MINUTE,
      accountRequestsPerMinute: values.ACCOUNT_REQUESTS_PER_MINUTE,
      maxRowStorageBytes: values.ACCOUNT_ROW_STORAGE_MB * MEGABYTE,
      maxPhotoStorageBytes: values.ACCOUNT_PHOTO_STORAGE_MB * MEGABYTE,
    } satisfies Limits,
  };
}

export type Config = ReturnType<typeof loadConfig>;

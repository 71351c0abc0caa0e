import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getErrorCode } from '../src/database/errors.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { loadDevConfig } from './config.js';
import { runWithClient } from '../src/database/connection.js';

const UNKNOWN_DATABASE_CODE = '3D000';
// Concurrent CREATE DATABASE statements fail with duplicate_database or unique_violation.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runWithClient(maintenanceUrl, (client) => client.query(statement));
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await runAdminStatement(databaseUrl, `create database ${getQuotedDatabaseName(databaseUrl)}`);
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(getErrorCode(error) ?? '')) throw error;
  }
}

/** Returns the URL of a new database name on the development PostgreSQL server. */
export function generateDatabaseUrl(namePrefix: string): string {
  const name = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(loadDevConfig().database.url, name);
}

/** Migrates the database, creating it first if it is missing. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getQuotedDatabaseName(databaseUrl);
  await runAdminStatement(databaseUrl, `drop database if exists ${name} with (force)`);
}

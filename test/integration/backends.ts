import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@Types/account';
import axios, { type AxiosAdapter } from 'axios';

import { InMemoryApiServer } from '../fakes/InMemoryApiServer';
import { startRealServer } from '../support/realServer';

/** A server that a test reaches through axios. */
export interface Backend {
  adapter: AxiosAdapter;
  /** Purges the tombstones of `email`'s account, and possibly those of other accounts. */
  purge(email: string): Promise<void>;
  stop(): Promise<void>;
}

export async function startRealBackend(): Promise<Backend> {
  const { baseUrl, purge, stop } = await startRealServer();
  const httpAdapter = axios.getAdapter('http');
  const adapter: AxiosAdapter = (request) =>
    httpAdapter({ ...request, baseURL: baseUrl, proxy: false });
  return { adapter, purge, stop };
}

export async function startInMemoryBackend(): Promise<Backend> {
  const server = new InMemoryApiServer();
  return {
    adapter: server.adapter,
    purge: async (email) => server.getAccount(email).purge(),
    stop: () => Promise.resolve(),
  };
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createChanges(changes: Partial<ApiSchemas['Changes']> = {}): ApiSchemas['Changes'] {
  return { categories: [], routines: [], occurrences: [], records: [], events: [], ...changes };
}

/** A JPEG signature followed by `text`. */
export function createPhotoBytes(text: string): Uint8Array {
  return new Uint8Array([0xff, 0xd8, 0xff, ...Buffer.from(text)]);
}

import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import type { HealthResponse } from './schemas.js';

// The client-side timeout covers a database that keeps the connection open without responding.
const HEALTH_QUERY = { text: 'select 1', query_timeout: 5000 };

export function createHealthRouter({ database }: Dependencies): Router {
  return Router().get('/', async (_request, response) => {
    await database.$client.query(HEALTH_QUERY).catch((cause: unknown) => {
      throw new ProblemError('service_unavailable', 'The database does not answer', { cause });
    });
    response.json({ status: 'ok' } satisfies HealthResponse);
  });
}

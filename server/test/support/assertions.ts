import type { Response } from 'supertest';
import { expect } from 'vitest';
import { problemSchema, type ProblemCode } from '../../src/http/problem.js';

export function expectProblem(response: Response, status: number, code: ProblemCode): void {
  expect(response.status).toBe(status);
  expect(response.type).toBe('application/problem+json');
  expect(problemSchema.parse(response.body)).toMatchObject({ status, code });
}

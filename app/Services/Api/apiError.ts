import type { ApiSchemas } from '@Types/account';
import type { AxiosResponse } from 'axios';

/** A request that did not get its expected response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** Null when no response arrived, in which case the server may have processed the request. */
  readonly status: number | null;
  readonly code: ApiSchemas['Problem']['code'] | null;
  readonly retryAfterMs: number;

  /** Copies only these fields of `response`, whose request configuration holds the tokens. */
  constructor(message: string, response?: AxiosResponse<unknown>) {
    super(message);
    const problem = response?.data as Partial<ApiSchemas['Problem']> | null | undefined;
    this.status = response?.status ?? null;
    this.code = problem?.code ?? null;
    this.retryAfterMs = (Number(response?.headers['retry-after']) || 0) * 1000;
  }
}

export function hasStatus(error: unknown, status: number | null): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

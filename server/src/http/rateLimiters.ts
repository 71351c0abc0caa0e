import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { getUserId } from '../auth/authenticate.js';
import { MINUTE_MS } from '../time.js';
import { ProblemError } from './problem.js';

function createOptions(requestsPerMinute: number): Partial<Options> {
  return {
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new ProblemError('rate_limited', `More than ${requestsPerMinute} requests per minute`));
    },
  };
}

export function createAddressRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit(createOptions(requestsPerMinute));
}

export function createAccountRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    ...createOptions(requestsPerMinute),
    keyGenerator: (_request, response) => getUserId(response),
  });
}

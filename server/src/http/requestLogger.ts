import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs no header, query string or body, since these carry tokens and notes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: ({ id, method, originalUrl }: Request) => ({
        id,
        method,
        path: originalUrl.split('?')[0],
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}

import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/routes.js';
import { createAuthenticator } from './auth/authenticate.js';
import { createAuthRouter } from './auth/routes.js';
import type { Dependencies } from './dependencies.js';
import { createHealthRouter } from './health/routes.js';
import { handleError, handleUnknownRoute } from './http/errorHandler.js';
import { createAccountRateLimiter, createAddressRateLimiter } from './http/rateLimiters.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createPhotoRouter } from './photos/routes.js';
import { createSyncRouter } from './sync/routes.js';

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const requireAccessToken = [
    createAuthenticator(dependencies),
    createAccountRateLimiter(config.limits.accountRequestsPerMinute),
  ];

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use('/health', createHealthRouter(dependencies));
  app.use(
    '/auth',
    createAddressRateLimiter(config.limits.authRequestsPerMinute),
    createAuthRouter(dependencies),
  );
  app.use('/sync', requireAccessToken, createSyncRouter(dependencies));
  app.use('/photos', requireAccessToken, createPhotoRouter(dependencies));
  app.use('/account', requireAccessToken, createAccountRouter(dependencies));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}

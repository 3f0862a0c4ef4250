import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import { createApiRouter } from './http/router';
import { API_ROUTES } from './modules/registry';
import { createProviderEventRouter } from './providers/events';
import { createWebRouter } from './web/router';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(
    helmet({
      // Pages replace this policy in sendPage.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
    }),
  );

  app.use(createApiRouter(API_ROUTES, dependencies));
  app.use(createProviderEventRouter(dependencies));
  app.use(createWebRouter(dependencies));
  app.get('/health', async (_request, response) => {
    await dependencies.db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}

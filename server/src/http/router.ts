import express, { Router } from 'express';
import type { Dependencies } from '@/dependencies';
import type { Route } from './route';

const parseJsonBody = express.json({ limit: '1mb' });

function countPathParameters(route: Route): number {
  return route.path.split(':').length - 1;
}

export function createApiRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  // Literal paths come first, so that /invoices/summary is not read as /invoices/:id.
  const sortedRoutes = routes.toSorted((a, b) => countPathParameters(a) - countPathParameters(b));
  for (const route of sortedRoutes) {
    router[route.method](
      route.path,
      route.body ? [parseJsonBody] : [],
      (request: express.Request, response: express.Response) => {
        response.set('Cache-Control', 'no-store');
        return route.serve(dependencies, request, response);
      },
    );
  }
  return router;
}

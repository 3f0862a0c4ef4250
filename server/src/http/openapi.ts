import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { idempotencyHeadersSchema } from './money-route';
import { problemSchema } from './problem';
import { getSuccessStatus, uploadBodySchema, type Route } from './route';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

function describeRequestBody(route: Route): NonNullable<RouteConfig['request']>['body'] {
  if (route.hasUpload) {
    return { required: true, content: { 'multipart/form-data': { schema: uploadBodySchema } } };
  }
  return route.body && { required: true, content: { 'application/json': { schema: route.body } } };
}

function describeSuccessContent(route: Route) {
  if (route.fileContentType) {
    return { [route.fileContentType]: { schema: { type: 'string', format: 'binary' } as const } };
  }
  return route.response && { 'application/json': { schema: route.response } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    'x-access': route.access,
    request: {
      params: route.params,
      query: route.query,
      headers: route.requiresIdempotencyKey ? idempotencyHeadersSchema : undefined,
      body: describeRequestBody(route),
    },
    responses: {
      [getSuccessStatus(route)]: { description: 'Success', content: describeSuccessContent(route) },
      default: {
        description: 'Problem',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): OpenApiDocument {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Paidwick API', version: '1.0.0' },
  });
}

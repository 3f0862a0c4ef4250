import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '@/dependencies';
import { authenticateRequest, type Caller } from './authentication';
import { parseInput } from './validation';

/** `approved` needs a passed identity check; `signed-in` covers onboarding and settings. */
export type Access = 'public' | 'signed-in' | 'approved';

export interface RouteDeclaration<Params = unknown, Query = unknown, Body = unknown> {
  /** Names the operation in openapi.json and its function in the generated client. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to 200, or to 204 without a response schema. */
  status?: 200 | 201 | 202;
  /** The body is multipart with one `file` field, which the handler reads with `readUpload`. */
  hasUpload?: boolean;
}

export interface Route extends RouteDeclaration {
  access: Access;
  response?: z.ZodType;
  fileContentType?: string;
  requiresIdempotencyKey?: boolean;
  serve(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

export interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

interface PublicContext<Params, Query, Body> extends RouteInput<Params, Query, Body> {
  dependencies: Dependencies;
  request: Request;
}

export type RouteContext<Params, Query, Body> = PublicContext<Params, Query, Body> & Caller;

interface JsonHandler<Context, Result> {
  response?: z.ZodType<Result>;
  handle(context: Context): Promise<NoInfer<Result>> | NoInfer<Result>;
}

export function parseRequest<Params, Query, Body>(
  declaration: RouteDeclaration<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  const { params, query, body } = declaration;
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, request.body ?? {}),
  } as RouteInput<Params, Query, Body>;
}

export function getSuccessStatus(
  route: Pick<Route, 'status' | 'response' | 'fileContentType'>,
): number {
  return route.status ?? (route.response || route.fileContentType ? 200 : 204);
}

/** Declares a route that needs no token. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  route: RouteDeclaration<Params, Query, Body> &
    JsonHandler<PublicContext<Params, Query, Body>, Result>,
): Route {
  return {
    ...route,
    access: 'public',
    async serve(dependencies, request, response) {
      const result = await route.handle({ dependencies, request, ...parseRequest(route, request) });
      response.status(getSuccessStatus(route)).json(result);
    },
  };
}

/** Authenticates the caller and then validates the input, before `sendResponse` runs. */
function buildOwnerRoute<Params, Query, Body>(
  route: RouteDeclaration<Params, Query, Body> & { access?: 'signed-in' },
  sendResponse: (context: RouteContext<Params, Query, Body>, response: Response) => Promise<void>,
): Route {
  const access = route.access ?? 'approved';
  return {
    ...route,
    access,
    async serve(dependencies, request, response) {
      const caller = await authenticateRequest(dependencies, request, access);
      const input = parseRequest(route, request);
      await sendResponse({ dependencies, request, ...caller, ...input }, response);
    },
  };
}

/** Declares an owner's route: its validation, typed handler and OpenAPI entry. */
export function defineRoute<Params, Query, Body, Result = void>(
  route: RouteDeclaration<Params, Query, Body> &
    JsonHandler<RouteContext<Params, Query, Body>, Result> & { access?: 'signed-in' },
): Route {
  return buildOwnerRoute(route, async (context, response) => {
    const result = await route.handle(context);
    response.status(getSuccessStatus(route)).json(result);
  });
}

export interface FileDownload {
  /** Its extension sets the response's content type. */
  fileName: string;
  content: Buffer | Readable;
}

export async function sendDownload(response: Response, file: FileDownload): Promise<void> {
  response.attachment(file.fileName);
  if (file.content instanceof Readable) await pipeline(file.content, response);
  else response.send(file.content);
}

/** Declares an owner's route that answers with a file. */
export function defineFileRoute<Params, Query, Body>(
  route: RouteDeclaration<Params, Query, Body> & {
    access?: 'signed-in';
    fileContentType: string;
    handle(context: RouteContext<Params, Query, Body>): Promise<FileDownload>;
  },
): Route {
  return buildOwnerRoute(route, async (context, response) =>
    sendDownload(response, await route.handle(context)),
  );
}

export const uploadBodySchema = z.object({ file: z.string().meta({ format: 'binary' }) });

import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createProblem, Problem } from './problem';

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw createProblem(404, {
    code: 'not_found',
    detail: `no route matches this ${request.method} request`,
    userMessage: "We couldn't find that.",
  });
};

/** Express and its body parsers mark the errors that a request caused with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  return status >= 400 && status < 500 ? status : null;
}

/** Maps any error to the problem that the caller sees, and logs unexpected errors. */
export function convertToProblem(error: unknown, logger: Logger): Problem {
  if (error instanceof Problem) return error;
  const status = getClientErrorStatus(error);
  if (status === 413) {
    return createProblem(413, {
      code: 'body_too_large',
      detail: 'request body exceeds the limit of 1 MiB',
      userMessage: "That's too much to send at once. The limit is 1 MB.",
    });
  }
  if (status) {
    return createProblem(status, {
      code: 'malformed_request',
      detail: 'request body or URL cannot be parsed',
      userMessage: "We couldn't read that request.",
    });
  }
  logger.error({ err: error }, 'request failed');
  return createProblem(500, {
    code: 'internal_error',
    detail: 'unexpected server error',
    userMessage: 'Something went wrong on our side. Please try again.',
  });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { body } = convertToProblem(error, logger);
    // A stream failed midway: closing the socket tells the client that the file is incomplete.
    if (response.headersSent) response.destroy();
    else response.status(body.status).type('application/problem+json').json(body);
  };
}

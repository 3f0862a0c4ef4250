import type { ErrorRequestHandler } from 'express';
import type { Dependencies } from '@/dependencies';
import { convertToProblem } from '@/http/error-handler';
import { sendPublicPage } from './public-page';

export function createErrorPageHandler({ config, logger }: Dependencies): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, userMessage } = convertToProblem(error, logger).body;
    sendPublicPage(response, config, {
      title: status === 404 ? 'Page not found' : "That didn't work",
      description: userMessage,
      status,
      content: (
        <a className="button" href="/staff">
          Back to the console
        </a>
      ),
    });
  };
}

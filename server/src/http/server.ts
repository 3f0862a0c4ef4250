import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { StartupError } from '@/startup-error';

export async function startServer(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<Server> {
  const server = createServer(app).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on port ${port} (${(error as Error).message}): set PORT.`,
    );
  }
  return server;
}

/** Stops accepting connections and resolves when running requests have finished. */
export async function closeServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}

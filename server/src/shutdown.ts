import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs `stop` once on SIGINT or SIGTERM, then exits. Exits with 1 if `stop` fails or times out. */
export function registerShutdown(logger: Logger, stop: () => Promise<void>): void {
  let isStopping = false;

  function handleSignal(signal: NodeJS.Signals): void {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    stop().then(
      () => process.exit(0),
      (error: unknown) => {
        logger.error({ err: error }, 'shutdown failed');
        process.exit(1);
      },
    );
  }

  process.on('SIGINT', handleSignal).on('SIGTERM', handleSignal);
}

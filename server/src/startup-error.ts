/** A configuration problem that the operator fixes from its message alone. */
export class StartupError extends Error {}

/** Runs an entry point. A `StartupError` prints as one line, without a stack trace. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

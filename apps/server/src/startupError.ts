/** A fault of configuration or environment. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Runs an entry point, and turns a `StartupError` into its message and exit status 1. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  }
}

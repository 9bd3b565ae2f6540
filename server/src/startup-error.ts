/** A misconfiguration that the operator can fix. Its message names the setting or argument. */
export class StartupError extends Error {}

/** Runs an entry point, and reports a `StartupError` without a stack trace. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

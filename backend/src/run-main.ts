import { getErrorMessage } from './error-message';

/** Runs an entry point, and reports its failure as one line without a stack trace. */
export async function runMain(main: () => Promise<void> | void): Promise<void> {
  try {
    await main();
  } catch (error) {
    process.stderr.write(`${getErrorMessage(error)}\n`);
    process.exit(1);
  }
}

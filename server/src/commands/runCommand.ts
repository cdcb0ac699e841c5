import { DrizzleQueryError } from 'drizzle-orm';

const UNDEFINED_TABLE_CODE = '42P01';

function describeError(error: unknown): string {
  // Drizzle's own message is the statement with all of its parameters.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  // Connecting to a host name fails once for each of its addresses.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  const isUnmigrated = 'code' in error && error.code === UNDEFINED_TABLE_CODE;
  return isUnmigrated ? `${error.message}. Run the migrations first.` : error.message;
}

/** Runs an operator's command. A failure prints its reason, with no stack, and exits with code 1. */
export async function runCommand(name: string, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    process.stderr.write(`${name} failed: ${describeError(error)}\n`);
    process.exit(1);
  }
}

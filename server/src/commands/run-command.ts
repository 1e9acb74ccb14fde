/** Runs an entry point. A failure prints its message and sets the exit code to 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${describeError(error.cause)}` : error.message;
}

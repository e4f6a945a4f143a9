// Reasons for a command to stop that the operator can put right.

/** Its message is printed alone, with no stack. */
export class LaunchError extends Error {}

/** The code of a system or database error, such as EADDRINUSE. */
export const codeOf = (error: unknown) => (error instanceof Error && "code" in error ? String(error.code) : undefined);

export function cannotOpenDatabase(place: string, error: unknown) {
  if (!(error instanceof Error)) return error;
  const reason = error.cause instanceof Error ? error.cause : error;
  return new LaunchError(`Cannot open the database ${place}: ${reason.message || codeOf(reason)}`);
}

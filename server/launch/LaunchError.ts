// Reasons not to start that the operator can put right.

/** Its message is printed alone, with no stack. */
export class LaunchError extends Error {}

/** The code of a system or database error, such as EADDRINUSE. */
export const codeOf = (error: unknown) => (error instanceof Error && "code" in error ? String(error.code) : undefined);

/** Returns the `code` of a Node system error or a PostgreSQL error. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function getErrorMessage(error: unknown): string {
  // A connection that failed on both IPv4 and IPv6 is an AggregateError with an empty message.
  if (error instanceof AggregateError) {
    return getErrorMessage(error.errors.at(-1));
  }
  return error instanceof Error ? error.message : String(error);
}

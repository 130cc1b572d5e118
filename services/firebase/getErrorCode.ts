/** Returns the `code` of a Firebase error, such as `functions/unauthenticated`, or null. */
export function getErrorCode(error: unknown): string | null {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : null;
}

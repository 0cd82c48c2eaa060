/** The `Retry-After` value of a response to a `DatabaseUnavailableError`. */
export const RETRY_AFTER_SECONDS = 5;

/** A database call failed or timed out. `cause` can contain row values, so it is never logged. */
export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
  readonly code = 'database_unavailable';

  constructor(cause: unknown) {
    super('the database call failed or timed out', { cause });
  }
}

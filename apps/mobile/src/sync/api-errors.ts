/** The request may succeed if it is sent again. The server may or may not have applied it. */
export class TransientError extends Error {
  readonly failure: 'offline' | 'serverUnavailable';
  /** The response's `Retry-After` delay, or 0. */
  readonly retryAfterMs: number;

  constructor(failure: TransientError['failure'], message: string, retryAfterMs = 0) {
    super(message);
    this.failure = failure;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The server does not have the event, so no other request for it can succeed. */
export class EventMissingError extends Error {
  readonly code: 'event_not_found' | 'event_deleted';

  constructor(code: EventMissingError['code']) {
    super(`the server answered ${code}`);
    this.code = code;
  }
}

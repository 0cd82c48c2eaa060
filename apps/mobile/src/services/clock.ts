export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}

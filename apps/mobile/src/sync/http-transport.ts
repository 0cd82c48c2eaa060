import type { Services } from '../services/services';
import { TransientError } from './api-errors';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface HttpResponse {
  status: number;
  headers: Headers;
  text: string;
}

export interface HttpTransport {
  /** Rejects with a `TransientError` unless the whole response arrives within the timeout. */
  sendRequest(path: string, init: RequestInit): Promise<HttpResponse>;
  /** Fails the requests in flight and every later one. */
  close(): void;
}

export function createHttpTransport({
  serverUrl,
  fetch,
  clock,
}: Pick<Services, 'serverUrl' | 'fetch' | 'clock'>): HttpTransport {
  const activeControllers = new Set<AbortController>();
  let isClosed = false;

  async function fetchResponse(path: string, init: RequestInit): Promise<HttpResponse> {
    const response = await fetch(serverUrl + path, init);
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  async function sendRequest(path: string, init: RequestInit): Promise<HttpResponse> {
    if (isClosed) throw new TransientError('offline', 'transport is closed');
    const controller = new AbortController();
    const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, () => controller.abort());
    activeControllers.add(controller);
    try {
      return await new Promise((resolve, reject) => {
        // One request that never settles would block all later runs, so this does not rely on fetch.
        controller.signal.addEventListener('abort', () => reject(new Error('aborted')));
        fetchResponse(path, { ...init, signal: controller.signal }).then(resolve, reject);
      });
    } catch (error) {
      throw new TransientError('offline', `request failed: ${String(error)}`);
    } finally {
      cancelTimeout();
      activeControllers.delete(controller);
    }
  }

  function close(): void {
    isClosed = true;
    for (const controller of activeControllers) controller.abort();
  }

  return { sendRequest, close };
}

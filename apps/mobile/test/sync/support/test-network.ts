import type { Fetch } from '../../../src/services/services';

/** Produces the phone's response. `sendRequest` delivers the request, and may be called again. */
export type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

export const forwardRequest: Interceptor = (sendRequest) => sendRequest();

export async function dropRequest(): Promise<never> {
  throw new TypeError('Network request failed');
}

export const dropResponse: Interceptor = async (sendRequest) => {
  await sendRequest();
  return dropRequest();
};

export function respondWithError(status: number, code: string, headers = {}): Interceptor {
  return async () => Response.json({ code, message: code }, { status, headers });
}

/** Runs `action` after the server has applied the request and before the phone has the response. */
export function runBeforeResponse(action: () => Promise<unknown>): Interceptor {
  return async (sendRequest) => {
    const response = await sendRequest();
    await action();
    return response;
  };
}

/** Returns, for example, `GET /events/:id/replies` or `PUT /invites/:token`. */
function getRoute(url: string, { method }: RequestInit): string {
  const path = new URL(url).pathname
    .replace(/^\/events\/[^/]+/, '/events/:id')
    .replace(/^\/invites\/.+/, '/invites/:token');
  return `${method} ${path}`;
}

/** Reads the whole body, so that a dropped response does not occupy its connection. */
async function fetchBuffered(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, { ...init, signal: null });
  return new Response((await response.text()) || null, response);
}

/** The connection between one phone and the server. */
export function createTestNetwork() {
  const oneTimeInterceptors: { route: string; interceptor: Interceptor }[] = [];

  const fetchWithFaults: Fetch = (url, init) => {
    const route = getRoute(url, init);
    network.requestedRoutes.push(route);
    const index = oneTimeInterceptors.findIndex((entry) => entry.route === route);
    const { interceptor } = index === -1 ? network : oneTimeInterceptors.splice(index, 1)[0];
    return interceptor(() => fetchBuffered(url, init));
  };

  const network = {
    fetch: fetchWithFaults,
    requestedRoutes: [] as string[],
    /** Handles every request that has no one-time interceptor. */
    interceptor: forwardRequest,
    /** Each function delivers one request that `delayRequest` has held back. */
    delayedRequests: [] as (() => Promise<Response>)[],
    /** An interceptor that fails the request on the phone and keeps it for later delivery. */
    delayRequest(sendRequest: () => Promise<Response>) {
      network.delayedRequests.push(sendRequest);
      return dropRequest();
    },
    async deliverDelayedRequests() {
      for (const sendRequest of network.delayedRequests) await sendRequest();
    },
    interceptOnce(route: string, interceptor: Interceptor) {
      oneTimeInterceptors.push({ route, interceptor });
    },
    disconnect() {
      network.interceptor = dropRequest;
    },
    reconnect() {
      network.interceptor = forwardRequest;
    },
  };
  return network;
}

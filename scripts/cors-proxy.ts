import cors from '@fastify/cors';
import httpProxy from '@fastify/http-proxy';
import Fastify from 'fastify';

interface CorsProxy {
  url: string;
  close(): Promise<void>;
}

/** Lets the browser preview call `serverUrl`, which sends no CORS headers. Listens on loopback. */
export async function startCorsProxy(serverUrl: string, previewUrl: string): Promise<CorsProxy> {
  const proxy = Fastify({ forceCloseConnections: true });
  await proxy.register(cors, {
    origin: previewUrl,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After'],
  });
  await proxy.register(httpProxy, {
    upstream: serverUrl,
    httpMethods: ['GET', 'POST', 'PUT', 'DELETE'],
    // The app does its own retrying.
    retryMethods: [],
  });
  const url = await proxy.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => proxy.close() };
}

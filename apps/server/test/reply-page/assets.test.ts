import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { STYLESHEET } from '../../src/reply-page/styles/stylesheet';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation } from './support/invitations';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('the stylesheet can be cached indefinitely', async () => {
  const { headers } = await server.app.inject(STYLESHEET.url);

  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('the server has every file that the stylesheet refers to', async () => {
  const { body } = await server.app.inject(STYLESHEET.url);
  const urls = body.match(/(?<=url\()[^)]+/g) ?? [];

  const responses = await Promise.all(urls.map((url) => server.app.inject(url)));

  expect(new Set(responses.map((response) => response.statusCode))).toEqual(new Set([200]));
});

test.each([
  { acceptEncoding: 'gzip, deflate, br', encoding: 'br', decompress: brotliDecompressSync },
  { acceptEncoding: 'gzip, br;q=0', encoding: 'gzip', decompress: gunzipSync },
])(
  'Accept-Encoding $acceptEncoding gets the stylesheet in $encoding',
  async ({ acceptEncoding, encoding, decompress }) => {
    const response = await server.app.inject({
      url: STYLESHEET.url,
      headers: { 'accept-encoding': acceptEncoding },
    });

    expect(response.headers['content-encoding']).toBe(encoding);
    expect(decompress(response.rawPayload).toString()).toBe(STYLESHEET.content);
  },
);

test('a large page is compressed for a client that accepts gzip', async () => {
  const { path } = await publishInvitation(server, { invite: { maxParty: 20 } });

  const response = await server.app.inject({ url: path, headers: { 'accept-encoding': 'gzip' } });

  expect(gunzipSync(response.rawPayload).toString()).toContain('Summer wedding');
});

test('a large page is not compressed without Accept-Encoding', async () => {
  const { path } = await publishInvitation(server, { invite: { maxParty: 20 } });

  const response = await server.app.inject(path);

  expect(response.body).toContain('Summer wedding');
});

import { gzipSync } from 'node:zlib';
import type { SafeHtml } from '@remix-run/html-template';
import type { FastifyReply } from 'fastify';
import Negotiator from 'negotiator';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The headers of every response whose URL holds a token. */
export const PRIVATE_RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

/** A shorter page fits TCP's initial congestion window, so compressing it saves no round trip. */
const MAX_UNCOMPRESSED_LENGTH = 8000;

export function sendPage(reply: FastifyReply, statusCode: number, page: SafeHtml): FastifyReply {
  const html = page.toString();
  reply.code(statusCode).headers(PRIVATE_RESPONSE_HEADERS).type('text/html; charset=utf-8');

  const isLarge = html.length > MAX_UNCOMPRESSED_LENGTH;
  if (isLarge && new Negotiator(reply.request).encoding(['gzip']) !== undefined) {
    return reply.header('content-encoding', 'gzip').send(gzipSync(html));
  }
  return reply.send(html);
}

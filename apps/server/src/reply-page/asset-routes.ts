import { brotliCompressSync, gzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import Negotiator from 'negotiator';
import type { Asset } from './assets/asset';
import { FONTS } from './assets/fonts';
import { IMAGE_ASSETS } from './assets/images';
import { STYLESHEET } from './styles/stylesheet';

/** Returns `content` in each content encoding, best first. Binary assets are already compressed. */
function compressContent(content: Asset['content']): Map<string, Buffer> {
  if (typeof content !== 'string') return new Map();
  return new Map([
    ['br', brotliCompressSync(content)],
    ['gzip', gzipSync(content)],
  ]);
}

function registerAssetRoute(app: FastifyInstance, { url, contentType, content }: Asset): void {
  const contentByEncoding = compressContent(content);

  app.get(url, (request, reply) => {
    reply.type(contentType).headers({
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'Accept-Encoding',
      'x-content-type-options': 'nosniff',
    });
    const acceptedEncodings = new Negotiator(request).encodings();
    for (const [encoding, encodedContent] of contentByEncoding) {
      if (acceptedEncodings.includes(encoding)) {
        return reply.header('content-encoding', encoding).send(encodedContent);
      }
    }
    return reply.send(content);
  });
}

export function registerAssetRoutes(app: FastifyInstance): void {
  for (const asset of [STYLESHEET, ...FONTS.assets, ...IMAGE_ASSETS])
    registerAssetRoute(app, asset);
}

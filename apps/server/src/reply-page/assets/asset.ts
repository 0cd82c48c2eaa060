import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { parse } from 'node:path';

/** A static file. Its URL holds a hash of `content`, so it can be cached indefinitely. */
export interface Asset {
  url: string;
  contentType: string;
  content: string | Buffer;
}

export function createAsset(
  fileName: string,
  contentType: string,
  content: string | Buffer,
): Asset {
  const { name, ext } = parse(fileName);
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 8);
  return { url: `/assets/${name}.${hash}${ext}`, contentType, content };
}

/** Reads a file of an installed package, whatever the working directory. */
export function readPackageFile(specifier: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

import jsQR from 'jsqr';
import type { Locator } from 'playwright-core';
import { PNG } from 'pngjs';

/** Decodes the QR code in the pixels that Chromium renders for `element`. */
export async function scanQrCode(element: Locator) {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  return jsQR(Uint8ClampedArray.from(data), width, height)?.data;
}

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { DARK_COLORS, LIGHT_COLORS, WREATH, type Colors } from '@rsvp/contract';
import { launchBrowser } from '../e2e/support/browser';
import { MOBILE_DIRECTORY } from './expo-cli';

interface IconImage {
  fileName: string;
  colors: Colors;
  /** The wreath's width as a fraction of the image's. */
  scale: number;
  background?: string;
}

const IMAGE_SIZE = 1024;
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/cormorant-garamond/500Medium_Italic/CormorantGaramond_500Medium_Italic.ttf',
);

const ICON_COLORS: Colors = {
  ...DARK_COLORS,
  primary: LIGHT_COLORS.background,
  ornamentPrimary: DARK_COLORS.primary,
};

const IMAGES: IconImage[] = [
  { fileName: 'icon.png', colors: ICON_COLORS, scale: 0.84, background: LIGHT_COLORS.primary },
  // Android masks an adaptive icon, and only a circle of 66/108 of its width is always visible.
  { fileName: 'adaptive-icon.png', colors: ICON_COLORS, scale: 0.58 },
  // Android masks the splash image to a circle of 192 dp. The image is 200 dp wide.
  { fileName: 'splash-light.png', colors: LIGHT_COLORS, scale: 0.94 },
  { fileName: 'splash-dark.png', colors: DARK_COLORS, scale: 0.94 },
];

function renderHtml({ colors, scale, background = 'transparent' }: IconImage): string {
  const paths = WREATH.layers
    .map(
      (layer) =>
        `<path d="${layer.path}" fill="${colors[layer.color]}" opacity="${layer.opacity}"/>`,
    )
    .join('');
  return `<!doctype html>
    <style>
      @font-face { font-family: Display; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      text { font: 62px Display; fill: ${colors.primary}; text-anchor: middle }
    </style>
    <svg viewBox="${WREATH.viewBox}" width="${IMAGE_SIZE * scale}">
      ${paths}<g transform="scale(-1 1)">${paths}</g><text y="11">rsvp</text>
    </svg>`;
}

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const image of IMAGES) {
  await page.setContent(renderHtml(image));
  await page.screenshot({
    path: path.join(MOBILE_DIRECTORY, 'assets', image.fileName),
    omitBackground: image.background === undefined,
  });
}
await browser.close();

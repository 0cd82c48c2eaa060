import {
  DARK_COLORS,
  LIGHT_COLORS,
  SPRIG,
  WREATH,
  type Colors,
  type Ornament,
} from '@rsvp/contract';
import { createAsset, readPackageFile, type Asset } from './asset';

const SVG_CONTENT_TYPE = 'image/svg+xml';

const ICON_NAMES = [
  'calendar-plus',
  'circle-alert',
  'circle-check',
  'cloud-off',
  'hourglass',
  'lock',
  'pen-line',
  'unlink',
] as const;

/** A Lucide icon. */
export type IconName = (typeof ICON_NAMES)[number];

export interface OrnamentAssets {
  sprig: Asset;
  wreath: Asset;
}

function createIconAsset(name: IconName): Asset {
  const svg = readPackageFile(`lucide-static/icons/${name}.svg`)
    .toString()
    .replace('stroke-width="2"', 'stroke-width="1.8"');
  return createAsset(`${name}.svg`, SVG_CONTENT_TYPE, svg);
}

function renderOrnament({ viewBox, layers }: Ornament, colors: Colors): string {
  const paths = layers.map(
    ({ path, color, opacity }) =>
      `<path d="${path}" fill="${colors[color]}" opacity="${opacity}"/>`,
  );
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">` +
    `<g id="half">${paths.join('')}</g><use href="#half" transform="scale(-1 1)"/></svg>`
  );
}

function createOrnamentAssets(colors: Colors): OrnamentAssets {
  return {
    sprig: createAsset('sprig.svg', SVG_CONTENT_TYPE, renderOrnament(SPRIG, colors)),
    wreath: createAsset('wreath.svg', SVG_CONTENT_TYPE, renderOrnament(WREATH, colors)),
  };
}

export const ICONS = ICON_NAMES.map((name) => ({ name, asset: createIconAsset(name) }));
export const LIGHT_ORNAMENTS = createOrnamentAssets(LIGHT_COLORS);
export const DARK_ORNAMENTS = createOrnamentAssets(DARK_COLORS);

export const IMAGE_ASSETS: Asset[] = [
  ...ICONS.map((icon) => icon.asset),
  ...[LIGHT_ORNAMENTS, DARK_ORNAMENTS].flatMap(({ sprig, wreath }) => [sprig, wreath]),
];

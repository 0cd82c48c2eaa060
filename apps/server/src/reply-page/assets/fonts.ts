import { createAsset, readPackageFile, type Asset } from './asset';

const FONT_PACKAGE = '@fontsource/cormorant-garamond';
const FONT_STYLESHEETS = ['600.css', '500-italic.css'];
const FONT_SOURCE = /url\(\.\/(files\/[\w-]+\.woff2)\)[^;]*/g;

interface Fonts {
  fontFaceRules: string;
  assets: Asset[];
}

/** Each script has its own file and `unicode-range`, so a page loads only those that it uses. */
function loadFonts(): Fonts {
  const assets: Asset[] = [];
  const fontFaceRules = FONT_STYLESHEETS.map((name) => readPackageFile(`${FONT_PACKAGE}/${name}`))
    .join('')
    .replace(FONT_SOURCE, (_source, path: string) => {
      const asset = createAsset(path, 'font/woff2', readPackageFile(`${FONT_PACKAGE}/${path}`));
      assets.push(asset);
      return `url(${asset.url})`;
    });
  return { fontFaceRules, assets };
}

export const FONTS = loadFonts();

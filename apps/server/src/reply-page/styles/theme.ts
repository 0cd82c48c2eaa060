import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@rsvp/contract';
import { DARK_ORNAMENTS, ICONS, LIGHT_ORNAMENTS, type OrnamentAssets } from '../assets/images';
import { css } from './css';

function formatCustomProperties(colors: Colors, { sprig, wreath }: OrnamentAssets): string {
  return Object.entries({ ...colors, sprig: `url(${sprig.url})`, wreath: `url(${wreath.url})` })
    .map(([name, value]) => `--${name}: ${value};`)
    .join('\n');
}

const iconRules = ICONS.map(({ name, asset }) => `.icon-${name} { --icon: url(${asset.url}); }`);

export const THEME_STYLES = css`
  :root {
    color-scheme: light dark;
    --displayFont: 'Cormorant Garamond', Georgia, serif;
    --textFont: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, sans-serif;
    --pageWidth: 30rem;
    --pageMargin: 20px;
    ${formatCustomProperties(LIGHT_COLORS, LIGHT_ORNAMENTS)}
  }
  @media (max-width: 18rem) {
    :root {
      --pageMargin: 8px;
    }
  }
  @media (prefers-color-scheme: dark) {
    :root {
      ${formatCustomProperties(DARK_COLORS, DARK_ORNAMENTS)}
    }
  }
  ${iconRules.join('\n')}
`;

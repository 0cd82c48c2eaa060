/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { LIGHT_COLORS as COLORS, SPRIG } from '@rsvp/contract';
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { PAGE_MARGIN_MM } from '../../services/printing';

// The print web view cannot load the app's fonts, so titles use each platform's own serif.
const BASE_STYLESHEET = `
  @page { size: A4; margin: ${PAGE_MARGIN_MM}mm; }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${COLORS.text};
    font: 10pt/1.35 -apple-system, Roboto, Inter, sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1, h2, .serif {
    font-family: Baskerville, 'Noto Serif', serif;
    font-variant-numeric: lining-nums;
    font-weight: 400;
    line-height: 1.15;
  }
  .eyebrow {
    color: ${COLORS.textAccent};
    font-size: 7.5pt;
    font-weight: 600;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  .secondary { color: ${COLORS.textSecondary}; }
  .sprig { width: 30mm; height: 5mm; flex: none; }
`;

export function PrintedSprig(): VNode {
  const paths = SPRIG.layers.map(({ path, color, opacity }) => (
    <path key={path} d={path} fill={COLORS[color]} fill-opacity={opacity} />
  ));
  return (
    <svg class="sprig" viewBox={SPRIG.viewBox}>
      {paths}
      <g transform="scale(-1 1)">{paths}</g>
    </svg>
  );
}

/** Returns a complete HTML document. Preact escapes every text and attribute in `body`. */
export function renderDocument(title: string, stylesheet: string, body: ComponentChildren): string {
  const document = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: BASE_STYLESHEET + stylesheet }} />
      </head>
      <body>{body}</body>
    </html>
  );
  return `<!doctype html>${renderToString(document)}`;
}

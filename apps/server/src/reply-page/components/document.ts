import { html, type SafeHtml } from '@remix-run/html-template';
import { DARK_COLORS, LIGHT_COLORS } from '@rsvp/contract';
import { LIGHT_ORNAMENTS } from '../assets/images';
import type { PageContext } from '../page-context';
import { STYLESHEET } from '../styles/stylesheet';

interface DocumentContent {
  /** Chat apps show `title` and `description` in link previews, so neither may name a guest. */
  title: string;
  description?: string;
  body: SafeHtml;
}

const APPEARANCE_TAGS = html`
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta
    name="theme-color"
    content="${DARK_COLORS.background}"
    media="(prefers-color-scheme: dark)"
  />
  <meta name="theme-color" content="${LIGHT_COLORS.background}" />
  <link rel="stylesheet" href="${STYLESHEET.url}" />
  <link rel="icon" href="${LIGHT_ORNAMENTS.wreath.url}" />
`;

export function renderDocument(context: PageContext, content: DocumentContent): SafeHtml {
  const { title, description, body } = content;
  return html`<!doctype html>
    <html lang="${context.language.code}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <meta property="og:title" content="${title}" />
        ${description && html`<meta property="og:description" content="${description}" />`}
        ${APPEARANCE_TAGS}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

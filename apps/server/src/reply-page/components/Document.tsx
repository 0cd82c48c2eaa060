/** @jsxRuntime automatic @jsxImportSource preact */
import { DARK_COLORS, LIGHT_COLORS } from '@rsvp/contract';
import type { ComponentChildren, VNode } from 'preact';
import { LIGHT_ORNAMENTS } from '../assets/images';
import type { PageContext } from '../page-context';
import { STYLESHEET } from '../styles/stylesheet';

interface DocumentProps {
  context: PageContext;
  /** Chat apps show `title` and `description` in link previews, so neither may name a guest. */
  title: string;
  description?: string;
  children: ComponentChildren;
}

export function Document({ context, title, description, children }: DocumentProps): VNode {
  return (
    <html lang={context.language.code}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <meta property="og:title" content={title} />
        {description !== undefined && <meta property="og:description" content={description} />}
        <meta
          name="theme-color"
          content={DARK_COLORS.background}
          media="(prefers-color-scheme: dark)"
        />
        <meta name="theme-color" content={LIGHT_COLORS.background} />
        <link rel="stylesheet" href={STYLESHEET.url} />
        <link rel="icon" href={LIGHT_ORNAMENTS.wreath.url} />
      </head>
      <body>{children}</body>
    </html>
  );
}

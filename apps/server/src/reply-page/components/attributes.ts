import { html, type SafeHtml } from '@remix-run/html-template';

/** Returns null for an undefined `value`, which omits the attribute. */
export function renderAttribute(name: string, value: string | undefined): SafeHtml | null {
  return value === undefined ? null : html`${name}="${value}"`;
}

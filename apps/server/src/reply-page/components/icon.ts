import { html, type SafeHtml } from '@remix-run/html-template';
import type { IconName } from '../assets/images';

export function renderIcon(name: IconName): SafeHtml {
  return html`<span class="icon icon-${name}"></span>`;
}

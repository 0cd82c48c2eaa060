import { html, type SafeHtml } from '@remix-run/html-template';
import type { IconName } from '../assets/images';
import { renderIcon } from './icon';

interface StatusHeader {
  icon: IconName;
  heading: string;
  hint: string;
}

export function renderStatusHeader({ icon, heading, hint }: StatusHeader): SafeHtml {
  return html`<header class="status-header">
    <div class="wreath">${renderIcon(icon)}</div>
    <h1>${heading}</h1>
    <p class="hint" dir="auto">${hint}</p>
  </header>`;
}

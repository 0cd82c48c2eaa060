import { html, type SafeHtml } from '@remix-run/html-template';
import type { IconName } from '../assets/images';
import { renderIcon } from './icon';

const ICON_BY_TONE = {
  success: 'circle-check',
  neutral: 'lock',
  warning: 'circle-alert',
  error: 'circle-alert',
} satisfies Record<string, IconName>;

interface Notice {
  tone: keyof typeof ICON_BY_TONE;
  heading: string;
  /** Scrolls the notice into view and has screen readers announce it when the page loads. */
  autofocus?: boolean;
  details?: SafeHtml;
}

export function renderNotice({ tone, heading, autofocus, details }: Notice): SafeHtml {
  const role = tone === 'error' ? 'alert' : 'status';
  const attributes = html`role="${role}" tabindex="-1" ${autofocus ? 'autofocus' : null}`;
  const icon = renderIcon(ICON_BY_TONE[tone]);
  const content = html`<div><strong>${heading}</strong>${details}</div>`;
  return html`<div class="notice ${tone}" ${attributes}>${icon}${content}</div>`;
}

import { html, type SafeHtml } from '@remix-run/html-template';
import type { EventDetails } from '@rsvp/contract';

export function renderCoupleMessage({ replyPageMessage }: EventDetails): SafeHtml | null {
  if (!replyPageMessage) return null;
  return html`<p class="couple-message" dir="auto">${replyPageMessage}</p>`;
}

import { html, type SafeHtml } from '@remix-run/html-template';
import type { Invitation } from '../../database/invitations';
import { getGrammaticalNumber, type Language } from '../localization/language';
import { renderAttribute } from './attributes';
import { renderGuestNames } from './guest-names';

/** A longer name is set in a smaller size. */
const SHORT_EVENT_NAME_LENGTH = 28;

export function renderInvitationCard(language: Language, { event, guests }: Invitation): SafeHtml {
  const texts = language.texts.invitation;
  const nameClass = event.name.length > SHORT_EVENT_NAME_LENGTH ? 'long' : undefined;
  const weekday = language.formatWeekday(event.date) + texts.weekdaySeparator;
  const date = language.formatDate(event.date);
  return html`<header class="invitation">
    <p class="overline">${texts.heading[getGrammaticalNumber(guests)]}</p>
    <h1 dir="auto" ${renderAttribute('class', nameClass)}>${event.name}</h1>
    <p class="event-date">${weekday}<time datetime="${event.date}">${date}</time></p>
    ${event.venue && html`<p class="venue" dir="auto">${event.venue}</p>`}
    ${renderGuestNames(language, guests)}
  </header>`;
}

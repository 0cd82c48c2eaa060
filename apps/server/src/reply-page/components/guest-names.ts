import { html, type SafeHtml } from '@remix-run/html-template';
import type { Guest } from '@rsvp/contract';
import type { Language } from '../localization/language';

/** Names with a greater total length are set in a smaller size. */
const SHORT_LIST_LENGTH = 70;

/** Each name shares a `span` with its comma or conjunction, so that lines break between names. */
export function renderGuestNames(language: Language, guests: Guest[]): SafeHtml {
  const { getConjunction } = language.texts.invitation;
  const lastIndex = guests.length - 1;
  const names = guests.map(({ name }, index) => {
    const space = index > 0 ? ' ' : null;
    const conjunction = index > 0 && index === lastIndex ? `${getConjunction(name)} ` : null;
    const comma = index < lastIndex - 1 ? ',' : null;
    return html`${space}<span>${conjunction}<bdi>${name}</bdi>${comma}</span>`;
  });
  const totalLength = guests.reduce((length, guest) => length + guest.name.length, 0);
  const className = totalLength > SHORT_LIST_LENGTH ? 'guest-names long' : 'guest-names';
  return html`<p class="${className}">${names}</p>`;
}

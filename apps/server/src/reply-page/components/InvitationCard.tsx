/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Invitation } from '../../database/invitations';
import { getGrammaticalNumber, type Language } from '../localization/language';

/** Longer texts are set in a smaller size. */
const SHORT_EVENT_NAME_LENGTH = 28;
const SHORT_GUEST_NAMES_LENGTH = 70;

interface InvitationCardProps {
  language: Language;
  invitation: Invitation;
}

export function InvitationCard({ language, invitation }: InvitationCardProps): VNode {
  const { event, guests } = invitation;
  const guestNames = guests.map((guest) => guest.name);
  const hasLongGuestNames = guestNames.join('').length > SHORT_GUEST_NAMES_LENGTH;
  return (
    <header class="invitation">
      <p class="overline">{language.texts.invitation.heading[getGrammaticalNumber(guests)]}</p>
      <h1 class={event.name.length > SHORT_EVENT_NAME_LENGTH ? 'long' : undefined} dir="auto">
        {event.name}
      </h1>
      <p class="event-date">
        <time datetime={event.date}>{language.formatDateWithWeekday(event.date)}</time>
      </p>
      {event.venue && (
        <p class="venue" dir="auto">
          {event.venue}
        </p>
      )}
      <p class={hasLongGuestNames ? 'guest-names long' : 'guest-names'}>
        {language.listFormat
          .formatToParts(guestNames)
          .map(({ type, value }, index) =>
            type === 'element' ? <bdi key={index}>{value}</bdi> : value,
          )}
      </p>
    </header>
  );
}

/** @jsxRuntime automatic @jsxImportSource preact */
import type { VNode } from 'preact';
import type { Invitation } from '../../database/invitations';
import { getGrammaticalNumber, type Language } from '../localization/language';
import { GuestNames } from './GuestNames';

/** A longer name is set in a smaller size. */
const SHORT_EVENT_NAME_LENGTH = 28;

interface InvitationCardProps {
  language: Language;
  invitation: Invitation;
}

export function InvitationCard({ language, invitation }: InvitationCardProps): VNode {
  const { event, guests } = invitation;
  const texts = language.texts.invitation;
  return (
    <header class="invitation">
      <p class="overline">{texts.heading[getGrammaticalNumber(guests)]}</p>
      <h1 class={event.name.length > SHORT_EVENT_NAME_LENGTH ? 'long' : undefined} dir="auto">
        {event.name}
      </h1>
      <p class="event-date">
        {language.formatWeekday(event.date) + texts.weekdaySeparator}
        <time datetime={event.date}>{language.formatDate(event.date)}</time>
      </p>
      {event.venue && (
        <p class="venue" dir="auto">
          {event.venue}
        </p>
      )}
      <GuestNames language={language} guests={guests} />
    </header>
  );
}

/** @jsxRuntime automatic @jsxImportSource preact */
import { getAttendeeName, type Attendee, type ReplyDraft } from '@rsvp/contract';
import type { VNode } from 'preact';
import type { Invitation } from '../../database/invitations';
import type { Texts } from '../localization/en';

interface AttendeeRowsProps {
  texts: Texts;
  invitation: Invitation;
  attendees: Attendee[];
}

/** One row for each attendee with their meal, then one for each guest who is not coming. */
export function AttendeeRows({ texts, invitation, attendees }: AttendeeRowsProps): VNode {
  const { event, guests } = invitation;
  const plusOnes = attendees.filter((attendee) => attendee.guestId === null);
  const absentGuests = guests.filter(
    (guest) => !attendees.some((attendee) => attendee.guestId === guest.id),
  );
  return (
    <>
      {attendees.map((attendee, index) => {
        const meal = event.meals.find(({ id }) => id === attendee.mealId);
        const name =
          getAttendeeName(attendee, guests) ??
          texts.form.formatPlusOne(plusOnes.indexOf(attendee) + 1);
        return (
          <div key={index}>
            <dt class="attendee-name" dir="auto">
              {name}
            </dt>
            <dd class={meal?.hidden ? 'muted' : undefined} dir="auto">
              {meal?.label}
            </dd>
            {meal?.hidden && <dd class="footnote">{texts.form.keptMeal}</dd>}
          </div>
        );
      })}
      {absentGuests.map((guest) => (
        <div key={guest.id}>
          <dt dir="auto">{guest.name}</dt>
          <dd class="muted">{texts.reply.notAttending}</dd>
        </div>
      ))}
    </>
  );
}

function TextRow({ label, value }: { label: string; value: string }): VNode | null {
  if (value === '') return null;
  return (
    <div>
      <dt>{label}</dt>
      <dd dir="auto">{value}</dd>
    </div>
  );
}

interface ReplySummaryProps {
  texts: Texts;
  reply: Pick<ReplyDraft, 'attending' | 'dietary' | 'note'>;
  /** `AttendeeRows`, shown if `reply.attending` is true. */
  children?: VNode;
}

/** Shows a saved reply, or a draft that could not be saved, read-only. */
export function ReplySummary({ texts, reply, children }: ReplySummaryProps): VNode | null {
  const { attending, dietary, note } = reply;
  if (attending === null && note === '') return null;
  return (
    <dl class="card summary">
      {attending !== null && (
        <TextRow label={texts.reply.answer} value={attending ? texts.form.yes : texts.form.no} />
      )}
      {attending && children}
      {attending && <TextRow label={texts.reply.dietary} value={dietary} />}
      <TextRow label={texts.reply.note} value={note} />
    </dl>
  );
}

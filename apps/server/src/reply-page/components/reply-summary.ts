import { html, type SafeHtml } from '@remix-run/html-template';
import { getAttendeeName, type Attendee, type Meal, type ReplyDraft } from '@rsvp/contract';
import type { Invitation } from '../../database/invitations';
import type { Texts } from '../localization/en';
import { renderAttribute } from './attributes';

function renderAttendeeRow(texts: Texts, name: string, meal: Meal | undefined): SafeHtml {
  const mealClass = meal?.hidden ? 'muted' : undefined;
  return html`<div>
    <dt class="attendee-name" dir="auto">${name}</dt>
    <dd dir="auto" ${renderAttribute('class', mealClass)}>${meal?.label}</dd>
    ${meal?.hidden ? html`<dd class="footnote">${texts.form.keptMeal}</dd>` : null}
  </div>`;
}

function renderAbsentGuestRow(texts: Texts, name: string): SafeHtml {
  return html`<div>
    <dt dir="auto">${name}</dt>
    <dd class="muted">${texts.reply.notAttending}</dd>
  </div>`;
}

/** One row for each attendee with their meal, then one for each guest who is not coming. */
export function renderAttendeeRows(
  texts: Texts,
  { event, guests }: Invitation,
  attendees: Attendee[],
): SafeHtml {
  const plusOnes = attendees.filter((attendee) => attendee.guestId === null);
  const attendeeRows = attendees.map((attendee) => {
    const meal = event.meals.find(({ id }) => id === attendee.mealId);
    const name =
      getAttendeeName(attendee, guests) ?? texts.form.formatPlusOne(plusOnes.indexOf(attendee) + 1);
    return renderAttendeeRow(texts, name, meal);
  });
  const absentGuestRows = guests
    .filter((guest) => !attendees.some((attendee) => attendee.guestId === guest.id))
    .map((guest) => renderAbsentGuestRow(texts, guest.name));
  return html`${attendeeRows}${absentGuestRows}`;
}

function renderTextRow(label: string, value: string): SafeHtml | null {
  if (value === '') return null;
  return html`<div>
    <dt>${label}</dt>
    <dd dir="auto">${value}</dd>
  </div>`;
}

/** Shows a saved reply, or a draft that could not be saved, read-only. */
export function renderReplySummary(
  texts: Texts,
  { attending, dietary, note }: Pick<ReplyDraft, 'attending' | 'dietary' | 'note'>,
  attendeeRows?: SafeHtml,
): SafeHtml | null {
  if (attending === null && note === '') return null;
  const answer = attending ? texts.form.yes : texts.form.no;
  const rows = [
    attending === null ? null : renderTextRow(texts.reply.answer, answer),
    attending ? [attendeeRows, renderTextRow(texts.reply.dietary, dietary)] : null,
    renderTextRow(texts.reply.note, note),
  ];
  return html`<dl class="card summary">${rows}</dl>`;
}

export function renderSavedReply(texts: Texts, invitation: Invitation): SafeHtml | null {
  const { reply } = invitation;
  if (reply === null) return null;
  return renderReplySummary(texts, reply, renderAttendeeRows(texts, invitation, reply.attendees));
}

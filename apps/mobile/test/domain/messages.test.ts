import { expect, test } from 'vitest';
import { formatGreetingNames } from '../../src/domain/greeting-names';
import { createMessage } from '../../src/domain/messages';
import { buildEvent } from '../support/records';

const RECIPIENT = { names: 'Anna', link: 'https://rsvp.example/r/abc' };

test.each([
  ['', 'https://rsvp.example/r/abc'],
  ['Hello {lin', 'Hello {lin\nhttps://rsvp.example/r/abc'],
  ['Here:{link}thanks', 'Here: https://rsvp.example/r/abc thanks'],
  [
    '{Names}, {EVENT}, {date} {link}',
    'Anna, Summer wedding, 13 September 2025 https://rsvp.example/r/abc',
  ],
  [
    'Reply {deadline} {other} {link}',
    'Reply as soon as you can {other} https://rsvp.example/r/abc',
  ],
])('the template "%s" is filled in', (reminderTemplate, expected) => {
  expect(createMessage('reminder', buildEvent({ reminderTemplate }), RECIPIENT)).toBe(expected);
});

test.each([
  ['{link}', 'https://rsvp.example/r/abc\nPlease reply by 1 August.'],
  ['Answer {deadline}: {link}', 'Answer by 1 August: https://rsvp.example/r/abc'],
])('the reminder "%s" names the reply-by date once', (reminderTemplate, expected) => {
  const event = buildEvent({ reminderTemplate, replyByDate: '2025-08-01' });

  expect(createMessage('reminder', event, RECIPIENT)).toBe(expected);
});

test('a placeholder in a guest’s name stays text', () => {
  const event = buildEvent({ invitationTemplate: '{names} {link}' });

  expect(createMessage('invitation', event, { ...RECIPIENT, names: '$& {event}' })).toBe(
    '$& {event} https://rsvp.example/r/abc',
  );
});

test.each([
  [['Anna Weber', 'Zoë Weber', 'Jean-Luc Weber'], 'Anna, Zoë and Jean-Luc'],
  [['Mr. John Smith', 'Dr Ada Obi'], 'Mr. John Smith and Dr Ada Obi'],
  [['Grandma Rosa'], 'Grandma Rosa'],
  [['The Dubois family'], 'The Dubois family'],
  [['田中 由紀'], '田中 由紀'],
])('%j are greeted as "%s"', (names, expected) => {
  expect(formatGreetingNames(names.map((name) => ({ id: name, name })))).toBe(expected);
});

import { describe, expect, test } from 'vitest';
import { createReplyDraft, validateReply } from '../src';

const CONTEXT = {
  guests: [
    { id: 'anna', name: 'Anna' },
    { id: 'ben', name: 'Ben' },
  ],
  maxParty: 3,
  meals: [
    { id: 'beef', label: 'Beef', hidden: false },
    { id: 'fish', label: 'Fish', hidden: true },
    { id: 'tart', label: 'Tart', hidden: false },
  ],
  previousReply: null,
};

const ANNA_WITH_FISH = {
  attending: true,
  attendees: [{ guestId: 'anna', name: 'Anna', mealId: 'fish' }],
  dietary: '',
  note: '',
};

function validateDraft(overrides, contextOverrides = {}) {
  const draft = {
    attending: true,
    attendeeKeys: ['anna'],
    mealIdByKey: { anna: 'beef', ben: 'tart', 'plus-one-1': 'tart' },
    plusOneNameByKey: {},
    dietary: '',
    note: '',
  };
  return validateReply({ ...draft, ...overrides }, { ...CONTEXT, ...contextOverrides });
}

describe('validateReply', () => {
  test('orders attendees as the invitation does, with plus-ones last', () => {
    const { reply } = validateDraft({ attendeeKeys: ['plus-one-1', 'ben', 'anna', 'ben'] });

    expect(reply.attendees).toEqual([
      { guestId: 'anna', name: 'Anna', mealId: 'beef' },
      { guestId: 'ben', name: 'Ben', mealId: 'tart' },
      { guestId: null, name: null, mealId: 'tart' },
    ]);
  });

  test('keeps only the note of a declined reply', () => {
    const { reply } = validateDraft({ attending: false, dietary: 'nuts', note: ' Sorry ' });

    expect(reply).toEqual({ attending: false, attendees: [], dietary: '', note: 'Sorry' });
  });

  test.each([
    ['attending_required', { attending: null }],
    ['attendee_required', { attendeeKeys: [] }],
    ['attendee_unknown', { attendeeKeys: ['anna', 'plus-one-2'] }],
    ['meal_required', { mealIdByKey: {} }],
    ['meal_unavailable', { mealIdByKey: { anna: 'fish' } }],
    [
      'name_too_long',
      { attendeeKeys: ['plus-one-1'], plusOneNameByKey: { 'plus-one-1': 'x'.repeat(81) } },
    ],
    ['dietary_too_long', { dietary: 'x'.repeat(501) }],
    ['note_too_long', { note: 'x'.repeat(1001) }],
  ])('reports %s', (code, overrides) => {
    expect(validateDraft(overrides).errors).toMatchObject([{ code }]);
  });

  test('refuses more attendees than maxParty', () => {
    const { errors } = validateDraft({ attendeeKeys: ['anna', 'ben'] }, { maxParty: 1 });

    expect(errors).toEqual([{ code: 'too_many_attendees', maxParty: 1 }]);
  });

  test('counts a CRLF as one character', () => {
    expect(validateDraft({ dietary: `${'💍\r\n'.repeat(249)}xx` }).kind).toBe('valid');
  });

  test('lets an attendee keep a hidden meal', () => {
    const result = validateDraft(
      { mealIdByKey: { anna: 'fish' } },
      { previousReply: ANNA_WITH_FISH },
    );

    expect(result).toEqual({ kind: 'valid', reply: ANNA_WITH_FISH });
  });

  test('does not pass a hidden meal to another attendee', () => {
    const draft = { attendeeKeys: ['ben'], mealIdByKey: { ben: 'fish' } };

    expect(validateDraft(draft, { previousReply: ANNA_WITH_FISH }).errors).toEqual([
      { code: 'meal_unavailable', attendeeKey: 'ben' },
    ]);
  });
});

describe('createReplyDraft', () => {
  test.each([
    ['every guest if all fit in maxParty', {}, ['anna', 'ben']],
    ['nobody if the guests exceed maxParty', { maxParty: 1 }, []],
    ['the attendees of the previous reply', { previousReply: ANNA_WITH_FISH }, ['anna']],
  ])('ticks %s', (_behaviour, overrides, expectedKeys) => {
    expect(createReplyDraft({ ...CONTEXT, ...overrides }).attendeeKeys).toEqual(expectedKeys);
  });

  test('preselects the only visible meal', () => {
    const draft = createReplyDraft({ ...CONTEXT, meals: CONTEXT.meals.slice(0, 2) });

    expect(draft.mealIdByKey).toEqual({ anna: 'beef', ben: 'beef', 'plus-one-1': 'beef' });
  });
});

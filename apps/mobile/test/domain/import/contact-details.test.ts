import { expect, test } from 'vitest';
import { previewLines } from '../../support/guest-lists';

test.each([
  'Amy Poe <amy@example.com>',
  'Amy Poe (amy@example.com)',
  'amy@example.com Amy Poe',
  'Amy Poe - 07700 900123',
  'Amy Poe +1 (202) 555-0101',
  'Amy Poe (202) 555-0101',
  'Amy Poe Tel. 030/1234567',
  'Amy Poe https://example.com/amy',
  'Amy Poe, 12 Elm Street, Springfield',
  'Amy Poe, 9 Broadway',
  'Amy Poe, Hauptstraße 5, 10115 Berlin',
  'Amy Poe, Am Markt 3, 10115 Berlin',
  'Amy Poe, 3 bis, rue des Lilas',
  'Amy Poe, Calle Mayor 5',
  'Amy Poe, Via Roma 12',
  'Amy Poe (Kerkstraat 3)',
  'Amy Poe\nRose Cottage\nLittle Snoring\nNR21 0AA',
])('only the name in %j is imported', (cell) => {
  const { households } = previewLines(['Name,Seats', `"${cell}",1`]);

  expect(households).toMatchObject([{ label: 'Amy Poe', names: ['Amy Poe'], maxParty: 1 }]);
});

test.each(['12 Elm Street', 'poe@example.com', '202 555 0101'])(
  'the household cell "%s" does not become a label',
  (cell) => {
    const { households } = previewLines(['Name,Household', `Amy Poe,${cell}`, `Rob Tan,${cell}`]);

    expect(households).toMatchObject([{ label: 'Amy Poe & Rob Tan' }]);
  },
);

test('a skipped row does not show its email address', () => {
  const { skippedRows } = previewLines(['Amy Poe', 'Rob Tan', 'cal@example.com']);

  expect(skippedRows).toEqual([{ rowNumber: 3, reason: 'noName', text: '' }]);
});

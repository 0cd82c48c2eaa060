import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countCodePoints, normalizeLine, normalizeText } from '../src';

test.each([
  ['trims the text', '  nut allergy\n', 'nut allergy'],
  ['turns CRLF into LF', 'one\r\ntwo', 'one\ntwo'],
  ['keeps words apart that a tab separated', 'Anna\tWeber', 'Anna Weber'],
  ['removes other control characters', 'a\u0000b\u001b\u0085c', 'abc'],
  ['replaces a lone surrogate', 'a\ud83db', 'a\ufffdb'],
  ['keeps an emoji sequence', '👩‍❤️‍👩', '👩‍❤️‍👩'],
])('normalizeText %s', (_behaviour, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('normalizeLine joins lines with a space', () => {
  expect(normalizeLine('Anna\r\n\r\nWeber')).toBe('Anna Weber');
});

test('normalizeText leaves normalized text unchanged', () => {
  const codeUnit = fc.oneof(
    fc.integer({ min: 0, max: 0xa0 }),
    fc.integer({ min: 0xd800, max: 0xdfff }),
  );
  const texts = fc
    .array(codeUnit)
    .map((codeUnits) => normalizeText(String.fromCharCode(...codeUnits)));

  fc.assert(
    fc.property(texts, (text) => normalizeText(text) === text),
    { seed: 1 },
  );
});

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a💍')).toBe(2);
});

import fc from 'fast-check';

/** Values at the edges of what JSON, JavaScript and PostgreSQL can each represent. */
const EDGE_TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud83d',
  '\\u0000',
  '__proto__',
  'constructor',
  "'; --",
  '<b>"',
  '\u202eשלום',
  '0000-01-01',
  '9999-12-31',
  '2025-02-30',
  '00000000-0000-0000-0000-000000000000',
  'x'.repeat(1500),
];
const EDGE_NUMBERS = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 2 ** 63, 1e308];

export const textArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.string({ unit: 'binary' }),
);

const valueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 4 },
  { arbitrary: fc.constantFrom(...EDGE_NUMBERS, null, undefined), weight: 2 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

/** Text for a path segment or a query value, including invalid percent-encoding. */
export const urlTextArbitrary = fc.oneof(
  fc.constantFrom('%', '%zz', '%00', '%C0%80', '%ED%A0%BD', '__proto__', 'x'.repeat(1500)),
  fc.constantFrom(...EDGE_NUMBERS).map(String),
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
);

export const headersArbitrary = fc.dictionary(
  fc.constantFrom(
    'Accept-Encoding',
    'Accept-Language',
    'Authorization',
    'Content-Encoding',
    'Content-Type',
    'X-Forwarded-For',
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom('*', 'de;q=x', 'text/plain', 'application/json', 'Bearer x', '::1%lo'),
  ),
  { minKeys: 1, maxKeys: 2 },
);

/** Generates copies of `value` in which one part, at any depth, is replaced or removed. */
export function createMutationArbitrary(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return valueArbitrary;
  const mutations = Object.entries(value).map(([key, part]) =>
    createMutationArbitrary(part).map((mutatedPart) =>
      Object.assign(structuredClone(value), { [key]: mutatedPart }),
    ),
  );
  return fc.oneof(valueArbitrary, ...mutations);
}

/** Generates copies of the URL-encoded `form` in which one field is changed, added or removed. */
export function createFormArbitrary(form: string): fc.Arbitrary<string> {
  const names = [...new URLSearchParams(form).keys(), 'meal.__proto__', '__proto__', ''];
  const operationArbitrary = fc.constantFrom('set', 'append', 'delete');
  return fc
    .tuple(operationArbitrary, fc.constantFrom(...names), textArbitrary)
    .map(([operation, name, text]) => {
      const fields = new URLSearchParams(form);
      if (operation === 'delete') fields.delete(name);
      else fields[operation](name, text);
      return fields.toString();
    });
}

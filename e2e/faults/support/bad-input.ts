import fc from 'fast-check';

/** Values at the edges of what JSON, JavaScript and PostgreSQL can each represent. */
const EDGE_TEXTS = [
  '',
  'a\u0000b\ud83d',
  '\'; --<b>"\\u0000\u202eשלום',
  '__proto__',
  '0000-01-01',
  '2025-02-30',
];
const EDGE_NUMBERS = [-1, 0.5, Number.MAX_SAFE_INTEGER, 2 ** 63];

/** Random text rarely hits an edge, so `edgeCases` has every edge value in every field. */
export interface BadBodies {
  edgeCases: string[];
  arbitrary: fc.Arbitrary<string>;
}

const textArbitrary = fc.string({ unit: 'binary' });

/** Text for a path segment or a query value, including invalid percent-encoding. */
export const urlTextArbitrary = fc.oneof(
  fc.constantFrom('%', '%zz', '%00', '%C0%80', '%ED%A0%BD', '__proto__', 'x'.repeat(1500)),
  fc.constantFrom(...EDGE_NUMBERS).map(String),
  textArbitrary.map(encodeURIComponent),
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

/** Returns a copy of `value` for each of its parts, at any depth, with that part replaced. */
function replaceEachPart(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [replacement];
  const copies = Object.entries(value).flatMap(([key, part]) =>
    replaceEachPart(part, replacement).map((changedPart) =>
      Object.assign(structuredClone(value), { [key]: changedPart }),
    ),
  );
  return [replacement, ...copies];
}

function createBadBodies<Value>(
  listBodies: (replacement: Value) => string[],
  edgeValues: Value[],
  valueArbitrary: fc.Arbitrary<Value>,
): BadBodies {
  const bodyArbitrary = valueArbitrary.chain((value) => fc.constantFrom(...listBodies(value)));
  return {
    edgeCases: edgeValues.flatMap(listBodies),
    arbitrary: fc.oneof({ arbitrary: bodyArbitrary, weight: 4 }, textArbitrary),
  };
}

export function createBadJsonBodies(validBody: object): BadBodies {
  function listBodies(replacement: unknown) {
    return replaceEachPart(validBody, replacement).map((body) => JSON.stringify(body) ?? '');
  }
  const edgeValues = [...EDGE_TEXTS, ...EDGE_NUMBERS, null, undefined];
  return createBadBodies(listBodies, edgeValues, fc.jsonValue({ stringUnit: 'binary' }));
}

/** Each body replaces, repeats or adds one field of the URL-encoded `validForm`. */
export function createBadForms(validForm: string): BadBodies {
  const names = [...new URLSearchParams(validForm).keys(), 'meal.__proto__'];
  function listForms(text: string) {
    return names.flatMap((name) =>
      (['set', 'append'] as const).map((operation) => {
        const form = new URLSearchParams(validForm);
        form[operation](name, text);
        return form.toString();
      }),
    );
  }
  return createBadBodies(listForms, EDGE_TEXTS, textArbitrary);
}

import fc from 'fast-check';

export const PLANTED_ID = '99999999-9999-4999-8999-999999999999';
export const PLANTED_YEAR = '1987-';

/** No route takes these from a caller. */
export const serverOwned = {
  ...Object.fromEntries(
    ['orgId', 'createdBy', 'auditorId', 'pdfKey', 'oirlPdfKey', 'previousId', 'authUid', 'closedBy', 'unheardOf'].map(
      (name) => [name, PLANTED_ID],
    ),
  ),
  ...Object.fromEntries(
    ['createdAt', 'signedAt', 'closedAt', 'supersededAt', 'archivedAt'].map((name) => [
      name,
      `${PLANTED_YEAR}06-05T12:00:00Z`,
    ]),
  ),
};

const DEEP = '<deep>';
const oddValues: unknown[] = [
  null,
  true,
  -1,
  1e308,
  0.5,
  '',
  'a\0b',
  '\ud83d',
  "'; -- $id ?",
  'ñ'.repeat(150_000),
  [],
  [null],
  [[1]],
  {},
  { toString: 1 },
  { $ne: null },
  DEEP,
];

function listValuePaths(value: unknown, path: string[] = []): string[][] {
  return [
    path,
    ...(value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, inner]) => listValuePaths(inner, [...path, key]))
      : []),
  ];
}

export function withValue(source: any, [key, ...rest]: string[], value: unknown): any {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(source) ? [] : {}, source, { [key]: withValue(source[key], rest, value) });
}

/** JSON texts of a good body with one place spoiled. FUZZ_RUNS asks for more than the usual few. */
export function malformedBodies(body: object, fieldNames: string[], seed: number): string[] {
  const places = [...listValuePaths(body), ...[...fieldNames, 'unheardOf'].map((name) => [name])];
  const numRuns = Math.min(
    places.length * oddValues.length,
    Number(process.env.FUZZ_RUNS ?? Math.min(5, places.length)),
  );
  const spoiled = fc.sample(fc.tuple(fc.constantFrom(...places), fc.constantFrom<unknown>(...oddValues)), {
    seed,
    numRuns,
    unbiased: true,
  });
  return [...spoiled, [['unheardOf'], DEEP] as const].map(([place, value]) =>
    JSON.stringify(withValue(body, [...place], value)).replace(`"${DEEP}"`, '['.repeat(9000) + ']'.repeat(9000)),
  );
}

import { expect, test } from 'vitest';
import { normalizeRut, rutCheckDigit } from '../src';
import { fc } from './seeded';

const bodies = fc.integer({ min: 1_000_000, max: 99_999_999 });

test.each([
  ['76.123.456-0', '76.123.456-0'],
  ['189726317', '18.972.631-7'],
  ['9.068.826-k', '9.068.826-K'],
  ['7618285K', '7.618.285-K'],
  [' 09 068 826 – K ', '9.068.826-K'],
])('%s is the RUT %s', (typed, rut) => expect(normalizeRut(typed)).toBe(rut));

test.each(['76.123.456-K', '18.972.631-0', '00.000.000-0', 'ABCD7618285K', '', '1-9', '76.123.456--0'])(
  '"%s" is not a RUT',
  (typed) => expect(normalizeRut(typed)).toBeNull(),
);

test('a body has exactly one check digit, the one that makes the weighted sum a multiple of 11', () => {
  fc.assert(
    fc.property(bodies, (body) => {
      const weights = [3, 2, 7, 6, 5, 4, 3, 2];
      const sum = weights.reduce((total, weight, at) => total + weight * Number(`${body}`.padStart(8, '0')[at]), 0);
      const digits = [...'0123456789K'];
      expect(digits.filter((digit) => normalizeRut(`${body}-${digit}`))).toEqual(
        digits.filter((_digit, value) => (sum + value) % 11 === 0),
      );
    }),
  );
});

test('every spelling of a RUT has one normal form', () => {
  fc.assert(
    fc.property(bodies, fc.constantFrom('', '-', ' ', '–'), (body, dash) => {
      const normal = `${body.toLocaleString('de')}-${rutCheckDigit(body)}`;
      expect(normalizeRut(`${body}${dash}${rutCheckDigit(body).toLowerCase()}`)).toBe(normal);
      expect(normalizeRut(normal)).toBe(normal);
    }),
  );
});

import { expect, test } from 'vitest';
import {
  companyEditSchema,
  counted,
  field,
  formatNumber,
  formatPercent,
  matchesSearch,
  passwordField,
  storableText,
} from '../src';
import { fc } from './seeded';

test('numbers are written the Chilean way', () => {
  expect(formatNumber(5_309_197.75, 2)).toBe('5.309.197,75');
  expect([formatPercent(75), formatPercent(57.14)]).toEqual(['75\u00a0%', '57,1\u00a0%']);
  expect([counted(1, 'hallazgo'), counted(1200, 'hallazgo')]).toEqual(['1 hallazgo', '1.200 hallazgos']);
});

test('a count reads back as it is shown', () => {
  fc.assert(fc.property(fc.nat(1e6), (count) => field.count(1e6).validateSync(formatNumber(count)) === count));
});

test.each(['1,5', '1.5', 'doce', '12 personas'])('the count "%s" is refused, not rounded', (typed) => {
  expect(() => field.count(100).validateSync(typed)).toThrow('Escriba un número entero.');
});

test('search ignores accents, case and the order of words', () => {
  expect(matchesSearch('Señalización de Bodega', 'BODEGA  senalizacion')).toBe(true);
  expect(matchesSearch('Señalización de Bodega', 'bodega norte')).toBe(false);
});

test('any text becomes storable, and whole characters are kept', () => {
  const broken = fc.string({ unit: fc.constantFrom('\0', '\ud83d', '\udc77', 'ñ') });
  fc.assert(
    fc.property(broken, (text) => {
      const stored = storableText(text);
      return !stored.includes('\0') && Buffer.from(stored).toString() === stored;
    }),
  );
  expect(storableText('Ruido ≥ 85 dB 👷')).toBe('Ruido ≥ 85 dB 👷');
});

test('text that the device cleaned is left alone by the server, so that a signature over it holds', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('\0', '\ud83d', '\udc77', ' ', '\n', 'a') }), (typed) => {
      const onDevice = field.text().cast(typed);
      return field.text().cast(onDevice) === onDevice;
    }),
  );
});

test('a password is limited in bytes, since bcrypt would cut it', () => {
  expect(passwordField.isValidSync('ñ'.repeat(36))).toBe(true);
  expect(() => passwordField.validateSync('ñ'.repeat(37))).toThrow('demasiado larga');
});

test('an edit may leave out a required field, but not blank it', () => {
  expect(companyEditSchema.validateSync({ industry: '' })).toEqual({ industry: '' });
  expect([{ name: '  ' }, { rut: '' }].filter((edit) => companyEditSchema.isValidSync(edit))).toEqual([]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, describeDeadline, occurrenceAfter, parsePastedChecklist } from '../src';

test('a monthly inspection on the 31st takes the last day of February and returns to the 31st', () => {
  const schedule = { frequency: 'monthly', startsOn: '2027-01-31' } as const;
  expect(occurrenceAfter(schedule, '2027-01-31')).toBe('2027-02-28');
  expect(occurrenceAfter(schedule, '2027-02-28')).toBe('2027-03-31');
});

test('the next occurrence is after the day, and none lies between them', () => {
  const day = fc.nat(4000).map((days) => addDays('2020-01-01', days));
  fc.assert(
    fc.property(fc.constantFrom('weekly', 'monthly'), day, fc.nat(3000), (frequency, startsOn, later) => {
      const after = addDays(startsOn, later);
      const next = occurrenceAfter({ frequency, startsOn }, after);
      expect(daysBetween(after, next)).toBeGreaterThan(0);
      expect(daysBetween(after, next)).toBeLessThanOrEqual(frequency === 'weekly' ? 7 : 31);
      expect(occurrenceAfter({ frequency, startsOn }, addDays(next, -1))).toBe(next);
    }),
    { seed: 44 },
  );
});

test('a deadline reads in plain words', () => {
  const read = [-6, -1, 0, 1, 3, 60].map((days) => describeDeadline(addDays('2027-01-08', days), '2027-01-08'));
  expect(read).toEqual([
    'Venció hace 6 días',
    'Venció ayer',
    'Vence hoy',
    'Vence mañana',
    'Vence en 3 días',
    'Vence el 9 mar 2027',
  ]);
});

test('a pasted list gives sections, items and references, and keeps a measure that starts a line', () => {
  const pasted =
    'Extintores:\r\n1. Tiene sello\r\n\r\n2\tEstá señalizado\tDS 594, art. 47\nESCALAS\n• Zapatas firmes\n1.30 m libres de obstáculos\nObservaciones:';
  expect(parsePastedChecklist(pasted).map(Object.values)).toEqual([
    ['Tiene sello', null, 'Extintores'],
    ['Está señalizado', 'DS 594, art. 47', 'Extintores'],
    ['Zapatas firmes', null, 'ESCALAS'],
    ['1.30 m libres de obstáculos', null, 'ESCALAS'],
    ['Observaciones:', null, 'ESCALAS'],
  ]);
});

test('no style of numbering or line ending changes the items of a pasted list', () => {
  const mark = fc.constantFrom('', '- ', '• ', '•\t', '12. ', '3) ', '4.- ', '2.1 ', 'a) ', '7\t', '  ');
  const sentence = fc.stringMatching(/^[A-ZÑ][a-zñé]{2,8}( [a-z0-9]{1,6}){0,4}$/);
  fc.assert(
    fc.property(fc.array(fc.tuple(mark, sentence)), fc.constantFrom('\n', '\r\n', '\n\n'), (lines, ending) => {
      expect(parsePastedChecklist(lines.map((line) => line.join('')).join(ending)).map(({ text }) => text)).toEqual(
        lines.map(([, text]) => text),
      );
    }),
    { seed: 44 },
  );
});

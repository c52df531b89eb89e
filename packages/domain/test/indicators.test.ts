import {
  formatMonth,
  formatMonths,
  formatNumber,
  lastTwelveMonths,
  monthsFrom,
  monthsIn,
  ratesFor,
  readPastedHours,
} from '@treile/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const year = monthsFrom('2026-01-01', 12);
const months = monthsIn(year);
const injuries = (count: number, day = '2026-03-10') =>
  Array.from({ length: count }, () => ({ day, lostDays: 2, chargedDays: 1 }));

test('the worked figures: SUSESO 2021 and the class exercise', () => {
  const exposure = (month: string) => ({ hours: 200_000, workers: month < '2026-04' ? 5_309_197 : 5_309_198 });
  const national = ratesFor(year, injuries(135_715), exposure, '2027-01-08');
  expect(national).toMatchObject({ averageWorkers: 5_309_197.75, accidentRate: expect.closeTo(2.5562, 4) });
  expect(ratesFor(year, injuries(14), exposure, '2027-01-08').frequencyRate).toBeCloseTo(5.83, 2);
});

test('the running month waits for its hours, an earlier gap leaves no value, and part of a month takes its share', () => {
  const except =
    (...gaps: string[]) =>
    (month: string) => ({ hours: month > '2026-04-01' || gaps.includes(month) ? null : 3000, workers: 0 });
  const both = [...injuries(1), ...injuries(1, '2026-04-02')];
  expect(ratesFor(year, both, except('2026-04-01'), '2026-04-20')).toMatchObject({
    accidents: 2,
    accidentRate: null,
    frequencyRate: 1e6 / 9000,
    severityRate: 3e6 / 9000,
    awaitedMonth: '2026-04-01',
  });
  expect(ratesFor(year, both, except('2026-02-01'), '2026-04-20')).toMatchObject({
    frequencyRate: null,
    missingMonths: ['2026-02-01'],
  });
  expect(ratesFor({ from: '2026-04-01', to: '2026-04-10' }, both, except(), '2026-09-01').hours).toBe(1000);
  expect(formatMonths([0, 1, 2, 11].map((index) => months[index]!))).toBe('ene 2026 a mar 2026, dic 2026');
});

const pasted = (rows: string[][], window = months) =>
  readPastedHours(`${rows.map((row) => row.join('\t')).join('\r\n')}\r\n`, window, {
    month: window[0]!,
    name: 'hours',
  });

test('hours paste the same bare, with titles and totals, with any month spelling, and lying across', () => {
  const spellings = fc.constantFrom<(month: string) => string>(
    formatMonth,
    (month) => formatMonth(month).replace(' 20', '-').toUpperCase(),
    (month) => month.split('-').reverse().join('/'),
    (month) => month.slice(0, 7),
  );
  const check = fc.property(
    fc.array(fc.tuple(fc.nat(2e6), fc.nat(9000)), { minLength: 12, maxLength: 12 }),
    spellings,
    (figures, spell) => {
      const bare = pasted(figures.map((row) => row.map(String)));
      expect(bare).toMatchObject({ cells: figures.flat().map((value) => ({ value: String(value) })) });
      const table = [
        ['Mes', 'N° trabajadores', 'Horas hombre'],
        ...figures.map(([hours, workers], index) => [
          spell(months[index]!),
          formatNumber(workers),
          `${formatNumber(hours)},00`,
        ]),
      ];
      expect(pasted([['Horas trabajadas 2026'], [], ...table, [], ['Total', '1', '2']])).toMatchObject({
        cells: expect.arrayContaining('cells' in bare ? bare.cells : []),
      });
      expect(pasted([0, 2, 1].map((column) => table.map((row) => row[column]!)))).toEqual(bare);
    },
  );
  fc.assert(check, { seed: 44, numRuns: 30 });
});

test('a paste that could mean two things names the cause', () => {
  expect(pasted([['12,345']])).toEqual({ problem: expect.stringContaining('12,345') });
  expect(pasted([['ene 2025', '1']])).toEqual({ problem: expect.stringContaining('ene 2025') });
  expect(
    pasted([
      ['Mes', 'Horas', 'Horas extra'],
      ['Enero', '1', '2'],
    ]),
  ).toEqual({ problem: expect.stringContaining('dos columnas') });
  expect(
    pasted(
      [
        ['Enero', '1'],
        ['Febrero', '2'],
      ],
      monthsIn(lastTwelveMonths('2027-01-08')),
    ),
  ).toEqual({ problem: expect.stringContaining('año') });
});

import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  chileDay,
  daysBetween,
  findingState,
  formatInstant,
  isDay,
  isInstant,
  lastTwelveMonths,
} from '../src';
import { fc } from './seeded';

const moments = fc.date({ min: new Date('2020-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
const days = moments.map((moment) => moment.toISOString().slice(0, 10));

test('the hour that repeats when summer time ends stays in Saturday', () => {
  expect(formatInstant('2027-04-04T02:30:00Z')).toBe('3 abr 2027, 23:30');
  expect(formatInstant('2027-04-04T03:30:00Z')).toBe('3 abr 2027, 23:30');
  expect(formatInstant('2027-04-04T04:00:00Z')).toBe('4 abr 2027, 00:00');
});

test('the Sunday on which summer time starts begins at 01:00', () => {
  expect(formatInstant('2027-09-05T03:59:59Z')).toBe('4 sep 2027, 23:59');
  expect(formatInstant('2027-09-05T04:00:00Z')).toBe('5 sep 2027, 01:00');
});

test('a finding turns overdue when its due day ends in Chile, unless it is closed', () => {
  const finding = { progress: 'open', dueDate: '2027-09-04' } as const;
  expect(findingState(finding, chileDay('2027-09-05T03:59:59Z'))).toBe('open');
  expect(findingState(finding, chileDay('2027-09-05T04:00:00Z'))).toBe('overdue');
  expect(findingState({ ...finding, progress: 'closed' }, '2028-01-01')).toBe('closed');
});

test('the Chilean day agrees with the platform calendar', () => {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone: 'America/Santiago' });
  fc.assert(fc.property(moments, (moment) => chileDay(moment) === calendar.format(moment)));
});

test('only days of the calendar are days', () => {
  const typed = ['2028-02-29', '2027-02-29', '2027-04-31', '2027-13-01', '07-01-2027', '0027-01-07', ''];
  expect(typed.filter(isDay)).toEqual(['2028-02-29']);
});

test('an instant needs a real day, a time and a zone', () => {
  const valid = ['2027-01-07T14:05:00.000Z', '2027-01-07T11:05-03:00'];
  const invalid = ['2027-01-07T14:05:00', '2027-02-30T10:00:00Z', '2027-01-07T25:00:00Z', '2027-01-07'];
  expect([...valid, ...invalid].filter(isInstant)).toEqual(valid);
});

test('counting days undoes adding them, across clock changes', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -800, max: 800 }), (day, n) => daysBetween(day, addDays(day, n)) === n),
  );
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 24, '2030-02-28'],
  ['2027-03-31', -4, '2026-11-30'],
  ['2027-12-15', 1, '2028-01-15'],
])('%s plus %i months is %s', (day, months, expected) => expect(addMonths(day, months)).toBe(expected));

test('the last twelve months include the running one', () => {
  expect(lastTwelveMonths('2027-01-31')).toEqual({ from: '2026-02-01', to: '2027-01-31' });
});

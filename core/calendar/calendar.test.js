import { addDays, datesBetween, daysBetween, mondayOf, weekdayOf } from './index.js';

test('weeks run Monday to Sunday across the end of a year', () => {
  expect(['2026-12-31', '2027-01-03', '2027-01-04'].map(mondayOf)).toEqual([
    '2026-12-28',
    '2026-12-28',
    '2027-01-04',
  ]);
});

test('Sunday is weekday 0', () => {
  expect(weekdayOf('2027-01-03')).toBe(0);
});

test('a clock change or a leap day does not bend the count of days', () => {
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a range includes both ends, and is empty when they are reversed', () => {
  expect(datesBetween('2027-01-31', '2027-02-01')).toEqual(['2027-01-31', '2027-02-01']);
  expect(datesBetween('2027-02-02', '2027-02-01')).toEqual([]);
});

import { addDays, countDaysBetween, getWeekStart, listDates } from './dates';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is whole across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('a reversed range has no dates', () => {
  expect(listDates({ start: '2027-01-02', end: '2027-01-01' })).toEqual([]);
});

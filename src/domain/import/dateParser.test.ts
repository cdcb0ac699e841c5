import { createDateParser, parseDate } from './dateParser';
import { MissingAnswerError } from './errors';

test.each([
  '2026-03-01',
  '2026/3/1',
  '20260301',
  '2026-03-01T00:00:00Z',
  '2026-03-01 23:59:00 -0800',
  '01.03.2026',
  '1/3/26',
  '1 Mar 2026',
  '01-MAR-26',
  '1st March 2026',
  'Sunday, March 1, 2026',
  '46082',
])('%s is 1 March 2026', (text) => {
  expect(parseDate(text)).toBe('2026-03-01');
});

test.each(['', 'Total', '2026-02-30', '2026-13-01', '1 Foo 2026', '71.2'])(
  '"%s" is not a date',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);

test('one unambiguous date determines the order for the file', () => {
  expect(createDateParser(['3/1/2026', '3/15/2026'])('3/1/2026')).toBe('2026-03-01');
});

test('a file with only ambiguous dates needs an answer', () => {
  expect(() => createDateParser(['3/1/2026', '3/2/2026'])).toThrow(MissingAnswerError);
});

test('the answer determines the order of ambiguous dates', () => {
  expect(createDateParser(['3/1/2026'], 'day-first')('3/1/2026')).toBe('2026-01-03');
});

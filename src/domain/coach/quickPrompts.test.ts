import { listQuickPrompts } from './quickPrompts';

const TODAY = '2027-05-04';

test.each([
  [8, 'What should I eat for breakfast?'],
  [13, 'What should I eat for lunch?'],
  [19, 'What should I eat tonight?'],
])('at hour %i the first prompt is "%s"', (hour, expected) => {
  expect(listQuickPrompts({}, TODAY, hour)[0]).toBe(expected);
});

test('low recovery on a training day offers a lighter workout first', () => {
  const context = {
    recovery: { level: 'low', reasons: [] },
    plan: { days: [{ date: TODAY, status: 'pending' }] },
  };
  expect(listQuickPrompts(context, TODAY, 8)[0]).toBe('Make today’s workout lighter');
});

test('the question that she last asked is not offered', () => {
  const messages = [{ role: 'user', text: 'How was my week?' }];
  expect(listQuickPrompts({ messages }, TODAY, 8)).not.toContain('How was my week?');
});

import { range } from 'es-toolkit';

import type { RecordChange, StoredRecord } from '../records';
import { createWorkoutReminderChanges, EVERY_DAY, validateReminder } from './reminders';
import { createSchedule, type Reminder } from './schedule';

const NOW = new Date('2027-05-04T09:00:00');
const HABIT = { id: 'pill', data: { name: 'Period pill' } } as StoredRecord<'habit'>;
const WEEKDAYS = [1, 2, 3, 4, 5];

function createReminder(data: Partial<Reminder>, id = 'reminder') {
  return {
    id,
    data: { kind: 'water', time: '08:00', days: EVERY_DAY, enabled: true, ...data },
  } as StoredRecord<'reminder'>;
}

function getSchedule(data: Partial<Reminder>, overrides = {}) {
  return createSchedule({
    reminders: [createReminder(data)],
    habits: [HABIT],
    nextPeriodStart: '2027-05-24',
    showsDetails: false,
    now: NOW,
    ...overrides,
  });
}

test('a daily reminder is one notification at a local time', () => {
  expect(getSchedule({})).toEqual([expect.objectContaining({ hour: 8, minute: 0 })]);
});

test('a reminder on some days is one notification for each', () => {
  expect(getSchedule({ days: [1, 7] }).map((notification) => notification.weekday)).toEqual([1, 7]);
});

test('a disabled reminder is not scheduled', () => {
  expect(getSchedule({ enabled: false })).toEqual([]);
});

test('the period reminder precedes the predicted date by two days', () => {
  expect(getSchedule({ kind: 'period' })[0].date).toBe('2027-05-22');
});

test.each([undefined, '2027-05-06'])(
  'no period reminder is due for the prediction %s',
  (nextPeriodStart) => {
    expect(getSchedule({ kind: 'period' }, { nextPeriodStart })).toEqual([]);
  },
);

describe.each([{ kind: 'period' }, { kind: 'habit', habitId: 'pill' }] as const)(
  'a $kind reminder',
  (data) => {
    test('does not mention her period by default', () => {
      const [{ title, body }] = getSchedule(data);

      expect(title + body).not.toMatch(/period|cycle/i);
    });

    test('gives the details when she opts in', () => {
      expect(getSchedule(data, { showsDetails: true })[0].title).toMatch(/period/i);
    });
  },
);

test('a reminder of a deleted habit is not scheduled', () => {
  expect(getSchedule({ kind: 'habit', habitId: 'deleted' })).toEqual([]);
});

test('the schedule stays under the 64 notifications of iOS', () => {
  const reminders = range(20).map((index) => createReminder({ days: WEEKDAYS }, `r${index}`));

  expect(getSchedule({}, { reminders })).toHaveLength(60);
});

test('a reminder that would not fit is refused', () => {
  const existing = range(12).map((index) => createReminder({ days: WEEKDAYS }, `r${index}`));

  expect(validateReminder('new', createReminder({}).data, existing).error).toMatch(/Turn one off/);
});

test.each([
  [[5, 6], 'You already have that reminder at this time.'],
  [[6, 7], undefined],
])('beside one on weekdays, the same reminder on days %j gives the error %j', (days, error) => {
  const existing = [createReminder({ days: WEEKDAYS })];

  expect(validateReminder('new', createReminder({ days }).data, existing).error).toBe(error);
});

describe('when a plan on days 1, 3 and 5 is replaced by one on days 2 and 4', () => {
  const planChanges = [
    { type: 'workoutPlan', data: { status: 'active', weekdays: [2, 4] } },
    { type: 'workoutPlan', data: { status: 'archived', weekdays: [1, 3, 5] } },
  ] as RecordChange[];

  test('a workout reminder on the old days moves to the new ones', () => {
    const reminder = createReminder({ kind: 'workout', days: [1, 3, 5] });

    expect(createWorkoutReminderChanges(planChanges, [reminder])).toMatchObject([
      { data: { days: [2, 4] } },
    ]);
  });

  test('a workout reminder on days that she chose is unchanged', () => {
    const reminder = createReminder({ kind: 'workout', days: EVERY_DAY });

    expect(createWorkoutReminderChanges(planChanges, [reminder])).toEqual([]);
  });
});

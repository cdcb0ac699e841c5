import { range } from 'es-toolkit';

import { addDays } from '../dates';
import { assessRecovery } from './assessment';
import { getTrainingLoad } from './trainingLoad';

const TODAY = '2026-05-04';

function createSession(daysAgo, effort, endTime = '07:30') {
  const date = addDays(TODAY, -daysAgo);
  return {
    date,
    data: { startedAt: `${date}T07:00:00Z`, endedAt: `${date}T${endTime}:00Z`, effort },
  };
}

function assessToday(input) {
  return assessRecovery({ date: TODAY, checkIn: null, energy: null, sessions: [], ...input });
}

const STEADY_SESSIONS = [1, 8, 15, 22].map((daysAgo) => createSession(daysAgo, 5));

describe('assessRecovery', () => {
  test('gives nothing without data', () => {
    expect(assessToday({})).toBeNull();
  });

  test('gives nothing from an ordinary training load alone', () => {
    expect(assessToday({ sessions: STEADY_SESSIONS })).toBeNull();
  });

  test.each([
    [8, 1, 4, 'good'],
    [6, 2, 3, 'good'],
    [6, 3, 3, 'moderate'],
    [8, 1, 2, 'moderate'],
    [5, 4, 3, 'low'],
  ])(
    'rates %i h of sleep, soreness %i and energy %i as %s',
    (sleepHours, soreness, energy, expectedLevel) => {
      expect(assessToday({ checkIn: { sleepHours, soreness }, energy }).level).toBe(expectedLevel);
    },
  );

  test('puts the largest strain first', () => {
    const { reasons } = assessToday({ checkIn: { sleepHours: 6, soreness: 5 }, energy: 4 });
    expect(reasons.map(({ text }) => text)).toEqual([
      'Very sore',
      'Short sleep, 6 h',
      'Good energy',
    ]);
  });

  test.each([7, 8, 14, 15, 21, 22, 28])(
    'sees no spike %i days into steady training',
    (dayCount) => {
      const sessions = range(dayCount + 1)
        .filter((day) => [0, 1, 3, 4].includes(day % 7))
        .map((day) => createSession(dayCount - day, 5));
      expect(assessToday({ checkIn: { sleepHours: 6, soreness: 1 }, sessions }).level).toBe('good');
    },
  );

  test('lowers the level after a jump in training load', () => {
    const sessions = [...STEADY_SESSIONS, createSession(2, 10), createSession(3, 10)];
    expect(assessToday({ sessions })).toMatchObject({
      level: 'moderate',
      reasons: [{ text: 'Training 150% above your usual' }],
    });
  });
});

describe('getTrainingLoad', () => {
  test('compares the last 7 days with the weekly mean of the last 28', () => {
    const sessions = [
      createSession(6, 8),
      createSession(7, 4),
      createSession(27, 4),
      createSession(28, 10),
    ];
    expect(getTrainingLoad(sessions, TODAY)).toEqual({ recent: 240, usual: 120 });
  });

  test('has no usual load in the first three weeks of training', () => {
    expect(getTrainingLoad([createSession(2, 8), createSession(20, 8)], TODAY).usual).toBeNull();
  });

  test('counts at most 3 hours of a session', () => {
    expect(getTrainingLoad([createSession(0, 1, '23:00')], TODAY).recent).toBe(180);
  });
});

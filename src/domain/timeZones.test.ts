import { TZDate } from '@date-fns/tz';

import { toLocalDate } from './dates';
import { createFoodLogChanges, createQuickPortion } from './food/foodLogs';
import { createWaterLog } from './water';

test.each(['00:10', '12:30', '23:50'])('at %s in UTC+8 the date is the local one', (time) => {
  expect(toLocalDate(new TZDate(`2027-06-12T${time}:00+08:00`, 'Asia/Singapore'))).toBe(
    '2027-06-12',
  );
});

test('water logged at 01:00 in Asia/Kolkata is dated by that zone, not by UTC', () => {
  const log = createWaterLog('id', 250, new TZDate('2027-08-04T01:00:00+05:30', 'Asia/Kolkata'));

  expect(log).toMatchObject({ date: '2027-08-04', data: { at: '2027-08-03T19:30:00.000Z' } });
});

test.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata'])(
  'lunch for 12 June in %s is dated 12 June',
  (timeZone) => {
    const context = { now: new TZDate('2027-06-13T01:00:00Z', timeZone), createId: () => 'id' };

    const [log] = createFoodLogChanges(
      [createQuickPortion(500)],
      { date: '2027-06-12', meal: 'lunch', method: 'quick' },
      context,
    );

    expect(log.date).toBe('2027-06-12');
  },
);

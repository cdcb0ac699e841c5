import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { createTimeZoneReloader } from './timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Asia/Kolkata', 0],
  ['Europe/London', 1],
])('after a start in Asia/Kolkata, a check in %s reloads %i times', (timeZone, expectedCount) => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);
  const reloadIfTimeZoneChanged = createTimeZoneReloader();

  getCalendars.mockReturnValue([{ timeZone }]);
  reloadIfTimeZoneChanged();

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});

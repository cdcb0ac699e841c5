import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createDeviceClock } from './clock';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Asia/Kolkata', 0],
  ['Europe/London', 1],
])('after a start in Asia/Kolkata, resuming in %s reloads %i times', (timeZone, expectedCount) => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);
  createDeviceClock();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  getCalendars.mockReturnValue([{ timeZone }]);
  emitAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});

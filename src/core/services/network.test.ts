import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { ApiClient } from '../api/ApiClient';
import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

const request = jest.spyOn(ApiClient.prototype, 'request');

beforeEach(() => jest.clearAllMocks());

/** Resolves to the last state that a subscriber has received. */
async function returnToForeground(netInfoState: { isConnected: boolean }) {
  const listener = jest.fn();
  createDeviceNetwork('https://api.example.com').subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](netInfoState);
  AppState.addEventListener.mock.lastCall[1]('active');
  await new Promise(setImmediate);
  return { isOnline: listener.mock.lastCall[0] };
}

test('a response from the server corrects a stale offline state', async () => {
  request.mockResolvedValue({ status: 'ok' });

  expect(await returnToForeground({ isConnected: false })).toEqual({ isOnline: true });
});

test('the state stays offline while the server is unreachable', async () => {
  request.mockRejectedValue(new Error('Network Error'));

  expect(await returnToForeground({ isConnected: false })).toEqual({ isOnline: false });
});

test('the server is not probed while online', async () => {
  await returnToForeground({ isConnected: true });

  expect(request).not.toHaveBeenCalled();
});

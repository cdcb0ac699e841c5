import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Replaces React Native's AppState mock, which never emits, for the calling test file. */
export function mockAppState() {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(state: AppStateStatus) {
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}

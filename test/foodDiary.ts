import { act, screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records';

import type { FakeServer } from './fakes/FakeServer';
import { createFood } from './fixtures/food';
import { openTab, renderMemberApp } from './renderApp';

export const DAL = createFood('Dal tadka', 120);
export const RAJMA = createFood('Rajma', 140);

export async function openDiary(records: RecordChange[] = [], now?: string) {
  const app = await renderMemberApp({ records, now });
  app.server.setHandler('GET /food/search', () => ({ foods: [DAL] }));
  await openTab('Food');
  return app;
}

export async function listSyncedLogs(server: FakeServer) {
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return server.listRecords('foodLog');
}

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

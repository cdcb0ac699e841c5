import { act, screen } from '@testing-library/react-native';

import { FakeProblem } from '../fakes/FakeServer';
import { createPhotoCandidate, createPhotoScan } from '../fixtures/food';
import { DAL, findButton, listSyncedLogs, openDiary, RAJMA } from '../foodDiary';
import { openTab, press, restartApp, setOnline } from '../renderApp';

const scan = createPhotoScan([
  createPhotoCandidate(DAL, { role: 'item' }),
  createPhotoCandidate(RAJMA),
]);

async function takePhoto() {
  await press('Photo');
  await press('Take a photo');
}

test('only the confirmed items are logged and taught to the recognizer', async () => {
  const { server } = await openDiary();
  const confirmItems = jest.fn();
  server.setHandler('POST /food/photo', () => scan);
  server.setHandler('PUT /food/photo/:id/items', ({ body }) => confirmItems(body.items));
  await takePhoto();
  await press('Swap for Rajma');
  await press('Add to breakfast');

  expect(await listSyncedLogs(server)).toMatchObject([
    { data: { name: 'Rajma', method: 'photo' } },
  ]);
  expect(confirmItems).toHaveBeenCalledWith([{ foodId: RAJMA.id, grams: 150 }]);
});

test.each([
  [503, 'unavailable', 2],
  [404, 'not_found', 1],
])('a confirmation that first gets %i %s is sent %i times', async (status, code, expectedCount) => {
  const { server } = await openDiary();
  const confirmItems = jest.fn().mockRejectedValueOnce(new FakeProblem(status, code));
  server.setHandler('POST /food/photo', () => scan);
  server.setHandler('PUT /food/photo/:id/items', confirmItems);
  await takePhoto();
  await press('Add to breakfast');

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(confirmItems).toHaveBeenCalledTimes(expectedCount);
});

test('a confirmation made offline is sent after a restart', async () => {
  const app = await openDiary();
  const confirmItems = jest.fn();
  app.server.setHandler('POST /food/photo', () => scan);
  app.server.setHandler('PUT /food/photo/:id/items', ({ body }) => confirmItems(body.items));
  await takePhoto();
  await findButton('Remove Dal tadka');
  await setOnline(app, false);
  await press('Add to breakfast');

  await restartApp(app);
  await setOnline(app, true);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(confirmItems).toHaveBeenCalledWith([{ foodId: DAL.id, grams: 150 }]);
});

test('Undo restores a discarded photo with its items', async () => {
  const { server } = await openDiary();
  server.setHandler('POST /food/photo', () => scan);
  await takePhoto();
  await findButton('Remove Dal tadka');
  await press('Discard photo');
  await press('Undo');
  expect(await findButton('Remove Dal tadka')).toBeVisible();
});

test('the diary leads back to a photo that is not logged', async () => {
  const { server } = await openDiary();
  server.setHandler('POST /food/photo', () => scan);
  await takePhoto();
  await findButton('Remove Dal tadka');
  await press('Close');
  await press('Finish');
  expect(await findButton('Remove Dal tadka')).toBeVisible();
});

test('a photo taken offline is kept across a restart', async () => {
  const app = await openDiary();
  app.server.setHandler('POST /food/photo', () => scan);
  await setOnline(app, false);
  await takePhoto();
  expect(await screen.findByText('Needs connection')).toBeVisible();

  await restartApp(app);
  await setOnline(app, true);
  await openTab('Food');
  await press('Photo');
  await press('Scan photo');
  expect(await findButton('Remove Dal tadka')).toBeVisible();
});

test('a scan over the quota opens the paywall', async () => {
  const { server } = await openDiary();
  server.setHandler('POST /food/photo', () => {
    throw new FakeProblem(402, 'quota_exceeded');
  });
  await takePhoto();
  expect(await screen.findByText('Ritu Premium')).toBeVisible();
});

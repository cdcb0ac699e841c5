import { runInThisContext } from 'node:vm';

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records';

import { FakeProblem, type FakeServer } from '../fakes/FakeServer';
import { createFood, createFoodLog, createPhotoCandidate, createPhotoScan } from '../fixtures/food';
import { openTab, press, renderMemberApp, restartApp, setOnline, typeText } from '../renderApp';

const TODAY = '2027-05-04';
const BARCODE = '8900000000012';
const DAL = createFood('Dal tadka', 120);
const RAJMA = createFood('Rajma', 140);

async function openDiary(records: RecordChange[] = [], now?: string) {
  const app = await renderMemberApp({ records, now });
  app.server.setHandler('GET /food/search', () => ({ foods: [DAL] }));
  await openTab('Food');
  return app;
}

async function listSyncedLogs(server: FakeServer) {
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return server.listRecords('foodLog');
}

async function scanBarcode(data: string) {
  await press('Scan barcode');
  const camera = await screen.findByTestId('barcode-camera');
  await act(async () =>
    fireEvent(camera, 'barcodeScanned', { nativeEvent: { type: 'ean13', data } }),
  );
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('diary', () => {
  test('acceptance check 2: 150 g at 120 kcal per 100 g shows 180 kcal and updates the ring', async () => {
    await openDiary();
    await press('Search');
    await typeText('Search foods', 'dal');
    await press(/^Dal tadka, /);
    await press('Grams', 'radio');
    await typeText('Quantity', '150');
    await press('Add to breakfast');
    await press('Done');

    expect(await findButton('Dal tadka, 150 g, 180 kcal')).toBeVisible();
    await openTab('Today');
    expect(await screen.findByText('180')).toBeVisible();
  });

  test('a search made earlier works offline after a restart', async () => {
    const app = await openDiary();
    await press('Search');
    await typeText('Search foods', 'dal');
    await findButton('Add Dal tadka');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    await setOnline(app, false);
    await restartApp(app);
    await press('Log your first meal');
    await typeText('Search foods', 'daal');
    expect(await findButton('Add Dal tadka')).toBeVisible();
  });

  test('an edit scales the logged values, whatever the catalogue says now', async () => {
    const { server } = await openDiary([createFoodLog(TODAY, 'lunch', DAL)]);
    server.setHandler('GET /food/items/:id', () => createFood('Dal tadka', 999));
    await press(/^Dal tadka, /);
    await typeText('Quantity', '2');
    await press('Save');
    expect(await findButton('Dal tadka, 2 katori, 360 kcal')).toBeVisible();
  });

  test('Undo restores a deleted entry', async () => {
    await openDiary([createFoodLog(TODAY, 'lunch', DAL)]);
    await press(/^Dal tadka, /);
    await press('Delete');
    expect(screen.queryByRole('button', { name: /^Dal tadka, / })).toBeNull();
    await press('Undo');
    expect(await findButton(/^Dal tadka, /)).toBeVisible();
  });

  test('a quick add is logged on the past day that is open', async () => {
    const { server } = await openDiary();
    await press('Previous day');
    await press('Quick add');
    await typeText('Calories', '250');
    await press('Add to breakfast');
    expect(await listSyncedLogs(server)).toMatchObject([
      { date: '2027-05-03', data: { kcal: 250, grams: null, method: 'quick' } },
    ]);
  });

  test('the same date of another year has its own total', async () => {
    await openDiary([
      createFoodLog('2026-05-04', 'lunch', RAJMA),
      createFoodLog(TODAY, 'lunch', DAL),
    ]);
    expect(await screen.findByText(/^180 of /)).toBeVisible();
  });

  test('the open diary rolls over at local midnight', async () => {
    const { services } = await openDiary(
      [createFoodLog(TODAY, 'dinner', DAL)],
      `${TODAY}T23:50:00`,
    );
    services.clock.set('2027-05-05T00:10:00');
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(await findButton('Same as yesterday, dinner, 180 kcal')).toBeVisible();
  });

  test('her own serving size is offered for a catalogue food the next time', async () => {
    await openDiary([createFoodLog(TODAY, 'lunch', DAL)]);
    await press(/^Dal tadka, /);
    await press('My serving');
    await typeText('Serving name', 'blue bowl');
    await typeText('Serving weight', '200');
    await press('Save serving');
    await press('Close');

    await press(/^Dal tadka, /);
    await press('Blue bowl', 'radio');
    await press('Save');
    expect(await findButton('Dal tadka, 1 blue bowl, 240 kcal')).toBeVisible();
  });

  test('the list keeps its order while she adds several foods', async () => {
    await openDiary([
      createFoodLog('2027-05-03', 'lunch', DAL),
      createFoodLog('2027-05-02', 'lunch', RAJMA),
    ]);
    await press('Add lunch');
    await press('Add Rajma');
    const [firstButton] = screen.getAllByRole('button', { name: /^Add (Rajma|Dal tadka)$/ });
    expect(firstButton).toHaveAccessibleName('Add Dal tadka');
  });

  test('a saved meal logs all of its foods', async () => {
    await openDiary([DAL, RAJMA].map((food) => createFoodLog(TODAY, 'lunch', food)));
    await press('Lunch options');
    await press('Save as a meal');
    await typeText('Meal name', 'Usual');
    await press('Save meal');
    await press('Add dinner');
    await press('Meals', 'radio');
    await press('Add Usual');
    expect(await screen.findByText('2 foods · 390 kcal')).toBeVisible();
  });
});

describe('time zones', () => {
  // Jest's `process.env` is a copy; only the real one changes the time zone of `Date`.
  const { env } = runInThisContext('process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  afterEach(() => {
    env.TZ = originalTimeZone;
  });

  test.each([
    ['Europe/Berlin', '2027-06-12T00:30:00+02:00'],
    ['America/Los_Angeles', '2027-06-12T23:30:00-07:00'],
    ['Asia/Kolkata', '2027-06-12T01:00:00+05:30'],
    ['Asia/Singapore', '2027-06-12T00:10:00+08:00'],
    ['Asia/Singapore', '2027-06-12T23:50:00+08:00'],
  ])('lunch that is logged in %s at %s syncs as 12 June', async (timeZone, now) => {
    env.TZ = timeZone;
    const { server } = await openDiary([createFoodLog('2027-06-11', 'lunch', DAL)], now);
    await press(/^Same as yesterday, lunch/);
    expect((await listSyncedLogs(server)).map((log) => log.date)).toEqual([
      '2027-06-11',
      '2027-06-12',
    ]);
  });
});

describe('barcodes', () => {
  test('acceptance check 4: a denied camera is explained, with settings and search', async () => {
    const { services } = await openDiary();
    services.camera.isGranted = false;
    await press('Scan barcode');

    expect(await screen.findByText('Ritu needs your camera to scan')).toBeVisible();
    await press('Open settings');
    expect(services.camera.settingsOpenCount).toBe(1);
    await press('Search instead');
    expect(await screen.findByLabelText('Search foods')).toBeVisible();
  });

  test('acceptance check 5: an unknown code opens the form, and a rescan finds the food offline', async () => {
    const app = await openDiary();
    await scanBarcode(BARCODE);
    expect(await screen.findByLabelText('Barcode (optional)')).toHaveDisplayValue(BARCODE);
    await typeText('Name', 'Khakhra');
    await typeText('Calories', '410');
    await press('Save food');
    await press('Close');

    await setOnline(app, false);
    await scanBarcode(BARCODE);
    expect(await screen.findByRole('heading', { name: 'Khakhra' })).toBeVisible();
  });

  test('an uncached code needs a connection and is kept for a retry', async () => {
    const app = await openDiary();
    app.server.setHandler('GET /food/barcode/:code', () => DAL);
    await setOnline(app, false);
    await scanBarcode(BARCODE);
    expect(await screen.findByText('Needs connection')).toBeVisible();

    await setOnline(app, true);
    await press('Try again');
    expect(await screen.findByRole('heading', { name: 'Dal tadka' })).toBeVisible();
  });

  test('a product without an energy value asks for one', async () => {
    const { server } = await openDiary();
    server.setHandler('GET /food/barcode/:code', () => createFood('Puffs', null));
    await scanBarcode(BARCODE);
    await press('Add to breakfast');
    expect(await screen.findByText('Enter a number from 0 to 950 kcal.')).toBeVisible();

    await typeText('Calories per 100 g', '400');
    await press('Add to breakfast');
    expect(await findButton('Puffs, 1 katori, 600 kcal')).toBeVisible();
  });
});

describe('photos', () => {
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
});

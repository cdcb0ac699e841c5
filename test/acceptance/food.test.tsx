import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { RecordChange } from '@/domain/records';

import { FakeProblem, type FakeServer } from '../fakes/FakeServer';
import { createFood, createFoodLog, createPhotoCandidate, createPhotoScan } from '../fixtures/food';
import { openTab, press, renderMemberApp, restartApp, setOnline, typeText } from '../renderApp';
import { setTimeZone } from '../timeZone';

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

async function showBarcode(data: string) {
  const camera = await screen.findByTestId('barcode-camera');
  await act(async () =>
    fireEvent(camera, 'barcodeScanned', { nativeEvent: { type: 'ean13', data } }),
  );
}

async function scanBarcode(data: string) {
  await press('Scan barcode');
  await showBarcode(data);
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

  test.each([
    ['2026-11-05', /^210 of /],
    ['2027-11-05', /^180 of /],
  ])('%s has its own total, apart from 5 November of the other year', async (date, total) => {
    await openDiary(
      [createFoodLog('2026-11-05', 'lunch', RAJMA), createFoodLog('2027-11-05', 'lunch', DAL)],
      `${date}T14:00:00`,
    );
    expect(await screen.findByText(total)).toBeVisible();
  });

  test('closing a quick add with typed calories asks first', async () => {
    await openDiary();
    await press('Quick add');
    await typeText('Calories', '250');
    await press('Close');
    expect(await findButton('Keep editing')).toBeVisible();
  });

  test('tapping the selected unit keeps the quantity', async () => {
    await openDiary([createFoodLog(TODAY, 'lunch', DAL, 300)]);
    await press(/^Dal tadka, /);
    await press('Katori', 'radio');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  });

  test('closing the serving size form returns to the typed quantity', async () => {
    await openDiary([createFoodLog(TODAY, 'lunch', DAL)]);
    await press(/^Dal tadka, /);
    await typeText('Quantity', '2');
    await press('My serving');
    await screen.findByLabelText('Serving name');
    await press('Close');
    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('2');
  });

  test('her own serving size is offered for a catalogue food the next time', async () => {
    await openDiary([createFoodLog(TODAY, 'lunch', DAL)]);
    await press(/^Dal tadka, /);
    await press('My serving');
    await typeText('Serving name', 'blue bowl');
    await typeText('Serving weight', '200');
    await press('Save serving');
    await press('Close');
    await press('Discard');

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

  test('a new search scrolls its results to the top', async () => {
    await openDiary();
    await press('Search');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await typeText('Search foods', 'dal');
    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  test('a missing ingredient is created without leaving the recipe', async () => {
    await openDiary();
    await press(/^My foods/);
    await press('Recipes', 'radio');
    await press('New recipe');
    await press('Add an ingredient');
    await typeText('Search foods', 'Goda masala');
    await press('Create a food');
    await typeText('Calories', '380');
    await press('Save food');
    await press('Add Goda masala');
    expect(await findButton('Remove Goda masala')).toBeVisible();
  });

  test('a saved meal logs all of its foods', async () => {
    await openDiary([DAL, RAJMA].map((food) => createFoodLog(TODAY, 'lunch', food)));
    await press(/^Lunch options/);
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
  test.each([
    ['Europe/Berlin', '2027-06-12T00:30:00+02:00'],
    ['America/Los_Angeles', '2027-06-12T23:30:00-07:00'],
    ['Asia/Kolkata', '2027-06-12T01:00:00+05:30'],
  ])('lunch that is logged in %s at %s syncs as 12 June', async (timeZone, now) => {
    setTimeZone(timeZone);
    const { server } = await openDiary([createFoodLog('2027-06-11', 'lunch', DAL)], now);
    await press(/^Same as yesterday, lunch/);
    expect((await listSyncedLogs(server)).map((log) => log.date)).toEqual([
      '2027-06-11',
      '2027-06-12',
    ]);
  });

  test.each(['00:10', '12:30', '23:50'])(
    'at %s in UTC+8 the diary opens on the local date',
    async (time) => {
      setTimeZone('Asia/Singapore');
      await openDiary([createFoodLog('2027-06-12', 'lunch', DAL)], `2027-06-12T${time}:00+08:00`);
      expect(await findButton('Dal tadka, 1 katori, 180 kcal')).toBeVisible();
    },
  );

  test('the open diary rolls over at midnight in UTC+8', async () => {
    setTimeZone('Asia/Singapore');
    const { services } = await openDiary(
      [createFoodLog('2027-06-12', 'dinner', DAL)],
      '2027-06-12T23:50:00+08:00',
    );
    services.clock.set('2027-06-13T00:10:00+08:00');
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(await findButton('Same as yesterday, dinner, 180 kcal')).toBeVisible();
  });
});

describe('barcodes', () => {
  async function saveCustomFood(name: string) {
    await typeText('Name', name);
    await typeText('Calories', '410');
    await press('Save food');
    await press('Close');
  }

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

  test('acceptance check 5: an unknown code opens the form, and a rescan finds the food', async () => {
    await openDiary();
    await scanBarcode(BARCODE);
    expect(await screen.findByLabelText('Barcode (optional)')).toHaveDisplayValue(BARCODE);
    await saveCustomFood('Khakhra');

    await scanBarcode(BARCODE);
    expect(await screen.findByRole('heading', { name: 'Khakhra' })).toBeVisible();
  });

  test('a custom food is found offline by its code', async () => {
    const app = await openDiary();
    await scanBarcode(BARCODE);
    await saveCustomFood('Khakhra');

    await setOnline(app, false);
    await scanBarcode(BARCODE);
    expect(await screen.findByRole('heading', { name: 'Khakhra' })).toBeVisible();
  });

  test('a code that is still in the frame does not reopen the sheet that she has closed', async () => {
    const { server } = await openDiary();
    server.setHandler('GET /food/barcode/:code', () => DAL);
    await scanBarcode(BARCODE);
    await act(() => jest.advanceTimersByTimeAsync(3000));
    const [, sheetCloseButton] = screen.getAllByRole('button', { name: 'Close' });
    await act(async () => fireEvent.press(sheetCloseButton));
    await showBarcode(BARCODE);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByRole('heading', { name: 'Dal tadka' })).toBeNull();
  });

  test('a camera that fails to start leaves typing the code', async () => {
    await openDiary();
    await press('Scan barcode');
    fireEvent(await screen.findByTestId('barcode-camera'), 'mountError', { nativeEvent: {} });
    expect(await screen.findByText(/You can still type the barcode/)).toBeVisible();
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

  test('a product with energy 0 logs 0 kcal', async () => {
    const { server } = await openDiary();
    server.setHandler('GET /food/barcode/:code', () => createFood('Soda water', 0));
    await scanBarcode(BARCODE);
    await press('Add to breakfast');
    expect(await findButton('Soda water, 1 katori, 0 kcal')).toBeVisible();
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

  test('a confirmation that the server fails is sent again', async () => {
    const { server } = await openDiary();
    const confirmItems = jest.fn().mockRejectedValueOnce(new FakeProblem(503, 'unavailable'));
    server.setHandler('POST /food/photo', () => scan);
    server.setHandler('PUT /food/photo/:id/items', confirmItems);
    await takePhoto();
    await press('Add to breakfast');
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(confirmItems).toHaveBeenCalledTimes(2);
  });

  test('a confirmation of an expired scan is not sent again', async () => {
    const { server } = await openDiary();
    const confirmItems = jest.fn().mockRejectedValue(new FakeProblem(404, 'not_found'));
    server.setHandler('POST /food/photo', () => scan);
    server.setHandler('PUT /food/photo/:id/items', confirmItems);
    await takePhoto();
    await press('Add to breakfast');
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(confirmItems).toHaveBeenCalledTimes(1);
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
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFood } from '../fixtures/food';
import { DAL, findButton, openDiary } from '../foodDiary';
import { press, setOnline, typeText } from '../renderApp';

const BARCODE = '8900000000012';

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

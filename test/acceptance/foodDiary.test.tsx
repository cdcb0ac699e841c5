import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFood, createFoodLog } from '../fixtures/food';
import { DAL, findButton, listSyncedLogs, openDiary, RAJMA } from '../foodDiary';
import { openTab, press, restartApp, setOnline, typeText } from '../renderApp';
import { setTimeZone } from '../timeZone';

const TODAY = '2027-05-04';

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

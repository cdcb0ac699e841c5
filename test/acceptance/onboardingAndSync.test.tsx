import { act, screen } from '@testing-library/react-native';
import { countBy, identity } from 'es-toolkit';

import {
  acceptDisclaimer,
  answerQuestions,
  chooseOption,
  enterNumber,
  submitSignInCode,
} from '../completeOnboarding';
import { createProfileRecord } from '../createProfile';
import { FakeProblem, SIGN_IN_CODE, USER_ID } from '../fakes/FakeServer';
import { createPlan, createPlanDay, EXERCISES } from '../fixtures/workouts';
import { press, renderApp, renderMemberApp, restartApp, setOnline, typeText } from '../renderApp';
import { setTimeZone } from '../timeZone';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));

const ADD_GLASS = 'Add a glass of water';

async function completeWorkout() {
  await press('Start today’s workout');
  for (const name of ['Start now', 'Done, rest 60 s', 'Skip rest', 'Finish']) {
    await press(name);
    // The player ignores a second press within half a second.
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
  await press('Effort 7', 'radio');
  await press('Save workout');
}

describe('onboarding', () => {
  test('acceptance check 1: the targets are 1,801 kcal and 2,500 ml', async () => {
    await renderApp();
    await press('Get started');

    await answerQuestions();

    expect(screen.getByText('1,801')).toBeOnTheScreen();
    expect(screen.getByText('2,500 ml')).toBeOnTheScreen();
  });

  test('an invalid answer shows its error at the field', async () => {
    await renderApp();
    await press('Get started');
    await chooseOption('Lose weight');

    await enterNumber('Birth year', '97');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a year from 1927 to 2013.');
  });

  test('a restart resumes at the same step with the typed answer', async () => {
    const app = await renderApp();
    await press('Get started');
    await chooseOption('Lose weight');
    await typeText('Birth year', '199');

    await restartApp(app);

    expect(await screen.findByLabelText('Birth year')).toHaveDisplayValue('199');
  });

  test('signing up uploads the answers', async () => {
    const { server } = await renderApp();
    await press('Get started');
    await answerQuestions();
    await acceptDisclaimer();

    await submitSignInCode(SIGN_IN_CODE);

    await screen.findByText('of 1,801 kcal');
    expect(server.listRecords('profile')[0].data).toMatchObject({ heightCm: 165, place: 'gym' });
  });

  test('the answers do not replace an existing profile', async () => {
    const { server } = await renderApp();
    server.addRecords([createProfileRecord({ kcalTarget: 2100 })]);
    await press('Get started');
    await answerQuestions();
    await acceptDisclaimer();

    await submitSignInCode(SIGN_IN_CODE);

    await screen.findByText('of 2,100 kcal');
    expect(server.listRecords('profile')[0].data.kcalTarget).toBe(2100);
  });
});

describe('sign-in', () => {
  test('a wrong code shows an error', async () => {
    await renderApp();
    await press('I already have an account');

    await submitSignInCode('111111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
  });

  test('typing after a wrong code starts a new code', async () => {
    await renderApp();
    await press('I already have an account');
    await submitSignInCode('111111');

    await typeText('Six-digit code', '1111114');

    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('4');
  });

  test('the privacy policy opens before she signs in', async () => {
    await renderApp();
    await press('I already have an account');

    await press('Privacy policy');

    expect(await screen.findByText('What Ritu keeps')).toBeOnTheScreen();
  });

  test('an unreachable server shows "Needs connection" and keeps the address', async () => {
    const app = await renderApp();
    await press('I already have an account');
    await setOnline(app, false);
    await typeText('E-mail address', 'member@example.com');

    await press('Send code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Needs connection/);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('member@example.com');
  });

  test('a new code can be requested after 30 seconds', async () => {
    const { server, services } = await renderApp();
    await press('I already have an account');
    await submitSignInCode('1');
    services.clock.set(services.clock.now().getTime() + 30_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await press('Send a new code');

    expect(server.requests.filter((request) => request === 'POST /auth/code')).toHaveLength(2);
  });

  test('a pasted code with spaces is accepted', async () => {
    const { server } = await renderApp();
    server.addRecords([createProfileRecord()]);
    await press('I already have an account');

    await submitSignInCode(' 481 516\n');

    expect(await screen.findByLabelText('Today tab')).toBeOnTheScreen();
  });
});

describe('water and sync', () => {
  test('acceptance check 3: three glasses logged offline reach the server after reconnecting', async () => {
    const app = await renderMemberApp();
    await setOnline(app, false);
    for (let glass = 0; glass < 3; glass++) await press(ADD_GLASS);
    await screen.findByText('Offline. 3 changes are saved on this phone.');

    await setOnline(app, true);

    expect(app.server.listRecords('waterLog').map((log) => log.data.ml)).toEqual([250, 250, 250]);
    expect(screen.getByText('750 of 2,500 ml')).toBeOnTheScreen();
  });

  test('Undo removes the glass', async () => {
    await renderMemberApp();
    await press(ADD_GLASS);

    await press('Undo');

    expect(screen.getByText(/Log your first glass/)).toBeOnTheScreen();
  });

  test('a glass whose write fails is reported and not counted', async () => {
    const { services } = await renderMemberApp();
    services.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));

    await press(ADD_GLASS);

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText(/Log your first glass/)).toBeOnTheScreen();
  });

  test('Today rolls over at midnight', async () => {
    const { services } = await renderMemberApp({ now: '2027-05-04T23:50:00' });

    services.clock.set('2027-05-05T00:10:00');
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText('Wednesday 5 May')).toBeOnTheScreen();
  });

  test('water logged at 01:00 on 4 August in Asia/Kolkata stays on that date in Europe/London', async () => {
    setTimeZone('Asia/Kolkata');
    const { services } = await renderMemberApp({ now: '2027-08-04T01:00:00+05:30' });
    await press(ADD_GLASS);

    setTimeZone('Europe/London');
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText('Tuesday 3 August')).toBeOnTheScreen();
    expect(screen.getByText(/Log your first glass/)).toBeOnTheScreen();

    services.clock.set('2027-08-04T09:00:00+01:00');
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText('250 of 2,500 ml')).toBeOnTheScreen();
  });

  test('after a 401, a queued workout and 3 glasses upload once when she signs in again', async () => {
    const app = await renderMemberApp({
      records: [createPlan(), createPlanDay('2027-05-04')],
      prepare: ({ server }) =>
        server.setHandler('GET /exercises', () => ({ exercises: EXERCISES })),
    });
    await screen.findByRole('button', { name: 'Start today’s workout' });
    await setOnline(app, false);
    for (let glass = 0; glass < 3; glass++) await press(ADD_GLASS);
    await completeWorkout();
    const storeBatch = app.server.setHandler('POST /records/batch', () => {
      throw new FakeProblem(401, 'unauthorized');
    });
    await setOnline(app, true);
    const uploadedTypes: string[] = [];
    app.server.setHandler('POST /records/batch', (request) => {
      uploadedTypes.push(...request.body.records.map(({ type }) => type));
      return storeBatch(request);
    });

    await submitSignInCode(SIGN_IN_CODE);

    await screen.findByText('750 of 2,500 ml');
    expect(countBy(uploadedTypes, identity)).toMatchObject({ waterLog: 3, workoutSession: 1 });
  });

  test('an unreadable profile offline asks for a connection, not for onboarding', async () => {
    const app = await renderMemberApp();
    await setOnline(app, false);
    app.services.keyValueStore.values.set(`ritu/${USER_ID}/records/profile/undated`, '1:AAAA');

    await restartApp(app);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  test('Retry all uploads every refused change', async () => {
    const { server } = await renderMemberApp();
    const storeBatch = server.setHandler('POST /records/batch', () => {
      throw new FakeProblem(400, 'invalid_request');
    });
    await press(ADD_GLASS);
    await press(ADD_GLASS);
    await press('Review');
    server.setHandler('POST /records/batch', storeBatch);

    await press('Retry all');

    expect(server.listRecords('waterLog')).toHaveLength(2);
  });

  test('a refused change is listed and can be discarded', async () => {
    const { server } = await renderMemberApp();
    server.setHandler('POST /records/batch', () => {
      throw new FakeProblem(400, 'invalid_request');
    });
    await press(ADD_GLASS);
    await press('Review');
    await screen.findByText('Water · 4 May');

    await press('Discard');
    await press('Discard change');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

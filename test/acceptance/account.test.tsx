import { act, fireEvent, screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records';

import { mockAppState, setAppState } from '../appState';
import { submitSignInCode } from '../completeOnboarding';
import { createProfileRecord } from '../createProfile';
import { FakeProblem, SIGN_IN_CODE, TOKEN, USER_ID } from '../fakes/FakeServer';
import {
  createTestApp,
  openTab,
  press,
  renderApp,
  renderMemberApp,
  restartApp,
  setOnline,
  typeText,
} from '../renderApp';
import { createSampleRecord } from '../sampleRecords';

mockAppState();

type Options = Parameters<typeof renderMemberApp>[0];

async function openSettingsRow(name: RegExp, options?: Options) {
  const app = await renderMemberApp(options);
  await press('Settings');
  await press(name);
  return app;
}

describe('reminders', () => {
  const WATER_REMINDER: RecordChange = {
    type: 'reminder',
    id: 'water',
    date: null,
    data: { kind: 'water', time: '08:00', days: [1, 2, 3, 4, 5, 6, 7], enabled: true },
  };
  const createOptions = (permission: 'granted' | 'denied'): Options => ({
    records: [WATER_REMINDER],
    prepare: ({ services }) => (services.notifier.currentPermission = permission),
  });

  test('acceptance check 12: a reminder fires at 08:00 and its tap opens the matching screen', async () => {
    const { services } = await openSettingsRow(/^Reminders/);
    await press('Add a reminder');
    await press('Save');

    const [notification] = services.notifier.listDue(new Date('2027-05-05T08:00:00'));
    await act(async () => services.notifier.tapNotification(notification));

    expect(await screen.findByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  });

  test('a tap opens the matching screen from a cold start', async () => {
    const app = await renderMemberApp(createOptions('granted'));
    screen.unmount();

    app.services.notifier.tapNotification(app.services.notifier.scheduled.get('water')!);
    await renderApp(app);

    expect(await screen.findByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  });

  test('a meal reminder opens today’s diary although a past day was open', async () => {
    const { services } = await renderMemberApp(createOptions('granted'));
    await openTab('Food');
    await press('Previous day');

    const notification = { ...services.notifier.scheduled.get('water')!, kind: 'meal' as const };
    await act(async () => services.notifier.tapNotification(notification));

    expect(screen.queryByText('Yesterday')).toBeNull();
  });

  test('a dropped schedule is restored once, however often the app starts', async () => {
    const app = await renderMemberApp(createOptions('granted'));
    app.services.notifier.scheduled.clear();

    await restartApp(app);
    await restartApp(app);

    expect(await app.services.notifier.listScheduledIds()).toEqual(['water']);
  });

  test('a change of time zone schedules 08:00 local again', async () => {
    const { services } = await renderMemberApp(createOptions('granted'));
    const schedule = jest.spyOn(services.notifier, 'schedule');

    jest.spyOn(services.clock.now(), 'getTimezoneOffset').mockReturnValue(-765);
    await setAppState('active');

    expect(schedule.mock.calls).toEqual([[expect.objectContaining({ id: 'water', hour: 8 })]]);
  });

  test('denied permission greys them out and links to settings', async () => {
    await openSettingsRow(/^Reminders/, createOptions('denied'));

    expect(screen.getByRole('switch', { name: 'Water · 8:00 am' })).toBeDisabled();
    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });

  test('signing out cancels them', async () => {
    const { services } = await openSettingsRow(/^Sign out/, createOptions('granted'));

    expect(await services.notifier.listScheduledIds()).toEqual([]);
  });
});

describe('her data', () => {
  test('acceptance check 11: deleting the account clears the phone, and signing in starts onboarding', async () => {
    const { server, services } = await openSettingsRow(/^Privacy and data/);
    server.setHandler('DELETE /account', () => server.deleteAllRecords());
    await press(/^Delete account/);

    await press('Delete everything');

    expect([
      ...services.keyValueStore.values.keys(),
      ...services.secureStore.values.keys(),
    ]).toEqual(['ritu.key.guest']);
    await press('I already have an account');
    await submitSignInCode(SIGN_IN_CODE);
    expect(await screen.findByText('What matters most to you right now?')).toBeOnTheScreen();
  });

  test('the export includes unsent changes', async () => {
    const app = await renderMemberApp();
    await setOnline(app, false);
    await press('Add a glass of water');
    await press('Settings');
    await press(/^Privacy and data/);

    await press(/^Export my data/);

    const { records } = JSON.parse(
      app.services.fileSharer.sharedFiles.get('ritu-export-2027-05-04.json')!,
    );
    expect(records.map((record: RecordChange) => record.type)).toEqual(['profile', 'waterLog']);
  });

  test('signing out asks first when changes are unsent', async () => {
    const app = await renderMemberApp();
    await setOnline(app, false);
    await press('Add a glass of water');
    await press('Settings');

    await press('Sign out');

    expect(screen.getByText(/1 change hasn’t reached your account/)).toBeOnTheScreen();
  });

  test('her own water target replaces the computed one', async () => {
    const { server } = await openSettingsRow(/^Daily targets/);
    await press(/^Water/);
    await typeText('Water value', '3,000');

    await press('Save');

    expect(server.listRecords('profile')[0].data).toMatchObject({
      waterTargetMl: 3000,
      customTargets: ['water'],
    });
  });
});

describe('app lock', () => {
  async function enableAppLock() {
    const app = await openSettingsRow(/^Privacy and data/);
    await press('App lock', 'switch');
    app.services.deviceLock.isAuthenticationAccepted = false;
    return app;
  }

  test('a restart stays locked until she authenticates', async () => {
    const app = await enableAppLock();

    await restartApp(app);

    expect(await screen.findByText('Ritu is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Today tab')).toBeNull();
  });

  test.each([
    ['09:00:10', false],
    ['09:05:00', true],
  ])('on returning from the background at %s, locked is %s', async (time, isLocked) => {
    const { services } = await enableAppLock();
    await setAppState('background');

    services.clock.set(`2027-05-04T${time}`);
    await setAppState('active');

    expect(screen.queryByText('Ritu is locked') !== null).toBe(isLocked);
  });

  test('a reinstall, which keeps only the secure store on iOS, stays locked', async () => {
    const app = await enableAppLock();
    app.services.keyValueStore.values.clear();

    await restartApp(app);

    expect(await screen.findByText('Ritu is locked')).toBeOnTheScreen();
  });

  test('it hides the app switcher preview', async () => {
    const { services } = await enableAppLock();

    expect(services.deviceLock.isAppSwitcherHidden).toBe(true);
  });
});

describe('Premium', () => {
  test('a purchase that the server verifies gives Premium', async () => {
    const { server } = await openSettingsRow(/^Ritu Premium/);
    server.setHandler('POST /billing/receipts', () => ({
      ...server.account,
      premiumUntil: '2028-05-04T12:00:00Z',
    }));

    await press('Continue');

    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  });

  test('a receipt of another account does not', async () => {
    const { server, services } = await openSettingsRow(/^Ritu Premium/);
    services.billing.ownedReceipt = { store: 'google_play', receipt: 'token' };
    server.setHandler('POST /billing/receipts', () => {
      throw new FakeProblem(409, 'purchase_bound_to_another_account');
    });

    await press('Restore purchase');

    expect(await screen.findByText(/belongs to another Ritu account/)).toBeOnTheScreen();
  });

  test.each([
    ['pending', /payment is pending/],
    ['cancelled', /Purchase cancelled/],
    ['failed', /couldn’t complete/],
  ] as const)('a %s purchase says so', async (status, message) => {
    const { services } = await openSettingsRow(/^Ritu Premium/);
    services.billing.nextStatus = status;

    await press('Continue');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('without a store, nothing is offered for sale', async () => {
    await openSettingsRow(/^Ritu Premium/, {
      prepare: ({ services }) => (services.billing.availablePlans = []),
    });

    expect(await screen.findByText(/can’t be bought in this version/)).toBeOnTheScreen();
  });
});

describe('identity providers', () => {
  async function openSignIn() {
    const app = createTestApp();
    app.server.setHandler('GET /auth/providers', () => ({ apple: false, google: true }));
    await renderApp(app);
    await press('I already have an account');
    return app;
  }

  test('a provider that the server lacks has no button', async () => {
    await openSignIn();

    expect(screen.getAllByText(/^Continue with/).map((text) => text.props.children)).toEqual([
      'Continue with Google',
    ]);
  });

  test('a verified identity token signs in', async () => {
    const { server } = await openSignIn();
    server.addRecords([createProfileRecord()]);
    server.setHandler('POST /auth/oauth', () => ({ token: TOKEN, userId: USER_ID }));

    await press('Continue with Google');

    expect(await screen.findByLabelText('Today tab')).toBeOnTheScreen();
  });
});

describe('habits and progress', () => {
  test('a suggested habit can be added and ticked for a past day', async () => {
    await renderMemberApp();
    await press(/^Add a habit/);
    await press('Add a habit');
    await press('Stretch', 'checkbox');
    await press('Save');

    await press('Stretch, Monday 3 May', 'checkbox');

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  test('the current week of habits rolls over at midnight after she has browsed back', async () => {
    const habit = createSampleRecord('habit', '2027-05-04', 1);
    const { services } = await openSettingsRow(/^Habits$/, { records: [habit] });
    await press('Previous week');
    await press('Next week');

    services.clock.set('2027-05-05T00:01:00');
    await setAppState('active');

    expect(screen.getByRole('checkbox', { name: /Wednesday 5 May$/ })).toBeOnTheScreen();
  });

  test('a new weight updates her targets', async () => {
    const { server } = await renderMemberApp();
    await press('Progress');
    await press('Add weight');
    await typeText('Weight', '64,5');

    await press('Save');

    expect(server.listRecords('profile')[0].data).toMatchObject({ weightKg: 64.5, proteinG: 103 });
  });
});

describe('Undo', () => {
  test('restores an entry that a double tap deleted', async () => {
    const { server } = await renderMemberApp();
    await press('Add a glass of water');
    await press(/^Water/);
    const deleteButton = await screen.findByRole('button', { name: /^Delete 250 ml/ });
    await act(async () => {
      fireEvent.press(deleteButton);
      fireEvent.press(deleteButton);
    });

    await press('Undo');

    expect(server.listRecords('waterLog')).toHaveLength(1);
  });

  test('expires after 5 seconds although she changes screens', async () => {
    await renderMemberApp();
    await press('Add a glass of water');
    await act(() => jest.advanceTimersByTimeAsync(3000));

    await press('Settings');
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('is withdrawn by a later edit that it would also revert', async () => {
    await openSettingsRow(/^Profile and goals/);
    await press(/^Diet/);
    await press(/^Vegan/, 'radio');
    await screen.findByText('Undo');

    await press('Dumbbells', 'checkbox');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

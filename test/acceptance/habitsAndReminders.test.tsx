import { act, fireEvent, screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records';

import { mockAppState, setAppState } from '../appState';
import {
  openTab,
  press,
  renderApp,
  type MemberOptions,
  openSettingsRow,
  renderMemberApp,
  restartApp,
  typeText,
} from '../renderApp';
import { createSampleRecord } from '../sampleRecords';
import { setTimeZone } from '../timeZone';

mockAppState();

describe('reminders', () => {
  const WATER_REMINDER: RecordChange = {
    type: 'reminder',
    id: 'water',
    date: null,
    data: { kind: 'water', time: '08:00', days: [1, 2, 3, 4, 5, 6, 7], enabled: true },
  };
  const createOptions = (permission: 'granted' | 'denied'): MemberOptions => ({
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

  describe('a reminder at 08:00 that was set in Asia/Kolkata', () => {
    const KOLKATA_MORNING = new Date('2027-08-05T08:00:00+05:30');
    const LONDON_MORNING = new Date('2027-08-05T08:00:00+01:00');

    async function scheduleInKolkata() {
      setTimeZone('Asia/Kolkata');
      const { services } = await renderMemberApp(createOptions('granted'));
      return () =>
        [KOLKATA_MORNING, LONDON_MORNING].filter(
          (time) => services.notifier.listDue(time).length > 0,
        );
    }

    test('fires at 08:00 there', async () => {
      const listFiringTimes = await scheduleInKolkata();

      expect(listFiringTimes()).toEqual([KOLKATA_MORNING]);
    });

    test('fires at 08:00 in Europe/London after she moves there', async () => {
      const listFiringTimes = await scheduleInKolkata();

      setTimeZone('Europe/London');
      await setAppState('active');

      expect(listFiringTimes()).toEqual([LONDON_MORNING]);
    });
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

describe('the reload for a new time zone', () => {
  const waitUntilIdle = () => act(async () => jest.advanceTimersByTime(1000));

  /** Resumes the app after `openPage`, and returns the spy on the reload since then. */
  async function resumeAfter(openPage: () => Promise<void>) {
    const reload = jest.fn();
    await renderMemberApp({
      prepare: ({ services }) => (services.reloadIfTimeZoneChanged = reload),
    });
    await openPage();
    await waitUntilIdle();
    reload.mockClear();
    await setAppState('active');
    await waitUntilIdle();
    return reload;
  }

  async function openQuickAdd() {
    await openTab('Food');
    await press('Quick add');
  }

  test('runs when the app resumes on a tab', async () => {
    expect(await resumeAfter(() => openTab('Food'))).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a sheet', openQuickAdd, 'Close'],
    ['a screen', () => press('Settings'), 'Back'],
  ])('waits until %s above the tabs closes', async (_name, openPage, closeLabel) => {
    const reload = await resumeAfter(openPage);
    expect(reload).not.toHaveBeenCalled();

    await press(closeLabel);
    await waitUntilIdle();

    expect(reload).toHaveBeenCalledTimes(1);
  });
});

describe('habits and progress', () => {
  test('a suggested habit can be added and ticked for a past day', async () => {
    await renderMemberApp();
    await press(/^Add a habit/);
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

  test('a habit shows the time of its reminder', async () => {
    await openSettingsRow(/^Habits$/, { records: [createSampleRecord('habit', '2027-05-04', 1)] });

    await press(/^Reminder for/);
    await press('Save');

    expect(screen.getByText('Reminder at 8:00 am · Every day')).toBeOnTheScreen();
  });

  async function logWeight(text: string) {
    const app = await renderMemberApp();
    await press('Progress');
    await press('Log weight');
    await typeText('Weight', text);
    await press('Save');
    return app;
  }

  test('a weight typed as 64,5 updates her targets', async () => {
    const { server } = await logWeight('64,5');

    expect(server.listRecords('profile')[0].data).toMatchObject({ weightKg: 64.5, proteinG: 103 });
  });

  test('a weight typed as 0 gets a field error', async () => {
    await logWeight('0');

    expect(screen.getByText(/^Enter a number from/)).toBeOnTheScreen();
  });

  test('three taps on Today give her recovery level', async () => {
    await renderMemberApp();

    await press('5 hours', 'radio');
    await press('Soreness 4 of 5', 'radio');
    await press('Energy 3 of 5', 'radio');

    expect(screen.getByText('Time to rest')).toBeOnTheScreen();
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

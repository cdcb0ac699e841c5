import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import type { RecordChange } from '@/domain/records';

import { mockAppState, setAppState } from '../appState';
import { submitSignInCode } from '../completeOnboarding';
import { createProfileRecord } from '../createProfile';
import { FakeProblem, SIGN_IN_CODE, TOKEN, USER_ID } from '../fakes/FakeServer';
import {
  createTestApp,
  press,
  renderApp,
  openSettingsRow,
  renderMemberApp,
  restartApp,
  setOnline,
  typeText,
} from '../renderApp';

mockAppState();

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
    await typeText('Daily water value', '3,000');

    await press('Save');

    expect(server.listRecords('profile')[0].data).toMatchObject({
      waterTargetMl: 3000,
      customTargets: ['water'],
    });
  });

  test('saving the target weight unchanged in pounds keeps its kilograms', async () => {
    const profile = { units: 'imperial', targetWeightKg: 62 } as const;
    const { server } = await openSettingsRow(/^Profile and goals/, { profile });
    await press(/^Target weight/);

    await press('Save');

    expect(server.listRecords('profile')[0].data.targetWeightKg).toBe(62);
  });
});

test('the text size follows a screen reader, which changes the value without sliding', async () => {
  await renderMemberApp();
  await press('Settings');

  fireEvent(await screen.findByLabelText('Text size'), 'valueChange', 1.2);

  expect(await screen.findByText('120%')).toBeOnTheScreen();
});

describe('closing a sheet with typed text', () => {
  async function closeEditedSheet() {
    await openSettingsRow(/^Daily targets/);
    await press(/^Water/);
    await typeText('Daily water value', '3000');
    await press('Close');
  }

  test('keeps the text if she goes on editing', async () => {
    await closeEditedSheet();

    await press('Keep editing');

    expect(screen.getByLabelText('Daily water value')).toHaveDisplayValue('3000');
  });

  test('closes it if she discards the text', async () => {
    await closeEditedSheet();

    await press('Discard');

    expect(screen.queryByLabelText('Daily water value')).toBeNull();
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

  test('the back button closes no screen under the lock', async () => {
    const { services } = await enableAppLock();
    await setAppState('background');
    services.clock.set('2027-05-04T09:05:00');
    await setAppState('active');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    services.deviceLock.isAuthenticationAccepted = true;
    await press('Unlock');

    expect(await screen.findByRole('switch', { name: 'App lock' })).toBeOnTheScreen();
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

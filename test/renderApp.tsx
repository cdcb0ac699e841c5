import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Profile, RecordChange } from '@/domain/records';

import { createProfileRecord } from './createProfile';
import { createTestServices, type TestServices } from './createTestServices';
import { FakeServer, TOKEN, USER_ID } from './fakes/FakeServer';

interface TestApp {
  server: FakeServer;
  services: TestServices;
}

export interface MemberOptions {
  profile?: Partial<Profile>;
  records?: RecordChange[];
  /** Local date and time. */
  now?: string;
  isPremium?: boolean;
  /** Runs before the first render, to add handlers or configure fakes. */
  prepare?: (app: TestApp) => void;
}

export function createTestApp(): TestApp {
  const server = new FakeServer();
  return { server, services: createTestServices(server) };
}

/** Starts the whole app on the phone that `app.services` describes. */
export async function renderApp(app = createTestApp()) {
  render(<App services={app.services} />);
  await act(async () => {});
  return app;
}

/** Starts the app signed in, with the given records synced, and waits for Today. */
export async function renderMemberApp({
  profile,
  records = [],
  now,
  isPremium,
  prepare,
}: MemberOptions = {}) {
  const app = createTestApp();
  app.server.addRecords([...records, createProfileRecord(profile)]);
  if (isPremium) app.server.account.premiumUntil = '2099-01-01T00:00:00.000Z';
  if (now) app.services.clock.set(now);
  await app.services.secureStore.setItem(
    'ritu.session',
    JSON.stringify({ userId: USER_ID, token: TOKEN }),
  );
  prepare?.(app);
  await renderApp(app);
  await screen.findByLabelText('Today tab');
  return app;
}

/** Kills the app and starts it again with the same storage. */
export async function restartApp(app: TestApp) {
  screen.unmount();
  await renderApp(app);
}

/** Presses the control with this role and name, and lets the resulting writes finish. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openTab(name: string) {
  const tab = await screen.findByLabelText(`${name} tab`);
  await act(async () => fireEvent.press(tab));
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setOnline({ services }: TestApp, isOnline: boolean) {
  await act(async () => services.network.setOnline(isOnline));
}

/** Starts the app signed in, and presses the row of Settings that `name` matches. */
export async function openSettingsRow(name: RegExp, options?: MemberOptions) {
  const app = await renderMemberApp(options);
  await press('Settings');
  await press(name);
  return app;
}

import { createTestServices } from '../../../test/createTestServices';
import { FakeProblem, FakeServer } from '../../../test/fakes/FakeServer';
import { createSampleRecord } from '../../../test/sampleRecords';
import { AuthController } from './AuthController';

beforeEach(() => jest.useFakeTimers());

function getMember(auth: AuthController) {
  const state = auth.getState();
  if (state.status !== 'signedIn') throw new Error(`Expected signedIn, got ${state.status}`);
  return state.member;
}

async function signIn(services = createTestServices(new FakeServer())) {
  const auth = new AuthController(services);
  await auth.restoreSession();
  await auth.signIn({ userId: 'first', token: 'token' });
  return { services, auth };
}

/** Signs in, queues a workout and three water logs offline, and gets a 401 of `code` for them. */
async function receiveUnauthorized(code: string) {
  const server = new FakeServer();
  const { services, auth } = await signIn(createTestServices(server));
  const storeBatch = server.setHandler('POST /records/batch', () => {
    throw new FakeProblem(401, code);
  });
  services.network.setOnline(false);
  const waterLog = createSampleRecord('waterLog', '2026-06-12', 250);
  await getMember(auth).records.save([
    createSampleRecord('workoutSession', '2026-06-12', 1),
    ...['first', 'second', 'third'].map((id) => ({ ...waterLog, id })),
  ]);
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  server.setHandler('POST /records/batch', storeBatch);
  return { server, services, auth };
}

test('a 401 clears the token', async () => {
  const { services } = await receiveUnauthorized('unauthorized');

  expect(services.secureStore.values.has('ritu.session')).toBe(false);
});

test('after a 401, a queued workout and three water logs upload exactly once', async () => {
  const { server, auth } = await receiveUnauthorized('unauthorized');
  const storeBatch = jest.fn(
    server.setHandler('POST /records/batch', (request) => storeBatch(request)),
  );

  await auth.signIn({ userId: 'first', token: 'token' });
  await getMember(auth).sync.requestSync();

  expect(storeBatch.mock.calls.flatMap(([{ body }]) => body.records)).toMatchObject([
    { type: 'workoutSession' },
    { id: 'first' },
    { id: 'second' },
    { id: 'third' },
  ]);
});

test('a queue is never sent as another member', async () => {
  const { server, auth } = await receiveUnauthorized('unauthorized');

  await auth.signIn({ userId: 'second', token: 'token' });
  await getMember(auth).sync.requestSync();

  expect(server.listRecords('waterLog')).toEqual([]);
});

test('account_deleted clears the member’s data and key', async () => {
  const { services } = await receiveUnauthorized('account_deleted');

  expect([...services.keyValueStore.values.keys(), ...services.secureStore.values.keys()]).toEqual([
    'ritu.key.guest',
  ]);
});

test('deleting the account deletes the clips that she viewed', async () => {
  const { services, auth } = await signIn();
  await services.clipCache.loadClip('/media/pelvic-tilt.mp4');

  await auth.signOut('account_deleted');

  expect(services.clipCache.cachedUrls.size).toBe(0);
});

test('a restart deletes the unencrypted export of an earlier run', async () => {
  const { services } = await signIn();
  await services.fileSharer.shareJson('export.json', ['{}']);

  await new AuthController(services).restoreSession();

  expect(services.fileSharer.sharedFiles.size).toBe(0);
});

test('an unreadable secure store gives the unreadable state', async () => {
  const services = createTestServices(new FakeServer());
  services.secureStore.getItem = () => Promise.reject(new Error('Keychain locked'));
  const auth = new AuthController(services);

  await auth.restoreSession();

  expect(auth.getState().status).toBe('unreadable');
});

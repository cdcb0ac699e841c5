import { createTestServices } from '../../../test/createTestServices';
import { FakeServer } from '../../../test/fakes/FakeServer';
import { EncryptedStore, ValueTooLargeError } from './EncryptedStore';

async function createStoreWithNote() {
  const services = createTestServices(new FakeServer());
  const store = await EncryptedStore.open(services, 'member');
  await store.write('note', { text: 'cramps' });
  return { services, store, storedValues: services.keyValueStore.values };
}

test('a value is read back after reopening', async () => {
  const { services } = await createStoreWithNote();

  const store = await EncryptedStore.open(services, 'member');

  expect(await store.read('note')).toEqual({ text: 'cramps' });
});

test('the stored value has a format version and no plaintext', async () => {
  const { storedValues } = await createStoreWithNote();

  const [version, ciphertext] = storedValues.get('ritu/member/note')!.split(':');

  expect(version).toBe('1');
  expect(Buffer.from(ciphertext, 'base64').includes('cramps')).toBe(false);
});

test.each(['1:AAAA', '2:from-a-later-format'])(
  'the unreadable value %s survives a later write',
  async (value) => {
    const { store, storedValues } = await createStoreWithNote();
    storedValues.set('ritu/member/note', value);

    await store.read('note');
    await store.write('note', { text: 'new' });

    expect(storedValues.get('ritu/member/quarantine/0/note')).toBe(value);
  },
);

test('a missing key quarantines the values written under it', async () => {
  const { services } = await createStoreWithNote();
  services.secureStore.values.clear();

  const store = await EncryptedStore.open(services, 'member');

  expect(store.countQuarantinedValues()).toBe(1);
});

test('an error reading the key does not generate a new one', async () => {
  const { services } = await createStoreWithNote();
  const keys = new Map(services.secureStore.values);
  services.secureStore.getItem = () => Promise.reject(new Error('Keychain locked'));

  await expect(EncryptedStore.open(services, 'member')).rejects.toThrow('Keychain locked');

  expect(services.secureStore.values).toEqual(keys);
});

test('a value that Android could not read back is refused', async () => {
  const { store } = await createStoreWithNote();

  await expect(store.write('note', 'x'.repeat(1_600_000))).rejects.toThrow(ValueTooLargeError);
});

test('destroy removes only the values and key of its own scope', async () => {
  const { services, store, storedValues } = await createStoreWithNote();
  await (await EncryptedStore.open(services, 'guest')).write('draft', 1);

  await store.destroy();

  expect([...storedValues.keys(), ...services.secureStore.values.keys()]).toEqual([
    'ritu/guest/draft',
    'ritu.key.guest',
  ]);
});

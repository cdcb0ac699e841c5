import { createMemoryStore } from '../../../test/fakes/memoryStore';
import { createExercise } from '../../../test/fixtures/exercises';
import { readCatalogue, writeCatalogue } from './catalogueStorage';

function createVersion(etag: string, exerciseCount: number) {
  return {
    etag,
    exercises: Array.from({ length: exerciseCount }, (_, index) => createExercise(`Move ${index}`)),
  };
}

test('a catalogue of several chunks reads back whole', async () => {
  const store = createMemoryStore();
  await writeCatalogue(store, createVersion('v1', 450), 'first');
  expect(await readCatalogue(store)).toEqual(createVersion('v1', 450));
});

test('a new version removes the chunks of the old', async () => {
  const store = createMemoryStore();
  await writeCatalogue(store, createVersion('v1', 450), 'first');
  await writeCatalogue(store, createVersion('v2', 10), 'second');
  expect(await store.getAllKeys()).toHaveLength(2);
});

test('an interrupted write keeps the old version', async () => {
  const store = createMemoryStore();
  await writeCatalogue(store, createVersion('v1', 10), 'first');
  const setItem = (key: string, value: string) =>
    key.endsWith('/1') ? Promise.reject(new Error('Disk full')) : store.setItem(key, value);

  await expect(
    writeCatalogue({ ...store, setItem }, createVersion('v2', 450), 'second'),
  ).rejects.toThrow('Disk full');

  expect(await readCatalogue(store)).toEqual(createVersion('v1', 10));
});

test('a catalogue with a missing chunk reads as absent', async () => {
  const store = createMemoryStore();
  await writeCatalogue(store, createVersion('v1', 450), 'first');
  await store.removeItem('ritu.exercises/first/1');
  expect(await readCatalogue(store)).toBeNull();
});

import { z } from 'zod';
import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

const DEFINITION = {
  storageKey: 'test',
  formatVersion: 1,
  schema: z.object({ count: z.number().catch(0), name: z.string().catch('default') }),
};

async function loadStore(storedValue) {
  const storage = new FakeKeyValueStorage();
  if (storedValue !== undefined) storage.items.set('test', storedValue);
  const store = createPersistedStore(DEFINITION, { storage, onWriteError: jest.fn() });
  await store.load();
  return { store, storage };
}

describe('createPersistedStore', () => {
  test('writes the format version with the state', async () => {
    const { store, storage } = await loadStore();

    store.setState({ count: 2 });

    expect(JSON.parse(storage.items.get('test'))).toEqual({
      state: { count: 2, name: 'default' },
      version: 1,
    });
  });

  test('resets only an invalid field', async () => {
    const { store } = await loadStore('{"state":{"count":"two","name":"kept"},"version":1}');

    expect(store.getState()).toEqual({ count: 0, name: 'kept' });
  });

  test.each(['{"state":{"cou', 'null', '[]', '{"state":7,"version":1}'])(
    'uses the defaults for the stored value %j',
    async (storedValue) => {
      const { store } = await loadStore(storedValue);

      expect(store.getState()).toEqual({ count: 0, name: 'default' });
    },
  );

  test('keeps the known fields of another format version', async () => {
    const { store } = await loadStore('{"state":{"count":3,"unknownField":1},"version":2}');

    expect(store.getState()).toEqual({ count: 3, name: 'default' });
  });
});

describe('setStateDebounced', () => {
  beforeEach(() => jest.useFakeTimers());

  test('changes the state at once', async () => {
    const { store } = await loadStore();

    store.setStateDebounced({ count: 1 });

    expect(store.getState().count).toBe(1);
  });

  test('writes only the last of a series of changes', async () => {
    const { store, storage } = await loadStore();
    const setItem = jest.spyOn(storage, 'setItem');

    for (let count = 1; count <= 40; count++) {
      store.setStateDebounced({ count });
      jest.advanceTimersByTime(50);
    }
    jest.advanceTimersByTime(500);

    expect(setItem.mock.calls).toEqual([['test', expect.stringContaining('"count":40')]]);
  });
});
